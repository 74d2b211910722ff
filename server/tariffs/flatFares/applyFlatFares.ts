import type { Fares, FlatFare } from '../../../src/types/prices';
import { uniqueBy } from '../../../src/utils/lists/lists';
import { TOLL_CLASSES } from '../../../src/utils/vehicles/bodies';
import { refuseIfAny } from '../../Refusal';
import { LISTED_TWICE } from '../columns';
import { editionOn, withEdition } from '../editions';
import { faresBy } from '../fares';
import { flatLabel } from '../labels';
import { type FlatPart, MAP, SYSTEMS, type TollTable } from '../table';
import type { FlatFile, ListedFare } from './readFlatFares';

const classesNeeded = (part: FlatPart, id: string) =>
  part === 'ferries' ? [] : part === 'crossings' ? (MAP.crossings.get(id)?.openTo ?? []) : TOLL_CLASSES;

/** A correction keeps what its file has no column for. A new day's edition takes nothing from an older one. */
function editionOf(file: FlatFile, [byDay, atNight]: (ListedFare | undefined)[], same: FlatFare | undefined) {
  const merged = (fares: Fares, kept: Fares = {}) =>
    faresBy(tollClass => (file.classes.includes(tollClass) ? fares : kept)[tollClass]);
  const night = atNight?.night && { ...atNight.night, fares: merged(atNight.fares, same?.night?.fares) };
  return {
    fares: byDay ? merged(byDay.fares, same?.fares) : (same?.fares ?? {}),
    night: file.hasPeriods ? night : same?.night,
    isConfirmed: byDay?.isConfirmed ?? same?.isConfirmed,
  };
}

function faultOf(part: FlatPart, id: string, rows: ListedFare[], { fares, night }: FlatFare) {
  const distinct = uniqueBy(rows, row => JSON.stringify([row.fares, row.night]));
  if (distinct.length > uniqueBy(rows, row => !row.night).length) {
    return LISTED_TWICE;
  }
  if (night && SYSTEMS.some(({ bridge }) => bridge?.id === id)) {
    return 'is inside motorway tickets, which have no night fare';
  }
  const needed = TOLL_CLASSES.filter(
    n => classesNeeded(part, id).includes(n) || night?.fares[n] !== undefined,
  );
  const lacking = needed.filter(tollClass => fares[tollClass] === undefined);
  return lacking.length ? `needs a daytime fare for class ${lacking.join(', ')}` : undefined;
}

export function applyFlatFares(part: FlatPart, current: TollTable, file: FlatFile): TollTable {
  const groups = new Map<string, ListedFare[]>();
  for (const row of file.rows) {
    const key = `${row.id} ${row.day}`;
    groups
      .set(key, groups.get(key) ?? [])
      .get(key)
      ?.push(row);
  }

  const problems: string[] = [];
  let editions = current[part];
  for (const rows of groups.values()) {
    const [{ id, day, where }] = rows;
    const periods = [rows.find(row => !row.night), rows.find(row => row.night)];
    const edition = { validFrom: day, ...editionOf(file, periods, editionOn(editions, id, day)) };
    const fault = faultOf(part, id, rows, edition);
    if (fault) problems.push(`${where}: ${flatLabel(part, id)} ${fault}.`);
    editions = withEdition(editions, id, day, edition);
  }
  refuseIfAny(problems);
  return { ...current, [part]: editions };
}
