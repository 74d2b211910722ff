import { writeFileSync } from 'node:fs';
import { resolve } from 'node:path';

/** Writes a measured table to data/ with one row a line, so that a diff shows what moved. */
export function writeTable(file: string, lists: Record<string, unknown[]>): void {
  const parts = Object.entries(lists).map(
    ([name, rows]) => `"${name}": [\n${rows.map(row => JSON.stringify(row)).join(',\n')}\n]`,
  );
  writeFileSync(resolve(__dirname, '../data', file), `{\n${parts.join(',\n')}\n}\n`);
  const counts = Object.entries(lists).map(([name, rows]) => `${rows.length} ${name}`);
  console.log(`data/${file}: ${counts.join(', ')}`);
}
