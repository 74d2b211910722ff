import places from '../../data/places.json';
import type { TownRow } from '../../src/types/places';
import { fold } from '../../src/utils/text/fold';
import { keyOf } from './readSheet';

const PROVINCES_BY_KEY = new Map([
  ...(places.towns as TownRow[])
    .filter(([, , kind]) => kind === 'province')
    .flatMap(([name, code, , , , ...aliases]) =>
      [name, code, ...aliases].map((text): [string, string] => [keyOf(text), code]),
    ),
  ['kmaras', '46'],
  ['surfa', '63'],
  ['gantep', '27'],
]);

const plateKey = (text: string) => (/^\d+$/.test(text) ? String(Number(text)).padStart(2, '0') : keyOf(text));

/** The plate code, such as "06", that a name or a number stands for. */
export function readProvince(text: string): string | undefined {
  const name = fold(text);
  // "06 Ankara" names it twice.
  const parts = /^(\d+) (\D+)$|^(\D+) (\d+)$/.exec(name)?.slice(1).filter(Boolean) ?? [name];
  const [code, ...others] = parts.map(part => PROVINCES_BY_KEY.get(plateKey(part)));
  return others.every(other => other === code) ? code : undefined;
}
