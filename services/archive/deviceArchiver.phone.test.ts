import { user } from "@/testing/phone/archiveModules"
import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { phone, phoneFolders, wipePhone } from "@/testing/phone/phoneState"
import { librariesFor, sampleItems } from "@/testing/sampleArchive"
import { contentsOf, exportZip, importZip, rezipped, storeItems } from "@/testing/testArchives"
import { openDeviceFiles } from "../files/deviceFiles"
import { deviceArchiver } from "./deviceArchiver"
import { exportLibrary } from "./exportLibrary"
import { importLibrary } from "./importLibrary"
import { zipperContract } from "./zipper.contract"

const openInBrowser = librariesFor(afterEach)
const openFiles = async () => (await openDeviceFiles()).files

async function openOnPhone() {
  const { library } = await openInBrowser()
  return { library: { ...library, files: await openFiles() } }
}

async function importOnPhone({ library }, zip) {
  user.picks = join(phoneFolders.appGroup, "My 100% 保存.zip")
  writeFileSync(user.picks, zip)
  const outcome = await importLibrary(library, deviceArchiver, () => {})
  expect(readFileSync(user.picks).equals(Buffer.from(zip))).toBe(true)
  expect(readdirSync(phoneFolders.cache)).toEqual([])
  return outcome
}

beforeEach(wipePhone)

zipperContract(deviceArchiver, openFiles)

test("a phone's export stays for the receiving app, and opens in the browser", async () => {
  const [old, fresh] = [await openOnPhone(), await openInBrowser()]
  await storeItems(old.library, sampleItems())
  const before = await contentsOf(old)
  await exportLibrary(old.library, deviceArchiver, () => {})

  expect(user.shared).toEqual([expect.stringMatching(/\/Saved-2027-01-0\d\.zip$/)])
  expect(existsSync(join(phoneFolders.documents, "scratch/export/contents"))).toBe(false)
  await importZip(fresh, new Uint8Array(readFileSync(user.shared[0])))
  expect(await contentsOf(fresh)).toEqual(before)
})

test.each([
  ["as it is", (name) => name],
  ["zipped again on Windows", (name) => `保存 100%/${name}`.replaceAll("/", "\\")],
])("the browser's export opens on a phone %s", async (_, rename) => {
  const [old, fresh] = [await openInBrowser(sampleItems()), await openOnPhone()]
  const zip = rezipped((await exportZip(old)).zip, (contents) =>
    Object.fromEntries(Object.entries(contents).map(([name, bytes]) => [rename(name), bytes])),
  )
  expect(await importOnPhone(fresh, zip)).toMatchObject({ added: 3, missingImages: 0 })
  expect(await contentsOf(fresh)).toEqual(await contentsOf(old))
})

test.each([
  ["damagedZip", false],
  ["noSpace", true],
])("a refusal (%s) keeps the user's file and removes the copies", async (cause, isDiskFull) => {
  const here = await openOnPhone()
  phone.isDiskFull = isDiskFull
  expect(await importOnPhone(here, new Uint8Array(99))).toEqual({ status: "refused", cause })
  expect((await contentsOf(here)).strayFiles).toEqual([])
})

test("closing the picker cancels", async () => {
  user.picks = null
  expect(await deviceArchiver.pick()).toBeNull()
})
