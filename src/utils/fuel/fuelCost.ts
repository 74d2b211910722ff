import type { FuelPart, Pricing, RouteCost } from '../../types/estimate';
import { roundToLira } from '../money/kurus';
import { firstChargeKwh } from './charging';

const homeKwhOf = ({ homePrice, vehicle }: Pricing) => (homePrice ? firstChargeKwh(vehicle) : 0);

/** In kuruş, not yet rounded. A journey's first charge is bought at home. */
export function fuelCost(quantity: number, pricing: Pricing): number {
  const atHome = Math.min(quantity, homeKwhOf(pricing));
  return atHome * (pricing.homePrice?.kurus ?? 0) + (quantity - atHome) * pricing.unitPrice.kurus;
}

/** A route's fuel by leg, and within a leg by where it is bought. The amounts add up to the route's. */
export function fuelParts(route: RouteCost, pricing: Pricing): FuelPart[][] {
  const { homePrice, unitPrice } = pricing;
  const homeKwh = homeKwhOf(pricing);
  let [used, paid] = [0, 0];

  function partUpTo(quantity: number, isLast: boolean): FuelPart {
    const price = homePrice && quantity <= homeKwh ? homePrice : unitPrice;
    const paidBy = isLast ? route.fuel : Math.min(route.fuel, roundToLira(fuelCost(quantity, pricing)));
    const amount = paidBy - paid;
    [used, paid] = [quantity, paidBy];
    return { price, amount };
  }
  return route.legs.map(({ fuelQuantity }, index) => {
    const end = used + fuelQuantity;
    const lastFromHome = used < homeKwh && homeKwh < end ? [partUpTo(homeKwh, false)] : [];
    return [...lastFromHome, partUpTo(end, index === route.legs.length - 1)];
  });
}
