import { strFromU8, unzipSync } from "fflate"
import { librariesFor, numberedId, numberedItem, sampleItems } from "@/testing/sampleArchive"
import { contentsOf, exportZip, idleArchiver, importZip } from "@/testing/testArchives"
import { readSettings } from "../db/settingsTable"
import { writeEnvelope } from "../inbox/inboxFolders"
import { setProOwned } from "../items/freeLimit"
import { tidyAtLaunch } from "../tidyAtLaunch"
import { exportLibrary } from "./exportLibrary"

vi.mock("@/config/limits", async (original) => ({
  ...(await original()),
  MAX_MANIFEST_BYTES: 30_000,
}))

const open = librariesFor(afterEach)
const lastExportAt = async ({ library }) => (await library.db.read(readSettings)).lastExportAt

test("packs the manifest and the items' pictures, and nothing else", async () => {
  const old = await open(sampleItems())
  await setProOwned(old.library, true)
  await old.library.files.write(`images/${numberedId(1)}/left-over.jpg`, "deleted")
  const contents = unzipSync((await exportZip(old)).zip)

  const stems = [`${numberedId(1)}-1`, `${numberedId(1)}-2`, `${numberedId(2)}-preview`]
  expect(Object.keys(contents).sort()).toEqual([
    ...stems.flatMap((stem) => [`images/${stem}-thumbnail.jpg`, `images/${stem}.jpg`]),
    "manifest.json",
  ])
  const manifest = JSON.parse(strFromU8(contents["manifest.json"]))
  expect(Object.keys(manifest)).toEqual(["format", "version", "exportedAt", "tags", "items"])
})

test("notes the date, shows progress to the end and leaves no temporary file", async () => {
  const old = await open(sampleItems())
  const before = await contentsOf(old)
  const seen = []
  await exportLibrary(old.library, idleArchiver, ({ fraction }) => seen.push(fraction))

  expect(await lastExportAt(old)).toBe(old.clock.now)
  expect(seen).toEqual([0, 0.1, 0.5, 0.99, 1])
  expect(await contentsOf(old)).toEqual(before)
})

test("two exports at once each hand over a whole file", async () => {
  const old = await open(sampleItems())
  for (const { zip } of await Promise.all([exportZip(old), exportZip(old)])) {
    expect(Object.keys(unzipSync(zip))).toHaveLength(7)
  }
})

test("takes in the inbox first", async () => {
  const old = await open()
  await writeEnvelope(old.library, { urls: ["https://example.com/"], texts: [], title: null })
  expect((await exportZip(old)).outcome).toEqual({ status: "exported", items: 1, missingImages: 0 })
})

test("keeps a zip that another app may be reading until the next export or launch", async () => {
  const old = await open(sampleItems())
  const sharing = { handOver: async () => "inUse" }
  old.clock.now = new Date(2027, 0, 6, 12).getTime()
  await exportZip(old, sharing)
  old.clock.now = new Date(2027, 0, 7, 12).getTime()
  await exportZip(old, sharing)
  expect((await contentsOf(old)).strayFiles).toEqual(["scratch/export/Saved-2027-01-07.zip"])

  await tidyAtLaunch(old.library)
  expect((await contentsOf(old)).strayFiles).toEqual([])
})

test("reports a lost image, and so does the import of that file", async () => {
  const old = await open(sampleItems())
  await old.library.files.remove(`images/${numberedId(2)}`)
  const { outcome, zip } = await exportZip(old)

  expect(outcome).toEqual({ status: "exported", items: 3, missingImages: 1 })
  expect(await importZip(await open(), zip)).toMatchObject({ added: 3, missingImages: 1 })
})

test.each([
  ["letters", "a".repeat(30_000)],
  ["three-byte characters", "あ".repeat(10_000)],
])("refuses a manifest of %s that import would refuse", async (_, memo) => {
  const old = await open([numberedItem(1, { memo })])
  const { outcome, zip } = await exportZip(old)

  expect(outcome).toEqual({ status: "refused", cause: "tooLarge" })
  expect([zip.length, await lastExportAt(old)]).toEqual([0, null])
  expect((await contentsOf(old)).strayFiles).toEqual([])
})

test.each([
  ["the copies", [0]],
  ["the zip", [Infinity, 0]],
])("refuses when there is no room for %s", async (_, free) => {
  const old = await open(sampleItems())
  const { outcome } = await exportZip(old, { freeBytes: async () => free.shift() })

  expect(outcome).toEqual({ status: "refused", cause: "noSpace" })
  expect((await contentsOf(old)).strayFiles).toEqual([])
})

test.each([
  ["a zip that was cut short", { zip: (files, _, path) => files.write(path, "PK") }],
  ["a share sheet that fails", { handOver: () => Promise.reject(new Error("No activity")) }],
])("%s is no export", async (_, changes) => {
  const old = await open(sampleItems())
  await expect(exportZip(old, changes)).rejects.toThrow()
  expect(await lastExportAt(old)).toBeNull()
  expect((await contentsOf(old)).strayFiles).toEqual([])
})
