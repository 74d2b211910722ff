import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { ConnectionListener } from '../../types/connection';

// Or NetInfo would ask Google each minute whether the internet is there.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** A change of network cuts requests too. Android alone tells when a network that it kept, as in a tunnel, works again. */
const isRenewed = (before: NetInfoState, now: NetInfoState) =>
  now.isConnected && (now.type !== before.type || (now.isInternetReachable && !before.isInternetReachable));

/** Gives a function that ends the watch. */
export function watchConnection({ onChange, onReconnect }: ConnectionListener): () => void {
  let last: NetInfoState | undefined;
  const stop = NetInfo.addEventListener(state => {
    onChange(state.isConnected === false);
    if (last && isRenewed(last, state)) onReconnect();
    last = state;
  });
  // iOS tells an app in the background of no change.
  const comingBack = AppState.addEventListener('change', status => status === 'active' && NetInfo.refresh());
  return () => {
    stop();
    comingBack.remove();
  };
}
