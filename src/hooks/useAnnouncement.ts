import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { announce } from '../utils/device/announce';

// Longer than the pause between a slider's steps.
const SETTLE_MS = 800;

/** Tells VoiceOver each new text once, when it has stopped changing and its screen is in front. */
export function useAnnouncement(text: string | undefined): void {
  const isFocused = useIsFocused();
  const spoken = useRef<string>(undefined);
  useEffect(() => {
    if (!isFocused || text === spoken.current) return undefined;
    const timer = setTimeout(() => {
      spoken.current = text;
      if (text) announce(text);
    }, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [text, isFocused]);
}
