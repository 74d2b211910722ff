import type { LngLat } from '../../src/types/geo';
import { metresBetween } from '../../src/utils/geo/distance';
import { nearestOnSegment, pointBetween } from '../../src/utils/geo/segment';
import { growPathTree, weighArcs } from '../roads/pathTree';
import { type Arc, arriving, isCarriageway, leaving, lineOf, nodes } from '../roads/roadGraph';
import { roadsNear } from '../roads/segmentIndex';

/** One direction of a motorway, with positions on it given as metres from its start. */
export interface Carriageway {
  arcs: Set<Arc>;
  length: number;
  /** Where another road leaves or joins. */
  accesses: { at: number; isWayOn: boolean; isWayOff: boolean }[];
  pointAt(metres: number): LngLat;
  locate(point: LngLat): number;
}

const ANCHOR_RADIUS = 2500;
const CARRIAGEWAY_SPREAD = 300;
const TURN_OFF_PENALTY = 20;

function carriagewayOf(path: Arc[]): Carriageway {
  const line = lineOf(path);
  const marks = [0];
  for (let at = 1; at < line.length; at++) marks.push(marks[at - 1] + metresBetween(line[at - 1], line[at]));

  function locate(point: LngLat): number {
    let [best, least] = [0, Infinity];
    for (let at = 1; at < line.length; at++) {
      const { fraction, metres } = nearestOnSegment(point, line[at - 1], line[at]);
      if (metres < least) [best, least] = [marks[at - 1] + fraction * (marks[at] - marks[at - 1]), metres];
    }
    return best;
  }

  function pointAt(metres: number): LngLat {
    const at = marks.findIndex(mark => mark > metres);
    if (at <= 0) return line[at ? line.length - 1 : 0];
    return pointBetween(line[at - 1], line[at], (metres - marks[at - 1]) / (marks[at] - marks[at - 1]));
  }

  const forks = path.filter(arc => leaving[arc.to].length > 1 || arriving[arc.to].length > 1);
  const accesses = forks.map(({ to }) => ({
    at: locate(nodes[to]),
    isWayOn: arriving[to].length > 1,
    isWayOff: leaving[to].length > 1,
  }));
  return { arcs: new Set(path), length: marks[marks.length - 1], accesses, pointAt, locate };
}

function carriagewayArcsNear(point: LngLat): Arc[] {
  const roads = roadsNear(point, ANCHOR_RADIUS).filter(road => isCarriageway(road.arc));
  return [
    ...new Set(
      roads.filter(road => road.metres < roads[0].metres + CARRIAGEWAY_SPREAD).map(road => road.arc),
    ),
  ];
}

const motorwayFirst = weighArcs(arc => arc.metres * (isCarriageway(arc) ? 1 : TURN_OFF_PENALTY));

/** Of the carriageways near each end, the pair that joins them without turning round. */
export function carriagewayBetween(start: LngLat, end: LngLat): Carriageway {
  const options = carriagewayArcsNear(start).flatMap(first =>
    carriagewayArcsNear(end).map(last => {
      const middle = growPathTree(first.to, motorwayFirst, last.from).pathTo(last.from) ?? [];
      const [head, tail] = [carriagewayOf([first]), carriagewayOf([last])];
      const metres = head.length - head.locate(start) + middle.reduce((sum, arc) => sum + arc.metres, 0);
      const gaps =
        metresBetween(start, head.pointAt(head.locate(start))) +
        metresBetween(end, tail.pointAt(tail.locate(end)));
      return { path: [first, ...middle, last], metres: metres + tail.locate(end) + 2 * gaps };
    }),
  );
  return carriagewayOf(options.sort((a, b) => a.metres - b.metres)[0].path);
}

/** The piece of motorway around an arc that has no way on or off. */
export function unbrokenCarriagewayAround(arc: Arc): Carriageway {
  const isPlain = (node: number) => leaving[node].length === 1 && arriving[node].length === 1;
  const path = [arc];
  while (isPlain(path[0].from)) path.unshift(arriving[path[0].from][0]);
  while (isPlain(path[path.length - 1].to)) path.push(leaving[path[path.length - 1].to][0]);
  return carriagewayOf(path);
}
