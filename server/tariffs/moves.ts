import type { Fares } from '../../src/types/prices';
import { median, sumBy, texts } from '../../src/utils/lists/lists';
import { daysBetween } from '../../src/utils/time/days';
import { TOLL_CLASSES } from '../../src/utils/vehicles/bodies';
import { counted } from '../imports/counted';

export interface Move {
  before: Fares;
  after: Fares;
}

/** An edition that an import adds or changes. */
interface ChangedEdition {
  day: string;
  priceCount: number;
  /** The table already had an edition of that day. */
  isCorrection: boolean;
  moves: Move[];
}

/** A publisher corrects a list within days. */
const CORRECTED_WITHIN_DAYS = 31;
const RISES_TO_HOLD = 5;

const sharesOf = ({ before, after }: Move): number[] =>
  TOLL_CLASSES.flatMap(tollClass => {
    const [from, to] = [before[tollClass], after[tollClass]];
    return from && to !== undefined && to !== from ? to / from - 1 : [];
  });

const risesIn = ({ moves }: ChangedEdition) =>
  moves.filter(move => sharesOf(move).some(share => share > 0)).length;

/** An export whose prices were raised and whose dates were not. Apps would go on warning that the list is old. */
export function backdatedRise(
  editions: ChangedEdition[],
  today: string,
): { holds: string[]; notes: string[] } {
  const risen = editions.filter(
    each => each.isCorrection && daysBetween(each.day, today) > CORRECTED_WITHIN_DAYS && risesIn(each),
  );
  if (!risen.length) return { holds: [], notes: [] };
  const days = [...new Set(risen.map(({ day }) => day))].sort().join(', ');
  const text =
    `This corrects the prices of ${days}, and they keep that date. ` +
    'If they have risen since, give the day of the rise with --date.';
  const wholesale = risen.filter(each => risesIn(each) > each.priceCount / 2);
  return sumBy(wholesale, risesIn) >= RISES_TO_HOLD
    ? { holds: [text], notes: [] }
    : { holds: [], notes: [text] };
}

const percent = (share: number) => `${share < 0 ? '−' : '+'}${Math.abs(Math.round(share * 100))}%`;

function rangeText(shares: number[]): string {
  const sorted = shares.toSorted((a, b) => a - b);
  const [least, most] = [sorted[0], sorted[sorted.length - 1]].map(percent);
  return least === most
    ? `Fares move by ${least}.`
    : `Fares move by ${least} to ${most}, and the middle one by ${percent(median(shares))}.`;
}

/** Nobody reads three thousand changes, so this says how far they go and when they start. */
export function overview(editions: ChangedEdition[], today: string): string[] {
  const shares = editions.flatMap(({ moves }) => moves.flatMap(sharesOf));
  const ahead = editions.map(({ day }) => day).filter(day => day > today);
  const waits = [...new Set(ahead)].sort().map(day => {
    const lists = counted(ahead.filter(other => other === day).length, 'list');
    return `${lists} will wait for ${day}. Apps fetch new lists now, and use them for trips from that day.`;
  });
  return texts([shares.length && rangeText(shares), ...waits]);
}
