import { calculate, entryOf, logOf } from '../testing/sampleHistory';
import { loadTables } from '../src/utils/tables/loadTables';
import { recordText } from '../src/utils/storage/recordFormat';
import { TYPICAL_CAR } from '../src/utils/vehicles/figures';

/** Puts texts into one of the app's databases, as an earlier run would have left them. The app must not be open. */
export async function store(page, database, texts) {
  await page.route('**/blank', route =>
    route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' }),
  );
  await page.goto('./blank');
  await page.evaluate(
    ([name, rows]) =>
      new Promise((resolve, reject) => {
        const opening = indexedDB.open(name, 1);
        opening.onupgradeneeded = () => opening.result.createObjectStore('entries');
        opening.onsuccess = () => {
          const writing = opening.result.transaction('entries', 'readwrite');
          for (const [key, text] of Object.entries(rows)) writing.objectStore('entries').put(text, key);
          writing.oncomplete = () => resolve(opening.result.close());
          writing.onerror = reject;
        };
      }),
    [database, texts],
  );
}

const textsOf = (kind, values) =>
  Object.fromEntries(values.map(value => [`${kind}/${value.id}`, recordText(value)]));

export const TODAY = new Date('2027-01-05T09:00Z');

export const EGEA = { ...TYPICAL_CAR, id: 'egea', nickname: 'Egea', createdAt: '2026-01-01T00:00:00.000Z' };

/** Half a year of driving, while fuel grew dearer. It sets the page's clock to `TODAY`. */
export async function storeHalfYear(page) {
  const tables = loadTables();
  const trip = async (id, day, places, kurus, terms = {}, more = {}) => {
    const car = { id: EGEA.id, name: EGEA.nickname, vehicle: EGEA };
    const [time, ownPrices] = [new Date(`${day}T09:00Z`), { petrol: { kurus, date: day } }];
    return entryOf(await calculate(places, tables, { car, time, ownPrices, ...terms }), id, more);
  };
  const family = {
    journey: { isRoundTrip: true },
    options: { passengers: 4, ac: true, roofBox: true, avoidFerries: false },
  };
  const entries = [
    await trip('bodrum', '2026-07-14', ['Beşiktaş', 'Bodrum'], 5000, {}, { isSaved: true }),
    await trip('trabzon', '2026-08-20', ['Bakırköy', 'Samsun', 'Trabzon'], 5200, family),
    await trip('ada', '2026-10-03', ['Bursa', 'Bozcaada'], 5500),
    await trip('bursa', '2026-12-11', ['Kadıköy', 'Bursa'], 6000, {}, { isSaved: true }),
    await trip('maras', '2027-01-02', ['Afyonkarahisar', 'Kahramanmaraş'], 6100),
  ];
  const paid = (index, day, note = '') => {
    const { id, bill } = entries[index];
    const { fuel, tolls, ferries } = bill.totals;
    return logOf(day, id, {
      day,
      note,
      fuel: Math.round(1.1 * fuel),
      tolls,
      ferries,
      fuelPrice: bill.fuelPrice,
    });
  };
  const logs = [
    paid(1, '2026-08-29', 'Bayram, Samsun’da bir gece'),
    paid(2, '2026-10-04'),
    paid(3, '2026-12-12'),
    paid(3, '2026-12-19'),
  ];
  await page.clock.install({ time: TODAY });
  await store(page, 'trip-cost', textsOf('vehicle', [EGEA]));
  await store(page, 'trip-cost-history', { ...textsOf('trip', entries), ...textsOf('log', logs) });
  return entries;
}
