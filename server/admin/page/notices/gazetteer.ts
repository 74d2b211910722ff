import outline from '../../../../data/outline.json';
import places from '../../../../data/places.json';
import spots from '../../../../data/spots.json';
import type { SpotTable, TownRow } from '../../../../src/types/places';
import { buildGazetteer } from '../../../../src/utils/places/gazetteer';

export const gazetteer = buildGazetteer(places.towns as TownRow[], spots as SpotTable, outline.turkey);
