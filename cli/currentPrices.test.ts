import { startFakeRadar } from '../testing/fakeRadar';
import { KNOWN } from '../testing/knownTrips';
import { startServer } from '../server/testing/serverProcess';
import { createStorage } from '../server/testing/storage';
import { run } from './run';

async function estimate(serverUrl) {
  const told = [];
  const args = ['Bakırköy', 'Kadıköy', '--json'];
  const { routes } = JSON.parse(await run(args, { serverUrl }, new Date(), note => told.push(note)));
  return { toll: routes[0].tollItems[0].amount, told };
}

test('each run asks the server, and says when the shipped tables stand in', async () => {
  const storage = await createStorage();
  const server = await startServer(storage.env);
  try {
    expect(await estimate(server.url)).toEqual({ toll: KNOWN.avrasya, told: [] });
    await server.import(
      'crossings',
      `Geçiş;Sınıf 1;Sınıf 2;Sınıf 6\nAvrasya;${KNOWN.avrasya + 20};500;260\n`,
      {
        date: '2027-01-01',
      },
    );
    expect(await estimate(server.url)).toEqual({ toll: KNOWN.avrasya + 20, told: [] });
  } finally {
    await server.stop();
    await storage.remove();
  }
  expect(await estimate(server.url)).toEqual({
    toll: KNOWN.avrasya,
    told: ['The server could not be reached, so the shipped tables are used.'],
  });
});

test.each([
  [/did not answer in 2 s/, () => () => {}],
  [/refused the request/, () => ({ status: 500, body: {} })],
  [/could not be read/, () => ({ body: '<html>' })],
])('a server that fails is named as %s', async (cause, answer) => {
  const server = Object.assign(await startFakeRadar(), { answer });
  const result = await estimate(server.url);
  await server.close();
  expect(result).toEqual({ toll: KNOWN.avrasya, told: [expect.stringMatching(cause)] });
});
