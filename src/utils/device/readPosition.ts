import { type GeolocationPosition, LocationManager } from '@maplibre/maplibre-react-native';
import { PermissionsAndroid, Platform } from 'react-native';
import { LOCATION_LIMITS, type PositionOutcome } from './locationLimits';

async function isAllowedOnAndroid(): Promise<boolean> {
  // MapLibre calls an approximate-only permission a refusal, and approximate is enough here.
  const isApproximateAllowed = () =>
    PermissionsAndroid.check(PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION);
  if (!(await isApproximateAllowed())) await LocationManager.requestPermissions();
  return isApproximateAllowed();
}

/**
 * iOS reports "not determined" once at first use, and MapLibre takes that for a refusal while the
 * prompt still shows. A second request waits for the answer, or repeats a real refusal with no prompt.
 */
const isAllowedOnIos = async (): Promise<boolean> =>
  (await LocationManager.requestPermissions()) || LocationManager.requestPermissions();

// MapLibre stamps a fix in seconds on iOS and in milliseconds on Android.
const isFresh = ({ timestamp }: GeolocationPosition) =>
  Date.now() - (Platform.OS === 'ios' ? timestamp * 1000 : timestamp) <= LOCATION_LIMITS.maximumAge;

/** MapLibre's getCurrentPosition gives only the last known fix, which may be from another city. */
const nextFreshFix = (): Promise<PositionOutcome> =>
  new Promise(resolve => {
    const timer = setTimeout(() => finish({ failure: 'unavailable' }), LOCATION_LIMITS.timeout);
    // addListener replays its last fix at once, and a stop that soon leaves iOS's receiver running.
    let isReplay = true;
    // On iOS a turn of the compass before the first fix is sent as an empty one.
    function listener(fix?: GeolocationPosition | null) {
      if (fix && !isReplay && isFresh(fix)) finish({ value: [fix.coords.longitude, fix.coords.latitude] });
    }
    function finish(outcome: PositionOutcome) {
      clearTimeout(timer);
      LocationManager.removeListener(listener);
      resolve(outcome);
    }
    LocationManager.addListener(listener);
    isReplay = false;
  });

export async function readPosition(): Promise<PositionOutcome> {
  const isAllowed = Platform.OS === 'ios' ? isAllowedOnIos : isAllowedOnAndroid;
  return (await isAllowed()) ? nextFreshFix() : { failure: 'denied' };
}
