import { randomUUID } from "node:crypto"
import { mkdtempSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import type { SharedWords } from "@/domain/envelope"
import type { Instant, Item } from "@/domain/item"
import { openDatabase } from "@/services/db/database"
import { readItems } from "@/services/db/readItems"
import type { SqlConnection } from "@/services/db/sqlConnection"
import { selectValues } from "@/services/db/statements"
import { itemIdOfEnvelope } from "@/services/inbox/fileShares"
import { writeEnvelope } from "@/services/inbox/inboxFolders"
import { takeInShares } from "@/services/inbox/intake"
import type { Library } from "@/services/library"
import { createSerialQueue } from "@/services/serialQueue"
import { createNodeFiles } from "./nodeFiles"
import { connectToNodeSqlite } from "./nodeSqlite"
import { sharpCodec } from "./sharpCodec"

export interface TestLibrary {
  library: Library
  /** Holds `saved.db`, `files/` and `shares/`. */
  root: string
  shareRoot: string
  /** What `library.now()` gives. Tests set it. */
  clock: { now: Instant }
  /** Closes the database and removes the folder. */
  dispose(): Promise<void>
}

export interface TestLibraryOptions {
  /** An earlier library's `root`, to open it again as after a restart. */
  root?: string
  now?: Instant
  /** Lets a test put faults between the app and SQLite. */
  wrapConnection?: (connection: SqlConnection) => SqlConnection
}

/** A library on a real SQLite file and real folders. */
export async function openTestLibrary({
  root = mkdtempSync(join(tmpdir(), "saved-")),
  now = Date.parse("2027-01-06T03:00:00Z"),
  wrapConnection = (connection) => connection,
}: TestLibraryOptions = {}): Promise<TestLibrary> {
  const clock = { now }
  const shareRoot = join(root, "shares")
  const library: Library = {
    db: await openDatabase(wrapConnection(connectToNodeSqlite(join(root, "saved.db")))),
    files: createNodeFiles(join(root, "files")),
    shareFiles: createNodeFiles(shareRoot),
    codec: sharpCodec,
    inTurn: createSerialQueue(),
    now: () => clock.now,
    newId: randomUUID,
  }
  async function dispose(): Promise<void> {
    await library.db.close().catch(() => undefined)
    rmSync(root, { recursive: true, force: true })
  }
  return { library, root, shareRoot, clock, dispose }
}

/** Trashed and held ones too, oldest first. */
export async function allItems({ db }: Library): Promise<Item[]> {
  const items = await db.read(async (sql) =>
    readItems(sql, await selectValues<string>(sql, "SELECT id FROM items")),
  )
  return items.sort((a, b) => a.createdAt - b.createdAt || a.id.localeCompare(b.id))
}

/** Shares through the inbox, and returns the id of the item that it became or joined. */
export async function share(
  library: Library,
  words: Partial<SharedWords>,
  photoUris: string[] = [],
): Promise<string> {
  const id = await writeEnvelope(library, { urls: [], texts: [], title: null, ...words }, photoUris)
  await takeInShares(library)
  const itemId = await library.db.read((sql) => itemIdOfEnvelope(sql, id))
  if (!itemId) throw new Error("The share was not taken in")
  return itemId
}
