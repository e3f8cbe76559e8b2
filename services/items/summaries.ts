import type { Cursor, ItemSummary, Page } from "@/domain/itemSummary"
import type { SqlReader } from "../db/sqlConnection"
import type { FileStore } from "../files/fileStore"

export const PAGE_SIZE = 30

// More than any row shows, and far less than a shared text can hold.
const excerpt = (column: string): string => `substr(${column}, 1, 600) AS ${column}`

const SUMMARIES = `
  SELECT items.id, url, siteName, fetchedTitle, createdAt, deletedAt,
    ${["title", "sharedTitle", "text"].map(excerpt).join()},
    coalesce(
      (SELECT thumbnailPath FROM images WHERE itemId = items.id AND position = 0),
      (SELECT thumbnailPath FROM preview_images WHERE itemId = items.id)) AS thumbnailPath,
    (SELECT count(*) FROM images WHERE itemId = items.id) AS imageCount,
    (SELECT json_group_array(tagId) FROM item_tags WHERE itemId = items.id) AS tagIds,
    (SELECT json_group_array(tagId) FROM done_marks WHERE itemId = items.id) AS doneTagIds,
    (SELECT nullif(recipientNickname, '') FROM gifts WHERE itemId = items.id) AS recipientNickname
  FROM json_each(?) AS wanted CROSS JOIN items ON items.id = wanted.value
  ORDER BY wanted.key`

interface SummaryRow extends Omit<ItemSummary, "thumbnailUri" | "tagIds" | "doneTagIds"> {
  thumbnailPath: string | null
  tagIds: string
  doneTagIds: string
}

/** In the order of `ids`. */
export async function readSummaries(
  sql: SqlReader,
  files: FileStore,
  ids: string[],
): Promise<ItemSummary[]> {
  if (ids.length === 0) return []
  const rows = await sql.all<SummaryRow>(SUMMARIES, [JSON.stringify(ids)])
  return Promise.all(
    rows.map(async ({ thumbnailPath, ...row }) => ({
      ...row,
      tagIds: JSON.parse(row.tagIds) as string[],
      doneTagIds: JSON.parse(row.doneTagIds) as string[],
      // A lost file must cost its picture, not the list.
      thumbnailUri: thumbnailPath && (await files.uri(thumbnailPath).catch(() => null)),
    })),
  )
}

/** Makes a page of the positions that a query found with `LIMIT PAGE_SIZE`. */
export async function readPage(
  sql: SqlReader,
  files: FileStore,
  found: Cursor[],
): Promise<Page<ItemSummary>> {
  const ids = found.map(({ id }) => id)
  const last = found[PAGE_SIZE - 1]
  return {
    entries: await readSummaries(sql, files, ids),
    next: last ? { at: last.at, id: last.id } : null,
  }
}
