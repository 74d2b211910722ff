import { useDeferredValue, useMemo } from 'react';
import { TURKEY } from '../../components/map/canvasProps';
import { RouteMap } from '../../components/map/RouteMap';
import type { PlannedOffer } from '../../hooks/trip/useOffer';
import { useRouteLines } from '../../hooks/trip/useRouteLines';
import { useJourney } from '../../hooks/trip/usePlaces';
import type { BaseMap } from '../../hooks/useBaseMap';
import { useMapFrame } from '../../hooks/useMapFrame';
import type { RouteCost } from '../../types/estimate';
import { positionOf } from '../../utils/places/locate';

interface Props {
  baseMap: BaseMap;
  offer?: PlannedOffer;
  /** The map cannot show a point on the far side of the world. */
  isOutsideTurkey: boolean;
  coveredAbove: number;
  coveredBelow: number;
  onChoose(route?: RouteCost): void;
}

export function TripMap({ baseMap, offer, isOutsideTurkey, coveredAbove, coveredBelow, onChoose }: Props) {
  const { from, to, stops } = useJourney();
  const routes = useRouteLines(offer?.routes);
  const chosen = offer?.chosen;
  const ends = useMemo(
    () =>
      from && to && !isOutsideTurkey
        ? [from, to, ...stops.map(({ place }) => place)].map(positionOf)
        : undefined,
    [from, to, stops, isOutsideTurkey],
  );
  const frame = useMapFrame(
    routes.find(({ id }) => id === chosen?.id)?.line ?? ends,
    TURKEY,
    coveredAbove,
    coveredBelow,
  );

  const drawn = useMemo(
    () => ({
      ...(!isOutsideTurkey && { from, to, stops }),
      routes,
      frame,
      chosenId: chosen?.id,
      charges: chosen?.lines,
      onChoose: (id: string) => onChoose(offer?.routes.find(route => route.id === id)),
    }),
    [from, to, stops, isOutsideTurkey, routes, frame, chosen, offer, onChoose],
  );
  // The total is drawn first, and the map follows.
  return <RouteMap {...baseMap} {...useDeferredValue(drawn)} />;
}
