import * as fc from "fast-check"
import { blankItem } from "@/domain/item"
import { libraryForTest, putItems, storedItem } from "@/testing/libraryForTest"
import { seedLibrary } from "@/testing/seedLibrary"
import { allItems } from "@/testing/testLibrary"
import { selectValues } from "./statements"
import { changeItems, eraseItems } from "./writeItems"

const picture = (name) => ({
  filePath: `${name}.jpg`,
  thumbnailPath: `${name}-t.jpg`,
  width: 4,
  height: 3,
})

const fullItem = (text) => ({
  ...blankItem("id", 1_799_204_400_000),
  ...{
    url: text,
    siteName: text,
    fetchedTitle: text,
    sharedTitle: text,
    title: text,
    text,
    memo: text,
  },
  previewState: "ok",
  previewImage: picture("cover"),
  images: ["z", "a", "m"].map((id) => ({ ...picture(id), id, ocrText: text, ocrState: "queued" })),
  tagIds: ["want-to-eat", "want-to-give"],
  doneMarks: [{ tagId: "want-to-eat", doneAt: 5 }],
  gift: { recipientNickname: text, budgetMemo: text },
  resurface: { lastShownAt: 6, snoozedUntil: 7, excluded: true },
})

test("an item is read back as it was written, whatever its text", async () => {
  const { library } = await libraryForTest()
  const lookalikes = fc.constantFrom(
    "'; DROP TABLE items; --",
    '{"a":[1]}',
    "null",
    "007",
    "1e3",
    "?",
    "\\",
  )
  const texts = fc.oneof(lookalikes, fc.string({ unit: "grapheme" }))
  const property = fc.asyncProperty(texts, async (text) => {
    await putItems(library, fullItem(text))
    expect(await storedItem(library, "id")).toEqual(fullItem(text))
  })
  await fc.assert(property, { seed: 2, numRuns: 100 })
})

test("more items than one statement holds are written and changed", async () => {
  const { library } = await libraryForTest()
  const items = await seedLibrary(library, { count: 600, seed: 1 })
  const change = (item) => ({ ...item, memo: item.id })
  await library.db.write((sql) =>
    changeItems(sql, ["absent", ...items.map(({ id }) => id)], change),
  )
  expect(await allItems(library)).toEqual(items.map(change))
})

test("erasing an item leaves no row of it in any table", async () => {
  const { library } = await libraryForTest()
  const rowCounts = () =>
    library.db.read(async (sql) => {
      const tables = await selectValues(sql, "SELECT name FROM sqlite_schema WHERE type = 'table'")
      return Promise.all(
        tables.map((table) => sql.all(`SELECT count(*) AS ${table} FROM ${table}`)),
      )
    })
  const before = await rowCounts()
  const ids = await putItems(library, fullItem("private"))
  await library.db.write((sql) => eraseItems(sql, ids))
  expect(await rowCounts()).toEqual(before)
})
