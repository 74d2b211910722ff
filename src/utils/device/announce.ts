import { AccessibilityInfo, Platform } from 'react-native';

/** Speaks through VoiceOver, after whatever it is saying. Android and browsers read `aria-live`, which iOS ignores. */
export function announce(text: string): void {
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}
