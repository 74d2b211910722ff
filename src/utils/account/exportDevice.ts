import type { Device } from '../storage/createDevice';
import { visitRecords } from '../storage/ownership';
import { syncKindOf } from '../storage/recordKinds';
import { parseJson } from '../text/json';

/** The device's records by key. With `isUnsentOnly`, those that the server lacks. */
export async function exportDevice(
  { shelves }: Device,
  isUnsentOnly: boolean,
): Promise<Record<string, unknown>> {
  const records: Record<string, unknown> = {};
  for (const { database, pending, inTurn } of shelves) {
    await inTurn(() =>
      visitRecords(database, batch => {
        for (const { key, text } of batch) {
          if (!isUnsentOnly || pending.has(key) || !syncKindOf(key)) records[key] = parseJson(text) ?? text;
        }
      }),
    );
  }
  return records;
}
