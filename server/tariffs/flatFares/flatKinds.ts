import type { Fares, FlatFare } from '../../../src/types/prices';
import { TOLL_CLASSES } from '../../../src/utils/vehicles/bodies';
import type { Cell, Choice, Kind } from '../../subject';
import { CLASS_HEADERS } from '../columns';
import { isFromPastYear } from '../editions';
import { hasAny } from '../fares';
import { FLAT_CHOICES, faresText } from '../labels';
import { planChange } from '../planChange';
import type { FlatPart, TollTable } from '../table';
import { applyFlatFares } from './applyFlatFares';
import { correctTickets } from './correctTickets';
import { type FlatFile, basisOf, readFlatFares } from './readFlatFares';

function rowsOf(part: FlatPart, { value: id, label }: Choice, edition: FlatFare): Cell[][] {
  const { validFrom = '', fares, night, isConfirmed = true } = edition;
  const status = hasAny(fares) ? (isConfirmed ? 'published' : 'unconfirmed') : '';
  const row = (period: string, amounts: Fares) => [
    id,
    label,
    period,
    ...TOLL_CLASSES.map(tollClass => amounts[tollClass] ?? ''),
    validFrom,
    ...(part === 'ferries' ? [basisOf(id), status] : []),
  ];
  return night ? [row('day', fares), row(`${night.from}-${night.until}`, night.fares)] : [row('all', fares)];
}

const flatKind = (
  part: FlatPart,
  words: Pick<Kind, 'name' | 'title' | 'hint'>,
): Kind<TollTable, FlatFile> => ({
  ...words,
  read: upload => readFlatFares(part, upload),
  apply(current, file, today) {
    const { next, holds } = correctTickets(current, applyFlatFares(part, current, file));
    const plan = planChange(current, next, today, file.notes);
    return { ...plan, holds: [...holds, ...(plan.holds ?? [])] };
  },
  export: table => [
    [
      'id',
      'name',
      'period',
      ...CLASS_HEADERS,
      'valid_from',
      ...(part === 'ferries' ? ['fare_basis', 'fare_status'] : []),
    ],
    ...FLAT_CHOICES[part].flatMap(place =>
      (table[part][place.value] ?? []).flatMap(edition => rowsOf(part, place, edition)),
    ),
  ],
  describe: table =>
    FLAT_CHOICES[part].map(({ value, label }) => {
      const editions = table[part][value] ?? [];
      const fares = editions.at(-1)?.fares ?? {};
      return {
        title: label,
        dates: editions.flatMap(({ validFrom }) => validFrom ?? []),
        detail: hasAny(fares) ? faresText(fares) : 'No fare is known',
      };
    }),
  isOutdated: isFromPastYear,
});

export const FLAT_KINDS = [
  flatKind('crossings', {
    name: 'crossings',
    title: 'Bridges and tunnels',
    hint: 'A row for each crossing, with its classes and date. Tickets that hold a bridge move with it.',
  }),
  flatKind('linkFees', {
    name: 'link-fees',
    title: 'Link road fees',
    hint: 'A row for each gantry and direction, with six classes and a date.',
  }),
  flatKind('ferries', {
    name: 'ferries',
    title: 'Ferry fares',
    hint: 'A row for each line, with a car’s fare or one for each class, and a date.',
  }),
];
