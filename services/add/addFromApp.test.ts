import { MAX_PHOTO_BYTES } from "@/config/limits"
import { countSetAside, listInbox } from "@/services/inbox/inboxFolders"
import { takeInShares } from "@/services/inbox/intake"
import { libraryForTest, putItems } from "@/testing/libraryForTest"
import { fileUriOf, photoUri } from "@/testing/photos"
import { allItems } from "@/testing/testLibrary"
import { addPastedLink, addPhotos } from "./addFromApp"

async function setUp() {
  const { library, root } = await libraryForTest()
  const takeIn = () => takeInShares(library)
  const picked = (uri) => ({ uri, bytes: 1, isVideo: false })
  return {
    library,
    paste: (text) => addPastedLink(library, takeIn, text),
    pick: (photos) => addPhotos(library, takeIn, photos),
    good: picked(await photoUri(root)),
    bad: picked(await fileUriOf("not a photo", root)),
  }
}

test("a pasted link keeps its caption, and pasting it again opens the same item", async () => {
  const { library, paste } = await setUp()
  const first = await paste(" 抹茶パフェ\r\nhttps://example.com/p ")
  expect(await paste("https://example.com/p?utm_source=x")).toEqual(first)
  expect(await allItems(library)).toMatchObject([
    { id: first.itemId, url: "https://example.com/p", text: "抹茶パフェ" },
  ])
})

test("one bad photo is left out and counted", async () => {
  const { library, pick, good, bad } = await setUp()
  expect(await pick([good, bad, good])).toMatchObject({ status: "added", photosLeftOut: 1 })
  expect((await allItems(library))[0].images).toHaveLength(2)
})

test.each([
  ["noLink", ({ paste }) => paste("javascript:alert(1)")],
  ["textTooLong", ({ paste }) => paste(`https://example.com ${"あ".repeat(200_000)}`)],
  ["tooManyPhotos", ({ pick, good }) => pick(Array(101).fill(good))],
  ["photoTooLarge", ({ pick, good }) => pick([good, { ...good, bytes: MAX_PHOTO_BYTES + 1 }])],
  ["video", ({ pick, good }) => pick([{ ...good, isVideo: true }])],
  ["unreadablePhotos", ({ pick, bad }) => pick([bad])],
])("%s is refused and leaves nothing behind", async (cause, act) => {
  const tools = await setUp()
  expect(await act(tools)).toEqual({ status: "refused", cause })
  expect(await allItems(tools.library)).toEqual([])
  expect(await listInbox(tools.library.shareFiles)).toEqual([])
  expect(await countSetAside(tools.library)).toBe(0)
})

test("a free user with ten items is refused, and nothing is held", async () => {
  const { library, paste } = await setUp()
  await putItems(library, ...Array(10).fill({ text: "note" }))
  expect(await paste("https://example.com")).toEqual({ status: "refused", cause: "full" })
  expect(await allItems(library)).toHaveLength(10)
})
