import { BUILT_IN_TAG_IDS } from "@/domain/tags"
import { libraryForTest, putItems, storedItem } from "@/testing/libraryForTest"
import { readTags } from "../db/tagTable"
import { setProOwned } from "../items/freeLimit"
import { loadTodaysSet } from "../resurfacing/todaysSet"
import { deleteTag, moveTag, saveTag } from "./editTags"

let library, root

const shownName = ({ id, name }) => name ?? id.replaceAll("-", " ")
const tags = () => library.db.read(readTags)
const save = (name, id = null, icon = "star") => saveTag(library, { id, name, icon }, shownName)

async function create(name) {
  expect(await save(name)).toBe("saved")
  return (await tags()).at(-1).id
}

beforeEach(async () => {
  ;({ library, root } = await libraryForTest())
  await setProOwned(library, true)
})

test("without Pro no tag changes, and those made with it stay", async () => {
  const id = await create("Books")
  const before = await tags()
  await setProOwned(library, false)
  const attempts = [
    save("Films"),
    save("Novels", id),
    moveTag(library, id, 0),
    deleteTag(library, id),
  ]
  expect(await Promise.all(attempts)).toEqual(Array(4).fill("needsPro"))
  expect(await tags()).toEqual(before)
})

test.each([
  [0, 0],
  [3, 3],
  [-1, 0],
  [99, 6],
])("a tag moved to %d is at %d after a restart", async (toIndex, index) => {
  const id = await create(" Books\n")
  await moveTag(library, id, toIndex)
  await library.db.close()
  ;({ library } = await libraryForTest({ root }))
  expect((await tags()).map((tag) => tag.name ?? tag.id)).toEqual(
    BUILT_IN_TAG_IDS.toSpliced(index, 0, "Books"),
  )
})

test.each([
  ["\u3000", "nameMissing"],
  ["\u200B", "nameMissing"],
  ["あ".repeat(31), "nameTooLong"],
  ["ｶﾌｪ", "nameTaken"],
  ["Want To Go", "nameTaken"],
  ["👨‍👩‍👧".repeat(30), "saved"],
])("the name %s gives %s", async (name, outcome) => {
  await create("かふぇ")
  expect(await save(name)).toBe(outcome)
  expect(await tags()).toHaveLength(outcome === "saved" ? 8 : 7)
})

test("a built-in takes a new icon or name, follows the language until renamed, and stays", async () => {
  await save("want to go", "want-to-go", "paw")
  await save("Yum", "want-to-eat")
  await save("YUM", "want-to-eat")
  await deleteTag(library, "want-to-eat")
  expect((await tags()).slice(0, 2)).toEqual([
    { id: "want-to-go", name: null, icon: "paw", order: 0, builtIn: true },
    { id: "want-to-eat", name: "YUM", icon: "star", order: 1, builtIn: true },
  ])
})

test("a deleted tag leaves every item, trashed ones too, and takes its done marks", async () => {
  const tagId = await create("Books")
  const draft = { createdAt: 0, tagIds: [tagId, "want-to-go"], doneMarks: [{ tagId, doneAt: 1 }] }
  const ids = await putItems(library, draft, { ...draft, deletedAt: 1 })
  await deleteTag(library, tagId)
  for (const id of ids) {
    expect(await storedItem(library, id)).toMatchObject({ tagIds: ["want-to-go"], doneMarks: [] })
  }
  expect((await loadTodaysSet(library)).cards).toMatchObject([{ id: ids[0] }])
  expect(await tags()).toHaveLength(6)
})
