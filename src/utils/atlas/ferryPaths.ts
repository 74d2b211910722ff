import type { Atlas, Weights } from '../../types/atlas';
import type { Path } from '../../types/routes';
import { metresBetween } from '../geo/distance';
import { toKurus } from '../money/kurus';
import type { PathFinder } from './pathFinder';

// A ferry is looked at when it is this near to the way: as the crow flies, then in money and time, its fare aside.
const MAX_CROW_DETOUR = { factor: 1.15, metres: 30_000 };
const MAX_DETOUR = toKurus(1000);

/** The best path over each ferry near the way. Drivers weigh a ferry even where no value of an hour picks it. */
export function ferryPaths(
  finder: PathFinder,
  [start, end]: [number, number],
  atlas: Atlas,
  weights: Weights,
): Path[] {
  const { from, to } = atlas.links;
  const crow = (a: number, b: number) => metresBetween(atlas.positions[a], atlas.positions[b]);
  const maxCrow = MAX_CROW_DETOUR.factor * crow(start, end) + MAX_CROW_DETOUR.metres;
  const ferries = atlas.ferryLinks.filter(
    link => weights.cost[link] >= 0 && crow(start, from[link]) + crow(to[link], end) < maxCrow,
  );
  const passesNoPlaceTwice = (path: Path) =>
    new Set([start, ...path.map(link => to[link])]).size > path.length;
  return ferries.length ? finder.through(ferries, MAX_DETOUR).filter(passesNoPlaceTwice) : [];
}
