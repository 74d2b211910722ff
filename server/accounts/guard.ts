import type { FastifyInstance } from 'fastify';
import type { Database } from '../database/schema';
import { bearerOf } from '../http/bearerOf';
import { Refusal } from '../Refusal';
import type { Caller, TokenService } from './tokens';

declare module 'fastify' {
  interface FastifyRequest {
    /** Only where `requireCaller` stands. */
    caller: Caller;
  }
}

/** The 401 for a token that opens nothing. With the user that it truly named, it tells of a deleted account. */
export async function endOfSession(db: Database, userId?: string): Promise<Refusal> {
  const isDeleted =
    userId && !(await db.selectFrom('users').select('id').where('id', '=', userId).executeTakeFirst());
  return isDeleted
    ? new Refusal('This account has been deleted.', { status: 401, reason: 'deleted' })
    : new Refusal('The token is missing, wrong or has run out.', { status: 401, reason: 'expired' });
}

/** Checks the token before any body is read. Each route then looks for its session, in a query that it makes anyway. */
export function requireCaller(app: FastifyInstance, db: Database, tokens: TokenService): void {
  app.decorateRequest('caller');
  app.addHook('onRequest', async request => {
    const token = bearerOf(request);
    const caller = token && (await tokens.readAccess(token));
    if (!caller) throw await endOfSession(db);
    request.caller = caller;
  });
}

export async function userOf(db: Database, { userId, sessionId }: Caller) {
  const user = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'email', 'users.createdAt'])
    .where('sessions.id', '=', sessionId)
    .where('users.id', '=', userId)
    .executeTakeFirst();
  if (!user) throw await endOfSession(db, userId);
  return user;
}
