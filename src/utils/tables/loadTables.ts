import atlas from '../../../data/atlas.json';
import cars from '../../../data/cars.json';
import fuelPrices from '../../../data/fuelPrices.json';
import outline from '../../../data/outline.json';
import places from '../../../data/places.json';
import type { AtlasTable } from '../../types/atlas';
import type { TownRow } from '../../types/places';
import type { Tables } from '../../types/tables';
import type { CatalogueRow } from '../../types/vehicles';
import { buildAtlas } from '../atlas/buildAtlas';
import { buildGazetteer } from '../places/gazetteer';
import { positionOf } from '../places/locate';
import { buildCatalogue } from '../vehicles/catalogue';
import { loadTollMap } from './loadTollMap';

export function loadTables(): Tables {
  const tollMap = loadTollMap();
  const gazetteer = buildGazetteer(places.towns as TownRow[], outline.turkey);
  return {
    tollMap,
    gazetteer,
    fuelPrices,
    atlas: buildAtlas(atlas as AtlasTable, gazetteer.towns.map(positionOf), tollMap),
    cars: buildCatalogue(cars as CatalogueRow[]),
    land: outline.land,
  };
}
