import type { TollSystem } from '../../../src/types/tolls';
import { Refusal, refuseIfAny } from '../../Refusal';
import { keyOf } from '../../sheets/readSheet';
import { remembering } from '../../sheets/remembering';
import type { Choice, FileOptions } from '../../subject';
import { Names, fitsOf } from '../Names';
import { SYSTEM_CHOICES, systemLabel } from '../labels';
import { SYSTEMS } from '../table';
import { isUTurn } from './bridges';
import type { ListedTicket, TicketFile, WrittenTicket } from './listedTickets';

const PLAZAS = Object.fromEntries(
  SYSTEMS.map(({ id, plazas }): [string, Choice[]] => [
    id,
    plazas.map(plaza => ({ value: plaza.id, label: plaza.name })),
  ]),
);

const plazaFits = remembering((system: string, name: string) => fitsOf(name, PLAZAS[system]));

const namesOf = (system: TollSystem) => [
  system.id,
  system.road,
  ...system.road.split('/'),
  systemLabel(system),
];

const systemsNamed = remembering((name: string) =>
  SYSTEMS.filter(system => !name || namesOf(system).map(keyOf).includes(keyOf(name))).map(({ id }) => id),
);

/** The systems that a ticket may be on, by the system's name if it has one, and then by its plazas. */
function systemsOf({ system = '', entry, exit }: WrittenTicket): string[] {
  const named = systemsNamed(system);
  return named.length === 1
    ? named
    : named.filter(id => plazaFits(id, entry).length && plazaFits(id, exit).length);
}

function systemChooser(tickets: WrittenTicket[], names: Names) {
  const certain = new Set(tickets.map(systemsOf).flatMap(systems => (systems.length === 1 ? systems : [])));
  return (ticket: WrittenTicket): string | undefined => {
    const { system = '', entry, exit } = ticket;
    const possible = systemsOf(ticket);
    if (possible.length === 1) return possible[0];
    const named = systemsNamed(system);
    if (!named.length) return names.match(system, 'motorway system', SYSTEM_CHOICES, []);
    // The rest of the file is on one system, so this row is too.
    const others = named.filter(id => certain.has(id));
    if (others.length === 1 && (!possible.length || possible.includes(others[0]))) return others[0];

    const name = others.length ? `${entry} → ${exit}` : system || 'system';
    const choices = SYSTEM_CHOICES.filter(({ value }) =>
      (possible.length ? possible : named).includes(value),
    );
    return names.ask({ name, text: `Which motorway system is ${entry} → ${exit} on?`, choices });
  };
}

function onGivenSystem(tickets: WrittenTicket[], given: string): WrittenTicket[] {
  const systems = systemsNamed(given);
  if (!systems.length) {
    throw new Refusal(`There is no system called "${given}". There are: ${systemsNamed('').join(', ')}.`);
  }
  refuseIfAny(
    tickets
      .filter(
        ({ system = '' }) =>
          systemsNamed(system).length && !systemsNamed(system).some(id => systems.includes(id)),
      )
      .map(({ where, system }) => `${where}: "${system}" is not the system given, ${given}.`),
  );
  return tickets.map(ticket => ({ ...ticket, system: given }));
}

export function matchTickets(written: WrittenTicket[], options: FileOptions): TicketFile {
  const names = new Names(options.answers);
  const rows = options.system ? onGivenSystem(written, options.system) : written;
  const trips = rows.filter(({ entry, exit, isBridge }) => isBridge || entry !== exit);
  const systemOf = systemChooser(trips, names);
  const plazaOf = remembering((system: string, name: string) => {
    const noun = `plaza of ${SYSTEM_CHOICES.find(({ value }) => value === system)?.label}`;
    return names.match(name, noun, PLAZAS[system], plazaFits(system, name), system);
  });

  const tickets = trips.flatMap((ticket): ListedTicket[] => {
    const system = systemOf(ticket);
    if (!system) return [];
    const [entry, exit] = [plazaOf(system, ticket.entry), plazaOf(system, ticket.exit)];
    return entry && exit && (ticket.isBridge || !isUTurn(entry, exit))
      ? [{ ...ticket, system, entry, exit }]
      : [];
  });
  const notes = names.settle();
  if (!tickets.length) {
    throw new Refusal('The file prices no ticket. An entry that is its own exit is a U-turn.');
  }
  return { tickets, notes };
}
