export interface ConnectionListener {
  onChange(isOffline: boolean): void;
  /** A request that failed before now may go through. */
  onReconnect(): void;
}
