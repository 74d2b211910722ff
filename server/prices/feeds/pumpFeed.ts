import type { PumpFuel } from '../../../src/types/fuel';
import { parseJson } from '../../../src/utils/text/json';
import { Refusal } from '../../Refusal';
import { decodeText } from '../../sheets/decodeText';
import type { Feed, Pull } from '../../subject';
import { areasNamed } from '../areas';
import { FUEL_NAMES, type PriceList, byPrice, isPrice, medianPrice } from '../quotes';

/** One price in a reply, of a district or a whole province. */
export interface Reading {
  area: string;
  fuel: PumpFuel;
  lira: number;
}

interface Distributor extends Pick<Feed, 'name' | 'title' | 'url'> {
  /** It may add to `notes`. */
  read(pull: Pull, notes: string[]): Promise<Reading[]>;
}

const quoted = (value: unknown) => `"${String(JSON.stringify(value)).replaceAll('"', '').slice(0, 40)}"`;

export const changedShape = (how: string): Refusal => new Refusal(`The reply has changed shape: ${how}.`);

export function jsonIn(bytes: Uint8Array): unknown {
  const value = parseJson(decodeText(bytes));
  if (value === undefined) throw changedShape('it is not JSON');
  return value;
}

export function listIn(value: unknown, name: string): unknown[] {
  if (!Array.isArray(value)) throw changedShape(`it has no list of ${name}`);
  return value;
}

export function areasIn(name: string): string[] {
  const areas = areasNamed(name);
  if (!areas.length) throw changedShape(`${quoted(name)} is not a province`);
  return areas;
}

/** Nothing or 0 is a fuel that is not sold there. */
export function readingsOf(areas: string[], fuel: PumpFuel, lira: unknown): Reading[] {
  if (lira === undefined || lira === null || lira === 0) return [];
  if (typeof lira !== 'number' || !isPrice(lira)) {
    throw changedShape(`${quoted(lira)} is not a price`);
  }
  return areas.map(area => ({ area, fuel, lira }));
}

/** A feed whose list has the median of a distributor's prices in each area, dated by the pull. */
export const pumpFeed = ({ read, ...names }: Distributor): Feed<PriceList> => ({
  ...names,
  kind: 'fuel-prices',
  everyHours: 6,
  async pull(pull) {
    const notes: string[] = [];
    const readings = await read(pull, notes);
    for (const fuel of ['petrol', 'diesel'] as const) {
      if (!readings.some(reading => reading.fuel === fuel)) {
        throw changedShape(`it has no price for ${FUEL_NAMES[fuel]}`);
      }
    }
    const prices = [...byPrice(readings).values()].map(group => ({
      ...group[0],
      lira: medianPrice(group),
      date: pull.today,
    }));
    return { publisher: names.title, prices, notes };
  },
});
