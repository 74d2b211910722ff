import { writeFileSync } from 'node:fs';
import { resolve } from 'node:path';

/** Writes a measured table to data/ with a line for each row, or for each column of plain values. */
export function writeTable(file: string, lists: Record<string, unknown[]>): void {
  const parts = Object.entries(lists).map(([name, rows]) => {
    const isColumn = typeof rows[0] !== 'object';
    return `"${name}": [\n${rows.map(row => JSON.stringify(row)).join(isColumn ? ',' : ',\n')}\n]`;
  });
  writeFileSync(resolve(__dirname, '../data', file), `{\n${parts.join(',\n')}\n}\n`);
  console.log(`Wrote data/${file}`);
}
