import { keepPreviousData, useInfiniteQuery, type InfiniteData } from "@tanstack/react-query"
import type { Cursor, ItemSummary, Page } from "@/domain/itemSummary"
import { listItems, type Shelf } from "@/services/items/listItems"
import { searchItems, type SearchHit } from "@/services/search/searchItems"
import { useRunningApp } from "../useRunningApp"

export interface PagedItems<Entry> {
  /** Undefined until the first page is read. */
  entries: Entry[] | undefined
  /** The entries still answer the request before this one. */
  isOutdated: boolean
  loadMore(): void
}

function allEntries<Entry>({ pages }: InfiniteData<Page<Entry>>): Entry[] {
  return pages.flatMap((page) => page.entries)
}

/** Each request has its own key, so a slow answer can never replace a newer one. */
function usePages<Entry>(
  queryKey: unknown[],
  readPage: (after: Cursor | null) => Promise<Page<Entry>>,
): PagedItems<Entry> {
  const { data, isPlaceholderData, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => readPage(pageParam),
    initialPageParam: null as Cursor | null,
    getNextPageParam: (page) => page.next,
    placeholderData: keepPreviousData,
    select: allEntries<Entry>,
  })

  async function loadMore(): Promise<void> {
    // Joins a refresh that is under way, since cancelling it would leave old rows, then asks again.
    const result = await fetchNextPage({ cancelRefetch: false })
    if (result.hasNextPage && result.data?.length === data?.length) {
      await fetchNextPage({ cancelRefetch: false })
    }
  }

  return {
    entries: data,
    isOutdated: isPlaceholderData,
    loadMore: () => void (hasNextPage && loadMore()),
  }
}

export function useShelf(shelf: Shelf, tagId: string | null = null): PagedItems<ItemSummary> {
  const { library } = useRunningApp()
  return usePages([shelf, tagId], (after) => listItems(library, { shelf, tagId, after }))
}

export function useSearchHits(query: string, tagId: string | null): PagedItems<SearchHit> {
  const { library } = useRunningApp()
  return usePages(["search", query, tagId], (after) =>
    searchItems(library, { query, tagId, after }),
  )
}
