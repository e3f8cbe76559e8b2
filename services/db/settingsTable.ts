import type { Settings } from "@/domain/settings"
import type { SqlReader, SqlWriter } from "./sqlConnection"

type Flag = "linkPreview" | "weeklyReview" | "proOwned"
type SettingsRow = Omit<Settings, Flag> & Record<Flag, number>

export async function readSettings(sql: SqlReader): Promise<Settings> {
  const [row] = await sql.all<SettingsRow>("SELECT * FROM settings")
  if (!row) throw new Error("The settings row is missing")
  return {
    ...row,
    linkPreview: row.linkPreview === 1,
    weeklyReview: row.weeklyReview === 1,
    proOwned: row.proOwned === 1,
  }
}

export async function writeSettings(sql: SqlWriter, change: Partial<Settings>): Promise<void> {
  const entries = Object.entries(change).filter(([, value]) => value !== undefined)
  if (entries.length === 0) return
  await sql.run(
    `UPDATE settings SET ${entries.map(([column]) => `${column} = ?`).join()}`,
    entries.map(([, value]) => (typeof value === "boolean" ? Number(value) : value)),
  )
}
