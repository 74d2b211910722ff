import { existsSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parse } from 'csv-parse/sync';

/** A file of the reference data that lies beside the checkout and is never committed. */
export function sharedPath(file: string): string {
  const path = resolve(__dirname, '../../../shared', file);
  if (!existsSync(path)) {
    console.error(`This command needs ../shared/${file}, which is not there.`);
    process.exit(1);
  }
  return path;
}

export function readSharedCsv<Column extends string>(file: string): Record<Column, string>[] {
  return parse(readFileSync(sharedPath(file)), { columns: true });
}
