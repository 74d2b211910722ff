import { Breakdown, type BreakdownLine } from '../../components/panel/Breakdown';
import type { PlannedOffer } from '../../hooks/trip/useOffer';
import { useTollWorths } from '../../hooks/trip/useTollWorths';
import { restoreToll, skipToll, useTrip } from '../../hooks/trip/useTrip';
import { t } from '../../utils/i18n/translate';
import { billRows, skippedRow } from '../../utils/presenters/bill';
import { worthText } from '../../utils/presenters/worth';

/** The chosen route's bill, with a switch on each toll. A toll that is switched off keeps its line. */
export function TripBreakdown({ offer }: { offer: PlannedOffer }) {
  const { plan, chosen } = offer;
  const skips = useTrip(trip => trip.skips);
  const worths = useTollWorths(offer);
  const [fuel, ...rows] = billRows(chosen, plan.pricing);

  const lines = chosen.legs
    .flatMap((part, leg) => part.lines.map(({ charge }) => ({ leg, charge })))
    .map(({ leg, charge }, index): BreakdownLine => {
      const worth = worths[index];
      const onToggle =
        worth === null
          ? undefined
          : () =>
              skipToll(
                { leg, charge, row: index + skips.filter(({ row }) => row <= index).length },
                worth?.without,
              );
      return {
        row: rows[index],
        toll: { isOn: true, worth: worthText(worth), onToggle },
      };
    });
  for (const skip of [...skips].sort((a, b) => a.row - b.row)) {
    const index = skips.indexOf(skip);
    lines.splice(skip.row, 0, {
      row: skippedRow(skip.charge, plan.pricing),
      toll: { isOn: false, worth: t('worth.skipped'), onToggle: () => restoreToll(index) },
    });
  }
  return <Breakdown route={chosen} lines={[{ row: fuel }, ...lines]} />;
}
