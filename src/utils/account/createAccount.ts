import type { AccountFailure, Vault } from '../../types/account';
import type { Outcome } from '../../types/trip';
import { requestJson } from '../http/requestJson';
import type { Device } from '../storage/createDevice';
import type { Archive } from '../storage/historyShelf';
import { giveRecordsToGuest, removeRecordsOf } from '../storage/ownership';
import { type Send, callerOf } from './callServer';
import { type MembershipListener, createMembership } from './createMembership';
import { type SyncListener, createSyncer } from './createSyncer';
import { exportDevice } from './exportDevice';
import { areTokens, claimsOf, tokensIn } from './session';

interface Means {
  device: Device;
  vault: Vault;
  /** The server's address, if the build has one. */
  serverUrl(): string | undefined;
  openArchive(): Promise<Archive>;
  listener: MembershipListener & SyncListener;
  send?: Send;
}

/** Nothing if it went well. */
type Result = Promise<AccountFailure | undefined>;

const deviceFailed = () => 'deviceFailed' as const;

/** All that a driver can do about an account, on one device. None of it throws. */
export function createAccount({
  device,
  vault,
  serverUrl,
  openArchive,
  listener,
  send = requestJson,
}: Means) {
  const callServer = callerOf(serverUrl, send);
  const member = createMembership(device, vault, callServer, listener);
  const { inPlaceOfSync, ...syncer } = createSyncer(member, openArchive, listener);
  const attempt = (job: () => Promise<AccountFailure | undefined | void>): Result =>
    inPlaceOfSync(job).then(failure => failure ?? undefined, deviceFailed);

  async function removeRecords(userId: string) {
    await device.alone(() => removeRecordsOf(device, userId)).finally(() => listener.onReplaced(true));
  }

  return {
    ...syncer,
    /** In place of a sync that is still out, which may be waiting on a lost network. */
    syncAfresh: (): Result => attempt(async () => undefined),

    async askCode(email: string, language: string): Result {
      const headers = { 'Accept-Language': language };
      return (await callServer({ method: 'POST', path: '/auth/code', headers, body: { email } })).failure;
    },

    signIn: (email: string, code: string): Result =>
      attempt(async () => {
        const body = { email, code };
        const { value: reply, failure } = await callServer({ method: 'POST', path: '/auth/sign-in', body });
        if (failure) return failure === 'expired' ? 'wrongCode' : failure;
        const tokens = areTokens(reply.body) ? reply.body : undefined;
        const id = tokens && claimsOf(tokens.accessToken).sub;
        return tokens && id ? member.join({ id, email }, tokens) : 'serverFailed';
      }),

    /** It works offline too. The server is told if it can be, and nobody waits for that. */
    signOut: (records: 'keep' | 'remove'): Result =>
      attempt(async () => {
        const { user } = await device.readAccount();
        const refreshToken = (await tokensIn(vault).catch(() => undefined))?.refreshToken;
        if (refreshToken) callServer({ method: 'POST', path: '/auth/sign-out', body: { refreshToken } });
        await member.leave();
        if (user && records === 'remove') await removeRecords(user.id);
      }),

    /** For a driver whose session ran out, and who would rather stay a guest. */
    staySignedOut: (): Result => attempt(() => member.changeState({ ended: undefined })),

    /** Settles what becomes of the records of an account that was deleted from another device. */
    settleDeleted: (records: 'keep' | 'remove'): Result =>
      attempt(async () => {
        const { ended } = await device.readAccount();
        if (!ended) return;
        await (records === 'keep'
          ? device.alone(() => giveRecordsToGuest(device, ended.id))
          : removeRecords(ended.id));
        await member.changeState({ ended: undefined });
      }),

    /** The account first, if there is one. Unless the server says that it is gone, the device keeps everything. */
    deleteEverything: (): Result =>
      attempt(async () => {
        if (!(await device.readAccount()).user) return member.wipe();
        await member.changeState({ deletion: 'asked' });
        const { value: reply, failure } = await member.call({ method: 'DELETE', path: '/me' });
        if (failure) return failure === 'deleted' ? undefined : failure;
        // A network's sign-in page answers anything with 200.
        return reply.status === 204 ? member.wipe() : 'serverFailed';
      }),

    /** As JSON: what the server holds, and what only the device does. */
    exportData: (): Promise<Outcome<string, AccountFailure>> =>
      member
        .inTurn(async (): Promise<Outcome<string, AccountFailure>> => {
          const { user } = await device.readAccount();
          const asked = user && (await member.call({ path: '/me/export', isBulk: true }));
          if (asked?.failure) return { failure: asked.failure };
          const server = asked?.value.body;
          if (user && !server) return { failure: 'serverFailed' };
          const exportedAt = new Date().toISOString();
          return {
            value: JSON.stringify({ exportedAt, server, device: await exportDevice(device, !!user) }),
          };
        })
        .catch(() => ({ failure: deviceFailed() })),
  };
}
