import { OfflineManager } from '@maplibre/maplibre-react-native';

/** The tiles show where the driver has looked. Nothing waits for this, and nothing more can be done if it fails. */
export function forgetMapTiles(): void {
  OfflineManager.clearAmbientCache().catch(() => {});
}
