import type { SqlConnection } from "./sqlConnection"
import { openSqlite } from "./sqliteOpen"

export async function connectToSqlite(): Promise<SqlConnection> {
  const database = await openSqlite("saved.db")
  return {
    exec: (sql) => database.execAsync(sql),
    all: (sql, params = []) => database.getAllAsync(sql, [...params]),
    async run(sql, params = []) {
      await database.runAsync(sql, [...params])
    },
    close: () => database.closeAsync(),
  }
}
