import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite"
import { DatabaseInUseError } from "./databaseInUse"

// After a reload the page before lets go of the lock first, and its worker of the files later.
const LOCK_WAIT_MS = 1500
const RETRY_MS = 100
const RETRIES = 50

// expo-sqlite stores into a pool of files, which it makes only when there are none at all.
const POOL_FOLDER = "expo-sqlite"
const POOL_SIZE = 6

let holdsLock = false

/** Never released, since expo-sqlite's worker keeps its files for as long as the page lives. */
function takeLock(name: string): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(name, { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, () => {
        holdsLock = true
        resolve()
        return new Promise<never>(() => undefined)
      })
      .catch((error: Error) =>
        reject(error.name === "TimeoutError" ? new DatabaseInUseError() : error),
      )
  })
}

/** A reload during the very first launch can leave the pool too small for a journal. */
async function completePool(): Promise<void> {
  const root = await navigator.storage.getDirectory()
  const pool = await root.getDirectoryHandle(POOL_FOLDER, { create: true })
  const names = (pool as unknown as { keys(): AsyncIterator<string> }).keys()
  let size = 0
  while (!(await names.next()).done) size++
  for (; size > 0 && size < POOL_SIZE; size++) {
    await pool.getFileHandle(crypto.randomUUID(), { create: true })
  }
}

export async function openSqlite(name: string): Promise<SQLiteDatabase> {
  if (!holdsLock) await takeLock(name)
  await completePool()
  for (let retry = 0; retry < RETRIES; retry++) {
    const database = await openDatabaseAsync(name).catch(() => null)
    if (database) return database
    await new Promise((resolve) => setTimeout(resolve, RETRY_MS))
  }
  return openDatabaseAsync(name)
}
