import type { Instant, Item } from "./item"
import type { Titled } from "./title"

/** What a list row or a card shows of an item. Long texts are cut short. */
export interface ItemSummary
  extends Titled, Pick<Item, "id" | "tagIds" | "createdAt" | "deletedAt"> {
  thumbnailUri: string | null
  imageCount: number
  doneTagIds: string[]
  recipientNickname: string | null
}

/** Where the next page of a list starts. */
export interface Cursor {
  at: Instant
  id: string
}

export interface Page<Entry> {
  entries: Entry[]
  next: Cursor | null
}
