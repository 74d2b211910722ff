import type { Plan } from '../src/types/plan';
import { listedPrice, soldFuelOf } from '../src/utils/fuel/unitPrice';
import { formatMoney } from '../src/utils/i18n/format';
import { texts } from '../src/utils/lists/lists';

// A slipped decimal mark is out by ten times. Years of inflation are not, and charging at home can be.
const MAX_RATIO = 4;

/** A sentence for each typed price that is far from the listed one. It is still used. */
export function oddPrices({ journey, pricing, geometry }: Plan): string[] {
  const { vehicle, prices, unitPrice, homePrice } = pricing;
  const fuel = soldFuelOf(vehicle.fuelType);
  const listed = listedPrice(fuel, journey.from, prices.fuel, geometry.gazetteer.provinceNames).kurus;
  const note = (flag: string, kurus: number) =>
    `Check --${flag}: ${formatMoney(kurus)} is far from the listed ${formatMoney(listed)}.`;
  const isHigh = (kurus: number) => kurus > MAX_RATIO * listed;
  const isLow = fuel !== 'electric' && unitPrice.kurus < listed / MAX_RATIO;
  return texts([
    (isLow || isHigh(unitPrice.kurus)) && note('price', unitPrice.kurus),
    homePrice && isHigh(homePrice.kurus) && note('home-price', homePrice.kurus),
  ]);
}
