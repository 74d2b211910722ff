import { buildApp } from './app';
import { Refusal } from './imports/Refusal';
import { tokenFileOf } from './operator/token';
import { readSettings } from './settings';

const SHUTDOWN_LIMIT_MS = 10_000;

async function main() {
  const settings = readSettings(process.env);
  // Fastify logs each request at 'info', with the caller's address and search.
  const app = await buildApp(settings, { level: 'warn' });
  const url = await app.listen({ host: settings.host, port: settings.port });
  const token = settings.operatorToken ? 'OPERATOR_TOKEN' : `the token in ${tokenFileOf(settings.dataDir)}`;
  console.log(`The server is at ${url}\nIts back office is at ${url}/admin, behind ${token}`);

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_LIMIT_MS).unref();
      app.close();
    });
  }
}

main().catch((error: unknown) => {
  console.error(error instanceof Refusal ? error.message : `The server could not start. ${error}`);
  process.exit(1);
});
