import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { AccountState } from '../../types/account';
import { parseJson } from '../text/json';
import { isCount, isName, isNumber, maybe, oneOf, shape } from '../text/checks';
import { createShelf } from './shelf';

const STATE_KEY = 'state';

const identity = { id: isName, email: isName };

const isAccountState = shape({
  user: maybe(shape(identity)),
  ended: maybe(shape({ ...identity, reason: oneOf(['expired', 'deleted']) })),
  cursor: maybe(shape({ value: isName, format: isCount })),
  lastSyncAt: maybe(isNumber),
  clockOffsetMs: maybe(isNumber),
  deletion: maybe(oneOf(['asked', 'wiping'])),
});

/** All that a device stores about its driver. Tests make many. */
export function createDevice(open: (name: string) => AsyncStorage) {
  /** The account's state, and the records of accounts that are not the one shown. */
  const accounts = open('trip-cost-account');

  // Never cached, since another tab of a browser may sign in or out.
  async function readAccount(): Promise<AccountState> {
    const state = parseJson((await accounts.getItem(STATE_KEY)) ?? '');
    return isAccountState(state) ? (state as AccountState) : {};
  }

  const settings = createShelf(open('trip-cost'), readAccount);
  const history = createShelf(open('trip-cost-history'), readAccount);
  return {
    /** The garage and the settings: all that is read at start-up. */
    settings,
    /** Trips and logs have a database of their own, so that start-up never lists their keys. */
    history,
    shelves: [settings, history],
    accounts,
    readAccount,
    writeAccount: (state: AccountState) => accounts.setItem(STATE_KEY, JSON.stringify(state)),
    /** Runs a job while no record is being read or written. */
    alone: <Result>(job: () => Promise<Result>) => settings.inTurn(() => history.inTurn(job)),
  };
}

export type Device = ReturnType<typeof createDevice>;
