import sharp from "sharp"
import { bandsOf, drawPhoto, drawTallScreenshot, fileUriOf, photoUri } from "@/testing/photos"
import { openTestLibrary, type TestLibrary } from "@/testing/testLibrary"
import type { Library } from "../library"
import type { ImageCodec } from "./imageCodec"
import { storeCover, storePhoto } from "./storePictures"

const FOLDER = "images/1"
const TALL = { width: 200, height: 2100 }

let opened: TestLibrary
let library: Library
let heldImages: number

async function sizeOf(path: string) {
  const { format, width, height } = await sharp(await library.files.readBytes(path)).metadata()
  return `${format} ${width}x${height}`
}

beforeEach(async () => {
  opened = await openTestLibrary()
  heldImages = 0
  const codec: ImageCodec = {
    async decode(uri, bounds) {
      const image = await opened.library.codec.decode(uri, bounds)
      if (image) heldImages++
      return image && { ...image, release: () => void heldImages-- }
    },
  }
  library = { ...opened.library, codec }
})

afterEach(async () => {
  await opened.dispose()
  expect(heldImages).toBe(0)
})

test("a photo becomes one upright JPEG and its thumbnail", async () => {
  const uri = await photoUri(opened.root, { width: 1800, height: 2400, fromCamera: true })
  const pictures = await storePhoto({ ...library, newId: () => "id" }, uri, FOLDER)
  const paths = { filePath: "images/1/id.jpg", thumbnailPath: "images/1/id-thumb.jpg" }
  expect(pictures).toEqual([{ ...paths, width: 1536, height: 2048 }])
  expect(await sizeOf(paths.filePath)).toBe("jpeg 1536x2048")
  expect(await sizeOf(paths.thumbnailPath)).toBe("jpeg 480x640")
})

test("a tall screenshot becomes pages at its full width, in order", async () => {
  const uri = await fileUriOf(await drawTallScreenshot(5400), opened.root)
  const pages = (await storePhoto(library, uri, FOLDER))!
  const colourOf = async (path: string) => bandsOf(await library.files.readBytes(path), 1)
  const colours = pages.flatMap((page) => [colourOf(page.filePath), colourOf(page.thumbnailPath)])
  expect((await Promise.all(colours)).join(" ")).toBe("red red green green blue blue")
  expect(await sizeOf(pages[2].filePath)).toBe("jpeg 1170x1843")
})

test("a cover is never cut", async () => {
  const cover = await storeCover(library, await photoUri(opened.root, TALL), FOLDER)
  expect(await sizeOf(cover!.filePath)).toBe("jpeg 195x2048")
  expect(await library.files.list(FOLDER)).toHaveLength(2)
})

test("a screenshot that is too large to hold in full is kept small", async () => {
  const codec: ImageCodec = {
    decode: async (uri, bounds) =>
      bounds.height > 2048 ? null : library.codec.decode(uri, bounds),
  }
  const uri = await photoUri(opened.root, TALL)
  expect(await storePhoto({ ...library, codec }, uri, FOLDER)).toMatchObject([{ height: 2048 }])
})

test.each([storePhoto, storeCover])("%o gives null for what is no image", async (store) => {
  const damaged = await fileUriOf((await drawPhoto()).subarray(0, 40), opened.root)
  expect(await store(library, damaged, FOLDER)).toBeNull()
  expect(await store(library, `${damaged}.absent`, FOLDER)).toBeNull()
  expect(await library.files.list("images")).toEqual([])
})

test.each([1, 2, 3, 6])("a disk that fills at write %i throws and leaves no file", async (last) => {
  let writes = 0
  const files: Library["files"] = {
    ...library.files,
    async write(path, content) {
      await library.files.write(path, content)
      if (++writes === last) throw new Error("Disk full")
    },
  }
  const uri = await photoUri(opened.root, TALL)
  await expect(storePhoto({ ...library, files }, uri, FOLDER)).rejects.toThrow("Disk full")
  expect(await library.files.list(FOLDER)).toEqual([])
})
