import { existsSync, readdirSync } from "node:fs"
import { join, relative } from "node:path"
import { onTestFinished } from "vitest"
import { blankItem, picturesOf, type Item } from "@/domain/item"
import type { Cursor, Page } from "@/domain/itemSummary"
import { readItem } from "@/services/db/readItems"
import type { SqlConnection } from "@/services/db/sqlConnection"
import { writeItems } from "@/services/db/writeItems"
import type { Library } from "@/services/library"
import { openTestLibrary, type TestLibrary, type TestLibraryOptions } from "./testLibrary"

/** Waiting for the disk only guards against a power cut, which no test can bring about. */
export function unsynced(connection: SqlConnection): SqlConnection {
  const exec = (sql: string): Promise<void> =>
    connection.exec(sql.replace("synchronous = FULL", "synchronous = OFF"))
  return { ...connection, exec }
}

/** A library that is removed when the running test ends. */
export async function libraryForTest(options: TestLibraryOptions = {}): Promise<TestLibrary> {
  const opened = await openTestLibrary({ wrapConnection: unsynced, ...options })
  onTestFinished(opened.dispose)
  return opened
}

/** Stores an item for each draft, past intake and the free limit, and returns their ids. */
export async function putItems(library: Library, ...drafts: Partial<Item>[]): Promise<string[]> {
  const items = drafts.map((draft) => ({
    ...blankItem(library.newId(), draft.createdAt ?? library.now()),
    ...draft,
  }))
  await library.db.write((sql) => writeItems(sql, items))
  return items.map(({ id }) => id)
}

export function storedItem({ db }: Library, id: string): Promise<Item | null> {
  return db.read((sql) => readItem(sql, id))
}

export async function allPages<Entry>(
  readPage: (after: Cursor | null) => Promise<Page<Entry>>,
  after: Cursor | null = null,
): Promise<Entry[]> {
  const { entries, next } = await readPage(after)
  return next ? [...entries, ...(await allPages(readPage, next))] : entries
}

/** Every file under a folder, as sorted relative paths. */
export function filesUnder(folder: string): string[] {
  if (!existsSync(folder)) return []
  return readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => relative(folder, join(entry.parentPath, entry.name)))
    .sort()
}

export function pathsOwnedBy(items: Item[]): string[] {
  return items
    .flatMap(picturesOf)
    .flatMap(({ filePath, thumbnailPath }) => [filePath, thumbnailPath])
    .sort()
}
