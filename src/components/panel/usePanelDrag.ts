import { useEffect, useMemo } from 'react';
import { type PanGestureConfig, usePanGesture } from 'react-native-gesture-handler';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motion, space } from '../../theme/scales';
import type { PanelSnap } from '../../types/map';

export type PanelDrag = Pick<PanGestureConfig, 'onActivate' | 'onUpdate' | 'onDeactivate'>;

export const SNAPS: PanelSnap[] = ['collapsed', 'half', 'full'];
// A flick carries on for this long when the nearest snap point is chosen.
const FLICK_SECONDS = 0.15;
const GLIDE = { duration: motion.panelMs, easing: Easing.out(Easing.cubic) };

/** A drag moves one shared value on the UI thread. React hears only of the snap point where it ends. */
export function usePanelDrag(
  stops: Record<PanelSnap, number>,
  snap: PanelSnap,
  onSnap: (snap: PanelSnap) => void,
  canMove: boolean,
) {
  const { collapsed, half, full, [snap]: resting } = stops;
  const height = useSharedValue(resting);
  const heightAtGrab = useSharedValue(0);
  useEffect(() => height.set(withTiming(resting, GLIDE)), [height, resting]);

  const drag = useMemo((): PanelDrag => {
    const heights = [collapsed, half, full];
    return {
      onActivate: () => {
        'worklet';
        heightAtGrab.set(height.get());
      },
      onUpdate: ({ translationY }) => {
        'worklet';
        height.set(Math.min(full, Math.max(collapsed, heightAtGrab.get() - translationY)));
      },
      onDeactivate: ({ velocityY }) => {
        'worklet';
        const gaps = heights.map(option => Math.abs(option - (height.get() - velocityY * FLICK_SECONDS)));
        const nearest = gaps.indexOf(Math.min(...gaps));
        height.set(withTiming(heights[nearest], GLIDE));
        scheduleOnRN(onSnap, SNAPS[nearest]);
      },
    };
  }, [collapsed, half, full, height, heightAtGrab, onSnap]);

  // Each new object is sent to the native side again.
  const config = useMemo(
    (): PanGestureConfig => ({ ...drag, enabled: canMove, activeOffsetY: [-space.sm, space.sm] }),
    [drag, canMove],
  );
  return { height, drag, pan: usePanGesture(config) };
}
