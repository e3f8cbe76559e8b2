import { MAX_BUDGET_LENGTH, MAX_NICKNAME_LENGTH } from "@/config/limits"
import { firstCharacters, singleLine, storableText } from "@/domain/characters"
import type { GiftInfo, Instant, Item } from "@/domain/item"
import { changeItems } from "../db/writeItems"
import type { Library } from "../library"

export type ItemEdit = (item: Item, now: Instant) => Item

/** Applies a change by the user to the item as it is stored now, so that none undoes another. */
export function editItem(library: Library, id: string, edit: ItemEdit): Promise<void> {
  const now = library.now()
  return library.db.write((sql) =>
    changeItems(sql, [id], (item) => ({ ...edit(item, now), updatedAt: now })),
  )
}

function withGift(item: Item, field: keyof GiftInfo, typed: string, length: number): Item {
  const value = firstCharacters(singleLine(storableText(typed)), length)
  const gift = { recipientNickname: "", budgetMemo: "", ...item.gift, [field]: value }
  return { ...item, gift: gift.recipientNickname || gift.budgetMemo ? gift : null }
}

/** How each field that the user types in goes into an item. */
export const TYPED_FIELDS = {
  title: (item, typed) => ({ ...item, title: singleLine(storableText(typed)) || null }),
  memo: (item, typed) => ({ ...item, memo: storableText(typed) }),
  recipientNickname: (item, typed) =>
    withGift(item, "recipientNickname", typed, MAX_NICKNAME_LENGTH),
  budgetMemo: (item, typed) => withGift(item, "budgetMemo", typed, MAX_BUDGET_LENGTH),
} satisfies Record<string, (item: Item, typed: string) => Item>

export type TypedField = keyof typeof TYPED_FIELDS
