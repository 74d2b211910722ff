import { beside, boxOn, closuresFile, placesFile } from '../testing/roadside';
import { atlasLine, rowsOf, stationsOn } from './along';
import { panelTop, planTrip, press } from './app';
import { SET_UPS, inspector } from './inspect';
import { test } from './server';

for (const setUp of SET_UPS) {
  const { name, options, words } = setUp;
  const { along, panel } = words;

  test.describe(name, () => {
    test.use(options);

    test('stations, a detour and a closure fit, and axe finds no serious fault', async ({ page, server }) => {
      const line = await atlasLine('Kadıköy', 'Ankara');
      // One brand and one province, since a longer strip of chips scrolls off the side by design.
      const stations = stationsOn(line, 60).map(spot => ({ ...spot, brand: spot.brand && 'Opet' }));
      const food = ['Dağ Lokantası', 'İsmail’in Yeri Et Mangal ve Kahvaltı Salonu'].map((title, index) => ({
        position: beside(line, 0.6 + index / 100, 1200),
        name: title,
      }));
      const closure = {
        road: '',
        name: 'ANKARA GİRİŞİ (ŞAŞMAZ KÖPRÜLÜ KAVŞAĞI)',
        box: boxOn(line, 0.97, 0.98),
      };
      await server.import('places', placesFile('fuel', stations));
      await server.import('places', placesFile('food', food));
      await server.import('roadworks', closuresFile('2026-11-21', [closure]));

      const inspect = await inspector(page, setUp, 80);
      await page.goto('./');
      await planTrip(page, 'Kadıköy', 'Ankara');
      await inspect('closure');
      await press(page, panel.move.collapsed);
      await inspect('closure-line');
      await press(page, along.many.fuel);
      await inspect('stations');
      await press(page, panel.move.half);
      await panelTop(page);
      await rowsOf(page).nth(3).click();
      await inspect('station');
      await press(page, along.unselect);
      await panelTop(page);
      await press(page, along.close);
      await press(page, words.stops.add);
      await press(page, along.search);
      await press(page, along.kind.parking, 'radio');
      await inspect('no-places');
      await press(page, along.kind.food, 'radio');
      await rowsOf(page).last().click();
      await inspect('detour');
    });
  });
}
