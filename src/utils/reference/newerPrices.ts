import type { FuelPriceTable } from '../../types/fuel';
import type { Editions, Holidays, Prices } from '../../types/prices';
import type { TollPrices } from '../../types/reference';
import { newerFuelPrices } from '../fuel/unitPrice';
import { uniqueBy } from '../lists/lists';

const startOf = ({ validFrom = '' }: { validFrom?: string }) => validFrom;

/** Every edition of both, the server's on a tie. An id that this build cannot place is left out. */
const joined = <Edition extends { validFrom?: string }>(
  shipped: Editions<Edition>,
  served: Editions<Edition>,
): Editions<Edition> =>
  Object.fromEntries(
    Object.entries(shipped).map(([id, editions = []]) => [
      id,
      uniqueBy([...(served[id] ?? []), ...editions], startOf).sort((a, b) =>
        startOf(a) < startOf(b) ? -1 : 1,
      ),
    ]),
  );

const joinedHolidays = (shipped: Holidays, served: Holidays): Holidays => ({
  covers: (served.windows.length ? served : shipped).covers,
  windows: uniqueBy([...served.windows, ...shipped.windows], ({ from }) => from),
});

/** The shipped prices, with whatever the server has that is as new or newer. */
export const newerPrices = (shipped: Prices, tolls?: TollPrices, fuel?: FuelPriceTable): Prices => ({
  ...shipped,
  ...(tolls && {
    tariffs: joined(shipped.tariffs, tolls.tariffs),
    crossings: joined(shipped.crossings, tolls.crossings),
    linkFees: joined(shipped.linkFees, tolls.linkFees),
    ferries: joined(shipped.ferries, tolls.ferries),
    holidays: joinedHolidays(shipped.holidays, tolls.holidays),
  }),
  ...(fuel && { fuel: newerFuelPrices(shipped.fuel, fuel) }),
});
