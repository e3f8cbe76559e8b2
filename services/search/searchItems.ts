import type { Cursor, ItemSummary, Page } from "@/domain/itemSummary"
import { fieldsHolding, queryWords, withoutUnfinishedKana, type SearchField } from "@/domain/search"
import type { SqlReader } from "../db/sqlConnection"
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

interface Found {
  words: string[]
  rows: (Cursor & { keys: string })[]
}

// SQLite limits a pattern's length, and a longer one would rule out no more.
const SIEVE_LENGTH = 50

/** GLOB passes over a row two to four times as fast as instr(), so it sieves by the longest word. */
function sieveOf(words: string[]): string {
  const longest = words.reduce((a, b) => (b.length > a.length ? b : a), "")
  const start = [...longest].slice(0, SIEVE_LENGTH).join("")
  return `*${start.replace(/[*?[]/g, "[$&]")}*`
}

/** The keys are stored in list order, so the scan ends as soon as it has a page. */
async function findRows(
  sql: SqlReader,
  words: string[],
  { tagId, after }: Omit<SearchRequest, "query">,
): Promise<Found> {
  if (words.length === 0 && !tagId) return { words, rows: [] }
  const rows = await sql.all<Found["rows"][number]>(
    `WITH words AS MATERIALIZED (SELECT value AS word FROM json_each(?))
     SELECT itemId AS id, listedAt AS at, keys
     FROM ${tagId ? "item_tags CROSS JOIN search_keys USING (listedAt, itemId)" : "search_keys"}
     WHERE keys GLOB ? AND NOT EXISTS (SELECT 1 FROM words WHERE NOT instr(keys, word))
     ${tagId ? "AND tagId = ?" : ""} ${after ? "AND (listedAt, itemId) < (?, ?)" : ""}
     ORDER BY listedAt DESC, itemId DESC LIMIT ${PAGE_SIZE}`,
    [
      JSON.stringify(words),
      sieveOf(words),
      ...(tagId ? [tagId] : []),
      ...(after ? [after.at, after.id] : []),
    ],
  )
  return { words, rows }
}

/** A half-typed kana is left out only when nothing holds the query as typed. */
async function findPage(sql: SqlReader, { query, tagId, after }: SearchRequest): Promise<Found> {
  const finished = withoutUnfinishedKana(query)
  if (!finished) return findRows(sql, queryWords(query), { tagId, after })
  // Asked from the top for every page, so that all pages answer the same query.
  const shortened = await findRows(sql, queryWords(finished), { tagId })
  if (shortened.rows.length === 0) return shortened
  const asTyped = await findRows(sql, queryWords(query), { tagId })
  const first = asTyped.rows.length > 0 ? asTyped : shortened
  return after ? findRows(sql, first.words, { tagId, after }) : first
}

/** Items that hold every word of the query, newest first. */
export function searchItems(
  { db, files }: Library,
  request: SearchRequest,
): Promise<Page<SearchHit>> {
  return db.read(async (sql) => {
    const { words, rows } = await findPage(sql, request)
    const { entries, next } = await readPage(sql, files, rows)
    return {
      entries: entries.map((entry, index) => ({
        ...entry,
        matchedFields: fieldsHolding(rows[index]?.keys ?? "", words),
      })),
      next,
    }
  })
}
