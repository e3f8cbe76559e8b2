import type { Cursor, ItemSummary, Page } from "@/domain/itemSummary"
import { IS_ACTIVE } from "../db/readItems"
import type { Library } from "../library"
import { PAGE_SIZE, readPage } from "./summaries"

const TAGGED = "(SELECT * FROM items WHERE id IN (SELECT itemId FROM item_tags WHERE tagId = ?))"

// Already in list order in its index, however many items have the tag.
const TAGGED_AND_ACTIVE = `(
  SELECT itemId AS id, listedAt, NULL AS deletedAt, NULL AS heldAt FROM item_tags
  WHERE tagId = ? AND listedAt IS NOT NULL)`

const NEWEST_FIRST = { order: "DESC", beyond: "<" }

const SHELVES = {
  active: { where: IS_ACTIVE, tagged: TAGGED_AND_ACTIVE, at: "listedAt", ...NEWEST_FIRST },
  trash: { where: "deletedAt IS NOT NULL", tagged: TAGGED, at: "deletedAt", ...NEWEST_FIRST },
  // In the order that they will be let in.
  held: { where: "heldAt IS NOT NULL", tagged: TAGGED, at: "heldAt", order: "ASC", beyond: ">" },
}

export type Shelf = keyof typeof SHELVES

export interface ListRequest {
  shelf: Shelf
  tagId?: string | null
  after?: Cursor | null
}

export function listItems(
  { db, files }: Library,
  { shelf, tagId, after }: ListRequest,
): Promise<Page<ItemSummary>> {
  const { where, tagged, at, order, beyond } = SHELVES[shelf]
  const query = `
    SELECT id, ${at} AS at FROM ${tagId ? tagged : "items"} WHERE ${where}
    ${after ? `AND (${at}, id) ${beyond} (?, ?)` : ""}
    ORDER BY ${at} ${order}, id ${order} LIMIT ${PAGE_SIZE}`
  const params = [...(tagId ? [tagId] : []), ...(after ? [after.at, after.id] : [])]
  return db.read(async (sql) => readPage(sql, files, await sql.all<Cursor>(query, params)))
}
