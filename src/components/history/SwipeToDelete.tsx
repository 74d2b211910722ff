import { type ReactNode, useEffect } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import styled from 'styled-components/native';
import { motion, size, space } from '../../theme/scales';
import { dragEatsClick } from '../base/dragEatsClick';
import { Icon } from '../base/Icon';

const FAR_ENOUGH = 2 * size.row;
/** A flick counts for as far as it would go in this long. */
const FLICK_SECONDS = 0.05;
const SLIDE = { duration: motion.rowMs };

// Inset, so that no red shows between rows of a fractional height.
const Bin = styled.View`
  position: absolute;
  top: ${size.hairline}px;
  bottom: ${size.hairline}px;
  width: 100%;
  align-items: flex-end;
  justify-content: center;
  padding-right: ${space.xl}px;
  background-color: ${({ theme }) => theme.colors.danger};
`;

const Front = styled.View`
  background-color: ${({ theme }) => theme.colors.surface};
`;

interface Props {
  /** A list reuses a row for other items. */
  itemId: string;
  /** Whether it was deleted. If not, the row slides back. */
  onDelete(): Promise<boolean>;
  children: ReactNode;
}

/** One pan. The library's Swipeable mounts a second gesture and a dozen shared values for each row. */
export function SwipeToDelete({ itemId, onDelete, children }: Props) {
  const { width } = useWindowDimensions();
  const offset = useSharedValue(0);
  useEffect(() => offset.set(0), [offset, itemId]);

  async function remove() {
    // Undo may bring the item back to this very row.
    offset.set((await onDelete()) ? 0 : withTiming(0, SLIDE));
  }
  const pan = usePanGesture({
    activeOffsetX: -space.md,
    failOffsetY: [-space.md, space.md],
    onUpdate: ({ translationX }) => {
      'worklet';
      offset.set(Math.min(0, translationX));
    },
    onDeactivate: ({ canceled, translationX, velocityX }) => {
      'worklet';
      const isMeant = !canceled && translationX + FLICK_SECONDS * velocityX < -FAR_ENOUGH;
      offset.set(withTiming(isMeant ? -width : 0, SLIDE));
      if (isMeant) scheduleOnRN(remove);
    },
  });
  const slid = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false}>
        <Bin aria-hidden>
          <Icon name="delete-outline" color="onStrong" scale="lg" />
        </Bin>
        <Animated.View style={slid}>
          <Front ref={dragEatsClick}>{children}</Front>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
