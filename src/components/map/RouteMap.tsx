import { memo, useMemo, useState } from 'react';
import { useTheme } from 'styled-components/native';
import { builtInMapStyle, routeLayers } from '../../theme/mapLayers';
import type { ChargeLine } from '../../types/estimate';
import type { LngLat } from '../../types/geo';
import type { Stop } from '../../types/journey';
import type { Frame, Outline, Viewport } from '../../types/map';
import type { Place, Town } from '../../types/places';
import type { MapCanvasProps } from './canvasProps';
import { MapCanvas } from './MapCanvas';
import { markersFor } from './markers';

// The built-in map has no streets, so nothing is gained by coming closer.
const MAX_ZOOM = { builtIn: 10.5, live: 18 };

interface Props {
  /** The live map's style. Without one, the built-in map is drawn from `outline` and `towns`. */
  styleUrl?: string;
  outline?: Outline;
  towns?: Town[];
  from?: Place;
  to?: Place;
  stops?: Stop[];
  routes: { id: string; line: LngLat[] }[];
  chosenId?: string;
  charges?: ChargeLine[];
  frame: Frame;
  onChoose(id: string): void;
  onDrawn(): void;
  onStyleFail(): void;
}

export const RouteMap = memo((props: Props) => {
  const { styleUrl, outline, towns, from, to, stops, routes, chosenId, charges, frame } = props;
  const { onChoose, onDrawn, onStyleFail } = props;
  const { colors } = useTheme();
  const [viewport, setViewport] = useState<Viewport>();

  const mapStyle = useMemo(
    () => styleUrl ?? (outline && builtInMapStyle(colors, outline)),
    [styleUrl, colors, outline],
  );
  const layers = useMemo(() => routeLayers(colors, chosenId), [colors, chosenId]);
  const lines = useMemo(
    (): MapCanvasProps['routes'] => ({
      type: 'FeatureCollection',
      features: routes.map(({ id, line }) => ({
        type: 'Feature',
        properties: { id },
        geometry: { type: 'LineString', coordinates: line },
      })),
    }),
    [routes],
  );
  const markers = useMemo(() => {
    const ends = [from, to].filter(place => place !== undefined);
    const line = routes.find(({ id }) => id === chosenId)?.line ?? [];
    return viewport
      ? markersFor(
          { ends, stops: stops ?? [], line, charges: charges ?? [], towns: (!styleUrl && towns) || [] },
          viewport,
        )
      : [];
  }, [from, to, stops, routes, chosenId, charges, styleUrl, towns, viewport]);

  return (
    <MapCanvas
      {...{ mapStyle, layers, markers, frame, onDrawn, onStyleFail }}
      routes={lines}
      maxZoom={styleUrl ? MAX_ZOOM.live : MAX_ZOOM.builtIn}
      onViewport={setViewport}
      onRoutesPress={ids => ids.length > 0 && !ids.includes(chosenId ?? '') && onChoose(ids[0])}
    />
  );
});
