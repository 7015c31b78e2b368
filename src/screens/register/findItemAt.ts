import type { FlashListRef } from '@shopify/flash-list';

/** Returns the item that is drawn viewportY points below the top edge of list. */
export function findItemAt<Item>(list: FlashListRef<Item>, viewportY: number): Item | undefined {
  const contentY = viewportY + list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
  return list.props.data?.find((_, index) => {
    const layout = list.getLayout(index);
    return layout !== undefined && layout.y <= contentY && contentY < layout.y + layout.height;
  });
}
