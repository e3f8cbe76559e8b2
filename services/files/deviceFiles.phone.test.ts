import { readFileSync } from "node:fs"
import { join } from "node:path"
import { isAndroid, phone, phoneFolders, wipePhone } from "@/testing/phone/phoneState"
import { openDeviceFiles } from "./deviceFiles"
import { testFileStore } from "./fileStore.contract"

const sharesFolder = join(isAndroid ? phoneFolders.documents : phoneFolders.appGroup, "shares")

beforeEach(wipePhone)

describe("the app's files", () => testFileStore(async () => (await openDeviceFiles()).files))

test("shares lie where the platform's receiver writes them", async () => {
  const { files, shareFiles } = await openDeviceFiles()
  await shareFiles.write("inbox/1/0.img", "photo")
  expect(readFileSync(join(sharesFolder, "inbox/1/0.img"), "utf8")).toBe("photo")

  await files.copyIn(await shareFiles.uri("inbox/1/0.img"), "images/0.jpg")
  expect(readFileSync(join(phoneFolders.documents, "images/0.jpg"), "utf8")).toBe("photo")
})

test("iOS keeps the document folder and the shares out of backups", async () => {
  await openDeviceFiles()
  const folders = [`${phoneFolders.documents}/`, `${sharesFolder}/`]
  expect(phone.excludedFromBackup).toEqual(isAndroid ? [] : folders)
})

test("a write to a full disk rejects", async () => {
  const { files } = await openDeviceFiles()
  phone.isDiskFull = true
  await expect(files.write("images/0.jpg", new Uint8Array(100))).rejects.toThrow()
  await expect(files.write("scratch/manifest.json", "{}")).rejects.toThrow()
})
