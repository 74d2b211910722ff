import type { Direction } from '../../types/directions';
import type { ChargeLine, LegCost } from '../../types/estimate';
import type { LngLat } from '../../types/geo';
import type { Town } from '../../types/places';
import type { TollMap } from '../../types/tollMap';
import { metresBetween } from '../geo/distance';
import { nearestOnLine, thinLine } from '../geo/line';
import { positionOf } from '../places/locate';
import { ticketEnd } from '../tolls/labelOf';

const MAX_TOWNS = 6;
// The districts of one city are named by the biggest.
const SAME_CITY_METRES = 12_000;
// Nobody needs telling that the road between two plazas of one city is free.
const MIN_FREE_METRES = 8000;

function biggestFew(towns: Town[]): Town[] {
  const kept: Town[] = [];
  for (const town of [...towns].sort((a, b) => a.rank - b.rank)) {
    const isApart = kept.every(
      other => metresBetween(positionOf(town), positionOf(other)) > SAME_CITY_METRES,
    );
    if (isApart && kept.length < MAX_TOWNS) kept.push(town);
  }
  return towns.filter(town => kept.includes(town));
}

function endsOf({ charge, position }: ChargeLine, map: TollMap): (LngLat | undefined)[] {
  return charge.kind === 'ticket' ? [ticketEnd(charge, 0, map), position] : [position, position];
}

/** A leg as a driver follows it: each charge in order, the free roads between, and the towns beside both. */
export function directionsOf({ facts, lines }: LegCost, map: TollMap): Direction[] {
  const line = thinLine(facts.line);
  const [start, end] = [line[0], line[line.length - 1]];
  const towns = facts.towns.map(town => ({ town, at: nearestOnLine(positionOf(town), line).at }));

  const calls = (facts.calls ?? []).map(({ position }) => nearestOnLine(position, line).at);
  let called = 0;

  let reached = { at: 0, point: start };
  /** Moves on to a point, and gives the towns and calls passed. */
  function driveTo(point = reached.point): Direction & { metres: number } {
    const from = reached;
    reached = { at: Math.max(from.at, nearestOnLine(point, line).at), point };
    const passed = towns.filter(({ at }) => at > from.at && at <= reached.at).map(({ town }) => town);
    const due = [...calls.keys()].slice(called).filter(call => calls[call] <= reached.at || point === end);
    called += due.length;
    return { towns: biggestFew(passed), calls: due, metres: metresBetween(from.point, point) };
  }
  function freeRoadsTo(point?: LngLat): Direction[] {
    const { metres, ...passed } = driveTo(point);
    return metres > MIN_FREE_METRES || passed.calls.length || !lines.length ? [passed] : [];
  }

  const paid = lines.flatMap((charged): Direction[] => {
    const [entry, exit] = endsOf(charged, map);
    const [before, { towns: past, calls: made }] = [freeRoadsTo(entry), driveTo(exit)];
    return [...before, { line: charged, towns: past, calls: made }];
  });
  return [...paid, ...freeRoadsTo(end)];
}
