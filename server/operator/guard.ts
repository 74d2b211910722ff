import { createHash, timingSafeEqual } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { bearerOf } from '../http/bearerOf';
import { Refusal } from '../Refusal';

const WRONG_TOKENS_A_MINUTE = 20;

const digest = (text: string) => createHash('sha256').update(text).digest();

/** Runs before any body is read. Only wrong tokens are counted, so a guesser cannot lock the operator out. */
export function requireToken(app: FastifyInstance, token: string): void {
  const expected = digest(token);
  const countWrongToken = app.createRateLimit({ max: WRONG_TOKENS_A_MINUTE, timeWindow: 60_000 });
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    const given = bearerOf(request);
    if (given && timingSafeEqual(digest(given), expected)) return;
    const count = await countWrongToken(request);
    if (!count.isAllowed && count.isExceeded) {
      throw new Refusal('Too many wrong tokens. Wait a minute.', { status: 429 });
    }
    reply.header('www-authenticate', 'Bearer');
    throw new Refusal('That is not the operator’s token.', { status: 401 });
  });
}
