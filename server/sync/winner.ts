import type { Offered } from './readChange';
import type { RecordRow } from './tables';

export type Kept = Omit<RecordRow, 'position'>;

const FAR_FUTURE_MS = 5 * 60_000;
const STAMPS_REMEMBERED = 20;

export const isSame = (a: Offered, b: Offered): boolean =>
  a.updated_at === b.updated_at && a.version === b.version && a.value === b.value;

/** A tie goes to the later version, then to a deletion, then to the text that sorts last. */
function beats(offered: Offered, held: Offered): boolean {
  if (offered.updated_at !== held.updated_at) return offered.updated_at > held.updated_at;
  if (offered.version !== held.version) return offered.version > held.version;
  return held.value !== null && (offered.value === null || offered.value > held.value);
}

/** What a record is after a change is offered to it: `held` itself if the change loses. */
export function winnerOf(offered: Offered, held: Kept | undefined, now: number): Kept {
  const pulledBack = held?.pulled_back.split(' ').filter(Boolean) ?? [];
  // A repeat of a far-future change would be pulled back to a later now, and undo whatever came between.
  if (held && (offered.version < held.version || pulledBack.includes(offered.updated_at))) return held;

  if (Date.parse(offered.updated_at) <= now + FAR_FUTURE_MS) {
    return held && !beats(offered, held) ? held : { ...offered, pulled_back: pulledBack.join(' ') };
  }
  const stamp = new Date(Math.max(now, held ? Date.parse(held.updated_at) + 1 : 0)).toISOString();
  return {
    ...offered,
    updated_at: stamp,
    deleted_at: offered.deleted_at && stamp,
    pulled_back: [...pulledBack, offered.updated_at].slice(-STAMPS_REMEMBERED).join(' '),
  };
}
