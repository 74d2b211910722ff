import type { Fares } from '../../../src/types/prices';
import type { TollSystem } from '../../../src/types/tolls';
import { inForce } from '../../../src/utils/pricing/editions';
import { isSame } from '../../imports/isSame';
import { refuseIfAny } from '../../Refusal';
import { LISTED_TWICE } from '../columns';
import { editionOn, withEdition } from '../editions';
import { hasAll } from '../fares';
import { ticketLabel } from '../labels';
import { SYSTEMS, type TollTable } from '../table';
import { bridgeFares, tollShownBy } from './bridges';
import type { ListedTicket } from './listedTickets';
import { type Pairs, pairOf, pairsOf, tariffOf } from './pairs';
import { servedTariffs } from './servedTariffs';

const clashes = (a: Fares = {}, b: Fares) => !isSame({ ...a, ...b }, { ...b, ...a });

function collectPairs(
  system: TollSystem,
  tickets: ListedTicket[],
  earlier: Pairs,
  problems: string[],
): Pairs {
  const pairs: Pairs = new Map();
  for (const { where, entry, exit, fares, isBothWays } of tickets) {
    const [there, back] = [pairOf(entry, exit), pairOf(exit, entry)];
    const fault = (cause: string) =>
      problems.push(`${where}: ${ticketLabel(system, [entry, exit])} ${cause}.`);
    if (clashes(pairs.get(there), fares)) fault(LISTED_TWICE);
    if (!earlier.has(there) && !hasAll(fares)) fault('has had no price, so it needs all six classes');
    if (isBothWays && !isSame(earlier.get(there), earlier.get(back))) {
      fault('is priced differently each way, so this system needs a full square');
    }
    for (const pair of isBothWays ? [there, back] : [there]) {
      pairs.set(pair, { ...pairs.get(pair), ...fares });
    }
  }
  return pairs;
}

/** Adds these fares to the system's list for the day. */
export function withTickets(table: TollTable, system: TollSystem, day: string, pairs: Pairs): TollTable {
  const list = editionOn(table.tariffs, system.id, day);
  const merged = pairsOf(list);
  const changed = [...pairs].filter(
    ([pair, fares]) => !isSame(merged.get(pair), { ...merged.get(pair), ...fares }),
  );
  if (!changed.length) return table;
  for (const [pair, fares] of changed) merged.set(pair, { ...merged.get(pair), ...fares });
  const plazas = [...new Set([...(list?.plazas ?? []), ...system.plazas.map(({ id }) => id)])];
  const edition = { ...tariffOf(day, plazas, merged), isWhole: list?.isWhole };
  return { ...table, tariffs: withEdition(table.tariffs, system.id, day, edition) };
}

function withBridge(table: TollTable, system: TollSystem, day: string, toll: Fares | undefined): TollTable {
  if (!toll || !system.bridge) return table;
  const edition = { validFrom: day, fares: { ...bridgeFares(table, system, day), ...toll } };
  return { ...table, crossings: withEdition(table.crossings, system.bridge.id, day, edition) };
}

function applyDay(
  table: TollTable,
  system: TollSystem,
  day: string,
  rows: ListedTicket[],
  problems: string[],
) {
  const [bridgeRow, ...others] = rows.filter(({ isBridge }) => isBridge);
  if (bridgeRow && !system.bridge) problems.push(`${bridgeRow.where}: ${system.id} holds no bridge.`);
  for (const { where } of others.filter(({ fares }) => clashes(fares, bridgeRow.fares))) {
    problems.push(`${where}: the bridge is listed twice for one day, with different fares.`);
  }
  const tickets = rows.filter(({ isBridge }) => !isBridge);
  // Working out the earlier prices takes every edition, and whole one-way rows need none of them.
  const needsEarlier = tickets.some(({ fares, isBothWays }) => isBothWays || !hasAll(fares));
  const earlier = pairsOf(
    needsEarlier ? inForce({ [system.id]: servedTariffs(table, system) }, system.id, day) : undefined,
  );
  const next = withTickets(table, system, day, collectPairs(system, tickets, earlier, problems));
  const shown =
    next === table ? undefined : tollShownBy(system, pairsOf(editionOn(next.tariffs, system.id, day)));
  return withBridge(next, system, day, bridgeRow?.fares ?? shown);
}

/** A list that gives its bridge's toll, or whose tickets show it, sets the bridge in the same step. */
export function applyTickets(current: TollTable, tickets: ListedTicket[]): TollTable {
  const problems: string[] = [];
  let table = current;
  for (const system of SYSTEMS) {
    const rows = tickets.filter(ticket => ticket.system === system.id);
    for (const day of [...new Set(rows.map(row => row.day))].sort()) {
      table = applyDay(
        table,
        system,
        day,
        rows.filter(row => row.day === day),
        problems,
      );
    }
  }
  refuseIfAny(problems);
  return table;
}
