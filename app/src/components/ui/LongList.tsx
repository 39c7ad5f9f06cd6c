import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Divider } from './Card';

interface Props<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
  /** Names the search and order. When it changes, the list returns to its top. */
  view?: string;
}

/** A list that fills its screen and draws only the rows in view. */
export function LongList<Item>({ items, keyOf, renderItem, empty, view }: Props<Item>): ReactNode {
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    if (list.current?.getAbsoluteLastScrollOffset())
      list.current.scrollToOffset({ offset: 0, animated: false });
  }, [view]);
  return (
    <FlashList
      ref={list}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => renderItem(item)}
      ItemSeparatorComponent={Divider}
      drawDistance={100}
      ListEmptyComponent={empty}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
