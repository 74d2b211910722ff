import type { Amendment, Entry } from '../../types/history';
import type { Instant } from '../../types/journey';

// An entry syncs whole, so a device that missed a save would undo it with any later edit. Each field that
// can change therefore has a time of its own.

const NAMES: (keyof Amendment)[] = ['isSaved', 'vehicleId'];

const timeOf = ({ amendedAt }: Entry, name: keyof Amendment) => amendedAt?.[name] ?? 0;

function withField(entry: Entry, fields: Amendment, name: keyof Amendment, time: Instant): Entry {
  return { ...entry, [name]: fields[name], amendedAt: { ...entry.amendedAt, [name]: time } };
}

/** Later than what it replaces, whatever the clock says. */
export const amended = (entry: Entry, change: Amendment, now: Instant): Entry =>
  NAMES.filter(name => name in change).reduce(
    (result, name) => withField(result, change, name, Math.max(now, timeOf(entry, name) + 1)),
    entry,
  );

/** With what another copy of it has that is newer. It is the same object if there is nothing. */
export const caughtUpWith = (entry: Entry, other: Entry): Entry =>
  NAMES.filter(name => timeOf(other, name) > timeOf(entry, name)).reduce(
    (result, name) => withField(result, other, name, timeOf(other, name)),
    entry,
  );
