import {
  closeSync,
  fstatSync,
  mkdirSync,
  openSync,
  readdirSync,
  readFileSync,
  readSync,
  writeFileSync,
  writeSync,
} from "node:fs"
import { dirname, join, relative } from "node:path"
import { crc32, inflateRawSync } from "node:zlib"
import { Zip, ZipDeflate } from "fflate"
import { isFolderName, withSlashes } from "@/domain/archiveLayout"
import type { OnStep } from "@/services/archive/archiver"

// Works as the phones' zip libraries do: on paths, one entry in memory at a time.

export interface DiskEntry {
  name: string
  size: number
  packedSize: number
  isDeflated: boolean
  crc: number
  offset: number
}

export function zipFolder(folder: string, zipPath: string, onStep: OnStep): void {
  const paths = readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
  const target = openSync(zipPath, "wx")
  const zip = new Zip((error, chunk) => {
    if (error) throw error
    writeSync(target, chunk)
  })
  for (const [index, path] of paths.entries()) {
    const entry = new ZipDeflate(relative(folder, path), { level: path.endsWith(".jpg") ? 0 : 1 })
    zip.add(entry)
    entry.push(readFileSync(path), true)
    onStep((index + 1) / paths.length)
  }
  zip.end()
  closeSync(target)
}

/** A negative `start` counts from the end. */
function readPart(path: string, start: number, length: number): Buffer {
  const file = openSync(path, "r")
  try {
    const part = Buffer.alloc(length)
    const position = start < 0 ? Math.max(0, fstatSync(file).size + start) : start
    return part.subarray(0, readSync(file, part, 0, length, position))
  } finally {
    closeSync(file)
  }
}

/** Throws when the file is no zip. Reads files under 4 GB. */
export function readIndex(zipPath: string): DiskEntry[] {
  const tail = readPart(zipPath, -4096, 4096)
  const end = tail.subarray(tail.lastIndexOf("PK\x05\x06"))
  const start = end.readUInt32LE(16)
  const index = readPart(zipPath, start, end.readUInt32LE(12))
  const entries: DiskEntry[] = []
  for (let at = 0; at < index.length;) {
    const nameEnd = at + 46 + index.readUInt16LE(at + 28)
    entries.push({
      name: index.toString("utf8", at + 46, nameEnd),
      isDeflated: index.readUInt16LE(at + 10) === 8,
      crc: index.readUInt32LE(at + 16),
      packedSize: index.readUInt32LE(at + 20),
      size: index.readUInt32LE(at + 24),
      offset: index.readUInt32LE(at + 42),
    })
    at = nameEnd + index.readUInt16LE(at + 30) + index.readUInt16LE(at + 32)
  }
  return entries
}

/** Throws for a damaged entry. `targetOf` gives the path to write an entry to. */
export function unzipChosen(
  zipPath: string,
  names: string[],
  targetOf: (name: string) => string,
  onStep: OnStep,
): void {
  const isChosen = (name: string): boolean =>
    names.map(withSlashes).some((each) => name === each || name.startsWith(`${each}/`))
  const chosen = readIndex(zipPath).filter(
    ({ name }) => !isFolderName(name) && isChosen(withSlashes(name)),
  )
  for (const [index, { name, offset, packedSize, isDeflated, crc }] of chosen.entries()) {
    const lengths = readPart(zipPath, offset + 26, 4)
    const start = offset + 30 + lengths.readUInt16LE(0) + lengths.readUInt16LE(2)
    const packed = readPart(zipPath, start, packedSize)
    const bytes = isDeflated ? inflateRawSync(packed) : packed
    if (crc32(bytes) !== crc) throw new Error(`Wrong checksum for ${name}`)
    mkdirSync(dirname(targetOf(name)), { recursive: true })
    writeFileSync(targetOf(name), bytes)
    onStep((index + 1) / chosen.length)
  }
}
