import { join } from "node:path"
import { daysAfter } from "@/domain/age"
import { everyFault, openFaultyLibrary } from "@/testing/faults"
import {
  filesUnder,
  libraryForTest,
  pathsOwnedBy,
  putItems,
  storedItem,
  unsynced,
} from "@/testing/libraryForTest"
import { allItems } from "@/testing/testLibrary"
import { tidyAtLaunch } from "../tidyAtLaunch"
import { deleteForever, emptyTrash, moveToTrash, restoreFromTrash } from "./trash"

async function putWithPhoto(library, id, deletedAt) {
  const paths = { filePath: `images/${id}/a.jpg`, thumbnailPath: `images/${id}/a-thumb.jpg` }
  for (const path of Object.values(paths)) await library.files.write(path, "pixels")
  await putItems(library, { id, deletedAt, previewImage: { ...paths, width: 1, height: 1 } })
}

/** The ids that are left, once it is checked that the files are exactly theirs. */
async function survivors({ library, root }) {
  const items = await allItems(library)
  expect(filesUnder(join(root, "files"))).toEqual(pathsOwnedBy(items))
  return items.map(({ id }) => id).sort()
}

test("a restored item is as it was, and deleting twice does not restart its 30 days", async () => {
  const { library, clock } = await libraryForTest({ now: 1000 })
  const [id] = await putItems(library, { memo: "kept", tagIds: ["want-to-go"] })
  const before = await storedItem(library, id)
  await moveToTrash(library, id)
  clock.now = 2000
  await moveToTrash(library, id)
  expect(await storedItem(library, id)).toEqual({ ...before, deletedAt: 1000 })
  expect(await restoreFromTrash(library, id)).toBe("restored")
  expect(await storedItem(library, id)).toEqual(before)
})

test("each way to purge takes its items and their files, and nothing else", async () => {
  const opened = await libraryForTest()
  const { library, clock } = opened
  const expiry = daysAfter(clock.now, -30)
  const deletedAts = { active: null, expired: expiry, nearly: expiry + 1, today: clock.now }
  for (const [id, at] of Object.entries(deletedAts)) await putWithPhoto(library, id, at)

  await tidyAtLaunch(library)
  expect(await survivors(opened)).toEqual(["active", "nearly", "today"])
  await deleteForever(library, "today")
  await deleteForever(library, "active")
  expect(await survivors(opened)).toEqual(["active", "nearly"])
  await emptyTrash(library)
  expect(await survivors(opened)).toEqual(["active"])
})

test("a folder that cannot be removed keeps no other, and goes at a later launch", async () => {
  const opened = await libraryForTest()
  const { library, root } = opened
  for (const id of ["a", "b"]) await putWithPhoto(library, id, library.now())
  const remove = (path) =>
    path === "images/a" ? Promise.reject(new Error("EBUSY")) : library.files.remove(path)
  await emptyTrash({ ...library, files: { ...library.files, remove } })
  expect(filesUnder(join(root, "files"))).toEqual(["images/a/a-thumb.jpg", "images/a/a.jpg"])
  await tidyAtLaunch(library)
  expect(await survivors(opened)).toEqual([])
})

test("emptying, stopped at any step, leaves neither a stray file nor an item without its files", async () => {
  async function emptyWith(fault) {
    const faulty = await openFaultyLibrary({ wrapConnection: unsynced })
    const { library, clock, root } = faulty
    for (const id of ["a", "b", "kept"])
      await putWithPhoto(library, id, id === "kept" ? null : clock.now)
    faulty.arm(fault)
    await emptyTrash(library).catch(() => undefined)
    await faulty.stop()

    const restarted = await libraryForTest({ root })
    await tidyAtLaunch(restarted.library)
    expect([["kept"], ["a", "b", "kept"]]).toContainEqual(await survivors(restarted))
    return faulty.steps()
  }
  const steps = await emptyWith(null)
  expect(steps).toEqual(["commit", "remove images/a", "remove images/b", "commit"])
  for (const fault of everyFault(steps.length)) await emptyWith(fault)
})
