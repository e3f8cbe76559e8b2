import { mkdirSync } from "node:fs"
import { dirname, join } from "node:path"
import { DatabaseSync, type StatementSync } from "node:sqlite"
import { isAndroid, phoneFolders } from "./phoneState"

// expo-sqlite's native side, over node:sqlite.

type Param = string | number | null

/** Android binds a whole number as an integer. iOS binds it as a real, and text up to a NUL. */
function asBound(value: Param) {
  if (typeof value === "string") return isAndroid ? value : value.split("\0")[0]
  return isAndroid && Number.isInteger(value) ? BigInt(value as number) : value
}

class NativeStatement {
  prepared?: StatementSync
  laterRows: unknown[][] = []

  get statement() {
    if (!this.prepared) throw new Error("Access to closed resource")
    return this.prepared
  }

  async runAsync(_database: NativeDatabase, params: Record<number, Param>) {
    const rows = this.statement.all(...Object.values(params).map(asBound))
    const [firstRowValues = [], ...laterRows] = Array.from(rows, (row) => Array.from(row as never))
    this.laterRows = laterRows
    return { lastInsertRowId: 0, changes: 0, firstRowValues }
  }

  async getAllAsync() {
    return this.laterRows.splice(0)
  }

  async getColumnNamesAsync() {
    return this.statement.columns().map(({ name }) => name)
  }

  async finalizeAsync() {
    this.prepared = undefined
  }
}

class NativeDatabase {
  database: DatabaseSync

  constructor(path: string) {
    this.database = new DatabaseSync(path, { open: false, enableForeignKeyConstraints: false })
  }

  async initAsync() {
    this.database.open()
  }

  async execAsync(source: string) {
    this.database.exec(source)
  }

  async prepareAsync(statement: NativeStatement, source: string) {
    statement.prepared = this.database.prepare(source)
    statement.prepared.setReturnArrays(true)
  }

  async closeAsync() {
    this.database.close()
  }
}

export const ExpoSQLite = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: join(phoneFolders.documents, "SQLite"),
  ensureDatabasePathExistsAsync: async (path: string) =>
    void mkdirSync(dirname(path), { recursive: true }),
}
