import type { LngLat } from '../../src/types/geo';
import { metresBetween } from '../../src/utils/geo/distance';
import { areOnOneSide } from '../../src/utils/places/regions';

interface Road {
  from: number;
  to: number;
  ref: string;
}

const STATE_ROAD = /D[-. ]?(\d{3})/g;
// Shorter gaps are junctions and town streets. Longer ones are two roads that share a number.
const HOLE_METRES = { least: 3000, most: 10_000 };

/** The nodes of each unbroken piece of these roads. */
function piecesOf(roads: Road[]): number[][] {
  const parents = new Map<number, number>();
  function rootOf(node: number): number {
    let root = node;
    while ((parents.get(root) ?? root) !== root) root = parents.get(root) as number;
    parents.set(node, root);
    return root;
  }
  for (const { from, to } of roads) parents.set(rootOf(from), rootOf(to));
  const pieces = new Map<number, number[]>();
  for (const node of parents.keys()) pieces.get(rootOf(node))?.push(node) ?? pieces.set(rootOf(node), [node]);
  return [...pieces.values()];
}

/** Where one piece of a state road stops a few kilometres short of another: the two nodes, and the road's number. */
export function findGaps(roads: Road[], nodes: LngLat[]): Road[] {
  const byNumber = new Map<string, Road[]>();
  for (const road of roads) {
    for (const [, number] of road.ref.matchAll(STATE_ROAD)) {
      byNumber.get(number)?.push(road) ?? byNumber.set(number, [road]);
    }
  }
  return [...byNumber].flatMap(([number, pieces]) =>
    piecesOf(pieces).flatMap((piece, index, all) =>
      all.slice(0, index).flatMap(other => {
        let nearest = { from: 0, to: 0, metres: HOLE_METRES.most };
        for (const from of piece) {
          for (const to of other) {
            const metres = metresBetween(nodes[from], nodes[to]);
            if (metres < nearest.metres) nearest = { from, to, metres };
          }
        }
        const { from, to, metres } = nearest;
        const isHole =
          metres > HOLE_METRES.least && metres < HOLE_METRES.most && areOnOneSide(nodes[from], nodes[to]);
        return isHole ? [{ from, to, ref: `D${number}` }] : [];
      }),
    ),
  );
}
