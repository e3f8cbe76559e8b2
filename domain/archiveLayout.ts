import { refuse } from "./archiveRefusal"
import type { Item, Picture } from "./item"

export const MANIFEST_NAME = "manifest.json"
export const PICTURE_FOLDER = "images"

export interface ZipEntry {
  /** As written in the zip. A folder's ends in a slash or a backslash. */
  name: string
  /** Where unzipping puts it, relative to the target folder. */
  unpackedAs: string
  /** Unpacked, in bytes, by the zip's own account. */
  size: number
}

export interface ZipLayout {
  manifest: ZipEntry
  /** The entry for a path in the manifest. */
  find(path: string): ZipEntry | undefined
  /** What to unzip to get every picture, and how many bytes that takes. */
  pictures: { folders: string[]; size: number }
}

/** Some Windows tools write backslashes. */
export function withSlashes(name: string): string {
  return name.replace(/\\/g, "/")
}

export function isFolderName(name: string): boolean {
  return /[/\\]$/.test(name)
}

/** Dropbox lists the root as "/", which goes nowhere. */
export function leavesFolder(path: string): boolean {
  return /^\/.|^[a-z]:|(^|\/)\.\.(\/|$)|\0/is.test(withSlashes(path))
}

/** A trip through another file system may change a name's case. */
function keyOf(name: string): string {
  return withSlashes(name).toLowerCase()
}

/** The key of the folder that holds the manifest, which zipping again may have wrapped. */
function findRoot(keys: string[]): string {
  const [first, second] = keys
    .filter((key) => `/${key}`.endsWith(`/${MANIFEST_NAME}`) && !key.includes("__macosx/"))
    .map((key) => ({ root: key.slice(0, -MANIFEST_NAME.length), depth: key.split("/").length }))
    .sort((a, b) => a.depth - b.depth)
  return first && first.depth !== second?.depth ? first.root : refuse("notOurs")
}

/** Finds our files among a zip's entries, or refuses the import. */
export function readLayout(entries: readonly ZipEntry[]): ZipLayout {
  if (entries.some(({ name }) => leavesFolder(name))) refuse("unsafePath")
  // Null marks a name that two entries share: unzipping may keep either.
  const byKey = new Map<string, ZipEntry | null>()
  for (const entry of entries) {
    const key = keyOf(entry.name)
    byKey.set(key, byKey.has(key) ? null : entry)
  }
  const root = findRoot([...byKey.keys()])
  const find = (path: string): ZipEntry | undefined => {
    const entry = byKey.get(root + keyOf(path))
    return entry === null ? refuse("damagedZip") : entry
  }

  const folder = root + PICTURE_FOLDER
  const inside = entries.filter(({ name }) => keyOf(name).startsWith(`${folder}/`))
  const depth = folder.split("/").length
  const folders = new Set(inside.map(({ name }) => withSlashes(name).split("/", depth).join("/")))
  return {
    manifest: find(MANIFEST_NAME) ?? refuse("notOurs"),
    find,
    pictures: { folders: [...folders], size: inside.reduce((sum, { size }) => sum + size, 0) },
  }
}

/** The item with the paths that its pictures have in an archive. */
export function asArchived(item: Item): Item {
  const pathsOf = (label: string | number): Pick<Picture, "filePath" | "thumbnailPath"> => ({
    filePath: `${PICTURE_FOLDER}/${item.id}-${label}.jpg`,
    thumbnailPath: `${PICTURE_FOLDER}/${item.id}-${label}-thumbnail.jpg`,
  })
  return {
    ...item,
    images: item.images.map((image, index) => ({ ...image, ...pathsOf(index + 1) })),
    previewImage: item.previewImage && { ...item.previewImage, ...pathsOf("preview") },
  }
}
