import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  type PanGestureConfig,
  ScrollView,
  usePanGesture,
} from 'react-native-gesture-handler';
import { space } from '../../theme/scales';
import { pullKeepsTouch } from './pullKeepsTouch';

// Under the 8 dp at which Android's scroll view takes a touch for itself.
const PULL_START = 6;

const styles = StyleSheet.create({ fill: { flex: 1 } });

export type PanelDrag = Pick<PanGestureConfig, 'onActivate' | 'onUpdate' | 'onDeactivate'>;

interface Props {
  drag: PanelDrag;
  /** How much of it lies below the screen's edge. */
  hiddenBelow: number;
  paddingBottom: number;
  children: ReactNode;
}

/** The panel's body. At its top a pull down drags the panel, and any other move is left to the scroll or the slider. */
export function PanelScroll({ drag, hiddenBelow, paddingBottom, children }: Props) {
  const [isAtTop, setIsAtTop] = useState(true);
  const pull = usePanGesture({
    onActivate: drag.onActivate,
    onUpdate: drag.onUpdate,
    onDeactivate: drag.onDeactivate,
    enabled: isAtTop,
    activeOffsetY: PULL_START,
    failOffsetY: -PULL_START,
    failOffsetX: [-space.sm, space.sm],
  });

  return (
    <GestureDetector gesture={pull}>
      <View collapsable={false} style={styles.fill}>
        <ScrollView
          ref={pullKeepsTouch}
          requireToFail={pull}
          style={{ marginBottom: hiddenBelow }}
          contentContainerStyle={{ paddingBottom }}
          scrollEventThrottle={1}
          onScroll={({ nativeEvent }) => setIsAtTop(nativeEvent.contentOffset.y < 1)}
        >
          {children}
        </ScrollView>
      </View>
    </GestureDetector>
  );
}
