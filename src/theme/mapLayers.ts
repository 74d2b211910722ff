import type { LineLayerSpecification, StyleSpecification } from '@maplibre/maplibre-react-native';
import type { Outline } from '../types/map';
import type { Colors } from './colors';
import { mapLine } from './scales';

export const ROUTES_SOURCE = 'routes';

/** A map that needs no network: land, sea and Turkey's outline. */
export function builtInMapStyle(colors: Colors, outline: Outline): StyleSpecification {
  const sourceOf = (coordinates: Outline['land']) =>
    ({
      type: 'geojson',
      data: { type: 'Feature', properties: {}, geometry: { type: 'MultiPolygon', coordinates } },
    }) as const;
  return {
    version: 8,
    sources: { land: sourceOf(outline.land), turkey: sourceOf(outline.turkey) },
    layers: [
      { id: 'sea', type: 'background', paint: { 'background-color': colors.mapSea } },
      { id: 'abroad', type: 'fill', source: 'land', paint: { 'fill-color': colors.mapAbroad } },
      { id: 'turkey', type: 'fill', source: 'turkey', paint: { 'fill-color': colors.mapLand } },
      {
        id: 'border',
        type: 'line',
        source: 'turkey',
        paint: { 'line-color': colors.mapBorder, 'line-width': mapLine.border },
      },
    ],
  };
}

/** From the bottom up. Choosing a route changes only these filters, never the lines. */
export function routeLayers(colors: Colors, chosenId = ''): LineLayerSpecification[] {
  const layer = (id: string, test: '==' | '!=', color: string, width: number): LineLayerSpecification => ({
    id,
    type: 'line',
    source: ROUTES_SOURCE,
    filter: [test, ['get', 'id'], chosenId],
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': width },
  });
  return [
    layer('other-routes', '!=', colors.mapOtherRoute, mapLine.other),
    layer('chosen-route-casing', '==', colors.surface, mapLine.casing),
    layer('chosen-route', '==', colors.accent, mapLine.chosen),
  ];
}
