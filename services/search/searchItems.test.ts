import * as fc from "fast-check"
import { foldForSearch } from "@/domain/foldForSearch"
import { withTag } from "@/domain/tags"
import { allPages, libraryForTest, putItems } from "@/testing/libraryForTest"
import { seedLibrary } from "@/testing/seedLibrary"
import { editItem, TYPED_FIELDS } from "../items/editItem"
import { moveToTrash, restoreFromTrash } from "../items/trash"
import { searchItems } from "./searchItems"

let library

const hits = (query, tagId) => allPages((after) => searchItems(library, { query, tagId, after }))
const titles = async (query) => (await hits(query)).map(({ title }) => title)
const putTitled = (...all) =>
  putItems(library, ...all.map((title, index) => ({ title, listedAt: -index })))

beforeEach(async () => {
  ;({ library } = await libraryForTest())
})

test.each([
  ["かふぇ", ["カフェ", "京都の猫ｶﾌｪ"]],
  ["猫", ["京都の猫ｶﾌｪ"]],
  ["京都", ["京都の猫ｶﾌｪ", "東京都"]],
  ["カフェ\u3000京都", ["京都の猫ｶﾌｪ"]],
  ["abc", ["ＡＢＣ"]],
  ["%", ["20% off"]],
  ["a_c", ["a_c"]],
  ["*", ["a*c [new]?"]],
  ["[new]?", ["a*c [new]?"]],
  ["a?c", []],
  ["'\\\"", []],
  ["10～18", ["10〜18"]],
  ["😍", ["😍"]],
  ["かf", ["かFM"]],
  ["かふぇr", ["カフェ", "京都の猫ｶﾌｪ"]],
  ["ぺんg", []],
  [" \u3000", []],
])("%s finds %j", async (query, found) => {
  await putTitled(
    "カフェ",
    "京都の猫ｶﾌｪ",
    "東京都",
    "ＡＢＣ",
    "20% off",
    "a_c",
    "a*c [new]?",
    "10〜18",
    "😍",
    "かFM",
  )
  expect(await titles(query)).toEqual(found)
})

const image = { id: "i", filePath: "a", thumbnailPath: "b", width: 1, height: 1, ocrState: "done" }
const gift = { recipientNickname: "Kyoto", budgetMemo: "" }

test.each([
  ["title", { title: "Kyoto" }],
  ["title", { title: "Mine", fetchedTitle: "Kyoto" }],
  ["title", { sharedTitle: "Kyoto" }],
  ["memo", { memo: "Kyoto" }],
  ["site", { siteName: "Kyoto" }],
  ["recipient", { gift, tagIds: ["want-to-give"] }],
  ["text", { text: "Kyoto" }],
  ["ocr", { images: [null, "Kyoto"].map((ocrText) => ({ ...image, ocrText })) }],
  ["url", { url: "https://example.com/Kyoto" }],
])("a hit names the field %s for %j", async (field, draft) => {
  await putItems(library, draft)
  expect(await hits("kyoto")).toMatchObject([{ matchedFields: [field] }])
})

test("words may be in different fields, but one word never spans two", async () => {
  await putItems(library, { title: "tea", memo: "pot" })
  expect(await hits("pot tea")).toMatchObject([{ matchedFields: ["title", "memo"] }])
  expect(await hits("teapot")).toEqual([])
})

test("every change is searchable at once", async () => {
  const [id] = await putItems(
    library,
    { memo: "old", gift, tagIds: ["want-to-give"] },
    { memo: "new", heldAt: 1 },
  )
  const counts = () =>
    Promise.all(["old", "new", "kyoto"].map(async (query) => (await hits(query)).length))
  await editItem(library, id, (item) => TYPED_FIELDS.memo(item, "new"))
  expect(await counts()).toEqual([0, 1, 1])
  await editItem(library, id, (item) => withTag(item, "want-to-give", false))
  expect(await counts()).toEqual([0, 1, 0])
  // The delete lets the waiting one in.
  await moveToTrash(library, id)
  expect((await hits("new")).map((hit) => hit.id)).not.toContain(id)
  await restoreFromTrash(library, id)
  expect(await counts()).toEqual([0, 2, 0])
})

test("a pasted page of text is a query like any other", async () => {
  const words = Array.from({ length: 3000 }, (_, index) => `w${index}`).join(" ")
  const unbroken = "長*".repeat(30_000)
  await putItems(library, { title: "words", text: words }, { title: "unbroken", text: unbroken })
  expect(await titles(words)).toEqual(["words"])
  expect(await titles(`${words} absent`)).toEqual([])
  expect(await titles(unbroken)).toEqual(["unbroken"])
  expect(await titles(`${unbroken}い`)).toEqual([])
})

test("all pages answer the same query while a kana is half typed", async () => {
  await putTitled(...Array(30).fill("かfe"), ...Array(40).fill("かき"))
  expect(await titles("かf")).toEqual(Array(30).fill("かfe"))
  expect(await titles("かk")).toHaveLength(70)
})

test("the pages hold exactly the items with every word and the tag, newest first", async () => {
  const items = (await seedLibrary(library, { count: 400, seed: 5 })).reverse()
  const textOf = ({ title, fetchedTitle, sharedTitle, memo, siteName, text, url, gift, tagIds }) =>
    [title, fetchedTitle, sharedTitle, memo, siteName, text, url]
      .concat(tagIds.includes("want-to-give") ? gift?.recipientNickname : "")
      .join(" ")
  const folded = items.map((item) => foldForSearch(textOf(item)))
  const words = fc
    .tuple(fc.constantFrom(...items), fc.nat(40), fc.integer({ min: 1, max: 4 }))
    .map(([item, from, length]) => [...textOf(item)].slice(from, from + length).join(""))
  const tags = fc.constantFrom(null, null, "want-to-eat", "want-to-give")
  const property = fc.asyncProperty(
    fc.array(words, { maxLength: 2 }),
    tags,
    async (typed, tagId) => {
      const wanted = foldForSearch(typed.join(" ")).split(/\s+/).filter(Boolean)
      fc.pre(wanted.length > 0 || tagId !== null)
      const expected = items.filter(
        ({ tagIds }, index) =>
          wanted.every((word) => folded[index].includes(word)) &&
          (!tagId || tagIds.includes(tagId)),
      )
      const found = await hits(`${typed.join(" ")} `, tagId)
      expect(found.map(({ id }) => id)).toEqual(expected.map(({ id }) => id))
    },
  )
  await fc.assert(property, { seed: 5, numRuns: 200 })
})
