import { useMemo } from 'react';
import type { MapCanvasProps } from './canvasProps';
import { FixedStyleMap } from './FixedStyleMap';

/**
 * Each style gets a map of its own: on Android, a change of style before the first has loaded drops
 * the route layers for good. MapLibre serialises objects on every render, so it is handed text.
 */
export function MapCanvas({ mapStyle, routes, places, ...props }: MapCanvasProps) {
  const styleText = useMemo(
    () => (typeof mapStyle === 'object' ? JSON.stringify(mapStyle) : mapStyle),
    [mapStyle],
  );
  const routesText = useMemo(() => JSON.stringify(routes), [routes]);
  const placesText = useMemo(() => JSON.stringify(places), [places]);
  return styleText ? (
    <FixedStyleMap key={styleText} {...{ styleText, routesText, placesText }} {...props} />
  ) : null;
}
