import { useScrollToTop } from "@react-navigation/native"
import { FlashList, type FlashListRef } from "@shopify/flash-list"
import { useCallback, useRef, type ReactElement } from "react"
import type { ItemSummary } from "@/domain/itemSummary"
import type { PagedItems } from "@/hooks/queries/usePagedItems"
import { useKeyboardHeight } from "@/hooks/useKeyboardHeight"
import { spacing } from "@/theme/measures"
import { useBottomClearance } from "../Screen"

interface ItemListProps<Entry> {
  pages: PagedItems<Entry>
  /** While it stays the same function, only rows whose entry changed are drawn again. */
  renderRow(entry: Entry): ReactElement
  header?: ReactElement | null
  empty: ReactElement | null
  /** Room for a floating button. */
  extraBottom?: number
}

// A new save belongs at the top, in view.
const NO_SCROLL_ANCHOR = { disabled: true }

export function ItemList<Entry extends ItemSummary>(
  props: ItemListProps<Entry>,
): ReactElement | null {
  const { pages, renderRow, header, empty, extraBottom = 0 } = props
  const list = useRef<FlashListRef<Entry>>(null)
  const paddingBottom =
    Math.max(useBottomClearance() + extraBottom, useKeyboardHeight()) + spacing.md
  useScrollToTop(list)
  const renderItem = useCallback(({ item }: { item: Entry }) => renderRow(item), [renderRow])

  if (!pages.entries) return null
  return (
    <FlashList
      ref={list}
      data={pages.entries}
      keyExtractor={({ id }) => id}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      onEndReached={pages.loadMore}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
    />
  )
}
