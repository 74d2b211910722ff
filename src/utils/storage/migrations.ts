import type { TollClass } from '../../types/tolls';
import { field } from '../text/json';
import { kindOfClass } from '../vehicles/bodies';

/** Takes a record's kind and its value in one version, and gives the value in the next. It must not throw. */
type Migration = (kind: string, value: unknown) => unknown;

/** The first leads from version 1 to 2. Each new one needs a new file in samples/. */
const MIGRATIONS: Migration[] = [
  (kind, value) =>
    kind === 'vehicle'
      ? { ...(value as object), ...kindOfClass(field(value, 'tollClass') as TollClass) }
      : value,
];

export const FORMAT_VERSION = MIGRATIONS.length + 1;

/** The value in today's version, or nothing if its own is none that this release knows. */
export const migrate = (kind: string, version: unknown, value: unknown): unknown =>
  Number.isInteger(version) && Number(version) >= 1 && Number(version) <= FORMAT_VERSION
    ? MIGRATIONS.slice(Number(version) - 1).reduce((older, step) => step(kind, older), value)
    : undefined;
