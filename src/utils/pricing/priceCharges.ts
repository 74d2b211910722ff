import type { ChargeLine, Tolling } from '../../types/estimate';
import type { Charge } from '../../types/routes';
import { labelOf } from '../tolls/labelOf';
import { fareOf } from './fareOf';

/** A bill's lines in travel order. A bridge has its own line, and a ticket that is only that bridge has none. */
export function priceCharges(charges: Charge[], tolling: Tolling): ChargeLine[] {
  const crossed = charges.flatMap(charge => (charge.kind === 'crossing' ? charge.crossing : []));
  const holdsBridge = (charge: Charge) =>
    charge.kind === 'ticket' && fareOf(charge, tolling, []).amount !== 0;
  return charges
    .map(charge => ({ charge, ...labelOf(charge, tolling.map), ...fareOf(charge, tolling, crossed) }))
    .filter(({ amount, charge }) => amount !== 0 || !holdsBridge(charge));
}
