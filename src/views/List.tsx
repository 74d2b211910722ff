import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';
import { Deferred } from '../components/base/Deferred';
import { size } from '../theme/scales';
import { WhileInFront } from './WhileInFront';

// FlashList's own way is two rows at a time, with a layout after each pair.
const A_SCREEN_AT_ONCE = { initialDrawBatchSize: 16 };

// Results are replaced at each keystroke, so there is no row to hold in place.
const REPLACED_WHOLE = { disabled: true };

// Headings are plain strings.
const typeOf = (item: unknown) => typeof item;

/** A browser reports a row's size late, to its old handler. FlashList throws if that one's index has gone. */
function Cell({ index: _index, onLayout, ...props }: ViewProps & { index: number }) {
  const handler = useRef(onLayout);
  useLayoutEffect(() => {
    handler.current = onLayout;
    return () => {
      handler.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={event => handler.current?.(event)} />;
}

interface Props<Item> extends FlashListProps<Item> {
  /** When it changes, the list goes back to its top. */
  subject?: string;
}

/** A screen's long list. */
export function List<Item>({ subject, ...props }: Props<Item>) {
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    if (subject !== undefined) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [subject]);
  return (
    <Deferred>
      <WhileInFront>
        <FlashList
          ref={list}
          CellRendererComponent={Cell}
          drawDistance={4 * size.row}
          overrideProps={A_SCREEN_AT_ONCE}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={REPLACED_WHOLE}
          getItemType={typeOf}
          {...props}
        />
      </WhileInFront>
    </Deferred>
  );
}
