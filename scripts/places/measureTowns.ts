import type { LngLat } from '../../src/types/geo';
import type { TownKind, TownRow } from '../../src/types/places';
import { metresBetween } from '../../src/utils/geo/distance';
import { fold } from '../../src/utils/text/fold';
import { geoNames } from '../geoNames';
import { readSharedCsv } from '../roads/sharedFolder';
import { writeTable } from '../writeTable';

// Further off than this, a GeoNames entry is a namesake, or the middle of a district and not its town.
const SAME_TOWN_METRES = 3000;
// A province's centre decides which plaza its trips use, and official distances start there.
const SAME_CENTRE_METRES = 500;
const RESORT_TO_DISTRICT_METRES = 45_000;

/** By name, with the plate code where towns share one. */
const ALIASES: Record<string, string[]> = {
  Afyonkarahisar: ['Afyon'],
  Gaziantep: ['Antep'],
  Kahramanmaraş: ['Maraş'],
  Mersin: ['İçel'],
  Şanlıurfa: ['Urfa'],
  Eyüpsultan: ['Eyüp'],
  Behram: ['Assos'],
  Göreme: ['Kapadokya', 'Cappadocia'],
  Gelibolu: ['Gallipoli'],
  'Ereğli 67': ['Karadeniz Ereğli', 'Karadeniz Ereğlisi', 'Kdz. Ereğli'],
  'Ereğli 42': ['Konya Ereğlisi'],
  '19 Mayıs': ['Ondokuzmayıs'],
  Kahramankazan: ['Kazan'],
  Marmara: ['Marmara Adası'],
  Gökçeada: ['İmroz'],
};

/** Resort towns that are not districts, by the district that holds them. */
const RESORTS: Record<string, string[]> = {
  Çeşme: ['Alaçatı'],
  Fethiye: ['Ölüdeniz', 'Göcek'],
  Bodrum: ['Turgutreis', 'Yalıkavak', 'Türkbükü', 'Bitez'],
  Marmaris: ['İçmeler', 'Turunç', 'Selimiye', 'Bozburun'],
  Milas: ['Güllük', 'Ören'],
  Ortaca: ['Dalyan'],
  Kaş: ['Kalkan'],
  Manavgat: ['Side'],
  Serik: ['Belek'],
  Kemer: ['Tekirova', 'Göynük', 'Beldibi', 'Çamyuva'],
  Alanya: ['Mahmutlar', 'Avsallar', 'Okurcalar', 'Konaklı'],
  Erdemli: ['Kızkalesi'],
  Silifke: ['Taşucu'],
  Kuşadası: ['Güzelçamlı'],
  Menderes: ['Özdere'],
  Dikili: ['Çandarlı'],
  Foça: ['Yenifoça'],
  Edremit: ['Altınoluk'],
  Ayvacık: ['Behram', 'Küçükkuyu'],
  Ezine: ['Geyikli'],
  Şile: ['Ağva'],
  Demirköy: ['İğneada'],
  Avanos: ['Göreme'],
  Çaykara: ['Uzungöl'],
};

interface Draft {
  name: string;
  cityCode: string;
  kind: TownKind;
  position: LngLat;
  population: number;
}

const geoNameNear = (name: string, near: LngLat, metres: number) =>
  geoNames.find(town => fold(town.name) === fold(name) && metresBetween(town.position, near) < metres)
    ?.position;

function readTowns(file: string, kind: TownKind): Draft[] {
  return readSharedCsv<'cityCode' | 'name' | 'lat' | 'lng' | 'population'>(file).map(row => {
    const listed: LngLat = [Number(row.lng), Number(row.lat)];
    const position =
      geoNameNear(row.name, listed, kind === 'province' ? SAME_CENTRE_METRES : SAME_TOWN_METRES) ?? listed;
    return { name: row.name, cityCode: row.cityCode, kind, position, population: Number(row.population) };
  });
}

const provinces = readTowns('roads/provinces.csv', 'province');
const districts = readTowns('roads/districts.csv', 'district').map(district => {
  const province = provinces.find(({ cityCode }) => cityCode === district.cityCode) as Draft;
  return district.name === 'Merkez'
    ? { ...district, name: `${province.name} Merkez`, position: province.position }
    : district;
});
const resorts = Object.entries(RESORTS).flatMap(([districtName, names]) =>
  names.map((name): Draft => {
    for (const { cityCode, position: centre } of districts.filter(
      district => district.name === districtName,
    )) {
      const position = geoNameNear(name, centre, RESORT_TO_DISTRICT_METRES);
      if (position) return { name, cityCode, kind: 'resort', position, population: 0 };
    }
    throw new Error(`GeoNames has no ${name} near ${districtName}.`);
  }),
);

const towns = [...provinces, ...districts, ...resorts]
  .sort((a, b) => b.population - a.population)
  .map(({ name, cityCode, kind, position }): TownRow => [
    name,
    cityCode,
    kind,
    ...position,
    ...(ALIASES[`${name} ${cityCode}`] ?? ALIASES[name] ?? []),
  ]);

writeTable('places.json', { towns });
