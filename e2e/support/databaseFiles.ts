import type { JSHandle } from "playwright-core"
import type { App } from "./openApp"

// Each file of expo-sqlite's pool starts with a header that holds its path.
const POOL_HEADER_BYTES = 4096

/** Quits the app, which holds its files open, for a plain file of the same origin. */
async function databaseFiles(app: App): Promise<JSHandle<FileSystemFileHandle[]>> {
  await app.restart("/metadata.json")
  return app.page.evaluateHandle(async () => {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle("expo-sqlite")
    const found = []
    for await (const handle of pool.values()) {
      if (/^[^\0]+\.db\0/.test(await (await handle.getFile()).text())) found.push(handle)
    }
    return found
  })
}

/** Overwrites the start of the database, and leaves the app closed. */
export async function damageDatabase(app: App): Promise<void> {
  const files = await databaseFiles(app)
  await files.evaluate(async ([handle], position) => {
    const file = await handle.createWritable({ keepExistingData: true })
    await file.write({ type: "write", position, data: "This is no database header" })
    await file.close()
  }, POOL_HEADER_BYTES)
}

/** Leaves the app closed. */
export async function databaseDigests(app: App): Promise<string[]> {
  const files = await databaseFiles(app)
  return files.evaluate((handles) =>
    Promise.all(
      handles.map(async (handle) => {
        const bytes = await (await handle.getFile()).bytes()
        return new Uint8Array(await crypto.subtle.digest("SHA-256", bytes)).join()
      }),
    ),
  )
}
