import { createHash, randomUUID } from "node:crypto"
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs"
import { join, relative } from "node:path"
import { fileURLToPath, pathToFileURL } from "node:url"
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate"
import { folderOf, picturesOf, type Item, type Picture } from "@/domain/item"
import type { Tag } from "@/domain/tags"
import type { Archiver } from "@/services/archive/archiver"
import { exportLibrary, type ExportOutcome } from "@/services/archive/exportLibrary"
import { fflateZipper } from "@/services/archive/fflateZipper"
import { importLibrary, type ImportOutcome } from "@/services/archive/importLibrary"
import { readTags } from "@/services/db/tagTable"
import { writeItems } from "@/services/db/writeItems"
import type { Library } from "@/services/library"
import { allItems, type TestLibrary } from "./testLibrary"

/** The browser's zipping, with a user who cancels the picker and drops the export. */
export const idleArchiver: Archiver = {
  ...fflateZipper,
  freeBytes: async () => Infinity,
  handOver: async () => "released",
  pick: async () => null,
}

export interface Exported {
  outcome: ExportOutcome
  /** Empty when nothing was handed over. */
  zip: Uint8Array
}

export async function exportZip(
  { library }: Pick<TestLibrary, "library">,
  changes: Partial<Archiver> = {},
): Promise<Exported> {
  let zip: Uint8Array = new Uint8Array()
  const handOver: Archiver["handOver"] = async (files, path) => {
    zip = await files.readBytes(path)
    return "released"
  }
  const outcome = await exportLibrary(library, { ...idleArchiver, handOver, ...changes }, () => {})
  return { outcome, zip }
}

/** Imports `zip` from a file of the user's, and throws if that file is changed. */
export async function importZip(
  { library, root }: Pick<TestLibrary, "library" | "root">,
  zip: Uint8Array,
  changes: Partial<Archiver> = {},
  onProgress: Parameters<typeof importLibrary>[2] = () => {},
): Promise<ImportOutcome> {
  const path = join(root, `${randomUUID()}.zip`)
  writeFileSync(path, zip)
  const pick: Archiver["pick"] = async () => ({
    uri: pathToFileURL(path).href,
    size: zip.length,
    release() {},
  })
  try {
    return await importLibrary(library, { ...idleArchiver, pick, ...changes }, onProgress)
  } finally {
    if (!readFileSync(path).equals(zip)) throw new Error("The user's file was changed")
    rmSync(path)
  }
}

export type ZipContents = Record<string, Uint8Array>

export function rezipped(zip: Uint8Array, change: (old: ZipContents) => ZipContents): Uint8Array {
  return zipSync(change(unzipSync(zip)))
}

export function withManifest<Json>(zip: Uint8Array, edit: (manifest: Json) => unknown): Uint8Array {
  return rezipped(zip, (contents) => {
    const manifest = JSON.parse(strFromU8(contents["manifest.json"] ?? new Uint8Array())) as Json
    edit(manifest)
    return { ...contents, "manifest.json": strToU8(JSON.stringify(manifest)) }
  })
}

/** A picture for an item. Export and import never decode one, so any bytes serve. */
export function pictureIn(itemId: string, name: string): Picture {
  const stem = `${folderOf(itemId)}/${name}`
  return { filePath: `${stem}.jpg`, thumbnailPath: `${stem}-thumb.jpg`, width: 64, height: 48 }
}

/** Writes the items as they are, with different bytes in each of their files. */
export async function storeItems({ db, files }: Library, items: Item[]): Promise<void> {
  for (const { filePath, thumbnailPath } of items.flatMap(picturesOf)) {
    for (const path of [filePath, thumbnailPath]) {
      await files.write(path, createHash("sha512").update(path).digest())
    }
  }
  await db.write((sql) => writeItems(sql, items))
}

export interface LibraryContents {
  tags: Tag[]
  /** With each file's SHA-256 in place of its path, since an import chooses new names. */
  items: Item[]
  /** Files that no item owns, temporary ones included. */
  strayFiles: string[]
}

export async function contentsOf({
  library,
}: Pick<TestLibrary, "library">): Promise<LibraryContents> {
  const filesRoot = fileURLToPath(await library.files.uri("."))
  const stray = new Set(
    (existsSync(filesRoot) ? readdirSync(filesRoot, { recursive: true, withFileTypes: true }) : [])
      .filter((entry) => entry.isFile())
      .map((entry) => relative(filesRoot, join(entry.parentPath, entry.name))),
  )
  const items = await allItems(library)
  for (const item of items) {
    for (const picture of picturesOf(item)) {
      for (const key of ["filePath", "thumbnailPath"] as const) {
        const path = picture[key]
        if (!path.startsWith(`${folderOf(item.id)}/`)) throw new Error(`${path} is misplaced`)
        stray.delete(path)
        picture[key] = createHash("sha256")
          .update(readFileSync(join(filesRoot, path)))
          .digest("hex")
      }
    }
  }
  return { tags: await library.db.read(readTags), items, strayFiles: [...stray] }
}
