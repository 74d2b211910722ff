import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import AxeBuilder from '@axe-core/playwright';
import { shellReply } from '../server/testing/shellReply';
import { dayOf } from '../src/utils/time/days';
import { expect, press } from './app';
import { TOKEN, test } from './server';

test.use({ expectsRefusals: true });

const TODAY = dayOf(new Date());
const TICKETS = 'Giriş;Çıkış;Sınıf 1\nUrla;Çeşme;60,00 ₺\nUrla Batı;Alaçatı;900\n';

const tariffsOn = async ({ url }) => (await fetch(`${url}/tariffs`)).json();

async function signIn(page, server) {
  await page.goto(`${server.url}/admin`);
  await page.getByLabel('Operator token').fill(TOKEN);
  await press(page, 'Sign in');
}

async function preview(page, name, text) {
  await page
    .getByLabel('File', { exact: true })
    .setInputFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });
  await press(page, 'Preview');
}

async function pullShell(server, answer) {
  const publisher = createServer(answer).listen(0, '127.0.0.1');
  await once(publisher, 'listening');
  await server.operator('POST', '/feeds/shell/pull', { url: `http://127.0.0.1:${publisher.address().port}` });
  publisher.close();
}

test('only the token opens the page, and only for this tab', async ({ page, server }) => {
  await page.goto(`${server.url}/admin/`);
  await page.getByLabel('Operator token').fill('a guess');
  await press(page, 'Sign in');
  await expect(page.getByRole('alert')).toHaveText('That is not the operator’s token.');
  await signIn(page, server);
  await expect(page.getByRole('heading', { name: 'Tables' })).toBeVisible();
  await page.reload();
  await press(page, 'Sign out');
  await expect(page.getByLabel('Operator token')).toBeVisible();
  expect(await page.evaluate('sessionStorage.length + localStorage.length')).toBe(0);
});

test('an export is edited, previewed, accepted and undone', async ({ page, server }) => {
  const fare = async () => (await tariffsOn(server)).ferries['sirkeci-harem'].at(-1).fares[1];
  const usual = await fare();
  await signIn(page, server);
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Export Ferry fares')]);
  const edited = readFileSync(await download.path(), 'utf8').replace(
    `Harem;all;${usual}`,
    `Harem;all;${usual + 10}`,
  );

  await press(page, 'Upload Ferry fares');
  await preview(page, '<b>İDO.csv', edited);
  await expect(page.getByRole('row', { name: /Sirkeci–Harem/ })).toContainText(`${usual + 10} / –`);
  expect(await fare()).toBe(usual);
  await page.getByRole('button', { name: 'Accept' }).dblclick();
  await expect(page.getByRole('status')).toContainText('Imported: 1 change to Sirkeci–Harem');
  await expect(page.getByRole('region', { name: 'History' })).toContainText('<b>İDO.csv');
  expect(await fare()).toBe(usual + 10);

  await press(page, 'Undo import 1');
  await press(page, 'Undo it');
  await expect(page.getByRole('region', { name: 'History' })).toContainText('Undone');
  expect(await fare()).toBe(usual);
});

test('a held feed is reviewed and accepted, and a server that is down is said to be', async ({
  page,
  server,
}) => {
  await pullShell(server, (_, reply) => reply.end(shellReply(2)));
  await signIn(page, server);
  await press(page, 'Review Shell');
  await expect(page.getByRole('dialog')).toContainText('Ankara');
  await press(page, 'Accept anyway');
  await expect(page.getByRole('heading', { name: 'Shell Imported' })).toBeVisible();
  await server.stop();
  await press(page, 'Export Fuel prices');
  await expect(page.getByRole('alert').first()).toContainText('The server did not answer');
});

for (const [colorScheme, width, height] of [
  ['light', 1200, 900],
  ['dark', 1200, 900],
  ['light', 390, 844],
  ['dark', 320, 568],
]) {
  test.describe(`${colorScheme}, ${width} wide`, () => {
    test.use({ colorScheme, viewport: { width, height } });

    test('a tariff’s faults, questions and jumps are settled, and axe finds no serious fault', async ({
      page,
      server,
    }) => {
      async function inspect(screen, fullPage = false) {
        await page.screenshot({
          path: `build/screens/admin-${colorScheme}-${width}-${screen}.png`,
          fullPage,
        });
        const { violations } = await new AxeBuilder({ page }).analyze();
        const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
        expect.soft(serious.map(({ id, nodes }) => `${screen}: ${id} at ${nodes[0].html}`)).toEqual([]);
        const overflowing = 'html, dialog, .content';
        expect
          .soft(
            await page
              .locator(overflowing)
              .evaluateAll(all => all.filter(box => box.scrollWidth > box.clientWidth).length),
          )
          .toBe(0);
      }
      await pullShell(server, (_, reply) => reply.writeHead(503).end());
      await page.goto(`${server.url}/admin`);
      await inspect('sign-in');
      await signIn(page, server);

      await press(page, 'Upload Motorway tariffs');
      await preview(page, 'O-32.csv', TICKETS);
      await expect(page.getByRole('alert')).toContainText('The file has no date');
      await inspect('fault');
      await page.getByLabel(/^Date/).fill(TODAY);
      await press(page, 'Preview');
      await page.getByLabel(/"Urla Batı" fits no plaza/).selectOption('Urla');
      await inspect('question');
      await press(page, 'Preview');
      await expect(page.getByText('class 1 moves by over half').first()).toBeInViewport();
      await inspect('preview');
      await press(page, 'Accept anyway');

      await expect(page.getByRole('region', { name: 'History' })).toContainText('O-32.csv');
      await expect(page.getByRole('region', { name: 'Feeds' })).toContainText('answered with status 503');
      await page.getByText('6 lists').click();
      await inspect('home', true);
      expect((await tariffsOn(server)).tariffs['izmir-cesme'].at(-1).fares[1][1]).toMatch(/ 900 60$/);
    });
  });
}
