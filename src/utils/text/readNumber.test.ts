import fc from 'fast-check';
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
  ['price', ['0,01', '999'], ['0', '1000']],
  ['passengers', ['1', '9'], ['0', '10', '2,5']],
  ['tollClass', ['1', '6'], ['0', '7']],
])('the limits of %s', (quantity, good, bad) => {
  expect(good.map(text => readQuantity(text, quantity).failure)).toEqual(good.map(() => undefined));
  expect(bad.map(text => readQuantity(text, quantity).failure)).toEqual(bad.map(() => quantity));
});
