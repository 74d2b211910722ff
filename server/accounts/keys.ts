import { createHmac } from 'node:crypto';

/** One key for each use, so that nothing made for one passes for another. */
export function keysOf(secret: string) {
  const keyFor = (use: string) => createHmac('sha256', secret).update(use).digest();
  const nameKey = keyFor('names');
  return {
    library: keyFor('better-auth').toString('base64url'),
    access: keyFor('access tokens'),
    refresh: keyFor('refresh tokens'),
    /** Stands for an address in a table. Without the secret, a guess cannot be checked against it. */
    disguise: (name: string) => createHmac('sha256', nameKey).update(name).digest('base64url'),
  };
}

export type Keys = ReturnType<typeof keysOf>;
