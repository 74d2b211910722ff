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
