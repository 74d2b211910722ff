import { type ReactNode, useEffect, useRef } from 'react';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import styled from 'styled-components/native';
import { size } from '../../theme/scales';
import { dragEatsClick } from '../base/dragEatsClick';
import { Icon } from '../base/Icon';
import { Row } from '../base/layout';

const Behind = styled(Row)`
  justify-content: flex-end;
  background-color: ${({ theme }) => theme.colors.danger};
`;

const Front = styled.View`
  background-color: ${({ theme }) => theme.colors.surface};
`;

const behind = () => (
  <Behind $fill $padX="xl" aria-hidden>
    <Icon name="delete-outline" color="onStrong" scale="lg" />
  </Behind>
);

interface Props {
  /** A list reuses a row for other items. */
  itemId: string;
  /** Whether it was deleted. If not, the row slides back. */
  onDelete(): Promise<boolean>;
  children: ReactNode;
}

export function SwipeToDelete({ itemId, onDelete, children }: Props) {
  const swipeable = useRef<SwipeableMethods>(null);
  useEffect(() => swipeable.current?.reset(), [itemId]);
  async function remove() {
    // Undo may bring the item back to this very row.
    if (await onDelete()) swipeable.current?.reset();
    else swipeable.current?.close();
  }
  return (
    <Swipeable
      ref={swipeable}
      renderRightActions={behind}
      rightThreshold={2 * size.row}
      overshootRight={false}
      onSwipeableWillOpen={remove}
    >
      <Front ref={dragEatsClick}>{children}</Front>
    </Swipeable>
  );
}
