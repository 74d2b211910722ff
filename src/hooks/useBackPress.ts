import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While there is an `onBack` and the screen is in front, Android's back button calls it and does not leave. */
export function useBackPress(onBack?: () => void): void {
  const isOn = useIsFocused() && !!onBack;
  const goBack = useEffectEvent(() => onBack?.());
  useEffect(() => {
    if (!isOn) return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => listener.remove();
  }, [isOn]);
}
