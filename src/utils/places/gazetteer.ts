import type { Gazetteer, SpotTable, Town, TownRow } from '../../types/places';
import { OUTLINE_PRECISION, decodeLine } from '../geo/polyline';
import { buildShore } from './shore';
import { buildTownCells } from './townsAlong';

export function buildGazetteer(rows: TownRow[], spots: SpotTable, outline: string[]): Gazetteer {
  const provinceNames = new Map(rows.filter(row => row[2] === 'province').map(row => [row[1], row[0]]));
  const towns = rows.map((row, rank): Town => {
    const [cityCode, aliases] = [row[1], row.slice(5) as string[]];
    const detail = provinceNames.get(cityCode) ?? '';
    return { label: row[0], detail, cityCode, kind: row[2], lng: row[3], lat: row[4], rank, aliases };
  });
  return {
    towns,
    spots,
    provinceNames,
    townCells: buildTownCells(towns),
    shore: buildShore(outline.map(ring => decodeLine(ring, OUTLINE_PRECISION))),
  };
}

/** "Bodrum, Muğla", or a province's name alone. */
export const addressOf = ({ label, detail }: Town): string =>
  label === detail || label === `${detail} Merkez` ? detail : `${label}, ${detail}`;
