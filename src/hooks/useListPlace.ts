import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef } from 'react';

/** Props that bring a FlashList back to its place when it is mounted again, and to its top when `subject` changes. */
export function useListPlace<Item>(subject?: string) {
  const list = useRef<FlashListRef<Item>>(null);
  const firstInView = useRef(0);
  useEffect(() => {
    firstInView.current = 0;
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [subject]);

  return useMemo(
    () =>
      ({
        ref: list,
        onScroll() {
          if (list.current) firstInView.current = list.current.getFirstVisibleIndex();
        },
        onLoad() {
          if (firstInView.current > 0) list.current?.scrollToIndex({ index: firstInView.current });
        },
      }) satisfies Partial<FlashListProps<Item>> & { ref: unknown },
    [],
  );
}
