import type { RadarSettings } from '../../types/radar';
import type { Outcome, RadarFailure } from '../../types/trip';
import { field, parseJson, textOf } from '../text/json';

export type Reply = Outcome<unknown, RadarFailure | 'noRoute'>;

const TIMEOUT_MS = 10_000;
const BACK_OFF_MS = [1000, 2000];
const RETRIED_STATUSES = [429, 500, 503];
/** Three routes of 200,000 points, each repeated in its legs and steps, come to about half of this. */
export const MAX_REPLY_LENGTH = 20_000_000;

const FAILURE_BY_STATUS: Record<number, RadarFailure | undefined> = {
  401: 'badKey',
  402: 'quota',
  403: 'badKey',
  429: 'busy',
};

function replyOf(status: number, text: string): Reply {
  if (text.length > MAX_REPLY_LENGTH) return { failure: 'replyTooLarge' };
  const body = parseJson(text);
  if (status === 200) return body === undefined ? { failure: 'badReply' } : { value: body };
  const isNoRoute = status === 400 && /route not found/i.test(textOf(field(field(body, 'meta'), 'message')));
  return { failure: isNoRoute ? 'noRoute' : (FAILURE_BY_STATUS[status] ?? 'unavailable') };
}

async function attempt(
  url: string,
  key: string,
  cancel?: AbortSignal,
): Promise<{ reply: Reply; status?: number }> {
  // React Native has neither AbortSignal.timeout nor AbortSignal.any.
  const controller = new AbortController();
  const abort = () => controller.abort();
  const timer = setTimeout(abort, TIMEOUT_MS);
  cancel?.addEventListener('abort', abort);
  try {
    const response = await fetch(url, { headers: { Authorization: key }, signal: controller.signal });
    if (Number(response.headers.get('content-length')) > MAX_REPLY_LENGTH) {
      abort();
      return { reply: { failure: 'replyTooLarge' } };
    }
    return { reply: replyOf(response.status, await response.text()), status: response.status };
  } catch {
    return { reply: { failure: controller.signal.aborted ? 'unavailable' : 'offline' } };
  } finally {
    clearTimeout(timer);
    cancel?.removeEventListener('abort', abort);
  }
}

/** One GET, tried up to three times. It never throws: a failure is an answer. */
export async function request(
  { url, key }: RadarSettings,
  path: string,
  parameters: Record<string, string>,
  cancel?: AbortSignal,
): Promise<Reply> {
  const query = Object.entries(parameters).map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
  for (let tries = 0; !cancel?.aborted; tries++) {
    const { reply, status = 0 } = await attempt(`${url}${path}?${query.join('&')}`, key, cancel);
    if (tries === BACK_OFF_MS.length || !RETRIED_STATUSES.includes(status)) return reply;
    await new Promise<void>(resolve => setTimeout(resolve, BACK_OFF_MS[tries]));
  }
  return { failure: 'unavailable' };
}
