import type { Instant } from "@/domain/item"
import type { ItemSummary } from "@/domain/itemSummary"
import { CARDS_A_DAY, localDayOf, nextShownStamp, withResurface } from "@/domain/resurfacing"
import type { SqlReader, SqlWriter } from "../db/sqlConnection"
import { selectValues } from "../db/statements"
import { changeItems } from "../db/writeItems"
import { readSummaries } from "../items/summaries"
import type { Library } from "../library"

export interface TodaysSet {
  day: string
  cards: ItemSummary[]
  /** There were cards today, and the user has dealt with them all. */
  finished: boolean
}

interface StoredSet {
  /** A JSON list. */
  itemIds: string
  shown: number
}

async function readStored(sql: SqlReader, now: Instant): Promise<StoredSet | undefined> {
  const rows = await sql.all<StoredSet>("SELECT * FROM todays_set WHERE day = ?", [localDayOf(now)])
  return rows[0]
}

/** An empty choice is not stored, so that a save that comes of age later today can fill it. */
async function choose(sql: SqlWriter, now: Instant): Promise<StoredSet | undefined> {
  const ids = await selectValues<string>(
    sql,
    `SELECT itemId FROM resurfacing INDEXED BY resurfacing_line
     WHERE rank IS NOT NULL AND dueAt <= ? ORDER BY rank, itemId LIMIT ${CARDS_A_DAY}`,
    [now],
  )
  if (ids.length === 0) return undefined
  const itemIds = JSON.stringify(ids)
  await sql.run("DELETE FROM todays_set")
  await sql.run("INSERT INTO todays_set VALUES (?, ?, 0)", [localDayOf(now), itemIds])
  return { itemIds, shown: 0 }
}

/** Checked at every read, so that a card leaves at once and Undo puts it back in its place. */
function stillDue(sql: SqlReader, { itemIds }: StoredSet, now: Instant): Promise<string[]> {
  return selectValues<string>(
    sql,
    `SELECT itemId FROM json_each(?) AS chosen CROSS JOIN resurfacing ON itemId = chosen.value
     WHERE dueAt <= ? ORDER BY chosen.key`,
    [itemIds, now],
  )
}

export function loadTodaysSet(library: Library): Promise<TodaysSet> {
  return library.db.write(async (sql) => {
    const now = library.now()
    const stored = (await readStored(sql, now)) ?? (await choose(sql, now))
    const cards = stored
      ? await readSummaries(sql, library.files, await stillDue(sql, stored, now))
      : []
    return { day: localDayOf(now), cards, finished: stored !== undefined && cards.length === 0 }
  })
}

/** Sends today's cards to the back of the line, once Home has shown them. */
export function markTodaysSetShown(library: Library): Promise<void> {
  return library.db.write(async (sql) => {
    const now = library.now()
    const stored = await readStored(sql, now)
    if (!stored || stored.shown) return
    const [latest = null] = await selectValues<Instant | null>(
      sql,
      "SELECT max(lastShownAt) FROM resurfacing WHERE lastShownAt IS NOT NULL",
    )
    const lastShownAt = nextShownStamp(now, latest)
    await changeItems(sql, await stillDue(sql, stored, now), (item) =>
      withResurface(item, { lastShownAt }),
    )
    await sql.run("UPDATE todays_set SET shown = 1")
  })
}

/** When the first candidate exists, past or future, if the user changes nothing. */
export async function firstDueAt(sql: SqlReader): Promise<Instant | null> {
  const [dueAt = null] = await selectValues<Instant | null>(
    sql,
    "SELECT min(dueAt) FROM resurfacing WHERE dueAt IS NOT NULL",
  )
  return dueAt
}
