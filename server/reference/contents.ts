import type { Listing, Subject } from '../subject';
import { packText } from './packing';

export interface Contents {
  body: Uint8Array;
  /** By kind. Kept beside the body, so that the back office never has to open a large table. */
  listings: Record<string, Listing[] | undefined>;
}

export const contentsOf = (subject: Subject, table: unknown, json = JSON.stringify(table)): Contents => ({
  body: packText(json),
  listings: Object.fromEntries(subject.kinds.map(kind => [kind.name, kind.describe(table)])),
});
