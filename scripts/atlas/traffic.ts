import type { LngLat } from '../../src/types/geo';
import { spreadOut } from '../../src/utils/lists/lists';
import { growPathTree, weighArcs } from '../roads/pathTree';
import { arcs, nearestStreetNode } from '../roads/roadGraph';

const STARTS = 120;

/** For each arc, the share of the quickest drives between towns that use it. */
export function trafficBetween(towns: LngLat[]): Float64Array {
  const ends = towns.map(nearestStreetNode);
  const quickest = weighArcs(arc => arc.minutes);
  const shares = new Float64Array(arcs.length);
  for (const start of spreadOut(ends, STARTS)) {
    const tree = growPathTree(start, quickest);
    for (const end of ends) {
      for (const { id } of tree.pathTo(end) ?? []) shares[id] += 1 / STARTS / ends.length;
    }
  }
  return shares;
}
