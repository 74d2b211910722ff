import { TOKEN, startServer } from '../server/testing/serverProcess';
import { createStorage } from '../server/testing/storage';
import { test as base } from './app';

export { TOKEN };

/** Gives a test a real server, seeded in an empty DATA_DIR. It can be stopped, and started again on its data. */
export const test = base.extend({
  serverSettings: [{}, { option: true }],
  server: async ({ serverSettings }, provide, { project }) => {
    const storage = await createStorage();
    const PORT = String(project.metadata.serverPort ?? 0);
    const start = () => startServer({ ...storage.env, PORT, ...serverSettings });
    const server = { ...(await start()), start: async () => Object.assign(server, await start()) };
    await provide(server);
    await server.stop();
    await storage.remove();
  },
});
