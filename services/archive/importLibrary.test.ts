import { daysAfter } from "@/domain/age"
import { librariesFor, numberedId, numberedItem, sampleItems } from "@/testing/sampleArchive"
import {
  contentsOf,
  exportZip,
  idleArchiver,
  importZip,
  rezipped,
  storeItems,
} from "@/testing/testArchives"
import { allItems } from "@/testing/testLibrary"
import { readSettings } from "../db/settingsTable"
import { readTags } from "../db/tagTable"
import { setProOwned } from "../items/freeLimit"
import { moveToTrash } from "../items/trash"
import { moveTag, saveTag } from "../tags/editTags"
import { importLibrary } from "./importLibrary"

const open = librariesFor(afterEach)
const zipOf = async (items) => (await exportZip(await open(items))).zip
const range = (first, last, change) =>
  Array.from({ length: last - first + 1 }, (_, index) => numberedItem(first + index, change))
const heldNumbers = async ({ library }) =>
  (await allItems(library))
    .filter((item) => item.heldAt !== null)
    .sort((a, b) => a.heldAt - b.heldAt)
    .map((item) => Number(item.id.slice(-12)))

test("opens the picker before it first waits, and takes a cancel", async () => {
  const { library } = await open()
  const pick = vi.fn(async () => null)
  const outcome = importLibrary(library, { ...idleArchiver, pick }, () => {})
  expect(pick).toHaveBeenCalledOnce()
  expect(await outcome).toEqual({ status: "cancelled" })
})

test("leaves an item that is here as it is, also in the trash", async () => {
  const here = await open(sampleItems().map((item) => ({ ...item, memo: "edited here" })))
  await moveToTrash(here.library, numberedId(1))
  const before = await contentsOf(here)

  const outcome = await importZip(here, await zipOf([...sampleItems(), numberedItem(4)]))
  expect(outcome).toMatchObject({ added: 1, skipped: 3 })
  expect(await contentsOf(here)).toEqual({ ...before, items: [...before.items, numberedItem(4)] })
})

test("two imports at once add each item once", async () => {
  const [old, here] = [await open(sampleItems()), await open()]
  const { zip } = await exportZip(old)
  const outcomes = await Promise.all([importZip(here, zip), importZip(here, zip)])
  expect(outcomes.map(({ added }) => added).sort()).toEqual([0, 3])
  expect(await contentsOf(here)).toEqual(await contentsOf(old))
})

describe("without Pro", () => {
  test("the newest fill the free slots, and Pro does not come along", async () => {
    const old = await open(range(1, 6))
    await setProOwned(old.library, true)
    const here = await open(range(101, 107))

    const outcome = await importZip(here, (await exportZip(old)).zip)
    expect(outcome).toMatchObject({ added: 3, waiting: 3 })
    expect(await heldNumbers(here)).toEqual([1, 2, 3])
    expect((await here.library.db.read(readSettings)).proOwned).toBe(false)
  })

  test("a share that waits here keeps its place and is not counted", async () => {
    const here = await open([...range(101, 110), numberedItem(111, { heldAt: 5 })])
    expect(await importZip(here, await zipOf(range(1, 2)))).toMatchObject({ added: 0, waiting: 2 })
    expect(await heldNumbers(here)).toEqual([111, 1, 2])
  })

  test("archived waiting shares take what slots the listed items leave", async () => {
    const held = [11, 12].map((number) => numberedItem(number, { heldAt: number }))
    const here = await open()
    const outcome = await importZip(here, await zipOf([...range(1, 9), ...held]))
    expect(outcome).toMatchObject({ added: 10, waiting: 1 })
    expect(await heldNumbers(here)).toEqual([12])
  })

  test("the trash takes no slot, and what is past 30 days stays gone", async () => {
    const here = await open(range(101, 110))
    const recent = numberedItem(1, { deletedAt: daysAfter(here.clock.now, -30) + 1 })
    const expired = numberedItem(2, { deletedAt: daysAfter(here.clock.now, -30) })

    const outcome = await importZip(here, await zipOf([recent, expired]))
    expect(outcome).toMatchObject({ added: 1, skipped: 0, waiting: 0 })
    expect(await allItems(here.library)).toEqual([recent, ...range(101, 110)])
  })
})

