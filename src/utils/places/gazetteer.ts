import type { Gazetteer, TownRow } from '../../types/places';
import { OUTLINE_PRECISION, decodeLine } from '../geo/polyline';
import { fold } from '../text/fold';
import { buildTownCells } from './townsAlong';

export function buildGazetteer(rows: TownRow[], outline: string[]): Gazetteer {
  const provinces = rows.filter(row => row[2] === 'province');
  const provinceNames = new Map(provinces.map(row => [row[1], row[0]]));
  const namesOf = (row: TownRow) => [row[0], ...(row.slice(5) as string[])].map(fold);
  const provinceWords = new Map(provinces.map(row => [row[1], namesOf(row).join(' ')]));

  const towns = rows.map((row, rank) => {
    const [cityCode, names] = [row[1], namesOf(row)];
    const words = ` ${names.join(' ')} ${provinceWords.get(cityCode)}`;
    const detail = provinceNames.get(cityCode) ?? '';
    return { label: row[0], detail, cityCode, kind: row[2], lng: row[3], lat: row[4], rank, names, words };
  });
  return {
    towns,
    townCells: buildTownCells(towns),
    provinceNames,
    outline: outline.map(ring => decodeLine(ring, OUTLINE_PRECISION)),
  };
}
