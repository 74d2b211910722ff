import { TOKEN, startServer } from '../server/testing/serverProcess';
import { createStorage } from '../server/testing/storage';
import { test as base } from './app';
import { PORTS } from './browser';

export { TOKEN };

/** Gives a test a real server, seeded in an empty DATA_DIR. It can be stopped, and started again on its data. */
export const test = base.extend({
  serverSettings: [{}, { option: true }],
  server: async ({ serverSettings }, provide) => {
    const storage = await createStorage();
    const start = () => startServer({ ...storage.env, PORT: String(PORTS.server), ...serverSettings });
    const server = { ...(await start()), start: async () => Object.assign(server, await start()) };
    await provide(server);
    await server.stop();
    await storage.remove();
  },
});
