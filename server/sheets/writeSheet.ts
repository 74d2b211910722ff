import { stringify } from 'csv-stringify/sync';
import type { Cell } from '../subject';

/** CSV as Turkish Excel opens it: a byte-order mark, semicolons and decimal commas. Text never runs as a formula. */
export const writeSheet = (rows: Cell[][]): string =>
  stringify(rows, {
    bom: true,
    delimiter: ';',
    escape_formulas: true,
    cast: {
      // A reader drops the first apostrophe before a formula's sign.
      string: text => text.replace(/^'+[=+\-@]/, "'$&"),
      // "1,234" would read back as ambiguous.
      number: value =>
        String(value)
          .replace(/\.\d{3}$/, '$&0')
          .replace('.', ','),
    },
  });
