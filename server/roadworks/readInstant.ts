import moment from 'moment';
import { textOf } from '../../src/utils/text/json';

/** An ISO 8601 day and time, on Turkey's clock unless it names a zone. NaN for anything else. */
export function readInstant(value: unknown): number {
  const text = textOf(value).toUpperCase();
  if (!/^\d{4}-\d\d-\d\d[T ]\d\d:\d\d/.test(text)) return NaN;
  const zoned = /(Z|[+-]\d\d:?\d\d)$/.test(text) ? text : `${text}+03:00`;
  return moment(zoned, moment.ISO_8601, true).valueOf();
}