describe("tags", () => {
  async function withTags(...drafts) {
    const made = await open()
    await setProOwned(made.library, true)
    for (const [id, name, icon] of drafts) {
      await saveTag(made.library, { id, name, icon }, (tag) => tag.name ?? tag.id)
    }
    return made
  }
  const tagsOf = async ({ library }) =>
    (await library.db.read(readTags)).map(({ id, name, icon }) => `${name ?? id} ${icon}`)

  test("edits made here win, and what is untouched here follows the archive", async () => {
    const old = await withTags(
      ["want-to-go", "Trips", "airplane"],
      ["want-to-eat", "Food", "cafe"],
      ["want-to-read", "Mine", "book"],
      [null, "Pets", "paw"],
    )
    await moveTag(old.library, "want-to-buy", 0)
    const here = await withTags(["want-to-go", "Places", "location"], [null, "Mine", "star"])
    await moveTag(here.library, "want-to-watch", 0)
    await importZip(here, (await exportZip(old)).zip)

    expect(await tagsOf(here)).toEqual([
      "want-to-watch film",
      "Places airplane",
      "Food cafe",
      "want-to-give gift",
      "want-to-buy cart",
      "want-to-read book",
      "Mine star",
      "Pets paw",
    ])
  })

  test("a tag made on both phones under one name becomes one", async () => {
    const [old, here] = [
      await withTags([null, "ほん", "book"]),
      await withTags([null, "ホン", "star"]),
    ]
    const ownId = async ({ library }) => (await library.db.read(readTags)).at(-1).id
    const marked = (tagId) =>
      numberedItem(1, { tagIds: [tagId], doneMarks: [{ tagId, doneAt: 7 }] })
    await storeItems(old.library, [marked(await ownId(old))])
    const before = await tagsOf(here)
    await importZip(here, (await exportZip(old)).zip)

    expect(await tagsOf(here)).toEqual(before)
    expect(await allItems(here.library)).toEqual([marked(await ownId(here))])
  })
})

describe("a picture's files", () => {
  const [FULL, THUMBNAIL] = ["", "-thumbnail"].map((end) => `images/${numberedId(1)}-1${end}.jpg`)

  async function importWithout(...names) {
    const [old, here] = [await open(sampleItems()), await open()]
    const zip = rezipped((await exportZip(old)).zip, (contents) =>
      Object.fromEntries(Object.entries(contents).filter(([name]) => !names.includes(name))),
    )
    const { added, missingImages } = await importZip(here, zip)
    expect(added).toBe(3)
    // What is left must move on to the next phone too.
    const next = await open()
    await importZip(next, (await exportZip(here)).zip)
    expect(await contentsOf(next)).toEqual(await contentsOf(here))
    const imagesOf = async (each) => (await contentsOf(each)).items[0].images
    return { missingImages, before: await imagesOf(old), after: await imagesOf(here) }
  }

  test("without its thumbnail, the image stands in", async () => {
    const { missingImages, before, after } = await importWithout(THUMBNAIL)
    expect(missingImages).toBe(0)
    expect(after).toEqual([{ ...before[0], thumbnailPath: before[0].filePath }, before[1]])
  })

  test("without its image, the thumbnail and the read text are kept", async () => {
    const { missingImages, before, after } = await importWithout(FULL)
    expect(missingImages).toBe(1)
    expect(after).toEqual([{ ...before[0], filePath: before[0].thumbnailPath }, before[1]])
  })

  test("without both, only that picture is lost", async () => {
    const { missingImages, before, after } = await importWithout(FULL, THUMBNAIL)
    expect([missingImages, after]).toEqual([1, [before[1]]])
  })
})
