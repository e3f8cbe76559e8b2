import type { Item } from "@/domain/item"
import type { SqlReader } from "./sqlConnection"
import { JSON_LIST } from "./statements"

/** Spelled as in the index `items_active`, so that SQLite uses it. */
export const IS_ACTIVE = "deletedAt IS NULL AND heldAt IS NULL"

function fields(names: string): string {
  return names
    .split(" ")
    .map((name) => `'${name}', ${name}`)
    .join()
}

const PICTURE = fields("filePath thumbnailPath width height")

// One row of JSON an item: a query for each table would cost a phone seven round trips.
// A subquery's result is plain text to json_object unless json() marks it again.
const WHOLE_ITEM = `json_object(
  ${fields("id url siteName fetchedTitle sharedTitle title text memo previewState")},
  ${fields("createdAt updatedAt listedAt deletedAt heldAt")},
  'previewImage', json((
    SELECT json_object(${PICTURE}) FROM preview_images WHERE itemId = items.id)),
  'images', json((
    SELECT json_group_array(json_object(${PICTURE}, ${fields("id ocrText ocrState")}) ORDER BY position)
    FROM images WHERE itemId = items.id)),
  'tagIds', json((
    SELECT json_group_array(tagId ORDER BY tagId) FROM item_tags WHERE itemId = items.id)),
  'doneMarks', json((
    SELECT json_group_array(json_object(${fields("tagId doneAt")}) ORDER BY tagId)
    FROM done_marks WHERE itemId = items.id)),
  'gift', json((
    SELECT json_object(${fields("recipientNickname budgetMemo")})
    FROM gifts WHERE itemId = items.id)),
  'resurface', json((
    SELECT json_object(${fields("lastShownAt snoozedUntil")}, 'excluded', json(iif(excluded, 'true', 'false')))
    FROM resurfacing WHERE itemId = items.id))
)`

/** The items among `ids` that exist, in no particular order. */
export async function readItems(sql: SqlReader, ids: readonly string[]): Promise<Item[]> {
  const rows = await sql.all<{ item: string }>(
    `SELECT ${WHOLE_ITEM} AS item FROM items WHERE id IN ${JSON_LIST}`,
    [JSON.stringify(ids)],
  )
  return rows.map((row) => JSON.parse(row.item) as Item)
}

export async function readItem(sql: SqlReader, id: string): Promise<Item | null> {
  const [item] = await readItems(sql, [id])
  return item ?? null
}
