import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';

interface Place {
  contentKey: string;
  index: number;
  viewOffset: number;
}

/** Puts a FlashList that is made anew back where `keepPlace` left it, and at its top when `contentKey` changes. */
export function useListPlace<Item>(contentKey: string) {
  const ref = useRef<FlashListRef<Item>>(null);
  const [kept, setKept] = useState<Place>();
  const shownKey = useRef(contentKey);
  useEffect(() => {
    if (shownKey.current !== contentKey) ref.current?.scrollToOffset({ offset: 0 });
    shownKey.current = contentKey;
  }, [contentKey]);

  function keepPlace() {
    const list = ref.current;
    if (!list) return;
    const index = Math.max(0, list.getFirstVisibleIndex());
    const rowTop = list.getFirstItemOffset() + (list.getLayout(index)?.y ?? 0);
    setKept({ contentKey, index, viewOffset: list.getAbsoluteLastScrollOffset() - rowTop });
  }

  const place = kept?.contentKey === contentKey ? kept : undefined;
  return {
    keepPlace,
    listProps: { ref, initialScrollIndex: place?.index, initialScrollIndexParams: place },
  };
}
