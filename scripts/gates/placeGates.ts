import type { Gate } from '../../src/types/tolls';
import { degreesApart } from '../../src/utils/geo/distance';
import { nearestOnSegment } from '../../src/utils/geo/segment';
import { isCarriageway } from '../roads/roadGraph';
import { bearingOf, roadsNear } from '../roads/segmentIndex';
import type { Carriageway } from './carriageway';

const MIN_REACH = 18;
const MAX_REACH = 150;
const MIN_GATES = 3;
const MAX_GATE_SPACING = 10_000;
const MAX_SEARCH_WINDOW = 1500;
const SAMPLE_SPACING = 20;
const MOTORWAY_WIDTH = 40;
const BEND_SPAN = 250;
// A road that runs across the carriageway, or against it, cannot trip a gate.
const SAME_WAY_DEGREES = 80;

function gateAt(
  carriageway: Carriageway,
  metres: number,
  sectionStart: number,
  width: number,
): { gate: Gate; margin: number } {
  const point = carriageway.pointAt(metres);
  const bearing = bearingOf(
    carriageway.pointAt(metres - SAMPLE_SPACING),
    carriageway.pointAt(metres + SAMPLE_SPACING),
  );
  const rival = roadsNear(point, 2 * MAX_REACH).find(road => {
    const isSameMotorway = carriageway.arcs.has(road.arc) || (isCarriageway(road.arc) && road.metres < width);
    return !isSameMotorway && degreesApart(road.bearing, bearing) < SAME_WAY_DEGREES;
  });
  const room = rival ? rival.metres / 2 : MAX_REACH;
  // A coarse line cuts the corner of a bend, and would miss a gate there.
  const bend = nearestOnSegment(
    point,
    carriageway.pointAt(metres - BEND_SPAN),
    carriageway.pointAt(metres + BEND_SPAN),
  );
  const [lng, lat] = point.map(degrees => Number(degrees.toFixed(5)));
  const reach = Math.round(Math.max(MIN_REACH, room));
  return {
    gate: [lng, lat, Math.round(bearing), reach, Math.round(metres - sectionStart)],
    margin: room - bend.metres / 2,
  };
}

/**
 * Gates near both ends of the span and between them, each where other roads keep furthest away.
 * A carriageway within `width` metres counts as the same road.
 */
export function placeGates(
  carriageway: Carriageway,
  [start, end]: [number, number],
  sectionStart: number,
  width = MOTORWAY_WIDTH,
): Gate[] {
  const count = Math.max(MIN_GATES, Math.ceil((end - start) / MAX_GATE_SPACING) + 1);
  const window = Math.min(MAX_SEARCH_WINDOW, (end - start) / (count + 0.5));
  return Array.from({ length: count }, (_, index) => {
    const from = start + (index * (end - start - window)) / (count - 1);
    const options = [];
    for (let metres = from; metres <= from + window; metres += SAMPLE_SPACING) {
      options.push(gateAt(carriageway, metres, sectionStart, width));
    }
    return options.sort((a, b) => b.margin - a.margin)[0].gate;
  });
}
