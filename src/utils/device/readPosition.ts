import { type GeolocationPosition, LocationManager } from '@maplibre/maplibre-react-native';
import { PermissionsAndroid, Platform } from 'react-native';
import { LOCATION_LIMITS, type PositionOutcome } from './locationLimits';

async function isAllowed(): Promise<boolean> {
  if (await LocationManager.requestPermissions()) return true;
  // MapLibre calls an approximate-only permission a refusal, and approximate is enough here.
  return (
    Platform.OS === 'android' &&
    PermissionsAndroid.check(PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION)
  );
}

// MapLibre stamps a fix in seconds on iOS and in milliseconds on Android.
const millisecondsOf = (timestamp: number) => (Platform.OS === 'ios' ? timestamp * 1000 : timestamp);

export async function readPosition(): Promise<PositionOutcome> {
  if (!(await isAllowed())) return { failure: 'denied' };
  // getCurrentPosition gives only the last known fix, which may be from another city.
  return new Promise(resolve => {
    const timer = setTimeout(() => finish({ failure: 'unavailable' }), LOCATION_LIMITS.timeout);
    function listener({ coords, timestamp }: GeolocationPosition) {
      if (Date.now() - millisecondsOf(timestamp) <= LOCATION_LIMITS.maximumAge) {
        finish({ value: [coords.longitude, coords.latitude] });
      }
    }
    function finish(outcome: PositionOutcome) {
      clearTimeout(timer);
      LocationManager.removeListener(listener);
      resolve(outcome);
    }
    LocationManager.addListener(listener);
  });
}
