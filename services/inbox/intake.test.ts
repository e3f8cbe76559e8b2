import { cpSync, truncateSync } from "node:fs"
import { join } from "node:path"
import { MAX_PHOTO_BYTES } from "@/config/limits"
import { withDone, withTag } from "@/domain/tags"
import { filesUnder, libraryForTest, pathsOwnedBy, storedItem } from "@/testing/libraryForTest"
import { bandsOf, fileUriOf, photoUri } from "@/testing/photos"
import { allItems, share } from "@/testing/testLibrary"
import { writeSettings } from "../db/settingsTable"
import { changeItems } from "../db/writeItems"
import { editItem } from "../items/editItem"
import { listItems } from "../items/listItems"
import { deleteForever, moveToTrash } from "../items/trash"
import { tidyAtLaunch } from "../tidyAtLaunch"
import { countSetAside, discardSetAside, withdrawEnvelope, writeEnvelope } from "./inboxFolders"
import { takeInShares } from "./intake"

const url = "https://example.com/mug"
let library, clock, root, shareRoot

function deliver(text, photos) {
  clock.now++
  return writeEnvelope(library, { urls: [], texts: [text], title: null }, photos)
}
const texts = async () => (await allItems(library)).map(({ text }) => text)

beforeEach(async () => {
  ;({ library, clock, root, shareRoot } = await libraryForTest())
})

test("a share becomes an item with the envelope's id and time, and the inbox is emptied", async () => {
  const id = await deliver(`Look ${url}`)
  const createdAt = clock.now
  clock.now += 5000
  expect(await takeInShares(library)).toEqual({ photosLeftOut: 0, stalled: 0 })
  expect(await allItems(library)).toMatchObject([
    { id, createdAt, url, text: "Look", previewState: "pending" },
  ])
  expect(await library.shareFiles.list("inbox")).toEqual([])
})

test("with previews off, a link waits for no fetch", async () => {
  await library.db.write((sql) => writeSettings(sql, { linkPreview: false }))
  expect(await storedItem(library, await share(library, { urls: [url] }))).toMatchObject({
    previewState: "off",
  })
})

test("the oldest shares get the free slots, across commits", async () => {
  for (let index = 0; index < 130; index++) {
    await deliver(`note ${index}`, index === 4 ? [await photoUri(root)] : [])
  }
  await takeInShares(library)
  const isActive = (await allItems(library)).map(({ heldAt }) => heldAt === null)
  expect(isActive).toEqual([...Array(10).fill(true), ...Array(120).fill(false)])
})

test("photos keep their order, and a bad, missing or oversized one costs only itself", async () => {
  const good = (colour) => photoUri(root, { bands: [colour] })
  const photos = [
    good("green"),
    fileUriOf("no image", root),
    good("red"),
    good("red"),
    good("blue"),
  ]
  const id = await deliver("", await Promise.all(photos))
  await library.shareFiles.remove(`inbox/${id}/2.img`)
  truncateSync(join(shareRoot, "inbox", id, "3.img"), MAX_PHOTO_BYTES + 1)
  const progress = []
  const report = await takeInShares(library, (step) =>
    progress.push(`${step.photosDone}/${step.photosInAll}`),
  )

  const item = await storedItem(library, id)
  const colours = item.images.map(async ({ filePath }) =>
    bandsOf(await library.files.readBytes(filePath), 1),
  )
  expect(await Promise.all(colours)).toEqual([["green"], ["blue"]])
  expect([report.photosLeftOut, progress.join()]).toEqual([3, "0/5,1/5,2/5,3/5,4/5,5/5"])
  expect(filesUnder(join(root, "files"))).toEqual(pathsOwnedBy([item]))
})

test("the list can be read while photos are being taken in", async () => {
  await deliver("first")
  await deliver("photos", [await photoUri(root), await photoUri(root)])
  const pages = []
  await takeInShares(library, () => pages.push(listItems(library, { shelf: "active" })))
  expect((await pages[1]).entries).toMatchObject([{ text: "first" }])
})

