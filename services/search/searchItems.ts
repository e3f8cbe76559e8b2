import type { Cursor, ItemSummary, Page } from "@/domain/itemSummary"
import { queryWords, SEARCH_FIELDS, withoutUnfinishedKana, type SearchField } from "@/domain/search"
import type { SqlReader, SqlValue } from "../db/sqlConnection"
import { JSON_LIST } from "../db/statements"
import { PAGE_SIZE, readPage } from "../items/summaries"
import type { Library } from "../library"

export interface SearchRequest {
  query: string
  tagId?: string | null
  after?: Cursor | null
}

export interface SearchHit extends ItemSummary {
  matchedFields: SearchField[]
}

const HAS_WORD = `(${SEARCH_FIELDS.map((field) => `instr(${field}, ?)`).join(" OR ")})`

const FIELD_FLAGS = SEARCH_FIELDS.map(
  (field) => `EXISTS (SELECT 1 FROM words WHERE instr(${field}, word)) AS ${field}`,
).join()

function findPositions(
  sql: SqlReader,
  words: string[],
  { tagId, after }: SearchRequest,
): Promise<Cursor[]> {
  const conditions = words.map(() => HAS_WORD)
  const params: SqlValue[] = words.flatMap((word) => SEARCH_FIELDS.map(() => word))
  if (tagId) {
    conditions.push("itemId IN (SELECT itemId FROM item_tags WHERE tagId = ?)")
    params.push(tagId)
  }
  if (after) {
    conditions.push("(listedAt, itemId) < (?, ?)")
    params.push(after.at, after.id)
  }
  if (conditions.length === 0) return Promise.resolve([])
  return sql.all<Cursor>(
    `SELECT itemId AS id, listedAt AS at FROM search_keys WHERE ${conditions.join(" AND ")}
     ORDER BY listedAt DESC, itemId DESC LIMIT ${PAGE_SIZE}`,
    params,
  )
}

async function readMatchedFields(
  sql: SqlReader,
  words: string[],
  found: Cursor[],
): Promise<Map<string, SearchField[]>> {
  const rows = await sql.all<{ itemId: string } & Record<SearchField, number>>(
    `WITH words AS (SELECT value AS word FROM json_each(?))
     SELECT itemId, ${FIELD_FLAGS} FROM search_keys WHERE itemId IN ${JSON_LIST}`,
    [JSON.stringify(words), JSON.stringify(found.map(({ id }) => id))],
  )
  return new Map(rows.map((row) => [row.itemId, SEARCH_FIELDS.filter((field) => row[field])]))
}

/** Items that hold every word of the query, newest first. */
export function searchItems(
  { db, files }: Library,
  request: SearchRequest,
): Promise<Page<SearchHit>> {
  return db.read(async (sql) => {
    let words = queryWords(request.query)
    const finished = withoutUnfinishedKana(request.query)
    // Asked from the top for every page, so that all pages answer the same query.
    if (finished && (await findPositions(sql, words, { ...request, after: null })).length === 0) {
      words = queryWords(finished)
    }
    const found = await findPositions(sql, words, request)
    if (found.length === 0) return { entries: [], next: null }
    const fields = await readMatchedFields(sql, words, found)
    const { entries, next } = await readPage(sql, files, found)
    return {
      entries: entries.map((entry) => ({ ...entry, matchedFields: fields.get(entry.id) ?? [] })),
      next,
    }
  })
}
