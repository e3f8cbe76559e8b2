import { readFileSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { libraryForTest, putItems } from "@/testing/libraryForTest"
import { connectToNodeSqlite } from "@/testing/nodeSqlite"
import { allItems } from "@/testing/testLibrary"
import { NewerDatabaseError, openDatabase } from "./database"
import { MIGRATIONS } from "./migrations"
import { readSettings, writeSettings } from "./settingsTable"
import { selectValues } from "./statements"

describe("opening", () => {
  let path, open

  beforeEach(async () => {
    const { library, root } = await libraryForTest()
    await putItems(library, { text: "kept" })
    await library.db.close()
    path = join(root, "saved.db")
    open = (...later) => openDatabase(connectToNodeSqlite(path), [...MIGRATIONS, ...later])
  })

  test("a later migration runs once and keeps the items", async () => {
    const later = "CREATE TABLE later AS SELECT text FROM items"
    await (await open(later)).close()
    const db = await open(later)
    expect(await db.read((sql) => selectValues(sql, "SELECT text FROM later"))).toEqual(["kept"])
    await db.close()
  })

  test("a migration that fails leaves the file as it was", async () => {
    const before = readFileSync(path)
    await expect(open("DELETE FROM items", "DROP TABLE absent")).rejects.toThrow("no such table")
    expect(readFileSync(path).equals(before)).toBe(true)
  })

  test("a database of a later release is refused and left as it was", async () => {
    await (await open("CREATE TABLE later (id)")).close()
    const before = readFileSync(path)
    await expect(open()).rejects.toBeInstanceOf(NewerDatabaseError)
    expect(readFileSync(path).equals(before)).toBe(true)
  })

  test("a damaged file is not replaced", async () => {
    const damaged = readFileSync(path).fill(7, 0, 100)
    writeFileSync(path, damaged)
    await expect(open()).rejects.toThrow("not a database")
    expect(readFileSync(path).equals(damaged)).toBe(true)
  })
})

test("a new library has the default settings", async () => {
  const { library } = await libraryForTest()
  expect(await library.db.read(readSettings)).toMatchObject({
    linkPreview: true,
    weeklyReview: false,
    reviewWeekday: 1,
    reviewTime: "10:00",
    proOwned: false,
  })
})

test("overlapping writes are each whole or absent, and no read sees half of one", async () => {
  const { db } = (await libraryForTest()).library
  const count = async (sql) => (await readSettings(sql)).searchIndexVersion
  async function addTwo(sql, fails) {
    await writeSettings(sql, { searchIndexVersion: (await count(sql)) + 1 })
    await new Promise(setImmediate)
    if (fails) throw new Error("Halfway")
    await writeSettings(sql, { searchIndexVersion: (await count(sql)) + 1 })
  }
  const rounds = [false, true, false, true, true, false].map(async (fails) => {
    const [written, seen] = await Promise.allSettled([
      db.write((sql) => addTwo(sql, fails)),
      db.read(count),
    ])
    return `${written.status} ${seen.value}`
  })
  expect((await Promise.all(rounds)).join()).toBe(
    "fulfilled 2,rejected 2,fulfilled 4,rejected 4,rejected 4,fulfilled 6",
  )
})

test("when SQLite runs out of space it says so, keeps what it had and works on", async () => {
  const { library } = await libraryForTest()
  await putItems(library, { text: "before" })
  await library.db.read((sql) => sql.all("PRAGMA max_page_count = 1"))
  await expect(putItems(library, { text: "あ".repeat(100_000) })).rejects.toThrow("disk is full")
  await putItems(library, { text: "after", createdAt: library.now() + 1 })
  expect((await allItems(library)).map(({ text }) => text)).toEqual(["before", "after"])
})

test("listeners hear of each commit that changed something, until they stop", async () => {
  const { db } = (await libraryForTest()).library
  const listener = vi.fn()
  const stop = db.onChange(listener)
  const change = (reviewWeekday) => db.write((sql) => writeSettings(sql, { reviewWeekday }))
  await db.write(readSettings)
  await expect(change(9)).rejects.toThrow()
  await change(2)
  stop()
  await change(3)
  expect(listener).toHaveBeenCalledOnce()
})
