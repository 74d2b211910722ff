import type { ChargeLine, Kurus } from '../../types/estimate';
import type { Charge, TicketCharge } from '../../types/routes';
import type { TollMap } from '../../types/tollMap';
import type { Crossing, TollClass, TollSystem } from '../../types/tolls';
import { priceFerry } from '../ferries/priceFerry';
import { fareFor, nightFareFor } from '../money/fares';
import { toKurus } from '../money/kurus';
import { plazaOf } from './tollMap';

export function ticketFare(
  system: TollSystem,
  entry: string,
  exit: string,
  tollClass: TollClass,
): Kurus | null {
  const [row, column] = [entry, exit].map(id => system.plazas.findIndex(plaza => plaza.id === id));
  const cell = system.fares[tollClass][row]?.trim().split(/ +/)[column];
  return cell === undefined || cell === '-' ? null : toKurus(Number(cell));
}

function priceCrossing(crossing: Crossing, tollClass: TollClass): ChargeLine {
  const { kind, id, name, shortName, validFrom, position } = crossing;
  const amount = fareFor(crossing.fares, tollClass);
  return {
    kind,
    id,
    name,
    shortName,
    validFrom,
    position,
    amount,
    unknownReason: amount === null ? 'noFareForClass' : undefined,
    notes: crossing.openTo.includes(tollClass) ? [] : ['barred'],
    night: nightFareFor(crossing.night, tollClass),
  };
}

function priceTicket(
  { system: systemId, entry, exit, position }: TicketCharge,
  charges: Charge[],
  tollClass: TollClass,
  map: TollMap,
): ChargeLine[] {
  const system = map.systems.get(systemId) as TollSystem;
  const [from, to] = [entry, exit].map(id => plazaOf(system, id)?.name);
  const id = `${system.id}:${entry ?? '?'}>${system.id}:${exit ?? '?'}`;
  const line = {
    kind: 'highway',
    id,
    name: system.road,
    ends: { from, to },
    notes: [],
    position,
  } satisfies Partial<ChargeLine>;
  if (!entry || !exit) return [{ ...line, amount: null, unknownReason: 'untraced' }];
  const fare = ticketFare(system, entry, exit, tollClass);
  if (fare === null) return [{ ...line, amount: null, unknownReason: 'noPair' }];

  const { bridge, validFrom } = system;
  const hasOwnBridgeLine =
    bridge &&
    bridge.farSide.includes(entry) !== bridge.farSide.includes(exit) &&
    charges.some(charge => charge.kind === 'crossing' && charge.crossing === bridge.id);
  if (!hasOwnBridgeLine) return [{ ...line, amount: fare, validFrom }];
  const amount = fare - (fareFor((map.crossings.get(bridge.id) as Crossing).fares, tollClass) ?? 0);
  return amount ? [{ ...line, amount, validFrom }] : [];
}

/** A bill's lines in travel order. A bridge has its own line, and is taken out of any ticket that holds it. */
export function priceCharges(charges: Charge[], tollClass: TollClass, map: TollMap): ChargeLine[] {
  return charges.flatMap((charge): ChargeLine | ChargeLine[] => {
    switch (charge.kind) {
      case 'ticket':
        return priceTicket(charge, charges, tollClass, map);
      case 'crossing':
        return priceCrossing(map.crossings.get(charge.crossing) as Crossing, tollClass);
      case 'ferry':
        return priceFerry(charge, tollClass, map.ferries);
      case 'linkFee': {
        const { name, position } = charge;
        return {
          kind: 'highway',
          id: `link:${name}`,
          name,
          position,
          amount: null,
          unknownReason: 'linkFee',
          notes: [],
        };
      }
      case 'unmatchedToll':
        return { kind: 'highway', id: 'unmatched', amount: null, unknownReason: 'unmatchedToll', notes: [] };
    }
  });
}
