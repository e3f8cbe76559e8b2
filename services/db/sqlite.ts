import { openDatabaseAsync } from "expo-sqlite"
import type { SqlConnection } from "./sqlConnection"

export async function connectToSqlite(): Promise<SqlConnection> {
  const database = await openDatabaseAsync("saved.db")
  return {
    exec: (sql) => database.execAsync(sql),
    all: (sql, params = []) => database.getAllAsync(sql, [...params]),
    async run(sql, params = []) {
      await database.runAsync(sql, [...params])
    },
    close: () => database.closeAsync(),
  }
}
