import type { Fares } from '../../src/types/prices';
import { inForce } from '../../src/utils/pricing/editions';
import { daysBetween } from '../../src/utils/time/days';
import { TOLL_CLASSES } from '../../src/utils/vehicles/bodies';
import { counted } from '../imports/counted';
import { isSame } from '../imports/isSame';
import { isJump } from '../imports/jumps';
import { refuseIfAny } from '../Refusal';
import type { Change, Plan } from '../subject';
import { faresText } from './labels';
import { type Move, backdatedRise, overview } from './moves';
import { type PriceList, type Priced, priceListsOf } from './priceLists';
import { type TollTable, changedSystems } from './table';
import { newBridgeFaults } from './tickets/checkBridges';

const MAX_DAYS_AHEAD = 366;
const AT_ODDS =
  'A ticket that holds a bridge is its road plus the bridge’s toll. If that has risen, import it as crossings first.';

interface Findings {
  changes: Change[];
  holds: string[];
  notes: string[];
  moves: Move[];
  isHistory?: boolean;
}

function jumpIn(before: Fares, after: Fares): string | undefined {
  for (const tollClass of TOLL_CLASSES) {
    const [from, to] = [before[tollClass], after[tollClass]];
    if (from !== undefined && to !== undefined && isJump(from, to)) {
      return `class ${tollClass} moves by over half, from ${from} to ${to} ₺`;
    }
  }
  return undefined;
}

function comparePrices({ isTariff }: PriceList, was: Priced | undefined, now: Priced): Findings {
  const found: Findings = { changes: [], holds: [], notes: [], moves: [] };
  for (const name of new Set([...now.fares.keys(), ...(was?.fares.keys() ?? [])])) {
    const [before, after] = [was?.fares.get(name), now.fares.get(name)];
    if (isSame(before, after)) continue;
    const what = `${name}, from ${now.validFrom}`;
    found.changes.push({ what, before: before && faresText(before), after: after && faresText(after) });
    if (before && after) found.moves.push({ before, after });
    const jump = before && after && jumpIn(before, after);
    if (jump) found.holds.push(`${what}: ${jump}.`);
    if (isTariff && !before) found.holds.push(`${what}: this ticket has had no price. Can it be driven?`);
    const lost = TOLL_CLASSES.filter(
      tollClass => before?.[tollClass] !== undefined && after?.[tollClass] === undefined,
    );
    if (lost.length && !isTariff) {
      found.notes.push(`${what}: class ${lost.join(', ')} no longer has this fare.`);
    }
  }
  return found;
}

function compareEdition(old: PriceList, list: PriceList, now: Priced, today: string): Findings {
  const { title } = list;
  const day = now.validFrom;
  const was = inForce({ [title]: old.editions }, title, day);
  const found = comparePrices(list, was, now);
  if (was?.fares.size && was.isConfirmed !== now.isConfirmed) {
    const [before, after] = [was, now].map(({ isConfirmed }) => (isConfirmed ? 'confirmed' : 'unconfirmed'));
    found.changes.push({ what: `${title}, from ${day}`, before, after });
  }
  if (!found.changes.length && (was?.validFrom !== day || was.carried !== now.carried)) {
    found.changes.push({
      what: `${title}: the date of unchanged prices`,
      before: was?.validFrom,
      after: day,
    });
  }
  if (!found.changes.length) return found;

  const newer = list.editions.findLast(({ validFrom }) => validFrom > day && validFrom <= today);
  if (newer) {
    const note = `${title}: the list of ${day} is kept as history, and that of ${newer.validFrom} stays in force.`;
    const isFirst = !was || was.validFrom > day;
    const changes = isFirst ? comparePrices(list, undefined, now).changes : found.changes;
    return { changes, holds: [], notes: [note], moves: [], isHistory: true };
  }
  if (now.carried) {
    found.notes.push(
      `${title}: ${counted(now.carried, 'ticket')} not listed for ${day} carry over, with their dates.`,
    );
  }

  if (daysBetween(today, day) > MAX_DAYS_AHEAD) found.holds.push(`${title}: ${day} is over a year away.`);
  return found;
}

const listed = (names: string[], noun: string) =>
  names.length > 2 ? counted(names.length, noun) : names.join(' and ');

/** What drivers would be charged differently. No change passes that leaves a ticket below its bridge. */
export function planChange(
  current: TollTable,
  next: TollTable,
  today: string,
  notes: string[],
): Plan<TollTable> {
  const { belowBridge, atOdds } = newBridgeFaults(current, next);
  refuseIfAny(
    belowBridge,
    'A bridge and the tickets that hold it change together, so nothing changed. Import them in one tariffs file.',
  );
  const systems = changedSystems(current, next);
  const before = priceListsOf(current, systems);
  const found = priceListsOf(next, systems)
    .flatMap((list, index) =>
      list.editions.map(edition => ({
        title: list.title,
        day: edition.validFrom,
        priceCount: edition.fares.size,
        isCorrection: before[index].editions.some(({ validFrom }) => validFrom === edition.validFrom),
        ...compareEdition(before[index], list, edition, today),
      })),
    )
    .filter(({ changes }) => changes.length);

  const changes = found.flatMap(each => each.changes);
  const titles = listed([...new Set(found.map(({ title }) => title))], 'list');
  const days = listed([...new Set(found.map(({ day }) => day))].sort(), 'date');
  const backdated = backdatedRise(found, today);
  const asHistory = found.every(({ isHistory }) => isHistory) ? ', as history only' : '';
  return {
    next,
    summary: changes.length
      ? `${counted(changes.length, 'change')} to ${titles}, from ${days}${asHistory}`
      : 'No price changes',
    changes,
    holds: [...backdated.holds, ...atOdds, ...found.flatMap(each => each.holds)],
    notes: [
      ...overview(found, today),
      ...notes,
      ...found.flatMap(each => each.notes),
      ...backdated.notes,
      ...(atOdds.length ? [AT_ODDS] : []),
    ],
  };
}
