import { Camera, type CameraRef, GeoJSONSource, Layer, Map, Marker } from '@maplibre/maplibre-react-native';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { ROUTES_SOURCE } from '../../theme/mapLayers';
import { motion, space } from '../../theme/scales';
import { t } from '../../utils/i18n/translate';
import { MIN_ZOOM, type MapCanvasProps } from './canvasProps';

// Routes run close together, and a tap that touches the chosen one changes nothing.
const HITBOX = { top: space.md, right: space.md, bottom: space.md, left: space.md };

export function MapCanvas({ mapStyle, routes, layers, markers, frame, maxZoom, ...on }: MapCanvasProps) {
  const camera = useRef<CameraRef>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [firstFrame] = useState(frame);
  const { width, height } = useWindowDimensions();

  useEffect(() => {
    if (isLoaded) {
      camera.current?.fitBounds(frame.bounds, {
        padding: frame.padding,
        duration: motion.cameraMs,
        easing: 'ease',
      });
    }
  }, [frame, isLoaded]);

  return (
    <Map
      style={StyleSheet.absoluteFill}
      aria-label={t('home.map')}
      mapStyle={mapStyle}
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onDidFinishLoadingStyle={() => setIsLoaded(true)}
      onDidFailLoadingMap={on.onStyleFail}
      onRegionDidChange={({ nativeEvent }) => on.onViewport({ bounds: nativeEvent.bounds, width, height })}
    >
      <Camera ref={camera} initialViewState={firstFrame} minZoom={MIN_ZOOM} maxZoom={maxZoom} />
      <GeoJSONSource
        id={ROUTES_SOURCE}
        data={routes}
        hitbox={HITBOX}
        onPress={({ nativeEvent }) =>
          on.onRoutesPress(nativeEvent.features.map(({ properties }) => String(properties?.id)))
        }
      >
        {layers.map(layer => (
          <Layer key={layer.id} {...layer} />
        ))}
      </GeoJSONSource>
      {markers.map(({ key, position, anchor, level, element }) => (
        <Marker
          key={key}
          id={key}
          lngLat={position}
          anchor={anchor}
          style={{ zIndex: level }}
          pointerEvents="none"
        >
          {element}
        </Marker>
      ))}
    </Map>
  );
}
