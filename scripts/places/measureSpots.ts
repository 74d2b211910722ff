import outline from '../../data/outline.json';
import places from '../../data/places.json';
import type { LngLat } from '../../src/types/geo';
import type { SpotKind, SpotRow, TownRow } from '../../src/types/places';
import { metresBetween } from '../../src/utils/geo/distance';
import { leastBy } from '../../src/utils/lists/lists';
import { buildGazetteer } from '../../src/utils/places/gazetteer';
import { nearestTown, positionOf } from '../../src/utils/places/locate';
import { isOnLand, metresToShore } from '../../src/utils/places/shore';
import { squash } from '../../src/utils/text/fold';
import { geoNames } from '../geoNames';
import { writeTable } from '../writeTable';
import { findAirports } from './airports';
import { borderGateNear } from './borderGates';
import { MAPPED_POSITIONS, type Named, lookUp, mapped } from './sources';
import { ALIASES, BORDER_GATES, WELL_KNOWN } from './wellKnown';

interface Spot extends Omit<Named, 'kind'> {
  kind: SpotKind;
  aliases?: string[];
  isMapped?: boolean;
}

const SAME_PLACE_METRES = 6000;
/** How far each big city's neighbourhoods are taken from its centre, in km. */
const CITY_KM = { İstanbul: 38, Ankara: 16, İzmir: 12, Antalya: 10, Bursa: 9, Adana: 6 };
const NEIGHBOURHOODS = ['suburb', 'quarter', 'neighbourhood'];
// A name that every town has, such as Cumhuriyet, finds nothing.
const MAX_NAMESAKES = 40;
const SIGHTS = ['attraction', 'ruins', 'castle', 'viewpoint', 'museum'];
const SIGHT_NAME =
  / (Antik Kenti|Ören Yeri|Şelalesi|Mağarası|Kanyonu|Vadisi|Gölü|Kalesi|Manastırı|Sarayı|Yeraltı Şehri|Parkı|Yaylası)$/;
const GENERIC_NAME = /^(Feribot|Vapur|Halk) /;
const SEASIDE_METRES = 1500;
const HOLIDAY_COAST = { east: 35, north: 41.3 };

const { towns, shore } = buildGazetteer(places.towns as TownRow[], { known: [], others: [] }, outline.turkey);

function found(name: string, townName: string): Named {
  const place = towns
    .filter(({ label }) => label === townName)
    .map(town => lookUp(name, positionOf(town)))
    .find(Boolean);
  if (!place) throw new Error(`No source has ${name} near ${townName}.`);
  return place;
}

const wellKnown = Object.entries(WELL_KNOWN).flatMap(([kind, byTown]) =>
  Object.entries(byTown).flatMap(([town, list]) =>
    list.split(', ').map((entry): Spot => {
      const [name, source = name] = entry.split('=');
      const { position, kind: mappedKind } = found(source, town);
      return { name, position, kind: kind as SpotKind, aliases: ALIASES[name], isMapped: !!mappedKind };
    }),
  ),
);

const gates = Object.entries(BORDER_GATES).map(([name, [village, town]]): Spot => {
  const position = borderGateNear(found(village, town), shore);
  return { name: `${name} Sınır Kapısı`, position, kind: 'border', aliases: [name], isMapped: true };
});

function mappedSpots(): Spot[] {
  const namesakes = new Map<string, number>();
  for (const { name } of mapped) namesakes.set(name, (namesakes.get(name) ?? 0) + 1);
  const usable = mapped.filter(
    ({ name }) => (namesakes.get(name) ?? 0) <= MAX_NAMESAKES && /^\p{Lu}[\p{sc=Latin} .'-]+$/u.test(name),
  );
  const inCities = Object.entries(CITY_KM).flatMap(([city, km]) => {
    const centre = positionOf(towns.find(({ label }) => label === city) as (typeof towns)[number]);
    return usable.filter(
      ({ kind = '', position }) =>
        NEIGHBOURHOODS.includes(kind) && metresBetween(position, centre) < 1000 * km,
    );
  });
  const seaside = usable.filter(
    ({ kind, position }) =>
      (kind === 'village' || kind === 'suburb') &&
      position[0] < HOLIDAY_COAST.east &&
      position[1] < HOLIDAY_COAST.north &&
      metresToShore(position, shore) < SEASIDE_METRES,
  );
  const named = (kinds: string[], ending: RegExp) =>
    usable.filter(
      ({ kind = '', name }) => kinds.includes(kind) && ending.test(name) && !GENERIC_NAME.test(name),
    );
  const spotsOf = (list: Named[], kind: SpotKind) =>
    list.map(({ name, position }) => ({ name, position, kind, isMapped: true }));
  return [
    ...spotsOf(inCities, 'neighbourhood'),
    ...spotsOf([...seaside, ...named(['town'], /./)], 'village'),
    ...spotsOf(named(SIGHTS, / (Plajı|Koyu)$/), 'beach'),
    ...spotsOf(named(SIGHTS, SIGHT_NAME), 'sight'),
    ...spotsOf(named(['ferry_terminal'], /^\S+ (Vapur |Feribot )?İskelesi$/), 'ferry'),
  ];
}

/** GeoNames' own region decides the province, since the nearest town can be over its border. */
const provinceOfRegion = new Map(
  towns
    .filter(({ kind }) => kind === 'province')
    .map(town => [
      leastBy(geoNames, ({ position }) => metresBetween(position, positionOf(town)))?.region,
      town.cityCode,
    ]),
);

function rowOf({ name, position, kind, aliases = [] }: Spot): SpotRow {
  const region = leastBy(geoNames, other => metresBetween(other.position, position))?.region;
  const inProvince = towns.filter(
    town => town.cityCode === provinceOfRegion.get(region) && town.kind === 'district',
  );
  const [lng, lat] = position.map(degrees => Number(degrees.toFixed(4)));
  return [name, nearestTown(position, inProvince).rank, kind, lng, lat, ...aliases];
}

findAirports().then(airports => {
  const taken = new Map<string, LngLat[]>();
  const isNew = ({ name, position }: Pick<Spot, 'name' | 'position'>) => {
    const others = taken.get(squash(name)) ?? [];
    taken.set(squash(name), [...others, position]);
    return others.every(other => metresBetween(other, position) > SAME_PLACE_METRES);
  };
  for (const town of towns) {
    [town.label, ...town.aliases].forEach(name => isNew({ name, position: positionOf(town) }));
  }

  const known = [
    ...airports.map((airport): Spot => ({ ...airport, kind: 'airport' })),
    ...gates,
    ...wellKnown,
  ].filter(isNew);
  const villages = geoNames.map(({ name, position }): Spot => ({ name, position, kind: 'village' }));
  const others = [...mappedSpots().filter(({ position }) => isOnLand(position, shore)), ...villages].filter(
    isNew,
  );

  const mappedCount = [...known, ...others].filter(({ isMapped }) => isMapped).length;
  console.log(
    `${known.length} known places and ${others.length} others, ${mappedCount} of them at OpenStreetMap's positions`,
  );
  if (mappedCount > MAPPED_POSITIONS.spots) throw new Error(`That is over ${MAPPED_POSITIONS.spots}.`);
  writeTable('spots.json', { known: known.map(rowOf), others: others.map(rowOf) });
});
