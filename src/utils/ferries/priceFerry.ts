import type { ChargeLine } from '../../types/estimate';
import type { FerryLine } from '../../types/ferries';
import type { FerryCharge } from '../../types/routes';
import type { TollClass } from '../../types/tolls';
import { fareFor, nightFareFor } from '../money/fares';

export function priceFerry(
  { line: id, isFromB, position }: FerryCharge,
  tollClass: TollClass,
  lines: FerryLine[],
): ChargeLine {
  const line = lines.find(candidate => candidate.id === id);
  if (!line) {
    return {
      kind: 'ferry',
      id: 'unlisted',
      amount: null,
      unknownReason: 'unlistedFerry',
      notes: [],
      position,
    };
  }

  const [from, to] = isFromB ? [line.b, line.a] : [line.a, line.b];
  const sailing = {
    kind: 'ferry',
    id: line.id,
    name: line.operator,
    shortName: line.shortName,
    ends: { from: from.name, to: to.name },
    position,
  } as const;
  if (line.isReturnTicket && isFromB) return { ...sailing, amount: 0, notes: ['alreadyPaid'] };

  const amount = fareFor(line.fares, tollClass);
  if (amount === null) {
    const unknownReason = Object.keys(line.fares).length ? 'noFareForClass' : 'noFare';
    return { ...sailing, amount, unknownReason, notes: [] };
  }
  const notes: ChargeLine['notes'] = [];
  if (line.isReturnTicket) notes.push('returnTicket');
  if (!line.isConfirmed) notes.push('unconfirmed');
  return { ...sailing, amount, notes, night: nightFareFor(line.night, tollClass), validFrom: line.validFrom };
}
