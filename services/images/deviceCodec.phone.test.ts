import { randomUUID } from "node:crypto"
import { readdirSync } from "node:fs"
import { phone, phoneFolders, wipePhone } from "@/testing/phone/phoneState"
import { drawTallScreenshot, fileUriOf, photoUri } from "@/testing/photos"
import { openDeviceFiles } from "../files/deviceFiles"
import { deviceCodec } from "./deviceCodec"
import { testImageCodec } from "./imageCodec.contract"
import { storePhoto } from "./storePictures"

const uriOf = (bytes: Uint8Array) => fileUriOf(bytes, phoneFolders.appGroup)
const openDarkroom = async () => ({
  ...(await openDeviceFiles()),
  codec: deviceCodec,
  newId: randomUUID,
})

beforeEach(wipePhone)

afterEach(() => {
  expect(phone.heldImages.size).toBe(0)
  const cached = readdirSync(phoneFolders.cache, { recursive: true, withFileTypes: true })
  expect(cached.filter((entry) => entry.isFile())).toHaveLength(0)
})

testImageCodec(() => ({ codec: deviceCodec, uriOf }))

test("a tall screenshot is stored as pages with thumbnails", async () => {
  const darkroom = await openDarkroom()
  const pages = await storePhoto(darkroom, await uriOf(await drawTallScreenshot(4000)), "images/1")
  expect(pages).toMatchObject([{ width: 1170 }, { width: 1170 }])
  expect(await darkroom.files.list("images/1")).toHaveLength(4)
})

test("a full disk throws, and leaves no picture that was cut short", async () => {
  const darkroom = await openDarkroom()
  const uri = await photoUri(phoneFolders.appGroup)
  phone.isDiskFull = true
  await expect(storePhoto(darkroom, uri, "images/1")).rejects.toThrow(/incomplete|No space/)
  expect(await darkroom.files.list("images/1")).toEqual([])
})
