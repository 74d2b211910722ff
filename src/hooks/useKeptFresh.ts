import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useConnection } from './useConnection';

const EVERY_MS = 30 * 60_000;

/** While `isOn`: refreshes at once, on reconnecting, on coming back to the app, and every half hour. */
export function useKeptFresh(refresh: () => unknown, isOn: boolean): void {
  const reconnections = useConnection(connection => connection.reconnections);
  useEffect(() => {
    if (!isOn) return undefined;
    refresh();
    const timer = setInterval(refresh, EVERY_MS);
    const comingBack = AppState.addEventListener('change', state => state === 'active' && refresh());
    return () => {
      clearInterval(timer);
      comingBack.remove();
    };
  }, [refresh, isOn, reconnections]);
}
