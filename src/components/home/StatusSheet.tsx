import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { Sheet, Stack } from '../base/layout';

const MAX_SHARE_OF_WINDOW = 0.55;

const AtBottom = styled.View`
  position: absolute;
  left: 0;
  right: 0;
  bottom: 0;
  pointer-events: box-none;
`;

interface Props {
  /** Rests on the sheet's top edge. */
  credit: ReactNode;
  onCover(height: number): void;
  children: ReactNode;
}

/** Stands where the cost panel will, while there is no total to show. */
export function StatusSheet({ credit, onCover, children }: Props) {
  const { bottom } = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height * MAX_SHARE_OF_WINDOW;
  return (
    <AtBottom>
      <Sheet
        style={{ maxHeight, paddingBottom: bottom }}
        onLayout={({ nativeEvent: { layout } }) => layout.height && onCover(layout.height)}
      >
        {credit}
        <ScrollView>
          <Stack $padY="lg">{children}</Stack>
        </ScrollView>
      </Sheet>
    </AtBottom>
  );
}
