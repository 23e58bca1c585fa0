import { useMemo, useState } from "react";

const FIRST_PAGE_SIZE = 48;
const PAGE_GROWTH_FACTOR = 10;

/**
 * FlashList props that expose a growing prefix of `items`. FlashList computes a layout for every
 * item it is given, so a short first page keeps opening a list independent of its length.
 */
export function usePagedItems(items) {
  const [itemLimit, setItemLimit] = useState(FIRST_PAGE_SIZE);
  const data = useMemo(() => items.slice(0, itemLimit), [items, itemLimit]);

  function extendPage() {
    if (itemLimit < items.length) setItemLimit(itemLimit * PAGE_GROWTH_FACTOR);
  }

  return {
    data,
    keyExtractor: (item) => item.id,
    onEndReached: extendPage,
    onEndReachedThreshold: 1,
    // The default would keep a new first item out of sight above the viewport.
    maintainVisibleContentPosition: { disabled: true }
  };
}
