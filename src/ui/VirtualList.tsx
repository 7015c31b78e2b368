import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';

/** Rows are mounted up to this many points outside the viewport. */
const DRAW_DISTANCE = 200;
/** A phone's viewport is filled in one render, instead of two rows at a time. */
const FIRST_RENDER_OPTIONS = { initialDrawBatchSize: 12 };

/** A FlashList with the settings that every list shares. */
export function VirtualList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }): ReactNode {
  return (
    <FlashList
      drawDistance={DRAW_DISTANCE}
      overrideProps={FIRST_RENDER_OPTIONS}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...props}
    />
  );
}
