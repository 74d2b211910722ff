import type { LngLat } from '../../src/types/geo';
import type { SpotRow, TownRow } from '../../src/types/places';
import { metresBetween } from '../../src/utils/geo/distance';
import { isCarFree, isInEurope } from '../../src/utils/places/regions';
import { isOnStreet, nearestStreetNode, nodes } from '../roads/roadGraph';
import type { Join, Stop } from './drafts';

const JOIN_SPREAD_METRES = 1500;
const MAX_SPOT_JOIN_METRES = 6000;
const STREET_DETOUR = 1.3;
// A town's centre is no sharper than this.
const CENTRE_METRES = 500;

const streetNodes = nodes.flatMap((_, node) => (isOnStreet[node] ? [node] : []));

/** The road map has no side streets, so a town's nearest road can be a dead end. It joins all those nearby. */
function joinsOf(position: LngLat): Join[] {
  const nearest = metresBetween(position, nodes[nearestStreetNode(position)]);
  return streetNodes.flatMap(node => {
    const gap = metresBetween(position, nodes[node]);
    const isJoined = gap <= nearest + JOIN_SPREAD_METRES && isInEurope(nodes[node]) === isInEurope(position);
    return isJoined ? [{ node, metres: STREET_DETOUR * (gap - Math.min(nearest, CENTRE_METRES)) }] : [];
  });
}

export const townStops = (towns: TownRow[]): Stop[] =>
  towns.flatMap(([name, , kind, lng, lat], rank): Stop[] => {
    const position: LngLat = [lng, lat];
    if (isCarFree(position)) return [];
    return [{ kind: kind === 'province' ? kind : 'town', name, position, rank, joins: joinsOf(position) }];
  });

/** A spot with no road near it, as on an island, is left out. */
export const spotStops = (spots: SpotRow[]): Stop[] =>
  spots.flatMap(([name, , , lng, lat]): Stop[] => {
    const position: LngLat = [lng, lat];
    const joins = joinsOf(position).filter(({ metres }) => metres < MAX_SPOT_JOIN_METRES);
    return joins.length ? [{ kind: 'spot', name, position, joins }] : [];
  });

export const stopAt = (node: number, kind: Stop['kind'], name: string): Stop => ({
  kind,
  name,
  position: nodes[node],
  joins: [{ node, metres: 0 }],
});
