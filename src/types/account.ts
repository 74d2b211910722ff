export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

/** Why a 401 was given: the token or its session has run out, or its account is gone. */
export type SessionEnd = 'expired' | 'deleted';

export type CallFailure = SessionEnd | 'unreachable' | 'tooMany' | 'serverFailed';

export type AccountFailure = CallFailure | 'wrongCode' | 'badCode' | 'badEmail' | 'deviceFailed';

export interface Identity {
  id: string;
  email: string;
}

/** What a device keeps about its account, beside the records and the tokens. */
export interface AccountState {
  /** Missing while signed out. */
  user?: Identity;
  /** The account that the server signed out, until the driver has seen to it. */
  ended?: Identity & { reason: SessionEnd };
  /** The format is the one that read up to it: a later release starts over, for what this one passed by. */
  cursor?: { value: string; format: number };
  lastSyncAt?: number;
  /** What the server's clock is ahead of the device's. */
  clockOffsetMs?: number;
  /** `asked` while the server may or may not have deleted the account, and `wiping` until the device is clear. */
  deletion?: 'asked' | 'wiping';
}

export type SyncFailure = CallFailure | 'deviceFailed' | 'accountFull' | 'refused';

export interface SyncStatus {
  isSyncing: boolean;
  pending: number;
  /** In records, sent and received. */
  progress?: { done: number; total: number };
  failure?: SyncFailure;
}

/** Where the tokens are kept. */
export interface Vault {
  read(): Promise<string | undefined>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}
