import { DatabaseSync } from "node:sqlite"
import type { SqlConnection, SqlValue } from "@/services/db/sqlConnection"

export function connectToNodeSqlite(path: string): SqlConnection {
  const database = new DatabaseSync(path)
  return {
    exec: async (sql) => database.exec(sql),
    all: async <Row>(sql: string, params: readonly SqlValue[] = []) =>
      database.prepare(sql).all(...params) as Row[],
    async run(sql, params = []) {
      database.prepare(sql).run(...params)
    },
    close: async () => database.close(),
  }
}
