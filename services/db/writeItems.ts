import { isActive, kindOf, type Item } from "@/domain/item"
import { linkKey } from "@/domain/linkKey"
import { turnOf } from "@/domain/resurfacing"
import { joinSearchKeys, searchKeysOf } from "@/domain/search"
import { readItems } from "./readItems"
import type { SqlWriter } from "./sqlConnection"
import { inBatches, insertRows, JSON_LIST, type SqlRow } from "./statements"

function itemRow(item: Item): SqlRow {
  const { previewImage, images, tagIds, doneMarks, gift, resurface, ...columns } = item
  return { ...columns, kind: kindOf(item), linkKey: item.url === null ? null : linkKey(item.url) }
}

function resurfacingRow(item: Item): SqlRow {
  const { lastShownAt, snoozedUntil, excluded } = item.resurface
  const { dueAt = null, rank = null } = turnOf(item) ?? {}
  return { lastShownAt, snoozedUntil, excluded: Number(excluded), dueAt, rank }
}

// In the order that the foreign keys need.
const CHILD_ROWS: Record<string, (item: Item) => SqlRow[]> = {
  images: (item) => item.images.map((image, position) => ({ ...image, position })),
  preview_images: (item) => (item.previewImage ? [{ ...item.previewImage }] : []),
  item_tags: (item) =>
    item.tagIds.map((tagId) => ({ tagId, listedAt: isActive(item) ? item.listedAt : null })),
  done_marks: (item) => item.doneMarks.map((mark) => ({ ...mark })),
  gifts: (item) => (item.gift ? [{ ...item.gift }] : []),
  resurfacing: (item) => [resurfacingRow(item)],
  search_keys: (item) =>
    isActive(item) ? [{ listedAt: item.listedAt, keys: joinSearchKeys(searchKeysOf(item)) }] : [],
}

export function eraseItems(sql: SqlWriter, ids: readonly string[]): Promise<void> {
  return sql.run(`DELETE FROM items WHERE id IN ${JSON_LIST}`, [JSON.stringify(ids)])
}

/** Adds or replaces whole items. Nothing else writes them, so derived columns cannot go stale. */
export async function writeItems(sql: SqlWriter, items: readonly Item[]): Promise<void> {
  for (const batch of inBatches(items)) {
    await eraseItems(
      sql,
      batch.map((item) => item.id),
    )
    await insertRows(sql, "items", batch.map(itemRow))
    for (const [table, rowsOf] of Object.entries(CHILD_ROWS)) {
      const rows = batch.flatMap((item) => rowsOf(item).map((row) => ({ itemId: item.id, ...row })))
      await insertRows(sql, table, rows)
    }
  }
}

/** Reads, changes and writes back the items among `ids` that exist. */
export async function changeItems(
  sql: SqlWriter,
  ids: readonly string[],
  change: (item: Item) => Item,
): Promise<void> {
  for (const batch of inBatches(ids)) {
    await writeItems(sql, (await readItems(sql, batch)).map(change))
  }
}
