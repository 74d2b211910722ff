import type { Stop } from './chooseLinks';

interface PricedLink {
  from: number;
  to: number;
  minutes: number;
}

/** How much slower than the real road the atlas may be: a factor, then minutes on top. */
const TOLERANCES = {
  /** On a quickest route between provinces, where a minute can decide between two motorways. */
  trunk: [1.002, 0.3],
  /** On the quickest route to or from a motorway or ferry. */
  feeder: [1.025, 1.5],
  /** Between provinces with no toll, so that toll-free routes are true to length. */
  tollFreeTrunk: [1.02, 1],
  betweenTowns: [1.05, 2],
  /** A way to or from a motorway that only a route with other bans would take. */
  detour: [1.3, 10],
};
const TIE_MINUTES = 0.3;

/** The least minutes between every two stops when tolled roads and ferries are open (Floyd-Warshall). */
function quickestMinutes(free: Float64Array[], priced: PricedLink[]): Float64Array[] {
  const quickest = free.map(row => row.slice());
  quickest.forEach((row, stop) => (row[stop] = 0));
  for (const { from, to, minutes } of priced) quickest[from][to] = Math.min(quickest[from][to], minutes);
  for (const via of new Set(priced.flatMap(({ from, to }) => [from, to]))) {
    const onward = quickest[via];
    for (const row of quickest) {
      for (let to = 0; to < row.length; to++) row[to] = Math.min(row[to], row[via] + onward[to]);
    }
  }
  return quickest;
}

/** Gives the most minutes that the atlas's free links may take between two stops. */
export function linkLimits(
  stops: (Stop & { isProvince: boolean })[],
  free: Float64Array[],
  priced: PricedLink[],
) {
  const quickest = quickestMinutes(free, priced);
  const provinces = stops.flatMap((stop, index) => (stop.isProvince ? [index] : []));
  const isOnQuickest = (start: number, a: number, b: number, end: number) =>
    quickest[start][a] + free[a][b] + quickest[b][end] <= quickest[start][end] + TIE_MINUTES;
  const before = stops.map((stop, a) =>
    stop.isStreet ? [a] : priced.filter(({ to }) => to === a).map(({ from }) => from),
  );
  const after = stops.map((stop, b) =>
    stop.isStreet ? [b] : priced.filter(({ from }) => from === b).map(({ to }) => to),
  );
  const pricedEnds = new Set(priced.flatMap(({ from, to }) => [from, to]));
  const tripEnds = (stop: number) =>
    stops[stop].isProvince ? [stop] : pricedEnds.has(stop) ? provinces : [];

  function toleranceOf(a: number, b: number): number[] {
    const isUsed = before[a].some(start => after[b].some(end => isOnQuickest(start, a, b, end)));
    const starts = isUsed ? tripEnds(a).filter(start => isOnQuickest(start, a, b, b)) : [];
    if (starts.some(start => tripEnds(b).some(end => isOnQuickest(start, a, b, end)))) {
      return TOLERANCES.trunk;
    }
    if (stops[a].isProvince && stops[b].isProvince) return TOLERANCES.tollFreeTrunk;
    if (stops[a].isStreet && stops[b].isStreet) return TOLERANCES.betweenTowns;
    return isUsed ? TOLERANCES.feeder : TOLERANCES.detour;
  }

  return (a: number, b: number): number => {
    const [factor, slack] = toleranceOf(a, b);
    return free[a][b] * factor + slack;
  };
}
