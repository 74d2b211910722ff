import { useDeferredValue, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { TURKEY } from '../../components/map/canvasProps';
import { RouteMap } from '../../components/map/RouteMap';
import { chooseRoute, useTrip } from '../../hooks/trip/useTrip';
import type { BaseMap } from '../../hooks/useBaseMap';
import { useMapFrame } from '../../hooks/useMapFrame';
import type { Estimate, PricedRoute } from '../../types/estimate';
import { positionOf } from '../../utils/places/locate';

interface Props {
  baseMap: BaseMap;
  estimate?: Estimate;
  chosen?: PricedRoute;
  /** The map cannot show a point on the far side of the world. */
  isOutsideTurkey: boolean;
  coveredAbove: number;
  coveredBelow: number;
}

export function TripMap({ baseMap, estimate, chosen, isOutsideTurkey, coveredAbove, coveredBelow }: Props) {
  const { from, to } = useTrip();
  // The same array for as long as the same routes are offered, so that a new price redraws no line.
  const routes = useShallow((priced?: Estimate) => priced?.routes.map(({ facts }) => facts) ?? [])(estimate);
  const ends = useMemo(
    () => (from && to && !isOutsideTurkey ? [from, to].map(positionOf) : undefined),
    [from, to, isOutsideTurkey],
  );
  const frame = useMapFrame(chosen?.facts.line ?? ends, TURKEY, coveredAbove, coveredBelow);

  const drawn = useMemo(
    () => ({
      ...(!isOutsideTurkey && { from, to }),
      routes,
      frame,
      chosenId: chosen?.facts.id,
      charges: chosen?.lines,
    }),
    [from, to, isOutsideTurkey, routes, frame, chosen],
  );
  // The total is drawn first, and the map follows.
  return <RouteMap {...baseMap} {...useDeferredValue(drawn)} onChoose={chooseRoute} />;
}
