import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { type PanGesture, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useTheme } from 'styled-components/native';
import { motion, space } from '../../theme/scales';

// Reanimated on a phone takes 'none' for no change.
const FLAT = '0px 0px 0px transparent';

interface Drag {
  from: number;
  to: number;
  offset: number;
  /** The order that it began in. Once the list is drawn in another, the drag is over. */
  order: string;
}

interface Props {
  ids: number[];
  onMove(from: number, to: number): void;
  /** `pan` goes on the row's handle. */
  children(index: number, pan: PanGesture): ReactNode;
}

interface RowProps extends Props {
  index: number;
  drag: SharedValue<Drag | undefined>;
  heights: SharedValue<Record<number, number>>;
}

/** A row has taken another's place once it has passed that one's middle. */
function landingOf(from: number, offset: number, heights: number[]): number {
  'worklet';
  const step = Math.sign(offset);
  let [to, passed] = [from, 0];
  while (step && Math.abs(offset) > passed + heights[to + step] / 2) {
    to += step;
    passed += heights[to];
  }
  return to;
}

function MovingRow({ ids, index, drag, heights, onMove, children }: RowProps) {
  const [id, order] = [ids[index], String(ids)];
  const pan = usePanGesture({
    activeOffsetY: [-space.xs, space.xs],
    onUpdate: ({ translationY: offset }) => {
      'worklet';
      const inOrder = ids.map(other => heights.get()[other]);
      drag.set({ from: index, to: landingOf(index, offset, inOrder), offset, order });
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      const to = drag.get()?.to ?? index;
      if (canceled || to === index) drag.set(undefined);
      else scheduleOnRN(onMove, index, to);
    },
  });

  const lifted = `0px ${space.hair}px ${space.md}px ${useTheme().colors.shadow}`;
  const style = useAnimatedStyle(() => {
    const now = drag.get();
    if (now?.order !== order) return { zIndex: 0, boxShadow: FLAT, transform: [{ translateY: 0 }] };
    const { from, to, offset } = now;
    if (from === index) return { zIndex: 1, boxShadow: lifted, transform: [{ translateY: offset }] };
    const way = from < index && index <= to ? -1 : to <= index && index < from ? 1 : 0;
    const shift = withTiming(way * heights.get()[ids[from]], { duration: motion.rowMs });
    return { zIndex: 0, boxShadow: FLAT, transform: [{ translateY: shift }] };
  });

  return (
    <Animated.View
      role="listitem"
      style={style}
      onLayout={({ nativeEvent: { layout } }) => {
        const { height } = layout;
        heights.modify(known => {
          'worklet';
          return { ...known, [id]: height };
        });
      }}
    >
      {children(index, pan)}
    </Animated.View>
  );
}

/** A drag moves the rows on the UI thread. React hears only of where it ends. */
export function ReorderList(props: Props) {
  const drag = useSharedValue<Drag | undefined>(undefined);
  const heights = useSharedValue<Record<number, number>>({});
  const order = String(props.ids);
  useEffect(() => drag.set(undefined), [drag, order]);
  return (
    <View role="list">
      {props.ids.map((id, index) => (
        <MovingRow key={id} {...props} {...{ index, drag, heights }} />
      ))}
    </View>
  );
}
