import { useState } from 'react';
import { Linking, Platform } from 'react-native';
import type { NavigatorApp } from '../../types/directions';
import { navigatorLinks } from '../../utils/trip/navigatorLinks';
import type { PlannedOffer } from './useOffer';

const APPS: NavigatorApp[] = Platform.OS === 'android' ? ['google', 'yandex'] : ['google', 'yandex', 'apple'];

export function useNavigatorApps({ plan, chosen }: PlannedOffer, leg: number) {
  const [hasFailed, setHasFailed] = useState(false);
  const open = (app: NavigatorApp) =>
    Linking.openURL(navigatorLinks(plan, chosen, leg)[app]).then(
      () => setHasFailed(false),
      () => setHasFailed(true),
    );
  return { apps: APPS, open, hasFailed };
}
