import type { Tag } from "@/domain/tags"
import type { SqlReader, SqlWriter } from "./sqlConnection"

export async function readTags(sql: SqlReader): Promise<Tag[]> {
  const rows = await sql.all<Omit<Tag, "builtIn"> & { builtIn: number }>(
    `SELECT id, name, icon, position AS "order", builtIn FROM tags ORDER BY position, id`,
  )
  return rows.map((row) => ({ ...row, builtIn: row.builtIn === 1 }))
}

export async function writeTags(sql: SqlWriter, tags: Tag[]): Promise<void> {
  for (const { id, name, icon, order, builtIn } of tags) {
    await sql.run(
      `INSERT INTO tags VALUES (?, ?, ?, ?, ?) ON CONFLICT (id)
       DO UPDATE SET name = excluded.name, icon = excluded.icon, position = excluded.position`,
      [id, name, icon, order, Number(builtIn)],
    )
  }
}
