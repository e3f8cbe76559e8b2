import { createCannedEngine, saveImages } from "@/testing/ocrLibrary"
import { allItems, openTestLibrary } from "@/testing/testLibrary"
import { editItem } from "../items/editItem"
import { setProOwned } from "../items/freeLimit"
import { deleteForever, moveToTrash, restoreFromTrash } from "../items/trash"
import { searchItems } from "../search/searchItems"
import { createOcrQueue } from "./ocrQueue"

let opened, library, engine, queue
async function launch(options) {
  opened = await openTestLibrary(options)
  library = opened.library
  engine = createCannedEngine()
  queue = createOcrQueue(library, engine)
}
async function relaunch(options) {
  await library.db.close()
  await launch({ root: opened.root, ...options })
}
beforeEach(async () => {
  await launch()
  await setProOwned(library, true)
})
afterEach(() => opened.dispose())

function readAll() {
  queue.wake()
  return queue.idle()
}
function startHeldRead() {
  const began = engine.holdNext()
  queue.wake()
  return began
}
const images = async () =>
  (await allItems(library)).flatMap((item) => item.images.map((i) => [i.ocrState, i.ocrText]))

test("reads one image at a time, newest item first, and skips trashed and held ones", async () => {
  await saveImages(library, "old", { listedAt: 1 })
  await saveImages(library, "new", { listedAt: 2, count: 2 })
  await saveImages(library, "trashed", { listedAt: 3, deletedAt: 3 })
  await saveImages(library, "held", { listedAt: 4, heldAt: 4 })
  const first = await startHeldRead()
  queue.wake()
  await saveImages(library, "newest", { listedAt: 5 })
  expect(engine.seen).toEqual(["new0"])
  first.resolve("")
  await queue.idle()
  expect(engine.seen).toEqual(["new0", "newest0", "new1", "old0"])

  await restoreFromTrash(library, "trashed")
  await readAll()
  expect(engine.seen.slice(4)).toEqual(["trashed0"])
})

test("what it read is found by search, whatever spaces the engine added", async () => {
  await saveImages(library, "a")
  engine.answer = () => "Kyoto\0\n京 都 の カ フェ"
  await readAll()
  for (const query of ["kyoto", "京都のかふぇ"]) {
    const { entries } = await searchItems(library, { query })
    expect(entries).toMatchObject([{ id: "a", matchedFields: ["ocr"] }])
  }
})

test("never runs without Pro, and takes in older images once it is bought", async () => {
  await setProOwned(library, false)
  await saveImages(library, "a")
  await queue.reread("a")
  await readAll()
  expect([engine.seen, await images()]).toEqual([[], [["none", null]]])
  await setProOwned(library, true)
  await readAll()
  expect(await images()).toEqual([["done", "text of a0"]])
})

test.each([
  ["a refund", () => setProOwned(library, false)],
  ["a pause", () => queue.pause()],
])("%s stops it before the next image", async (_, stop) => {
  await saveImages(library, "a", { count: 2 })
  const read = await startHeldRead()
  await stop()
  read.resolve("kept")
  await queue.idle()
  expect(await images()).toEqual([
    ["done", "kept"],
    ["none", null],
  ])
})

test("a read that breaks off in the background is tried again", async () => {
  await saveImages(library, "a")
  for (let time = 0; time < 3; time++) {
    const read = await startHeldRead()
    queue.pause()
    read.reject(new Error("suspended"))
    await queue.idle()
  }
  await readAll()
  expect(await images()).toEqual([["done", "text of a0"]])
})

test("an edit or a deletion during the read stands", async () => {
  await saveImages(library, "a")
  const read = await startHeldRead()
  await editItem(library, "a", (item) => ({ ...item, memo: "typed" }))
  await moveToTrash(library, "a")
  const [edited] = await allItems(library)
  opened.clock.now += 1000
  read.resolve("read")
  await queue.idle()
  const image = { ...edited.images[0], ocrState: "done", ocrText: "read" }
  expect(await allItems(library)).toEqual([{ ...edited, images: [image] }])
})

test("an item deleted for good during the read does not come back", async () => {
  await saveImages(library, "a")
  const read = await startHeldRead()
  await moveToTrash(library, "a")
  await deleteForever(library, "a")
  read.resolve("read")
  await queue.idle()
  expect(await allItems(library)).toEqual([])
})

test("a failure is marked, holds up nothing, and waits for Re-read", async () => {
  await saveImages(library, "a", { count: 2 })
  ;(await startHeldRead()).reject(new Error("unreadable"))
  await readAll()
  expect(await images()).toEqual([
    ["failed", null],
    ["done", "text of a1"],
  ])
  await queue.reread("a")
  await queue.idle()
  expect(await images()).toEqual([
    ["done", "text of a0"],
    ["done", "text of a1"],
  ])
})

test("Re-read goes before a backlog, and keeps the old text if it fails", async () => {
  await saveImages(library, "a", { listedAt: 1 })
  await readAll()
  await saveImages(library, "b", { listedAt: 2 })
  const began = engine.holdNext()
  await queue.reread("a")
  const read = await began
  expect([engine.seen, (await images())[0]]).toEqual([
    ["a0", "a0"],
    ["queued", "text of a0"],
  ])
  read.reject(new Error("unreadable"))
  await queue.idle()
  expect((await images())[0]).toEqual(["failed", "text of a0"])
})

test("resumes with the image that it was reading when the app closed", async () => {
  await saveImages(library, "a", { count: 2 })
  await startHeldRead()
  await relaunch()
  await readAll()
  expect(engine.seen).toEqual(["a0", "a1"])
})

test("an image that kills the app twice is marked failed, until Re-read", async () => {
  await saveImages(library, "a", { count: 2 })
  for (let crash = 0; crash < 2; crash++) {
    await startHeldRead()
    await relaunch()
  }
  await readAll()
  expect([engine.seen, (await images())[0]]).toEqual([["a1"], ["failed", null]])
  await queue.reread("a")
  await queue.idle()
  expect((await images())[0]).toEqual(["done", "text of a0"])
})

test("a full disk stops it, and the next wake goes on", async () => {
  await saveImages(library, "a")
  let isFull = false
  const wrapConnection = (sql) => ({
    ...sql,
    run: (...args) => (isFull ? Promise.reject(new Error("full")) : sql.run(...args)),
  })
  await relaunch({ wrapConnection })
  const read = await startHeldRead()
  isFull = true
  read.resolve("lost")
  await queue.idle()
  isFull = false
  await readAll()
  expect(await images()).toEqual([["done", "text of a0"]])
})

test("comes to rest when every change wakes it, its own included", async () => {
  library.db.onChange(queue.wake)
  await saveImages(library, "a", { count: 3 })
  await queue.idle()
  const writes = vi.spyOn(library.db, "write")
  await queue.idle()
  expect(engine.seen).toEqual(["a0", "a1", "a2"])
  expect(writes.mock.calls.length).toBeLessThanOrEqual(1)
})

test("finds the next image by index, with no sorting", async () => {
  const queries = []
  const wrapConnection = (sql) => ({
    ...sql,
    all: (query, params) => (queries.push(query), sql.all(query, params)),
  })
  await relaunch({ wrapConnection })
  await readAll()
  const query = queries.find((each) => each.includes("ocr_line"))
  const plan = await library.db.read((sql) => sql.all(`EXPLAIN QUERY PLAN ${query}`))
  const steps = plan.map((step) => step.detail).join("\n")
  expect(steps).toContain("INDEX ocr_line_order")
  expect(steps).not.toMatch(/SCAN (images|items)|TEMP B-TREE|AUTOMATIC/)
})
