import fc from 'fast-check';
import { followLocale } from '../i18n/translate';
import { toKurus } from '../money/kurus';
import { readNumber } from './readNumber';
import { readQuantity } from './readQuantity';

test.each([
  ['5,5', 5.5],
  ['5.5', 5.5],
  [' 7 ', 7],
  [',5', 0.5],
  ['0,125', 0.125],
  ['1.320,50', 1320.5],
  ['1,320.50', 1320.5],
  ['1 320,5', 1320.5],
  ['1.000.000', 1e6],
])('"%s" is %f', (text, value) => {
  expect(readNumber(text)).toEqual({ value });
});

test.each([
  ['', 'blank'],
  ['  ', 'blank'],
  ['1.320', 'ambiguous'],
  ['1,320', 'ambiguous'],
  ...['1e3', '0x10', '5,5,5', '1.32,5', '5 L', 'Infinity', '-', '.'].map(text => [text, 'notANumber']),
])('"%s" is refused as %s', (text, failure) => {
  expect(readNumber(text)).toEqual({ failure });
});

test('any amount reads back from its Turkish and its English spelling', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1e10 }), fc.constantFrom('tr-TR', 'en-GB'), (kurus, locale) => {
      expect(readNumber((kurus / 100).toLocaleString(locale, { minimumFractionDigits: 2 }))).toEqual({
        value: kurus / 100,
      });
    }),
  );
});

test.each([
  ['litres', ['0,1', '39,9'], ['0', '40', '-5']],
  ['kwh', ['59,9'], ['0', '60']],
  ['price', ['0,01', '999', '999,99'], ['0', '1000', '999,9999', '0,004']],
  ['passengers', ['1', '9'], ['0', '10', '2,5']],
  ['tollClass', ['1', '6'], ['0', '7']],
])('the limits of %s', (quantity, good, bad) => {
  expect(good.map(text => readQuantity(text, quantity).failure)).toEqual(good.map(() => undefined));
  expect(bad.map(text => readQuantity(text, quantity).failure)).toEqual(bad.map(() => quantity));
});

test.each([
  ['tr-TR', '2,595', '2.595'],
  ['en-GB', '2.595', '2,595'],
])('on a %s device "%s" is a plain price, and "%s" is in doubt', (locale, plain, doubtful) => {
  followLocale(locale);
  expect(toKurus(readQuantity(plain, 'price').value)).toBe(260);
  expect(readQuantity(doubtful, 'price')).toEqual({ failure: 'ambiguous' });
});

test('a price that is taken is in range as it is stored, and half a kuruş rounds up', () => {
  fc.assert(
    fc.property(fc.oneof(fc.nat(10_000_000), fc.integer({ min: 9_999_900, max: 10_000_000 })), parts => {
      const { value } = readQuantity((parts / 10_000).toFixed(4), 'price');
      const kurus = Math.floor((parts + 50) / 100);
      expect(value && toKurus(value)).toBe(parts >= 100 && kurus < 100_000 ? kurus : undefined);
    }),
  );
});
