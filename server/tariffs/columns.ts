import type { TollClass } from '../../src/types/tolls';
import { TOLL_CLASSES } from '../../src/utils/vehicles/bodies';
import { Refusal } from '../Refusal';
import type { Row } from '../sheets/Row';
import { listDay } from '../sheets/listDay';
import type { Columns, Sheet } from '../sheets/readSheet';
import type { Upload } from '../subject';

type ClassColumn = `class${TollClass}`;

export const classColumn = (tollClass: TollClass): ClassColumn => `class${tollClass}`;

export const CLASS_HEADERS = TOLL_CLASSES.map(classColumn);

const namesOfClass = (n: TollClass) => [`class${n}`, `sınıf ${n}`, `${n}. sınıf`, `${n}. sınıf araç`, `${n}`];

export const CLASS_COLUMNS = Object.fromEntries(
  TOLL_CLASSES.map(tollClass => [classColumn(tollClass), namesOfClass(tollClass)]),
) as Columns<ClassColumn>;

export const DATE_HEADERS = [
  ...['valid_from', 'date', 'effective date', 'fare_as_of'],
  ...['tarih', 'geçerlilik', 'geçerlilik tarihi', 'yürürlük tarihi', 'başlangıç tarihi'],
];

/** Gives each row's day: the operator's, or else its own, or else the one in the file's title. */
export function rowDays<Column extends string>(
  sheet: Sheet<Column | 'date'>,
  { date }: Upload,
  ownDay = (row: Row<Column | 'date'>) => row.day('date'),
): (row: Row<Column | 'date'>) => string {
  if (date || sheet.at.date === undefined) {
    const day = listDay(sheet.titles, date);
    return () => day;
  }
  return row => ownDay(row) ?? row.fail('date', 'needs a date');
}

/** The end of a sentence. An export has every edition, and --date gives them all one day. */
export const LISTED_TWICE =
  'is listed twice for one day, with different fares. With --date, keep only its newest row';

const MAX_DAYS = 100;

/** Each day becomes an edition that every app downloads. */
export function refuseManyDays(rows: { day: string }[]): void {
  if (new Set(rows.map(({ day }) => day)).size <= MAX_DAYS) return;
  throw new Refusal(
    `The file has over ${MAX_DAYS} different dates. Did the date count up as it was filled down?`,
  );
}
