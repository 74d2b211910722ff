import type { Fares, FlatFare, Holidays, Hours, Tariff } from '../../src/types/prices';
import type { TariffsReply } from '../../src/types/reference';
import { DAY, FLAG, NUMBER, TEXT, TIME, fieldsOf, listOf, mapOf } from '../http/shapes';

const FARES = {
  ...mapOf(NUMBER),
  description: 'Lira by toll class, 1 to 6. A missing class has no known price',
};
const HOURS = { from: TEXT, until: TEXT };

const TARIFF = fieldsOf<Tariff>(
  {
    validFrom: DAY,
    plazas: listOf(TEXT),
    fares: {
      ...mapOf(listOf(TEXT)),
      description: 'By class: a row for each entry, and in it a fare or "-" for each exit',
    },
  },
  { carried: { ...mapOf(mapOf(DAY)), description: 'By entry and exit, the day of each older price' } },
);

const FLAT_FARES = mapOf(
  listOf(
    fieldsOf<FlatFare>(
      { fares: FARES },
      {
        validFrom: TEXT,
        night: fieldsOf<Hours & { fares: Fares }>({ ...HOURS, fares: FARES }),
        isConfirmed: FLAG,
      },
    ),
  ),
);

export const TARIFFS_REPLY = fieldsOf<TariffsReply>({
  changedAt: TIME,
  tariffs: mapOf(listOf(TARIFF)),
  crossings: FLAT_FARES,
  linkFees: FLAT_FARES,
  ferries: FLAT_FARES,
  holidays: fieldsOf<Holidays>({ covers: listOf(TEXT), windows: listOf(fieldsOf<Hours>(HOURS)) }),
});
