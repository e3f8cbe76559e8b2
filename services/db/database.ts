import { createSerialQueue } from "../serialQueue"
import { MIGRATIONS } from "./migrations"
import type { SqlConnection, SqlReader, SqlWriter } from "./sqlConnection"

/** Reads wait in the same queue as writes: on one connection they would see uncommitted rows. */
export interface Database {
  read<Result>(work: (sql: SqlReader) => Promise<Result>): Promise<Result>
  /** All or nothing. `work` must not call `read` or `write`, which would wait for it. */
  write<Result>(work: (sql: SqlWriter) => Promise<Result>): Promise<Result>
  /** Called after each commit that ran a statement. Returns the way to stop listening. */
  onChange(listener: () => void): () => void
  close(): Promise<void>
}

export class NewerDatabaseError extends Error {}

// FULL, because an envelope is deleted right after the commit that took it in.
// secure_delete, so that "Delete now" leaves no text in the file's free space.
const PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA cache_size = -32000;
`

async function inTransaction<Result>(
  connection: SqlConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  try {
    await connection.exec("BEGIN IMMEDIATE")
    const result = await work()
    await connection.exec("COMMIT")
    return result
  } catch (error) {
    // On a full disk SQLite has rolled back already, and says so with a second error.
    await connection.exec("ROLLBACK").catch(() => undefined)
    throw error
  }
}

async function migrate(connection: SqlConnection, migrations: readonly string[]): Promise<void> {
  const [row] = await connection.all<{ user_version: number }>("PRAGMA user_version")
  const version = row?.user_version ?? 0
  if (version > migrations.length) throw new NewerDatabaseError(`Database version ${version}`)
  await connection.exec(PRAGMAS)
  if (version === migrations.length) return
  const steps = [...migrations.slice(version), `PRAGMA user_version = ${migrations.length}`]
  await inTransaction(connection, () => connection.exec(steps.join(";\n")))
}

/** Brings the schema up to date. A database that cannot be opened is left exactly as it is. */
export async function openDatabase(
  connection: SqlConnection,
  migrations: readonly string[] = MIGRATIONS,
): Promise<Database> {
  try {
    await migrate(connection, migrations)
  } catch (error) {
    await connection.close().catch(() => undefined)
    throw error
  }

  const enqueue = createSerialQueue()
  const listeners = new Set<() => void>()
  return {
    read: (work) => enqueue(() => work(connection)),
    async write(work) {
      let changed = false
      const writer: SqlWriter = {
        all: (sql, params) => connection.all(sql, params),
        run(sql, params) {
          changed = true
          return connection.run(sql, params)
        },
      }
      const result = await enqueue(() => inTransaction(connection, () => work(writer)))
      if (changed) listeners.forEach((listener) => listener())
      return result
    },
    onChange(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    close: () => enqueue(() => connection.close()),
  }
}
