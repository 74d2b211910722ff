import spots from '../../data/spots.json';
import type { SpotRow, TownRow } from '../../src/types/places';
import type { TollMap } from '../../src/types/tollMap';
import { uniqueBy } from '../../src/utils/lists/lists';
import { geoNames } from '../geoNames';
import { MAPPED_POSITIONS, mapped } from '../places/sources';
import type { NamedPlace, Sources } from './drawLines';
import { trafficBetween } from './traffic';

const keyOf = ({ position }: NamedPlace) => String(position.map(degrees => degrees.toFixed(4)));

/** A position that already ships, or is GeoNames', is free to draw through. OpenStreetMap's others are rationed. */
export function drawingSources(own: NamedPlace[], towns: TownRow[], map: TollMap): Sources {
  const plazas = [...map.systems.values()].flatMap(system =>
    system.plazas.flatMap(({ name, position }) => (position ? [{ name, position }] : [])),
  );
  const others = (spots.others as SpotRow[]).map(([name, , , lng, lat]): NamedPlace => ({
    name,
    position: [lng, lat],
  }));
  return {
    free: uniqueBy([...own, ...plazas, ...others, ...geoNames], keyOf),
    rationed: mapped.filter(({ name }) => /^\p{Lu}[\p{sc=Latin} .'-]+$/u.test(name)),
    ration: MAPPED_POSITIONS.lines,
    traffic: trafficBetween(towns.map(([, , , lng, lat]) => [lng, lat])),
  };
}
