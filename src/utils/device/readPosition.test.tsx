import { PermissionsAndroid, Platform } from 'react-native';
import { androidPermissions, nativeLocation } from '../../../testing/fakeNativeLocation';
import { LOCATION_LIMITS } from './locationLimits';
import { readPosition } from './readPosition';

const [ANKARA, BODRUM] = [
  [32.85, 39.92],
  [27.43, 37.04],
];

const pass = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds);

async function startReading() {
  const reading = { outcome: undefined };
  readPosition().then(outcome => (reading.outcome = outcome));
  await pass();
  return reading;
}

beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(PermissionsAndroid, androidPermissions);
});
afterEach(() => jest.restoreAllMocks());

describe.each(['ios', 'android'])('on %s', system => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', system));

  test.each([
    ['precise', { value: BODRUM }],
    ['approximate', { value: BODRUM }],
    ['refused', { failure: 'denied' }],
  ])('the first reading waits out the prompt, and then follows the answer: %s', async (answer, outcome) => {
    nativeLocation.reset();
    const reading = await startReading();
    await pass(2 * LOCATION_LIMITS.timeout);
    expect(reading.outcome).toBeUndefined();

    nativeLocation.answer(answer);
    await pass();
    nativeLocation.sendFix(BODRUM);
    await pass();
    expect(reading.outcome).toEqual(outcome);
  });

  test('an approximate permission is not asked about again', async () => {
    nativeLocation.reset('approximate');
    await startReading();
    expect(nativeLocation).toMatchObject({ isPrompting: false, isReceiving: true });
    await pass(LOCATION_LIMITS.timeout);
  });

  test('empty and stale fixes are passed over, and a time-out is no refusal', async () => {
    nativeLocation.reset('precise');
    const reading = await startReading();
    nativeLocation.sendEmptyFix();
    nativeLocation.sendFix(ANKARA, 3600);
    await pass(LOCATION_LIMITS.timeout);
    expect(reading.outcome).toEqual({ failure: 'unavailable' });
    expect(nativeLocation.isReceiving).toBe(false);
  });

  test('a second reading takes a new fix, and leaves the receiver off', async () => {
    nativeLocation.reset('precise');
    for (const position of [ANKARA, BODRUM]) {
      const reading = await startReading();
      nativeLocation.sendFix(position);
      await pass();
      expect(reading.outcome).toEqual({ value: position });
      expect(nativeLocation.isReceiving).toBe(false);
    }
  });
});
