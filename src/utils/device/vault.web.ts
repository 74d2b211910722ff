import type { Vault } from '../../types/account';

const KEY = 'trip-cost-tokens';

export const vault: Vault = {
  read: async () => localStorage.getItem(KEY) ?? undefined,
  write: async secret => localStorage.setItem(KEY, secret),
  clear: async () => localStorage.removeItem(KEY),
};
