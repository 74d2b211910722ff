import fc from 'fast-check';
import { readCopy, tableStorage, writeCopy } from './tableCopies';

const source = { path: '/places', query: { kind: 'food' }, isTable: body => typeof body === 'string' };

test('a large table is kept in rows that Android can read, and a smaller one leaves none of them behind', async () => {
  const large = { table: 'Köfteci ₺'.repeat(300_000), etag: 'a' };
  await writeCopy(source, large);
  const rows = Object.values(await tableStorage.getMany(await tableStorage.getAllKeys()));
  expect(Math.max(...rows.map(row => Buffer.byteLength(row)))).toBeLessThan(2_000_000);
  expect(await readCopy(source)).toEqual(large);

  await writeCopy(source, { table: 'small', etag: 'b' });
  expect(await tableStorage.getAllKeys()).toHaveLength(2);
  expect(await readCopy(source)).toEqual({ table: 'small', etag: 'b' });
});

test('no piece ends in half of an emoji, which UTF-8 cannot hold', async () => {
  for (const start of ['', ' ']) {
    const copy = { table: start + '⛽🍔'.repeat(200_000), etag: 'a' };
    await writeCopy(source, copy);
    for (const key of await tableStorage.getAllKeys()) {
      await tableStorage.setItem(key, Buffer.from(await tableStorage.getItem(key)).toString());
    }
    expect((await readCopy(source)).table === copy.table).toBe(true);
  }
});

test('whatever stands in place of a stored row, the copy is whole or missing, and can be written again', async () => {
  const copy = { table: 'Köfteci', etag: 'a' };
  const text = fc.oneof(fc.constantFrom('1e9', 'Infinity', '-1', '2'), fc.string(), fc.json());
  await fc.assert(
    fc.asyncProperty(fc.constantFrom('/places/food', '/places/food#0'), text, async (key, stored) => {
      await writeCopy(source, copy);
      expect(await readCopy(source)).toEqual(copy);
      await tableStorage.setItem(key, stored);
      expect([undefined, copy]).toContainEqual(await readCopy(source));
    }),
  );
});
