import type { LngLat } from './geo';

export interface Place {
  label: string;
  lat: number;
  lng: number;
  /** The province's plate code, such as "06". */
  cityCode: string;
  /** A second line for a list: the province, or the rest of an address. */
  detail: string;
}

export type TownKind = 'province' | 'district' | 'resort';

export type TownRow = [
  name: string,
  cityCode: string,
  kind: TownKind,
  lng: number,
  lat: number,
  ...aliases: string[],
];

export interface Town extends Place {
  /** Its row in the table: 0 is the biggest. The atlas knows a town by this number. */
  rank: number;
  kind: TownKind;
  /** Folded for search. */
  names: string[];
  /** Its names and its province's, each word after a space. */
  words: string;
}

export interface Gazetteer {
  towns: Town[];
  townCells: Map<number, Town[]>;
  provinceNames: Map<string, string>;
  /** Turkey's mainland parts and islands. */
  outline: LngLat[][];
}
