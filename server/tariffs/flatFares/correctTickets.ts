import { isSame } from '../../imports/isSame';
import { editionOn } from '../editions';
import { adjusted } from '../fares';
import { flatLabel, systemLabel } from '../labels';
import { SYSTEMS, type TollTable } from '../table';
import { withTickets } from '../tickets/applyTickets';
import { holdsBridge, tollShownBy } from '../tickets/bridges';
import { pairsOf } from '../tickets/pairs';

/**
 * A bridge's toll was corrected for a day that has tickets of its own. Those that are seen to hold the
 * old toll move with it. Of the others nothing tells whether they were wrong too, so the operator is asked.
 */
export function correctTickets(
  current: TollTable,
  corrected: TollTable,
): { next: TollTable; holds: string[] } {
  let next = corrected;
  const holds: string[] = [];
  for (const system of SYSTEMS) {
    const bridge = system.bridge?.id ?? '';
    for (const { validFrom: day = '', fares: toll } of corrected.crossings[bridge] ?? []) {
      const oldToll = editionOn(current.crossings, bridge, day)?.fares;
      const pairs = pairsOf(editionOn(current.tariffs, system.id, day));
      const holding = [...pairs].filter(([pair]) => holdsBridge(system, pair));
      if (!oldToll || isSame(oldToll, toll) || !holding.length) continue;

      if (isSame(tollShownBy(system, pairs), oldToll)) {
        const moved = new Map(holding.map(([pair, fares]) => [pair, adjusted(fares, toll, oldToll)]));
        next = withTickets(next, system, day, moved);
      } else {
        holds.push(
          `${flatLabel('crossings', bridge)} is inside the tickets of ${systemLabel(system)}, which stay as ` +
            `published for ${day}, and so do drivers’ totals. If the toll has risen, give it the day of the rise.`,
        );
      }
    }
  }
  return { next, holds };
}
