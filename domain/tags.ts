import type { Instant, Item } from "./item"

export const BUILT_IN_TAG_IDS = [
  "want-to-go",
  "want-to-eat",
  "want-to-give",
  "want-to-buy",
  "want-to-read",
  "want-to-watch",
] as const
export type BuiltInTagId = (typeof BUILT_IN_TAG_IDS)[number]

export const TAG_ICONS = [
  "pricetag",
  "location",
  "restaurant",
  "gift",
  "cart",
  "book",
  "film",
  "cafe",
  "airplane",
  "home",
  "shirt",
  "musical-notes",
  "game-controller",
  "paw",
  "leaf",
  "barbell",
  "heart",
  "star",
] as const
export type TagIcon = (typeof TAG_ICONS)[number]

export interface Tag {
  id: string
  /** Null for a built-in that was never renamed: its name follows the device's language. */
  name: string | null
  icon: TagIcon
  order: number
  builtIn: boolean
}

export function isBuiltInTagId(id: string): id is BuiltInTagId {
  return (BUILT_IN_TAG_IDS as readonly string[]).includes(id)
}

/** Gift info is kept without the tag, but shown and searched only with it. */
export function isGift({ tagIds }: Pick<Item, "tagIds">): boolean {
  return tagIds.includes("want-to-give")
}

/** Detaching drops the done mark too, which would otherwise keep the item from coming back unseen. */
export function withTag(item: Item, tagId: string, attached: boolean): Item {
  const others = item.tagIds.filter((id) => id !== tagId)
  return attached
    ? { ...item, tagIds: [...others, tagId] }
    : { ...withDone(item, tagId, null), tagIds: others }
}

export function withDone(item: Item, tagId: string, doneAt: Instant | null): Item {
  const others = item.doneMarks.filter((mark) => mark.tagId !== tagId)
  const isDone = doneAt !== null && item.tagIds.includes(tagId)
  return { ...item, doneMarks: isDone ? [...others, { tagId, doneAt }] : others }
}
