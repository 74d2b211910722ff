import type { Book, Entry } from '../../types/history';
import type { Log } from '../../types/spending';
import type { Change } from '../../types/storage';
import { overflowOf } from '../history/keeping';
import { edit, put, remove } from './changes';

/** It looks at the stored entry, which another tab may have saved since. */
export const trimming = (id: string): Change => ({
  ...edit(`trip/${id}`, stored => (stored?.isSaved ? stored : undefined)),
  isTidying: true,
});

/** Taking the place of an earlier try is tidying too, since another device may have saved that. */
export const keeping = (book: Book, entry: Entry): Change[] => [
  { ...put(`trip/${entry.id}`, entry), isTidying: true },
  ...overflowOf(book, entry).map(trimming),
];

export const amending = (id: string, change: Partial<Pick<Entry, 'isSaved' | 'vehicleId'>>): Change[] => [
  edit(`trip/${id}`, stored => stored && { ...stored, ...change }),
];

/** The entry is stamped too, so that it wins over its trimming on a device that has not seen the log. */
export const logging = (entry: Entry, log: Log): Change[] => [
  edit(`trip/${entry.id}`, stored => ({ ...(stored ?? entry) })),
  put(`log/${log.id}`, log),
];

/** An entry's logs go with it. */
export const deleting = (book: Book, ids: string[]): Change[] =>
  ids.flatMap(id => [
    remove(`trip/${id}`),
    ...(book.logsOf.get(id) ?? []).map(log => remove(`log/${log.id}`)),
  ]);
