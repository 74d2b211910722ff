import type { Tokens } from '../../src/types/account';
import { TEXT, TIME, fieldsOf, listOf } from '../http/shapes';
import { CHANGE } from '../sync/shapes';

export const TOKENS = fieldsOf<Tokens>({ accessToken: TEXT, refreshToken: TEXT });

export const OWN_DATA = fieldsOf<Record<'account' | 'sessions' | 'records', object>>({
  account: fieldsOf<Record<'id' | 'email' | 'createdAt', string>>({ id: TEXT, email: TEXT, createdAt: TIME }),
  sessions: listOf(fieldsOf<Record<'createdAt' | 'expiresAt', string>>({ createdAt: TIME, expiresAt: TIME })),
  records: listOf(CHANGE),
});
