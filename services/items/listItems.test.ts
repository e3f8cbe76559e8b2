import { allPages, libraryForTest, putItems } from "@/testing/libraryForTest"
import { seedLibrary } from "@/testing/seedLibrary"
import { allItems } from "@/testing/testLibrary"
import { listItems } from "./listItems"
import { moveToTrash } from "./trash"

test.each([
  ["active", null],
  ["active", "want-to-eat"],
  ["trash", null],
  ["trash", "want-to-eat"],
  ["held", null],
])(
  "the pages of %s (tag: %s) hold each item once, in order, even with equal times",
  async (shelf, tagId) => {
    const { library } = await libraryForTest()
    const drafts = Array.from({ length: 270 }, (_, index) => ({
      listedAt: index % 4,
      deletedAt: index % 3 === 1 ? index % 5 : null,
      heldAt: index % 3 === 2 ? index % 7 : null,
      tagIds: index % 2 ? ["want-to-eat", "want-to-go"] : ["want-to-go"],
    }))
    await putItems(library, ...drafts)
    const timeOf = ({ listedAt, deletedAt, heldAt }) =>
      ({
        active: (deletedAt ?? heldAt) === null ? listedAt : null,
        trash: deletedAt,
        held: heldAt,
      })[shelf]
    const oldestFirst = (await allItems(library))
      .filter((item) => timeOf(item) !== null && (!tagId || item.tagIds.includes(tagId)))
      .map((item) => `${timeOf(item)} ${item.id}`)
      .sort()
      .map((line) => line.slice(2))

    const listed = await allPages((after) => listItems(library, { shelf, tagId, after }))
    expect(listed).toHaveLength(tagId ? 45 : 90)
    expect(listed.map(({ id }) => id)).toEqual(
      shelf === "held" ? oldestFirst : oldestFirst.reverse(),
    )
  },
)

test("a save and a delete between two pages neither repeat nor skip an item", async () => {
  const { library } = await libraryForTest()
  const items = await seedLibrary(library, { count: 40, seed: 1 })
  const first = await listItems(library, { shelf: "active" })
  await putItems(library, { text: "new" }, { text: "newer" })
  await moveToTrash(library, first.next.id)
  const second = await listItems(library, { shelf: "active", after: first.next })
  expect([...first.entries, ...second.entries].map(({ id }) => id)).toEqual(
    items.map(({ id }) => id).reverse(),
  )
  expect(second.next).toBeNull()
})

test("a row has its own first photo, its marks and no more than the start of a long text", async () => {
  const { library } = await libraryForTest()
  const picture = (name) => ({
    filePath: name,
    thumbnailPath: `${name}-thumb`,
    width: 1,
    height: 1,
  })
  await putItems(library, {
    text: "😍".repeat(5000),
    previewImage: picture("cover"),
    images: ["z", "a"].map((id) => ({ ...picture(id), id, ocrText: null, ocrState: "none" })),
    tagIds: ["want-to-give", "want-to-go"],
    doneMarks: [{ tagId: "want-to-go", doneAt: 1 }],
    gift: { recipientNickname: "Mom", budgetMemo: "" },
  })
  expect((await listItems(library, { shelf: "active" })).entries).toMatchObject([
    {
      text: "😍".repeat(600),
      thumbnailUri: await library.files.uri("z-thumb"),
      imageCount: 2,
      tagIds: ["want-to-give", "want-to-go"],
      doneTagIds: ["want-to-go"],
      recipientNickname: "Mom",
    },
  ])
})
