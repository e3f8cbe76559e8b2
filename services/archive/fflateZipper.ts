import { crc32 } from "@exodus/bytes/crc.js"
import { unzipSync, zipSync, type UnzipFileInfo } from "fflate"
import { isFolderName, withSlashes, type ZipEntry } from "@/domain/archiveLayout"
import type { FileStore } from "../files/fileStore"
import type { Zipper } from "./archiver"
import { mapInSteps } from "./progress"
import { checksumsOf } from "./zipChecksums"

async function filesUnder(files: FileStore, path: string): Promise<string[]> {
  const names = await files.list(path)
  if (names.length === 0) return [path]
  return (await Promise.all(names.map((name) => filesUnder(files, `${path}/${name}`)))).flat()
}

/** Null when the zip cannot be read, or a chosen entry fails its checksum. */
function extract(
  zip: Uint8Array,
  isChosen: (entry: UnzipFileInfo) => boolean,
): [string, Uint8Array][] | null {
  const checksums = checksumsOf(zip)
  const expected = new Map<string, number>()
  function filter(entry: UnzipFileInfo): boolean {
    expected.set(entry.name, checksums.next().value)
    return isChosen(entry)
  }
  try {
    const contents = Object.entries(unzipSync(zip, { filter }))
    return contents.every(([name, bytes]) => crc32(bytes) === expected.get(name)) ? contents : null
  } catch {
    return null
  }
}

/** For the browser preview. It holds the whole zip in memory. */
export const fflateZipper: Zipper = {
  async zip(files, folder, zipPath, onStep) {
    const contents = await mapInSteps(await filesUnder(files, folder), onStep, async (path) => {
      return [path.slice(folder.length + 1), await files.readBytes(path)] as const
    })
    await files.write(zipPath, zipSync(Object.fromEntries(contents), { level: 0 }))
  },

  async list(files, zipPath) {
    const entries: ZipEntry[] = []
    const isWhole = extract(await files.readBytes(zipPath), ({ name, originalSize }) => {
      entries.push({ name, unpackedAs: withSlashes(name), size: originalSize })
      return false
    })
    return isWhole && entries
  },

  async unzip(files, zipPath, names, folder, onStep) {
    const prefixes = names.map((name) => `${withSlashes(name)}/`)
    const contents = extract(
      await files.readBytes(zipPath),
      ({ name }) =>
        !isFolderName(name) && prefixes.some((each) => `${withSlashes(name)}/`.startsWith(each)),
    )
    if (!contents) return "damaged"
    await mapInSteps(contents, onStep, ([name, bytes]) =>
      files.write(`${folder}/${withSlashes(name)}`, bytes),
    )
    return "unpacked"
  },
}
