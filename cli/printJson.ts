import type { ChargeLine, Offer, OfferedRoute } from '../src/types/estimate';
import type { Place } from '../src/types/places';
import type { Plan } from '../src/types/plan';
import type { RouteFacts } from '../src/types/routes';
import { factsOf } from '../src/utils/estimate/costRoute';
import { encodeLine } from '../src/utils/geo/polyline';
import { sumBy } from '../src/utils/lists/lists';
import { toLira } from '../src/utils/money/kurus';
import { chargeRow } from '../src/utils/presenters/bill';
import { plainNotices, routeWarnings } from '../src/utils/presenters/notices';
import { routeNames } from '../src/utils/presenters/routeNames';
import { waypointsOf } from '../src/utils/trip/navigatorLinks';

const POLYLINE_PRECISION = 5;

const rounded = (value: number, decimals: number) => Number(value.toFixed(decimals));

const placeJson = ({ label, lat, lng, cityCode }: Place) => ({ label, lat, lng, cityCode });

function itemJson(line: ChargeLine) {
  const { title, details } = chargeRow(line);
  return { name: title, amount: line.amount === null ? null : toLira(line.amount), notes: details };
}

function routeJson(route: OfferedRoute, name: string, plan: Plan) {
  const { lines, km, seaKm } = route;
  const legs = factsOf(route);
  const shareOf = (share: (leg: RouteFacts) => number) =>
    rounded(sumBy(legs, leg => share(leg) * (leg.km - leg.seaKm)) / (km - seaKm || 1), 4);
  return {
    id: route.id,
    name,
    distanceKm: rounded(km, 3),
    seaKm: rounded(seaKm, 3),
    durationMin: rounded(route.minutes, 1),
    congestedShare: shareOf(leg => leg.congestedShare),
    highwayShare: shareOf(leg => leg.highwayShare),
    polyline: encodeLine(
      legs.flatMap(leg => leg.line),
      POLYLINE_PRECISION,
    ),
    waypoints: legs.flatMap(leg => waypointsOf(leg, plan.geometry)).map(([lng, lat]) => ({ lat, lng })),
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
    warnings: [...routeWarnings(route), ...plainNotices(plan, [route])],
  };
}

export function printJson(plan: Plan, { routes }: Offer): string {
  const names = routeNames(routes);
  return JSON.stringify(
    {
      from: placeJson(plan.legs[0].from),
      to: placeJson(plan.legs[plan.legs.length - 1].to),
      routes: routes.map((route, index) => routeJson(route, names[index], plan)),
    },
    null,
    2,
  );
}
