import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyInstance } from 'fastify';
import { accountRoutes } from './accounts/routes';
import { adminRoutes } from './admin/routes';
import { openDatabase } from './database/openDatabase';
import { addMissingFeeds, scheduleFeeds } from './feeds/schedule';
import { allowAnyOrigin } from './http/cors';
import { answerErrors, refuseAddress } from './http/errors';
import { describeRoutes } from './http/openApi';
import { requestLimiter } from './http/requestLimiter';
import { TEXT, mapOf } from './http/shapes';
import { validateWithYup } from './http/validation';
import { operatorRoutes } from './operator/routes';
import { liveTables } from './reference/liveTables';
import { seedMissingTables } from './reference/snapshots';
import type { Settings } from './settings';
import { SUBJECTS, feedNamed } from './subjects';

/** The whole server, migrated and seeded, but not yet listening. */
export async function buildApp(settings: Settings): Promise<FastifyInstance> {
  settings.feeds.forEach(({ name }) => feedNamed(name));
  const app = Fastify({
    trustProxy: settings.trustProxy,
    frameworkErrors: refuseAddress,
    // A vehicle's id is made of its names.
    routerOptions: { maxParamLength: 200 },
    requestTimeout: 5 * 60_000,
  });
  const db = await openDatabase(settings);
  const stopper = new AbortController();
  app.addHook('preClose', async () => stopper.abort());
  app.addHook('onClose', () => db.destroy());
  await seedMissingTables(db, SUBJECTS);
  await addMissingFeeds(db);

  app.setValidatorCompiler(validateWithYup);
  answerErrors(app);
  const limitRequests = requestLimiter(settings.rateLimit);
  await app.register(rateLimit, { global: false });
  await describeRoutes(app);

  const tables = liveTables(app, db, SUBJECTS);
  const office = { db, tables, settings, stopping: stopper.signal };
  await app.register(async open => {
    allowAnyOrigin(open);
    open.addHook('onRequest', limitRequests);
    open.get(
      '/health',
      { schema: { summary: 'Whether the server and its database answer', replies: { 200: mapOf(TEXT) } } },
      async () => {
        await db.selectFrom('reference_tables').select('name').limit(1).execute();
        return { status: 'ok' };
      },
    );
    open.get(
      '/openapi.json',
      { schema: { summary: 'This description', replies: { 200: { type: 'object' } } } },
      async () => app.swagger(),
    );
    await open.register(scope => accountRoutes(scope, db, settings));
    for (const subject of SUBJECTS) {
      await open.register(async scope => subject.routes(scope, tables[subject.name]));
    }
  });
  await app.register(async closed => {
    closed.addHook('onRequest', limitRequests);
    await closed.register(scope => operatorRoutes(scope, office), { prefix: '/operator' });
    await closed.register(adminRoutes);
  });
  scheduleFeeds(app, office);
  return app;
}
