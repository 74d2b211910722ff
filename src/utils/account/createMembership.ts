import type { AccountState, CallFailure, Identity, SessionEnd, Tokens, Vault } from '../../types/account';
import type { HttpReply } from '../../types/http';
import type { Outcome } from '../../types/trip';
import type { Device } from '../storage/createDevice';
import { claimRecords, clearShelves, forgetPending } from '../storage/ownership';
import { createQueue } from '../time/queue';
import type { Call, CallServer } from './callServer';
import { type Session, createSession, tokensIn } from './session';

export interface MembershipListener {
  onState(state: AccountState): void;
  /** Any record may have come or gone. `hasDriverLeft` if those that were shown must no longer be. */
  onReplaced(hasDriverLeft: boolean): unknown;
}

/** Who is signed in on a device, and the steps that change it. Callers run each of them in its turn. */
export function createMembership(
  device: Device,
  vault: Vault,
  callServer: CallServer,
  listener: MembershipListener,
) {
  let session: Session | undefined;

  async function setState(state: AccountState) {
    await device.writeAccount(state);
    listener.onState(state);
  }

  const changeState = async (change: AccountState) =>
    setState({ ...(await device.readAccount()), ...change });

  /** Tokens are never used without `user`. A keychain that fails must not leave a wipe to run again at each start. */
  const forgetTokens = () => vault.clear().catch(() => undefined);

  /** The records stay, and go on being the account's. */
  async function leave(ended?: AccountState['ended']) {
    await device.alone(async () => {
      await setState({ ended, clockOffsetMs: (await device.readAccount()).clockOffsetMs });
      session = undefined;
      for (const shelf of device.shelves) await forgetPending(shelf);
    });
    await forgetTokens();
  }

  async function wipe() {
    await device.alone(async () => {
      await device.writeAccount({ deletion: 'wiping' });
      session = undefined;
      await clearShelves(device);
      await forgetTokens();
      await device.accounts.clear();
    });
    await listener.onReplaced(true);
    listener.onState({});
  }

  async function end(reason: SessionEnd) {
    const { user, deletion } = await device.readAccount();
    // This device asked for it, and the reply was lost.
    if (reason === 'deleted' && deletion) await wipe();
    else if (user) await leave({ ...user, reason });
  }

  return {
    ...{ device, changeState, leave, wipe },
    inTurn: createQueue(),
    /** Finishes a wipe that a kill cut short, and gives the user who is signed in. */
    async resume(): Promise<Identity | undefined> {
      const state = await device.readAccount();
      if (state.deletion === 'wiping') await wipe();
      else listener.onState(state);
      return state.user;
    },
    async join(user: Identity, tokens: Tokens) {
      await vault.write(JSON.stringify(tokens));
      let hasDriverLeft = true;
      try {
        await device.alone(async () => {
          hasDriverLeft = await claimRecords(device, user.id);
          await setState({ user, clockOffsetMs: (await device.readAccount()).clockOffsetMs });
          session = createSession(callServer, tokens);
        });
      } finally {
        await listener.onReplaced(hasDriverLeft);
      }
    },
    /** A call as the user. Only a 401 that a refresh does not cure signs them out. */
    async call(request: Call): Promise<Outcome<HttpReply, CallFailure>> {
      const { user, clockOffsetMs = 0 } = await device.readAccount();
      if (session?.userId !== user?.id) {
        const tokens = await tokensIn(vault);
        session = tokens && createSession(callServer, tokens);
      }
      // A phone that was restored from a backup has the records but not the tokens.
      const outcome: Outcome<HttpReply, CallFailure> =
        session && session.userId === user?.id
          ? await session.call(request, Date.now() + clockOffsetMs)
          : { failure: 'expired' };
      if (outcome.failure === 'expired' || outcome.failure === 'deleted') await end(outcome.failure);
      return outcome;
    },
  };
}

export type Membership = ReturnType<typeof createMembership>;
