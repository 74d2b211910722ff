import { counted } from '../imports/counted';
import { hasLostMost, isJump } from '../imports/jumps';
import { Refusal, builtUpon } from '../Refusal';
import { keyOf } from '../sheets/readSheet';
import type { Change, Plan } from '../subject';
import { AREA_NAMES } from './areas';
import {
  FUEL_NAMES,
  OPERATOR,
  type Price,
  type PriceList,
  type Quote,
  type QuoteTable,
  datesOf,
  inOrder,
  keyOfPrice,
  keyOfQuote,
  servedPrices,
} from './quotes';

const nameOf = ({ area, fuel }: Price) => `${AREA_NAMES.get(area) ?? area}: ${FUEL_NAMES[fuel]}`;

const textOf = ({ lira, date }: Price) => `${lira.toFixed(2)} ₺ (${date})`;

const isSame = (a: Price | undefined, b: Price | undefined) => a?.lira === b?.lira && a?.date === b?.date;

const byKey = (quotes: Quote[]) => new Map(quotes.map(quote => [keyOfQuote(quote), quote]));

/** "ESARJ" is the "Eşarj" that the table already has. */
function withKnownOperators(prices: Price[], quotes: Quote[]): Price[] {
  const known = new Map(quotes.map(({ area }) => [keyOf(area), area]));
  return prices.map(price => ({ ...price, area: known.get(keyOf(price.area)) ?? price.area }));
}

function changesBetween(before: Map<string, Price>, after: Map<string, Price>): Change[] {
  return [...after].flatMap(([key, price]) => {
    const old = before.get(key);
    return isSame(old, price)
      ? []
      : { what: nameOf(price), before: old && textOf(old), after: textOf(price) };
  });
}

export function applyList(current: QuoteTable, list: PriceList): Plan<QuoteTable> {
  const { publisher } = list;
  const isFeed = publisher !== OPERATOR;
  const served = servedPrices(current.quotes);
  const quotes = byKey(current.quotes);
  const holds: string[] = [];
  const older: Price[] = [];

  const pulledBefore = current.pulledCounts[publisher] ?? 0;
  if (hasLostMost(pulledBefore, list.prices.length)) {
    holds.push(`${publisher} gave ${counted(list.prices.length, 'price')}, and ${pulledBefore} before.`);
  }
  for (const price of withKnownOperators(list.prices, current.quotes)) {
    const before = served.get(keyOfPrice(price));
    if (before && price.date < before.date) {
      older.push(before);
      continue;
    }
    // An export that comes back as it left must not take the price from the feeds.
    if (!isFeed && isSame(before, price)) continue;
    const quote = { ...price, publisher };
    const isNews = !isSame(quotes.get(keyOfQuote(quote)), quote);
    if (isNews && before && isJump(before.lira, price.lira)) {
      holds.push(`${nameOf(price)} moves from ${textOf(before)} to ${textOf(price)}.`);
    }
    if (isNews) quotes.set(keyOfQuote(quote), quote);
  }
  if (older.length === list.prices.length) {
    throw new Refusal(
      `The list is of ${datesOf(list.prices).at(-1)}, and each of its prices has a newer one, of ` +
        `${datesOf(older)[0]} or later. An older list never replaces a newer one.`,
    );
  }

  const next = {
    quotes: inOrder(quotes.values()),
    pulledCounts: isFeed
      ? { ...current.pulledCounts, [publisher]: list.prices.length }
      : current.pulledCounts,
  };
  const changes = changesBetween(served, servedPrices(next.quotes));
  const leftOut = older.length ? [`Left out ${counted(older.length, 'price')} older than the table’s.`] : [];
  return {
    next,
    summary: `${counted(list.prices.length, 'price')} of ${datesOf(list.prices).join(', ')}; ${changes.length} changed`,
    changes,
    holds,
    notes: [...list.notes, ...leftOut],
  };
}

/** Takes back the quotes that an import set. If a later one has set any again, undoing that would bring these back. */
export function revertList(current: QuoteTable, before: QuoteTable, after: QuoteTable): QuoteTable {
  const [quotes, earlier] = [byKey(current.quotes), byKey(before.quotes)];
  for (const [key, quote] of byKey(after.quotes)) {
    if (isSame(earlier.get(key), quote)) continue;
    if (!isSame(quotes.get(key), quote)) throw builtUpon(`the price for ${nameOf(quote)}`);
    const restored = earlier.get(key);
    if (restored) quotes.set(key, restored);
    else quotes.delete(key);
  }
  return { ...current, quotes: inOrder(quotes.values()) };
}
