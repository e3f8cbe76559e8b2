import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite"

// A connection from the package's cache could be one that a failed start left in a transaction.
export function openSqlite(name: string): Promise<SQLiteDatabase> {
  return openDatabaseAsync(name, { useNewConnection: true })
}
