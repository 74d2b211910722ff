import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { dirname, join } from 'node:path';
import { failToStart, serve } from '../server/serve';
import { readSettings } from '../server/settings';

const VITE = join(dirname(require.resolve('vite/package.json')), 'bin/vite.js');

async function isFree(host: string, port: number): Promise<boolean> {
  const probe = createServer().listen(port, host);
  return once(probe, 'listening').then(
    () => once(probe.close(), 'close').then(() => true),
    () => false,
  );
}

/** Like Vite, it moves to another port when its usual one is taken. */
async function serveOnLoopback() {
  const settings = readSettings({ ...process.env, HOST: undefined });
  const keepsPort = process.env.PORT || (await isFree(settings.host, settings.port));
  return serve({ ...settings, port: keepsPort ? settings.port : 0 });
}

async function main() {
  const server = process.env.TRIP_COST_URL ? undefined : await serveOnLoopback();
  const vite = spawn(
    process.execPath,
    [VITE, '--config', 'web/vite.config.mts', '--clearScreen=false', ...process.argv.slice(2)],
    {
      stdio: 'inherit',
      env: { ...process.env, TRIP_COST_URL: server?.url ?? process.env.TRIP_COST_URL },
    },
  );
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => vite.kill(signal));
  const [code] = await once(vite, 'exit');
  await server?.app.close();
  process.exitCode = code ?? 0;
}

main().catch(failToStart);
