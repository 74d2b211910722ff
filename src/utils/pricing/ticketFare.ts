import type { Kurus } from '../../types/estimate';
import type { Tariff } from '../../types/prices';
import type { TollClass } from '../../types/tolls';
import { toKurus } from '../money/kurus';

// A search prices every ticket there is, so each row is split only once.
const splitRows = new WeakMap<string[], string[][]>();

export function ticketFare(
  { plazas, fares }: Tariff,
  entry: string,
  exit: string,
  tollClass: TollClass,
): Kurus | null {
  const rows = fares[tollClass];
  let cells = splitRows.get(rows);
  if (!cells) splitRows.set(rows, (cells = rows.map(row => row.trim().split(/ +/))));
  const cell = cells[plazas.indexOf(entry)]?.[plazas.indexOf(exit)];
  return cell === undefined || cell === '-' ? null : toKurus(Number(cell));
}
