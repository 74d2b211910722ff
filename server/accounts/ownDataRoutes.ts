import { Readable } from 'node:stream';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { sql } from 'kysely';
import { isPostgres } from '../database/columns';
import type { Database } from '../database/schema';
import { log } from '../log';
import { changeText, readPage } from '../sync/records';
import { noteDeletion } from './deletions';
import { userOf } from './guard';
import type { Accounts } from './service';
import { OWN_DATA } from './shapes';

const described = (summary: string, replies: FastifySchema['replies']) => ({
  schema: { summary, tags: ['Accounts'], security: [{ driver: [] }], replies },
});

/** A page at a time, since a full account does not fit in memory. */
async function* exportText(db: Database, userId: string, head: object) {
  yield `${JSON.stringify(head).slice(0, -1)},"records":[`;
  for (let after = 0; ;) {
    const { rows } = await readPage(db, userId, after);
    if (!rows.length) break;
    yield `${after ? ',' : ''}${rows.map(changeText).join()}`;
    after = rows[rows.length - 1].position;
  }
  yield ']}';
}

export function ownDataRoutes(app: FastifyInstance, { db, dataDir, auth, keys }: Accounts): void {
  app.get(
    '/me/export',
    described('All that is held on the user', { 200: OWN_DATA }),
    async ({ caller }, reply) => {
      const { id, email, createdAt } = await userOf(db, caller);
      const sessions = await db
        .selectFrom('sessions')
        .select(['createdAt', 'expiresAt'])
        .where('userId', '=', id)
        .execute();
      const text = exportText(db, id, { account: { id, email, createdAt }, sessions });
      return reply.type('application/json; charset=utf-8').send(Readable.from(text, { objectMode: false }));
    },
  );

  app.delete(
    '/me',
    described('Deletes the account, its records and its sessions', { 204: 'It is deleted' }),
    async ({ caller }, reply) => {
      const { id, email } = await userOf(db, caller);
      await db.transaction().execute(async transaction => {
        // Sessions and records go with the user's row, which a sync holds locked while it writes.
        await transaction.deleteFrom('users').where('id', '=', id).execute();
        await transaction.deleteFrom('codes').where('identifier', '=', auth.codeNameOf(email)).execute();
        await transaction.deleteFrom('code_counts').where('asker', '=', keys.disguise(email)).execute();
      });
      await noteDeletion(dataDir, id).catch(({ code }) =>
        log.error({ code }, 'A deletion could not be noted in DATA_DIR'),
      );
      // SQLite's log would otherwise keep the old pages until they happened to be written over.
      if (!isPostgres(db)) await sql`pragma wal_checkpoint(truncate)`.execute(db);
      return reply.code(204).send();
    },
  );
}
