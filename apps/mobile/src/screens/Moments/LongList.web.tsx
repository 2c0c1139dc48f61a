import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type RefObject, useRef } from 'react';

type Props<Item> = FlashListProps<Item> & { ref: RefObject<FlashListRef<Item> | null> };

/**
 * In a browser a covered screen measures nothing, so the list would find room for every row and draw them all.
 * It is taken down while covered, and comes back at the row where it was.
 */
export function LongList<Item>(props: Props<Item>) {
  const topRow = useRef(0);
  if (!useIsFocused()) return null;
  const row = Math.min(topRow.current, (props.data?.length ?? 0) - 1);
  return (
    <FlashList
      {...props}
      initialScrollIndex={row > 0 ? row : undefined}
      onScroll={() => (topRow.current = props.ref.current?.getFirstVisibleIndex() ?? topRow.current)}
    />
  );
}
