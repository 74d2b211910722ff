import { defineConfig } from '@playwright/test';
import { PORTS, launchOptions, urlOf } from './browser';

const vite = (command: string, folder: string) =>
  `npx vite ${command} --config web/vite.config.mts --logLevel error --outDir ../build/e2e/${folder}`;

const WITH_SERVER = `TRIP_COST_URL=${urlOf(PORTS.server)}`;
const WITH_RADAR = `RADAR_KEY=prj_test_pk_browser RADAR_URL=${urlOf(PORTS.radar)}`;

export default defineConfig({
  outputDir: '../test-results',
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  // The Radar build has one address for its server, so one test at a time can play Radar.
  workers: 1,
  use: { launchOptions, viewport: { width: 390, height: 844 }, locale: 'en-GB', actionTimeout: 15_000 },
  projects: [
    {
      name: 'atlas',
      testIgnore: '{radar,server,full}*.spec.ts',
      use: { baseURL: `${urlOf(PORTS.app)}/atlas/` },
    },
    { name: 'radar', testMatch: 'radar*.spec.ts', use: { baseURL: `${urlOf(PORTS.app)}/radar/` } },
    { name: 'server', testMatch: 'server*.spec.ts', use: { baseURL: `${urlOf(PORTS.app)}/server/` } },
    { name: 'full', testMatch: 'full*.spec.ts', use: { baseURL: `${urlOf(PORTS.app)}/full/` } },
  ],
  webServer: {
    command: [
      vite('build --base ./', 'atlas'),
      `${WITH_SERVER} ${vite('build --base ./', 'server')}`,
      `${WITH_RADAR} ${vite('build --base ./', 'radar')}`,
      `${WITH_RADAR} ${WITH_SERVER} ${vite('build --base ./', 'full')}`,
      `${vite('preview', '')} --host 127.0.0.1 --port ${PORTS.app} --strictPort`,
    ].join(' && '),
    cwd: '..',
    env: { RADAR_KEY: '', TRIP_COST_URL: '' },
    port: PORTS.app,
    timeout: 240_000,
  },
});
