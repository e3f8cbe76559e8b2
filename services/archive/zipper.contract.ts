import { strToU8, zipSync } from "fflate"
import type { FileStore } from "../files/fileStore"
import type { Zipper } from "./archiver"
import { fflateZipper } from "./fflateZipper"

const PHOTO = Uint8Array.from({ length: 3000 }, (_, index) => index * index)
const CONTENTS = { "manifest.json": strToU8('{"memo":"カフェ"}'), "images/a.jpg": PHOTO }
// Awkward wherever an address is taken for a path.
const FOLDER = "scratch/100% my 保存 %20"
const ZIP = `${FOLDER}/all.zip`

/** What export and import rely on. `openFiles` gives an empty store. */
export function zipperContract(zipper: Zipper, openFiles: () => Promise<FileStore>) {
  let files: FileStore
  beforeEach(async () => {
    files = await openFiles()
  })

  async function pack(writer: Zipper, onStep = () => {}) {
    for (const [name, bytes] of Object.entries(CONTENTS)) {
      await files.write(`${FOLDER}/in/${name}`, bytes)
    }
    await writer.zip(files, `${FOLDER}/in`, ZIP, onStep)
  }
  const unzip = (reader: Zipper, names: string[], onStep = () => {}) =>
    reader.unzip(files, ZIP, names, `${FOLDER}/out`, onStep)
  const unpacked = async (path: string) => [...(await files.readBytes(`${FOLDER}/out/${path}`))]

  test.each([
    ["itself", zipper, zipper],
    ["the browser, to it", fflateZipper, zipper],
    ["it, to the browser", zipper, fflateZipper],
  ])("files pass byte for byte from %s", async (_, writer, reader) => {
    await pack(writer)
    const sizes = (await reader.list(files, ZIP)).map(({ name, size }) => [name, size])
    expect(Object.fromEntries(sizes)).toMatchObject({ "manifest.json": 20, "images/a.jpg": 3000 })

    expect(await unzip(reader, ["manifest.json", "images"])).toBe("unpacked")
    for (const [name, bytes] of Object.entries(CONTENTS)) {
      expect(await unpacked(name)).toEqual([...bytes])
    }
  })

  test("unpacks only what is asked for", async () => {
    await files.write(ZIP, zipSync({ ...CONTENTS, "images-old/b.jpg": PHOTO }))
    await unzip(zipper, ["images"])
    expect(await files.list(`${FOLDER}/out`)).toEqual(["images"])
  })

  test("reports each job's progress to that job alone, up to its end", async () => {
    const [zipping, unzipping] = [[], []]
    await pack(zipper, (fraction) => zipping.push(fraction))
    const count = zipping.length
    await unzip(zipper, ["images"], (fraction) => unzipping.push(fraction))
    expect([zipping.at(-1), unzipping.at(-1), zipping.length]).toEqual([1, 1, count])
  })

  test.each(["My #1 [100%]|?/images/a.jpg", "保存\\images\\a.jpg", "./images/a.jpg"])(
    "tells where %s ends up",
    async (name) => {
      await files.write(ZIP, zipSync({ [name]: PHOTO }))
      const [entry] = await zipper.list(files, ZIP)
      await unzip(zipper, [name.replaceAll("\\", "/").replace("/a.jpg", "")])
      expect(await unpacked(entry.unpackedAs)).toEqual([...PHOTO])
    },
  )

  test.each([0, 10, 2000])("the first %d bytes of a zip are no zip", async (length) => {
    await files.write(ZIP, zipSync(CONTENTS, { level: 0 }).slice(0, length))
    expect(await zipper.list(files, ZIP)).toBeNull()
  })

  test("a changed byte is damage", async () => {
    const zip = zipSync(CONTENTS, { level: 0 })
    zip[1500] ^= 1
    await files.write(ZIP, zip)
    expect(await unzip(zipper, ["images"])).toBe("damaged")
  })
}
