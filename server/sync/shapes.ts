import type { RefusedChange, SyncChange, SyncReply } from '../../src/types/sync';
import { FLAG, TEXT, TIME, WHOLE, fieldsOf, listOf, oneOf } from '../http/shapes';

export const CHANGE = fieldsOf<SyncChange>(
  { kind: TEXT, id: TEXT, updatedAt: TIME, version: WHOLE },
  { deletedAt: TIME, value: { description: 'Any JSON' } },
);

export const SYNC_REPLY = fieldsOf<SyncReply>({
  cursor: TEXT,
  changes: listOf(CHANGE),
  hasMore: FLAG,
  remaining: WHOLE,
  refused: listOf(
    fieldsOf<RefusedChange>({
      index: WHOLE,
      reason: oneOf('invalid', 'tooLarge', 'accountFull'),
      message: TEXT,
    }),
  ),
  isReset: FLAG,
  now: TIME,
});
