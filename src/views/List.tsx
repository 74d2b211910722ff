import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { size } from '../theme/scales';
import { Deferred } from './Deferred';
import { SEARCH_LIST } from './searchList';
import { WhileInFront } from './WhileInFront';

// FlashList's own way is two rows at a time, with a layout after each pair.
const A_SCREEN_AT_ONCE = { initialDrawBatchSize: 16 };

interface Props<Item> extends FlashListProps<Item> {
  /** When it changes, the list goes back to its top. */
  subject?: string;
}

/** A screen's long list. */
export function List<Item>({ subject, ...props }: Props<Item>) {
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [subject]);
  return (
    <Deferred>
      <WhileInFront>
        <FlashList
          ref={list}
          drawDistance={4 * size.row}
          overrideProps={A_SCREEN_AT_ONCE}
          {...SEARCH_LIST}
          {...props}
        />
      </WhileInFront>
    </Deferred>
  );
}
