import { download } from '../feeds/download';
import { type Contents, contentsOf } from '../reference/contents';
import { pack, unpack, unpackText } from '../reference/packing';
import { writeSheet } from '../sheets/writeSheet';
import type { Upload } from '../subject';
import { feedNamed, kindNamed, subjectOf } from '../subjects';
import { maxBytesOf } from './limits';
import type { Preview } from './reports';

const MAX_SHOWN = 200;

interface Planned {
  preview: Preview;
  /** Absent when the table would stay as it is. */
  contents?: Contents;
}

function plan(kind: string, current: Uint8Array, list: unknown, today: string): Planned {
  const before = unpackText(current);
  const {
    next,
    summary,
    changes,
    holds = [],
    notes = [],
  } = kindNamed(kind).apply(JSON.parse(before), list, today);
  const after = JSON.stringify(next);
  return {
    preview: {
      summary,
      changes: changes.slice(0, MAX_SHOWN),
      changeCount: changes.length,
      holds: holds.slice(0, MAX_SHOWN),
      holdCount: holds.length,
      notes,
    },
    contents: after === before ? undefined : contentsOf(subjectOf(kind), next, after),
  };
}

/** The work that could hold up other requests. Tables and lists come and go packed. */
export const JOBS = {
  planFile: async (kind: string, current: Uint8Array, upload: Upload, today: string) =>
    plan(kind, current, await kindNamed(kind).read(upload, today), today),

  planList: async (kind: string, current: Uint8Array, list: Uint8Array, today: string) =>
    plan(kind, current, unpack(list), today),

  async pull(name: string, url: string, timeoutMs: number, today: string) {
    const feed = feedNamed(name);
    const limits = { timeoutMs, maxBytes: maxBytesOf(kindNamed(feed.kind)) };
    return pack(await feed.pull({ url, today, download: address => download(address, limits) }));
  },

  export: async (kind: string, current: Uint8Array) => writeSheet(kindNamed(kind).export(unpack(current))),

  async revert(kind: string, current: Uint8Array, before: Uint8Array, after: Uint8Array) {
    const subject = subjectOf(kind);
    return contentsOf(subject, subject.revert?.(unpack(current), unpack(before), unpack(after)));
  },
};

export type Jobs = typeof JOBS;
