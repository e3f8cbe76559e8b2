import { FREE_ITEM_LIMIT } from "@/config/limits"
import { IS_ACTIVE } from "../db/readItems"
import { readSettings, writeSettings } from "../db/settingsTable"
import type { SqlReader, SqlWriter } from "../db/sqlConnection"
import { selectValues } from "../db/statements"
import { changeItems } from "../db/writeItems"
import type { Library } from "../library"

/** How many more items may be active: Infinity with Pro. */
export async function freeSlots(sql: SqlReader): Promise<number> {
  if ((await readSettings(sql)).proOwned) return Infinity
  const active = await selectValues(sql, `SELECT 1 FROM items WHERE ${IS_ACTIVE} LIMIT ?`, [
    FREE_ITEM_LIMIT,
  ])
  return FREE_ITEM_LIMIT - active.length
}

export async function countHeld(sql: SqlReader): Promise<number> {
  const [count = 0] = await selectValues<number>(
    sql,
    "SELECT count(*) FROM items WHERE heldAt IS NOT NULL",
  )
  return count
}

/** Lets waiting shares in, oldest first, while there is room. Returns the slots still free. */
export async function admitHeld(sql: SqlWriter): Promise<number> {
  const slots = await freeSlots(sql)
  const ids = await selectValues<string>(
    sql,
    "SELECT id FROM items WHERE heldAt IS NOT NULL ORDER BY heldAt, id LIMIT ?",
    [slots === Infinity ? -1 : slots],
  )
  await changeItems(sql, ids, (item) => ({ ...item, heldAt: null }))
  return slots - ids.length
}

/** Losing Pro removes nothing. */
export function setProOwned({ db }: Library, proOwned: boolean): Promise<void> {
  return db.write(async (sql) => {
    if ((await readSettings(sql)).proOwned === proOwned) return
    await writeSettings(sql, { proOwned })
    await admitHeld(sql)
  })
}
