import FlatQueue from 'flatqueue';

export interface Stop {
  /** Towns and terminals are driven to, from and through. A motorway's gate is only left or only reached. */
  isStreet: boolean;
}

/**
 * A greedy spanner: shortest pairs first, two stops are linked only when the links so far take longer
 * than `limitOf` allows. `minutes[a][b]` is Infinity where no link is wanted.
 */
export function chooseLinks(
  stops: Stop[],
  minutes: Float64Array[],
  limitOf: (a: number, b: number) => number,
): [from: number, to: number][] {
  const leaving: number[][] = stops.map(() => []);
  const linked: [number, number][] = [];
  const bounds = stops.map(() => new Float64Array(stops.length).fill(Infinity));
  const isTwoWay = (a: number, b: number) => stops[a].isStreet && stops[b].isStreet;
  const minutesOf = (a: number, b: number) => (isTwoWay(a, b) && a > b ? minutes[b][a] : minutes[a][b]);

  function tightenBounds(source: number) {
    const cost = bounds[source].fill(Infinity);
    const queue = new FlatQueue<number>();
    queue.push(source, (cost[source] = 0));
    for (let stop = queue.pop(); stop !== undefined; stop = queue.pop()) {
      if (stop !== source && !stops[stop].isStreet) continue;
      for (const next of leaving[stop]) {
        const total = cost[stop] + minutesOf(stop, next);
        if (total < cost[next]) queue.push(next, (cost[next] = total));
      }
    }
  }

  const pairs = stops.flatMap((_, a) =>
    stops.flatMap((__, b): [number, number][] =>
      minutes[a][b] < Infinity && (isTwoWay(a, b) ? a < b : true) ? [[a, b]] : [],
    ),
  );
  pairs.sort(([a, b], [c, d]) => minutes[a][b] - minutes[c][d]);
  for (const [a, b] of pairs) {
    const limit = limitOf(a, b);
    if (a === b || bounds[a][b] <= limit) continue;
    tightenBounds(a);
    if (bounds[a][b] <= limit) continue;
    linked.push([a, b]);
    leaving[a].push(b);
    if (isTwoWay(a, b)) leaving[b].push(a);
  }
  return linked;
}
