import { existsSync } from 'node:fs';
import { mkdir, readdir, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { inBatches } from '../../src/utils/lists/lists';
import type { Database } from '../database/schema';

/** A day longer than any backup may be kept. */
const KEPT_MS = 31 * 86_400_000;

const folderIn = (dataDir: string) => join(dataDir, 'deleted-accounts');

/** An empty file named by the account's random id. It is outside the database, so that a restore leaves it. */
export async function noteDeletion(dataDir: string, userId: string): Promise<void> {
  await mkdir(folderIn(dataDir), { recursive: true, mode: 0o700 });
  await writeFile(join(folderIn(dataDir), userId), '', { mode: 0o600, flush: true });
}

/** Deletes again the accounts that a restored backup brought back, and forgets those that no backup holds. */
export async function repeatDeletions(db: Database, dataDir: string): Promise<void> {
  const folder = folderIn(dataDir);
  if (!existsSync(folder)) return;
  for (const ids of inBatches(await readdir(folder), 500)) {
    await db.deleteFrom('users').where('id', 'in', ids).execute();
    await Promise.all(
      ids.map(async id => {
        // Another process may have removed it.
        const note = await stat(join(folder, id)).catch(() => undefined);
        if (note && Date.now() - note.mtimeMs > KEPT_MS) await rm(join(folder, id), { force: true });
      }),
    );
  }
}