test("a share that the database refuses holds up none of those in its commit", async () => {
  await library.db.write((sql) =>
    sql.run(`CREATE TRIGGER refuse BEFORE INSERT ON items WHEN new.text = 'b'
             BEGIN SELECT raise(ABORT, 'refused'); END`),
  )
  for (const text of ["a", "b", "c"]) await deliver(text)
  expect([(await takeInShares(library)).stalled, await texts()]).toEqual([1, ["a", "c"]])
  await library.db.write((sql) => sql.run("DROP TRIGGER refuse"))
  expect([(await takeInShares(library)).stalled, await texts()]).toEqual([0, ["a", "b", "c"]])
})

test("an envelope delivered again does not bring back what the user deleted", async () => {
  const id = await deliver("once")
  cpSync(join(shareRoot, "inbox"), join(root, "copy"), { recursive: true })
  await takeInShares(library)
  await moveToTrash(library, id)
  await deleteForever(library, id)
  cpSync(join(root, "copy"), join(shareRoot, "inbox"), { recursive: true })
  await takeInShares(library)
  expect([await texts(), filesUnder(shareRoot)]).toEqual([[], []])
})

describe("a share that cannot be read", () => {
  test("is kept aside whole, and taken in at a later launch if it can be read by then", async () => {
    const id = await deliver("late")
    const unreadable = { ...library.shareFiles, readText: () => Promise.reject(new Error("EIO")) }
    await library.shareFiles.write("inbox/.DS_Store", "")
    await takeInShares({ ...library, shareFiles: unreadable })
    expect(await countSetAside(library)).toBe(1)
    await tidyAtLaunch(library)
    await takeInShares(library)
    expect([await countSetAside(library), await allItems(library)]).toMatchObject([0, [{ id }]])
  })

  test("stays aside until it is withdrawn or discarded", async () => {
    const bad = await fileUriOf("no image", root)
    const ids = [await deliver("", [bad]), await deliver("", [bad])]
    await takeInShares(library)
    expect([await countSetAside(library), await texts()]).toEqual([2, []])
    await withdrawEnvelope(library, ids[0])
    expect(await countSetAside(library)).toBe(1)
    await discardSetAside(library)
    expect(filesUnder(shareRoot)).toEqual([])
  })
})

describe("the same link again", () => {
  test("moves its item to the top, and keeps its age, memo, tags and marks", async () => {
    const id = await share(library, { texts: [`First ${url}`] })
    await editItem(library, id, (item) =>
      withDone(withTag({ ...item, memo: "blue" }, "want-to-buy", true), "want-to-buy", 1),
    )
    const before = await storedItem(library, id)
    await deliver("between")
    await deliver("Second http://www.example.com/mug/?utm_source=x")
    await takeInShares(library)
    const moved = { text: "First\nSecond", listedAt: clock.now, updatedAt: clock.now }
    expect(await storedItem(library, id)).toEqual({ ...before, ...moved })
    expect((await listItems(library, { shelf: "active" })).entries).toMatchObject([
      { id },
      { text: "between" },
    ])
  })

  test("uses no slot, also within one intake and while it waits", async () => {
    for (const path of [0, 0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 10]) await deliver(`${url}/${path}`)
    await takeInShares(library)
    for (const path of [0, 10]) await share(library, { urls: [`${url}/${path}`] })
    const items = await allItems(library)
    expect(items).toHaveLength(11)
    expect(items.filter(({ heldAt }) => heldAt !== null)).toMatchObject([{ url: `${url}/10` }])
  })

  test.each([
    ["failed", "pending"],
    ["ok", "ok"],
  ])("makes a preview that was %s %s", async (previewState, after) => {
    const id = await share(library, { urls: [url] })
    await library.db.write((sql) => changeItems(sql, [id], (item) => ({ ...item, previewState })))
    await share(library, { urls: [url] })
    expect(await allItems(library)).toMatchObject([{ previewState: after }])
  })

  test("makes a new item when the first is in the trash, or when it comes with photos", async () => {
    await moveToTrash(library, await share(library, { urls: [url] }))
    await share(library, { urls: [url] })
    await share(library, { urls: [url] }, [await photoUri(root)])
    expect(await allItems(library)).toHaveLength(3)
  })
})
