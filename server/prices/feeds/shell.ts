import type { PumpFuel } from '../../../src/types/fuel';
import { field, textOf } from '../../../src/utils/text/json';
import { sideOfDistrict } from '../areas';
import { areasIn, changedShape, jsonIn, listIn, pumpFeed, readingsOf } from './pumpFeed';

const PRODUCTS = new Map<string, { fuel: PumpFuel; label: RegExp }>([
  ['37', { fuel: 'petrol', label: /benzin/i }],
  ['34', { fuel: 'diesel', label: /motorin|diesel/i }],
  ['5', { fuel: 'lpg', label: /otogaz|lpg/i }],
]);

function checkProducts(reply: unknown) {
  for (const product of listIn(field(reply, 'products'), 'products')) {
    const code = textOf(field(product, 'fepProductCode')).trim();
    if (PRODUCTS.get(code)?.label.test(textOf(field(product, 'webProductName'))) === false) {
      throw changedShape(`product ${code} is now another fuel`);
    }
  }
}

function readCounty(county: unknown, areas: string[]) {
  return Object.entries(field(county, 'prices') ?? {}).flatMap(([paddedCode, lira]) => {
    const product = PRODUCTS.get(paddedCode.trim());
    return product ? readingsOf(areas, product.fuel, lira) : [];
  });
}

export const shell = pumpFeed({
  name: 'shell',
  title: 'Shell',
  url: 'https://pompafiyat.turkiyeshell.com/api/Public/prices',
  async read({ url, download }, notes) {
    const reply = jsonIn(await download(url));
    checkProducts(reply);
    const unplaced: string[] = [];
    const readings = listIn(field(reply, 'groups'), 'groups').flatMap(city => {
      const areas = areasIn(textOf(field(city, 'cityCode')));
      return listIn(field(city, 'counties'), 'counties').flatMap(county => {
        if (areas.length === 1) return readCounty(county, areas);
        // İstanbul is one city here, so each county is put on its side.
        const name = textOf(field(county, 'countyName'));
        const side = sideOfDistrict(name);
        if (!side) unplaced.push(name.slice(0, 40));
        return side ? readCounty(county, [side]) : [];
      });
    });
    if (unplaced.length) {
      notes.push(`Left out, as on no known side of İstanbul: ${unplaced.slice(0, 10).join(', ')}.`);
    }
    return readings;
  },
});
