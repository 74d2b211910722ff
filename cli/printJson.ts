import type { ChargeLine, Estimate, PricedRoute } from '../src/types/estimate';
import type { Place } from '../src/types/places';
import { encodeLine } from '../src/utils/geo/polyline';
import { chargeRow, estimateNotices } from '../src/utils/presenters/bill';
import { routeName, routeWarnings } from '../src/utils/presenters/route';
import { t } from '../src/utils/i18n/translate';
import { toLira } from '../src/utils/money/kurus';

const POLYLINE_PRECISION = 5;

const rounded = (value: number, decimals: number) => Number(value.toFixed(decimals));

const placeJson = ({ label, lat, lng, cityCode }: Place) => ({ label, lat, lng, cityCode });

function itemJson(line: ChargeLine) {
  const { title, details } = chargeRow(line);
  return { name: title, amount: line.amount === null ? null : toLira(line.amount), notes: details };
}

function routeJson(route: PricedRoute, estimate: Estimate) {
  const { facts, lines } = route;
  return {
    id: facts.id,
    name: routeName(route, estimate.routes),
    distanceKm: rounded(facts.km, 3),
    seaKm: rounded(facts.seaKm, 3),
    durationMin: rounded(facts.minutes, 1),
    congestedShare: rounded(facts.congestedShare, 4),
    highwayShare: rounded(facts.highwayShare, 4),
    polyline: encodeLine(facts.line, POLYLINE_PRECISION),
    tollItems: lines
      .filter(line => line.kind !== 'ferry')
      .map(line => ({
        plazaId: line.id,
        kind: line.kind === 'highway' ? 'highway' : 'bridge',
        tariffVersion: line.validFrom ?? '',
        ...itemJson(line),
      })),
    ferryItems: lines
      .filter(line => line.kind === 'ferry')
      .map(line => ({ lineId: line.id, ...itemJson(line) })),
    fuelQuantity: rounded(route.fuelQuantity, 3),
    fuelCost: toLira(route.fuel),
    total: toLira(route.total),
    isComplete: route.isComplete,
    tags: route.tags,
    warnings: [
      ...routeWarnings(route),
      ...(estimate.isPartial ? [t('notice.partial')] : []),
      ...estimateNotices(estimate, [route]),
    ],
  };
}

export const printJson = (from: Place, to: Place, estimate: Estimate): string =>
  JSON.stringify(
    {
      from: placeJson(from),
      to: placeJson(to),
      routes: estimate.routes.map(route => routeJson(route, estimate)),
    },
    null,
    2,
  );
