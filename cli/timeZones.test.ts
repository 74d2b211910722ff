import { execFileSync } from 'node:child_process';
import fc from 'fast-check';

// A process keeps the time zone that it starts in, so each zone gets its own.
const ESTIMATES = `
  const { run } = require('./cli/run');
  (async () => {
    for (const [now, ...words] of JSON.parse(process.argv[1])) {
      console.log(await run(words, {}, new Date(now), () => {}));
    }
  })();
`;

const timeBetween = (first, last) =>
  fc.date({ min: new Date(first), max: new Date(last), noInvalidDate: true }).map(date => date.toISOString());

test("no result depends on the device's time zone", () => {
  const trip = fc
    .tuple(
      timeBetween('2026-12-31T12:00Z', '2027-01-01T12:00Z'),
      fc.constantFrom('Kadıköy', 'Gebze', 'Bursa'),
      // Round the nights on which America and Europe change their clocks.
      timeBetween('2027-03-13T20:00Z', '2027-03-14T06:00Z'),
      timeBetween('2027-03-27T20:00Z', '2027-03-28T06:00Z'),
      fc.constantFrom('--json', '--ac'),
    )
    .map(([now, to, depart, back, flag]) => [
      ...[now, 'Bakırköy', to, flag],
      ...['--depart', depart.slice(0, 16), '--return', back.slice(0, 16)],
    ]);
  const trips = JSON.stringify(fc.sample(trip, 12));
  const [inTurkey, ...elsewhere] = [
    'Europe/Istanbul',
    'America/Los_Angeles',
    'Europe/Berlin',
    'Pacific/Kiritimati',
  ].map(TZ =>
    execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', ESTIMATES, trips], {
      env: { ...process.env, TZ },
      encoding: 'utf8',
    }),
  );
  expect(inTurkey).toMatch(/Night price/);
  for (const output of elsewhere) expect(output).toBe(inTurkey);
});
