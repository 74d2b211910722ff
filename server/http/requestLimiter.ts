import { normalizeIP } from '@fastify/rate-limit';
import type { onRequestHookHandler } from 'fastify';
import { Refusal } from '../Refusal';

const WINDOW_MS = 60_000;

/** Counts every request by its address. @fastify/rate-limit's own hook costs a table an eighth of its rate. */
export function requestLimiter(most: number): onRequestHookHandler {
  const counts = new Map<string, number>();
  let windowEnd = 0;
  return ({ ip = '' }, reply, done) => {
    const now = performance.now();
    if (now >= windowEnd) {
      counts.clear();
      windowEnd = now + WINDOW_MS;
    }
    // One IPv6 caller has a whole /64 to choose from.
    const caller = ip.includes(':') ? normalizeIP(ip) : ip;
    const count = (counts.get(caller) ?? 0) + 1;
    counts.set(caller, count);
    if (count <= most) return done();
    const seconds = Math.ceil((windowEnd - now) / 1000);
    reply.header('retry-after', seconds);
    done(new Refusal(`Too many requests. Try again in ${seconds} s.`, { status: 429 }));
  };
}
