import { useEffect } from 'react';
import { create } from 'zustand';
import type { AccountState, SyncStatus } from '../../types/account';
import { isPrivateWay } from '../../utils/account/callServer';
import { createAccount } from '../../utils/account/createAccount';
import { removeSentFiles } from '../../utils/device/sendFile';
import { vault } from '../../utils/device/vault';
import { serverUrl } from '../../utils/reference/serverUrl';
import { thisDevice } from '../../utils/storage/thisDevice';
import { archiveOpened } from '../history/useHistory';
import { useKeptFresh } from '../useKeptFresh';
import { showAfresh, showReceived } from './showStored';

interface AccountStore {
  /** Missing until it has been read. */
  state?: AccountState;
  status: SyncStatus;
  /** The address that a code has been sent to. It outlasts the screen, which the driver may leave to look for the mail. */
  codeSentTo?: string;
}

export const useAccount = create<AccountStore>(() => ({ status: { isSyncing: false, pending: 0 } }));

export const account = createAccount({
  ...{ device: thisDevice, vault, serverUrl },
  openArchive: archiveOpened,
  listener: {
    onState: state => useAccount.setState({ state }),
    onStatus: status => useAccount.setState({ status }),
    onStored: showReceived,
    onReplaced(hasDriverLeft) {
      useAccount.setState({ codeSentTo: undefined });
      return showAfresh(hasDriverLeft);
    },
  },
});

export const hasServer = (): boolean => !!serverUrl();

export const canSignIn = (): boolean => isPrivateWay(serverUrl() ?? '');

/** Syncs once `isReady`, and from then on. For a guest that only reads who is signed in. */
export function useSyncing(isReady: boolean): void {
  useEffect(() => {
    removeSentFiles();
    account.start();
    return account.stop;
  }, []);
  useKeptFresh(account.syncAfresh, isReady);
}
