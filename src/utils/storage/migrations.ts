import type { StoredRecord } from '../../types/storage';
import type { TollClass } from '../../types/tolls';
import { field, textOf } from '../text/json';
import { kindOfClass } from '../vehicles/bodies';

/** Takes a record in one version, and gives it in the next. It must not throw, or read the clock. */
type Migration = (kind: string, record: Partial<StoredRecord>) => Partial<StoredRecord>;

/** Version 1 kept no time of change, so a record gets the earliest that it can have had. */
function firstKnownTime(value: unknown) {
  const time = Date.parse(textOf(field(value, 'createdAt') ?? field(value, 'date')));
  return new Date(time > 0 && time < Date.UTC(9999, 0) ? time : 0).toISOString();
}

function withBody(vehicle: unknown) {
  const tollClass = field(vehicle, 'tollClass');
  return typeof tollClass === 'number'
    ? { ...(vehicle as object), ...kindOfClass(tollClass as TollClass) }
    : vehicle;
}

/** The first leads from version 1 to 2. Each new one needs a new file in samples/. */
const MIGRATIONS: Migration[] = [
  (kind, { value }) => ({
    updatedAt: firstKnownTime(value),
    ownerId: null,
    value: kind === 'vehicle' ? withBody(value) : value,
  }),
];

export const FORMAT_VERSION = MIGRATIONS.length + 1;

/** The record in today's version, not yet checked. Nothing if its own is none that this release knows. */
export function migrate(kind: string, record: unknown): Partial<StoredRecord> | undefined {
  const version = field(record, 'version');
  if (!Number.isInteger(version) || Number(version) < 1 || Number(version) > FORMAT_VERSION) return undefined;
  const migrated = MIGRATIONS.slice(Number(version) - 1).reduce(
    (older, step) => step(kind, older),
    record as Partial<StoredRecord>,
  );
  return { ...migrated, version: FORMAT_VERSION };
}
