import type { Atlas } from '../../types/atlas';
import type { Path } from '../../types/routes';
import type { LngLat } from '../../types/geo';
import type { Geometry } from '../../types/tables';
import { leastBy } from '../lists/lists';
import { usesAny } from '../tolls/sharesRoad';
import { chargesOn } from './buildAtlas';
import { growTree, pathBack } from './growTree';

// Another road past the same tolls that is only this much quicker is as good as the path.
const SAME_WAY_SECONDS = 240;

/** Steps along a path: 0 is its start, and step n is the end of its nth link. */
type Stray = [leavesAt: number, rejoinsAt: number];

/** Where a router that only wants to be quick would first stray from the path, starting at one of its steps. */
function firstStray(
  path: Path,
  places: number[],
  times: number[],
  start: number,
  atlas: Atlas,
): Stray | undefined {
  const seconds = new Int32Array(atlas.links.seconds);
  const limit = times[path.length] - times[start];
  const tree = growTree(
    atlas.leaving,
    places[start],
    { base: seconds, seconds, rate: 0 },
    { limit, entered: places.slice(-1) },
  );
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
  const places = [atlas.links.from[path[0]], ...path.map(link => atlas.links.to[link])];
  const times = [0];
  path.forEach((link, index) => times.push(times[index] + atlas.links.seconds[link]));

  const waypoints: LngLat[] = [];
  for (let start = 0, stray; (stray = firstStray(path, places, times, start, atlas));) {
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
