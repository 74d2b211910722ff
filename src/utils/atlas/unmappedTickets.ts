import type { LngLat } from '../../types/geo';
import type { TicketCharge } from '../../types/routes';
import type { TollMap } from '../../types/tollMap';
import type { TollSystem } from '../../types/tolls';
import { METRES_PER_DEGREE, metresBetween } from '../geo/distance';
import { boundsOf, nearestOnLine } from '../geo/line';
import { pointBetween } from '../geo/segment';

// The old road runs this near to the new motorway's plazas, and a shorter ride is not worth its ramps.
const BESIDE_METRES = 10_000;
const MIN_RIDE_METRES = 20_000;
const MARGIN_DEGREES = (3 * BESIDE_METRES) / METRES_PER_DEGREE;

function ticketBeside(line: LngLat[], { id: system, plazas }: TollSystem): TicketCharge[] {
  const located = plazas.flatMap(({ id, position }) => (position ? [{ id, position }] : []));
  const [west, south, east, north] = boundsOf(located.map(({ position }) => position));
  const isNearby = (point: LngLat) =>
    point[0] > west - MARGIN_DEGREES &&
    point[0] < east + MARGIN_DEGREES &&
    point[1] > south - MARGIN_DEGREES &&
    point[1] < north + MARGIN_DEGREES;
  const near = line.flatMap((point, index) => (isNearby(point) ? index : []));
  if (!near.length) return [];

  const part = line.slice(Math.max(0, near[0] - 1), near[near.length - 1] + 2);
  const beside = located
    .map(plaza => ({ ...plaza, ...nearestOnLine(plaza.position, part) }))
    .filter(({ metres }) => metres < BESIDE_METRES);
  // Of two plazas at one place, the inner one faces the ticket's other end.
  const innerAt = (order: typeof beside) =>
    order.filter(({ position }) => !metresBetween(position, order[0].position)).pop();
  const [first, last] = [innerAt(beside), innerAt([...beside].reverse())];
  if (!first || !last) return [];
  // A plaza can be near a route and yet lie well beyond the point where the route ends or turns away.
  const [on, off] = [first, last].map(({ at }) =>
    pointBetween(part[Math.floor(at)], part[Math.ceil(at)], at % 1),
  );
  const ride = Math.min(metresBetween(on, off), metresBetween(first.position, last.position));
  if (ride < MIN_RIDE_METRES) return [];
  const [entry, exit] = first.at < last.at ? [first.id, last.id] : [last.id, first.id];
  return [{ kind: 'ticket', system, entry, exit, sections: [] }];
}

/** The rides that a line runs beside, on motorways that have a tariff but are newer than the road map. */
export const unmappedTickets = (line: LngLat[], { unmappedSystems }: TollMap): TicketCharge[] =>
  unmappedSystems.flatMap(system => ticketBeside(line, system));
