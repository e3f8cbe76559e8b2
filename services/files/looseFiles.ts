import type { SqlWriter } from "../db/sqlConnection"
import { JSON_LIST, selectValues } from "../db/statements"
import type { Library } from "../library"

// Files cannot join a transaction, so the database lists every path that no item owns, from before
// it is written until after it is removed. A crash at any point leaves nothing unaccounted for, and
// a launch cleans up without walking the library.

export function markLoose(sql: SqlWriter, paths: readonly string[]): Promise<void> {
  return sql.run("INSERT OR IGNORE INTO loose_files SELECT value FROM json_each(?)", [
    JSON.stringify(paths),
  ])
}

/** Belongs in the transaction that gives the files an owner. */
export function unmarkLoose(sql: SqlWriter, paths: readonly string[]): Promise<void> {
  return sql.run(`DELETE FROM loose_files WHERE path IN ${JSON_LIST}`, [JSON.stringify(paths)])
}

/** Removes those of `paths` that are still loose. What fails stays listed for the next launch. */
export async function removeLoose({ db, files }: Library, paths: readonly string[]): Promise<void> {
  try {
    const loose = await db.read((sql) =>
      selectValues<string>(sql, `SELECT path FROM loose_files WHERE path IN ${JSON_LIST}`, [
        JSON.stringify(paths),
      ]),
    )
    const removed: string[] = []
    for (const path of loose) {
      await files.remove(path).then(
        () => removed.push(path),
        () => undefined,
      )
    }
    if (removed.length > 0) await db.write((sql) => unmarkLoose(sql, removed))
  } catch {}
}

/** Only at launch: later, a loose path may be one that is being written. */
export async function removeAllLoose(library: Library): Promise<void> {
  const paths = await library.db.read((sql) =>
    selectValues<string>(sql, "SELECT path FROM loose_files"),
  )
  await removeLoose(library, paths)
}

/** Runs `work`, which fills `paths`. They are removed again unless it commits `unmarkLoose`. */
export async function withLooseFiles<Result>(
  library: Library,
  paths: readonly string[],
  work: () => Promise<Result>,
): Promise<Result> {
  await library.db.write((sql) => markLoose(sql, paths))
  try {
    return await work()
  } finally {
    await removeLoose(library, paths)
  }
}
