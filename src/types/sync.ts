import type { SyncKind } from './storage';

export interface RecordName {
  kind: SyncKind;
  id: string;
}

/** A record as it travels. A deletion has `deletedAt` and no value. */
export interface SyncChange extends RecordName {
  updatedAt: string;
  deletedAt?: string;
  version: number;
  value?: unknown;
}

export interface SyncRequest {
  cursor?: string;
  changes: SyncChange[];
}

export interface RefusedChange {
  /** Its place among the request's changes. */
  index: number;
  reason: 'invalid' | 'tooLarge' | 'accountFull';
  message: string;
}

export interface SyncReply {
  cursor: string;
  /** What is new since the request's cursor, and what stands in place of each change that was not taken as sent. */
  changes: SyncChange[];
  hasMore: boolean;
  /** How many records later replies will bring. */
  remaining: number;
  refused: RefusedChange[];
  /** The server went back to a backup, so the device should send all that it has. */
  isReset: boolean;
  /** The server's clock. */
  now: string;
}
