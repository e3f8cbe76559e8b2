import { withTag } from "@/domain/tags"
import { libraryForTest, putItems, storedItem } from "@/testing/libraryForTest"
import { allItems } from "@/testing/testLibrary"
import { editItem, TYPED_FIELDS } from "./editItem"

let library, clock, id

const type = (field, text) => editItem(library, id, (item) => TYPED_FIELDS[field](item, text))

beforeEach(async () => {
  ;({ library, clock } = await libraryForTest({ now: 1000 }))
  ;[id] = await putItems(library, { text: "mug" })
})

test("edits made at once all stay, and leave the item's place and age alone", async () => {
  clock.now = 2000
  await Promise.all([
    type("title", " Blue\nmug "),
    type("memo", "size M\n\0"),
    type("budgetMemo", "about 3000"),
    type("recipientNickname", `${"あ".repeat(29)}👨‍👩‍👧さん`),
    editItem(library, id, (item) => withTag(item, "want-to-give", true)),
  ])
  expect(await storedItem(library, id)).toMatchObject({
    title: "Blue mug",
    memo: "size M\n",
    gift: { recipientNickname: `${"あ".repeat(29)}👨‍👩‍👧`, budgetMemo: "about 3000" },
    tagIds: ["want-to-give"],
    createdAt: 1000,
    listedAt: 1000,
    updatedAt: 2000,
  })
})

test("an emptied title or gift is gone", async () => {
  for (const text of ["Mom", "\u3000"]) {
    await type("title", text)
    await type("recipientNickname", text)
  }
  expect(await storedItem(library, id)).toMatchObject({ title: null, gift: null })
})

test("an edit that cannot be stored, or whose item is gone, changes nothing", async () => {
  const before = await allItems(library)
  await expect(
    editItem(library, id, (item) => withTag(item, "no-such-tag", true)),
  ).rejects.toThrow()
  await editItem(library, "gone", (item) => TYPED_FIELDS.memo(item, "late"))
  expect(await allItems(library)).toEqual(before)
})
