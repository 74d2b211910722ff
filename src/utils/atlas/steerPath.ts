import type { Atlas } from '../../types/atlas';
import type { LngLat } from '../../types/geo';
import type { Path } from '../../types/routes';
import type { Geometry } from '../../types/tables';
import { leastBy } from '../lists/lists';
import { remembered } from '../lists/remembered';
import { usesAny } from '../tolls/sharesRoad';
import { chargesOn } from './buildAtlas';
import { type Left, type Scale, asLowerBounds, growTree, pathBack } from './growTree';

// Another road past the same tolls that is only this much quicker is as good as the path.
const SAME_WAY_SECONDS = 240;

/** Steps along a path: 0 is its start, and step n is the end of its nth link. */
type Stray = [leavesAt: number, rejoinsAt: number];

/** A path with the place and the time at each step. */
interface Walk {
  path: Path;
  places: number[];
  times: number[];
  /** No place is nearer in time to the path's end than this says. */
  left: Left;
}

const byTimeIn = remembered(({ links }: Atlas): Scale => {
  const seconds = new Int32Array(links.seconds);
  return { base: seconds, seconds, rate: 0 };
});

function walkOf(path: Path, atlas: Atlas): Walk {
  const { from, to, seconds } = atlas.links;
  const places = [from[path[0]], ...path.map(link => to[link])];
  const times = [0];
  path.forEach((link, index) => times.push(times[index] + seconds[link]));
  const back = growTree(atlas.arriving, places[path.length], byTimeIn(atlas), { target: places[0] });
  const { cost } = asLowerBounds(back, places[0]);
  return { path, places, times, left: { base: cost, slope: cost, share: 0 } };
}

/** Where a router that only wants to be quick would first stray from the path, starting at one of its steps. */
function firstStray({ path, places, times, left }: Walk, start: number, atlas: Atlas): Stray | undefined {
  // A quicker way to any step is a quicker way to the end, so no other place needs looking at.
  const goal = { limit: times[path.length] - times[start], left, entered: places.slice(-1) };
  const tree = growTree(atlas.leaving, places[start], byTimeIn(atlas), goal);
  const chargesOf = (links: Path) => links.flatMap(link => chargesOn(atlas, link));

  for (let step = start + 1; step < places.length; step++) {
    const gain = times[step] - times[start] - tree.cost[places[step]];
    if (gain <= 0) continue;
    const quicker = pathBack(tree, places[step], atlas.links.from).reverse();
    const [theirs, ours] = [quicker, path.slice(start, step)].map(chargesOf);
    if (gain < SAME_WAY_SECONDS && JSON.stringify(theirs) === JSON.stringify(ours)) continue;
    let leavesAt = start + quicker.findIndex((link, index) => link !== path[start + index]);
    // A longer ticket is the same road until ours ends.
    if (leavesAt < step - 1 && usesAny(chargesOn(atlas, path[leavesAt]), theirs)) leavesAt++;
    return [leavesAt, step];
  }
  return undefined;
}

/** The few points that hold a router, which would take the quickest way, to this path. */
export function steerPath(path: Path, { atlas, gazetteer }: Geometry): LngLat[] {
  if (!path.length) return [];
  const walk = walkOf(path, atlas);
  const { places, times } = walk;

  const waypoints: LngLat[] = [];
  for (let start = 0, stray; (stray = firstStray(walk, start, atlas));) {
    const [leavesAt, rejoinsAt] = stray;
    const between = [...places.keys()].slice(leavesAt + 1, rejoinsAt);
    // A signpost is on the road itself. A town's centre may be a detour, and a gate is on one carriageway of a motorway.
    const choices = [
      between.filter(step => atlas.signposts.has(places[step])),
      between.filter(step => places[step] < gazetteer.towns.length),
      between,
    ].find(steps => steps.length);
    // Half way, where the path's lead is safest against another router's speeds.
    const middle = (times[leavesAt] + times[rejoinsAt]) / 2;
    const held = leastBy(choices ?? [], step => Math.abs(times[step] - middle));
    if (held !== undefined) waypoints.push(atlas.positions[places[held]]);
    start = held ?? rejoinsAt;
  }
  return waypoints;
}
