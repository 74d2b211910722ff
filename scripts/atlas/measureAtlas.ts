import places from '../../data/places.json';
import spots from '../../data/spots.json';
import type { SpotRow, TownRow } from '../../src/types/places';
import { loadTolls } from '../../src/utils/tables/loadTolls';
import { writeTable } from '../writeTable';
import { atlasTable } from './atlasTable';
import { chargedLinks } from './chargedLinks';
import { addLinks, dropNeedless } from './chooseLinks';
import { AIMS, type Aim, type Draft, isGate } from './drafts';
import { freeWays } from './freeWays';
import { linkLimits } from './linkLimits';
import { plazasUsed } from './plazasUsed';
import { holdToFreeRoads, linkToGates, shareRoads } from './signposts';
import { linkSpots } from './spotLinks';
import { spotStops, townStops } from './stops';
import { findTolledRoads } from './tolledStretches';

const { map } = loadTolls();
const towns = places.towns as TownRow[];
const roads = findTolledRoads(map);
const { stops: gates, stretches, flat, onward } = chargedLinks(map, roads);
const stops = [...townStops(towns), ...gates];
const charged = [...stretches, ...flat, ...onward];

const spanner = (Object.keys(AIMS) as Aim[]).reduce<Draft[]>((drafts, aim) => {
  const ways = freeWays(stops, roads, aim);
  return addLinks(drafts, aim, { ...ways, stops, limitOf: linkLimits(stops, ways.costs, charged, aim) });
}, []);
// Cutting a way that passes two plazas can leave a piece through a plaza, which would seem free.
const isFree = ({ from, to, path }: Draft) =>
  isGate(from) || isGate(to) || !path.some(arc => roads.booths.has(arc));

const cut = shareRoads(spanner.filter(draft => plazasUsed(draft, stretches, map)));
const shared = dropNeedless(cut.filter(isFree));
const held = holdToFreeRoads(linkToGates(shared, gates, roads), charged).filter(isFree);
const through = dropNeedless(linkToGates(held, gates, roads));
const free = linkSpots(through, spotStops(spots.known as SpotRow[]), roads);

writeTable('atlas.json', { ...atlasTable({ free, flat, stretches, onward }, towns, map) });
