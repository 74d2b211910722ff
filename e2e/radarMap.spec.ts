import { refusal, routesAnswer, startFakeRadar } from '../testing/fakeRadar';
import { radarRoute } from '../testing/radarReplies';
import { askMap, expect, panelTop, planTrip, routesDrawn, shown, test } from './app';
import { PORTS, urlOf } from './browser';

const LOGO_URL = `${urlOf(PORTS.radar)}/maps/static/images/logo.svg`;
const LOGO =
  '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 80 38"><rect x="2" y="9" width="76" height="20" fill="#025"/></svg>';
const ROUTE = radarRoute([
  {
    line: [
      [29.03, 40.99],
      [30.3, 40.3],
      [32.85, 39.92],
    ],
    kmh: 70,
    step: { street_name: 'D140' },
  },
]);
const STYLE = {
  version: 8,
  sources: { tiles: { type: 'vector', tiles: [`${urlOf(PORTS.radar)}/tiles/{z}/{x}/{y}`] } },
  layers: [{ id: 'radar-roads', type: 'line', source: 'tiles', 'source-layer': 'roads' }],
};

const never = () => new Promise(() => {});
const hasLayer = (page, id) => askMap(page, (element, layer) => !!element.map?.getLayer(layer), id);
const logoOf = page => page.locator(`img[src="${LOGO_URL}"]`);

let radar;

function serve({ style = () => ({ body: STYLE }), tiles = () => ({ body: '' }) } = {}) {
  radar.answer = ({ path }) => {
    if (path.startsWith('/maps/styles')) return style();
    if (path.startsWith('/tiles')) return tiles();
    return path.endsWith('/directions') ? routesAnswer(ROUTE) : refusal(404);
  };
}

test.use({ expectsRefusals: true });
test.beforeEach(async () => (radar = await startFakeRadar(PORTS.radar)));
test.afterEach(() => radar.close());

test('a style that hangs gives way to the built-in map, which stays when the routes come', async ({
  page,
}) => {
  serve({ style: never });
  await page.goto('./');
  await expect.poll(() => hasLayer(page, 'turkey')).toBe(true);
  await askMap(page, ({ map }) => map.on('styledataloading', () => (window.hasChangedStyle = true)));
  await planTrip(page, 'Kadıköy', 'Ankara');
  await expect.poll(() => routesDrawn(page, 'chosen-route')).toBe(1);
  expect(await page.evaluate(() => window.hasChangedStyle)).toBeUndefined();
});

test("tiles that hang give way too, and Radar's map is back with its next routes", async ({ page }) => {
  serve({ tiles: never });
  await page.goto('./');
  await expect.poll(() => hasLayer(page, 'turkey')).toBe(true);
  serve();
  await planTrip(page, 'Kadıköy', 'Ankara');
  await expect
    .poll(async () => (await hasLayer(page, 'radar-roads')) && routesDrawn(page, 'chosen-route'))
    .toBe(1);
});

test("Radar's map carries its logo above the panel, and is kept once it has drawn", async ({ page }) => {
  serve();
  await page.route(LOGO_URL, route => route.fulfill({ contentType: 'image/svg+xml', body: LOGO }));
  await page.clock.install();
  await page.goto('./');
  await planTrip(page, 'Kadıköy', 'Ankara');
  await expect.poll(() => routesDrawn(page, 'chosen-route')).toBe(1);
  await expect.poll(() => askMap(page, ({ map }) => map.loaded() && !map.isMoving())).toBe(true);
  await page.clock.fastForward(60_000);

  const top = await panelTop(page);
  expect(await hasLayer(page, 'radar-roads')).toBe(true);
  await expect(logoOf(page)).toBeInViewport({ ratio: 1 });
  const { y, height } = await logoOf(page).boundingBox();
  expect(y + height).toBeLessThanOrEqual(top + 1);
  await page.screenshot({ path: 'build/screens/radar-logo.png' });
});

test("a logo that cannot be had leaves Radar's map and its credit", async ({ page }) => {
  serve();
  await page.goto('./');
  await planTrip(page, 'Kadıköy', 'Ankara');
  await expect.poll(() => routesDrawn(page, 'chosen-route')).toBe(1);
  expect(radar.asked.some(({ path }) => path.endsWith('logo.svg'))).toBe(true);
  expect(await hasLayer(page, 'radar-roads')).toBe(true);
  await expect(logoOf(page)).toHaveCount(0);
  await expect(shown(page, '© Radar © OpenStreetMap')).toBeVisible();
});
