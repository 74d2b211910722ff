import type { Editions, Hours } from '../../src/types/prices';
import { isSame } from '../imports/isSame';
import { builtUpon, refuseIfAny } from '../Refusal';
import { type Dated, editionOn, startsOf, withEdition } from './editions';
import { inOrder, overlaps } from './freeDays/windows';
import type { TollTable } from './table';
import { newBridgeFaults } from './tickets/checkBridges';

function revertEditions<Edition extends Dated>([
  current,
  before,
  after,
]: Editions<Edition>[]): Editions<Edition> {
  let reverted = current;
  for (const id of Object.keys(after)) {
    for (const day of startsOf(before[id], after[id])) {
      const [now, old, imported] = [current, before, after].map(all => editionOn(all, id, day));
      if (isSame(old, imported)) continue;
      if (!isSame(now, imported)) throw builtUpon(`the list of ${day} for ${id}`);
      reverted = withEdition(reverted, id, day, old);
    }
  }
  return reverted;
}

const without = (windows: Hours[], others: Hours[]) =>
  windows.filter(window => !others.some(other => isSame(window, other)));

function revertWindows([current, before, after]: Hours[][]): Hours[] {
  const [added, removed] = [without(after, before), without(before, after)];
  const kept = without(current, added);
  if (without(added, current).length || removed.some(window => kept.some(other => overlaps(window, other)))) {
    throw builtUpon('the same toll-free days');
  }
  return inOrder([...kept, ...removed]);
}

/** Takes back one import's lists, and leaves those of later imports. */
export function revert(current: TollTable, before: TollTable, after: TollTable): TollTable {
  const tables = [current, before, after];
  const next = {
    tariffs: revertEditions(tables.map(table => table.tariffs)),
    crossings: revertEditions(tables.map(table => table.crossings)),
    linkFees: revertEditions(tables.map(table => table.linkFees)),
    ferries: revertEditions(tables.map(table => table.ferries)),
    holidays: { ...current.holidays, windows: revertWindows(tables.map(table => table.holidays.windows)) },
  };
  const { belowBridge, atOdds } = newBridgeFaults(current, next);
  refuseIfAny(
    [...belowBridge, ...atOdds],
    'A later import relies on this one’s bridge or tickets. Undo that one first.',
  );
  return next;
}
