import type { Cursor, ItemSummary, Page } from "@/domain/itemSummary"
import { IS_ACTIVE } from "../db/readItems"
import type { Library } from "../library"
import { PAGE_SIZE, readPage } from "./summaries"

const SHELVES = {
  active: { where: IS_ACTIVE, at: "listedAt", order: "DESC", beyond: "<" },
  trash: { where: "deletedAt IS NOT NULL", at: "deletedAt", order: "DESC", beyond: "<" },
  // In the order that they will be let in.
  held: { where: "heldAt IS NOT NULL", at: "heldAt", order: "ASC", beyond: ">" },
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
  const { where, at, order, beyond } = SHELVES[shelf]
  const query = `
    SELECT id, ${at} AS at FROM items WHERE ${where}
    ${tagId ? "AND id IN (SELECT itemId FROM item_tags WHERE tagId = ?)" : ""}
    ${after ? `AND (${at}, id) ${beyond} (?, ?)` : ""}
    ORDER BY ${at} ${order}, id ${order} LIMIT ${PAGE_SIZE}`
  const params = [...(tagId ? [tagId] : []), ...(after ? [after.at, after.id] : [])]
  return db.read(async (sql) => readPage(sql, files, await sql.all<Cursor>(query, params)))
}
