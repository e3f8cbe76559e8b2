import {
  damaged,
  flag,
  integer,
  listOf,
  matching,
  oneOf,
  orNull,
  record,
  text,
  type Field,
} from "./archiveFields"
import { leavesFolder, PICTURE_FOLDER } from "./archiveLayout"
import { refuse } from "./archiveRefusal"
import { UUID } from "./envelope"
import { OCR_STATES, picturesOf, PREVIEW_STATES, type Instant, type Item } from "./item"
import { BUILT_IN_TAG_IDS, isBuiltInTagId, TAG_ICONS, type Tag } from "./tags"

const FORMAT = "saved-library"
const VERSION = 1

/** A whole library, with the paths that its pictures have in the archive. */
export interface Manifest {
  tags: Tag[]
  items: Item[]
}

const PICTURE_PATH = new RegExp(`^${PICTURE_FOLDER}/[^/\\\\]+$`)

// An id names the item's folder, so two may not differ in case alone.
const itemId: Field<string> = (value) => matching(UUID)(value).toLowerCase()

const tagId = matching(/^[\w-]{1,64}$/)

// The scheme alone decides: URL parsers differ, and what one phone saved must open on any other.
const link: Field<string> = (value) => {
  const url = text(value)
  return /^https?:\/\//i.test(url) ? url : refuse("badLink")
}

const picturePath: Field<string> = (value) =>
  typeof value === "string" && leavesFolder(value)
    ? refuse("unsafePath")
    : matching(PICTURE_PATH)(value)

const picture = {
  filePath: picturePath,
  thumbnailPath: picturePath,
  width: integer,
  height: integer,
}

const item = record<Item>({
  id: itemId,
  url: orNull(link),
  siteName: orNull(text),
  fetchedTitle: orNull(text),
  sharedTitle: orNull(text),
  title: orNull(text),
  text: orNull(text),
  memo: text,
  previewState: oneOf(PREVIEW_STATES),
  previewImage: orNull(record(picture)),
  images: listOf(
    record({ id: text, ...picture, ocrText: orNull(text), ocrState: oneOf(OCR_STATES) }),
  ),
  tagIds: listOf(tagId),
  doneMarks: listOf(record({ tagId, doneAt: integer })),
  gift: orNull(record({ recipientNickname: text, budgetMemo: text })),
  resurface: record({
    lastShownAt: orNull(integer),
    snoozedUntil: orNull(integer),
    excluded: flag,
  }),
  createdAt: integer,
  updatedAt: integer,
  listedAt: integer,
  deletedAt: orNull(integer),
  heldAt: orNull(integer),
})

const contents = record<Manifest>({
  tags: listOf(
    record({
      id: tagId,
      name: orNull(text),
      icon: oneOf(TAG_ICONS),
      order: integer,
      builtIn: flag,
    }),
  ),
  items: listOf(item),
})

function distinct(values: string[]): Set<string> {
  const set = new Set(values)
  return set.size === values.length ? set : damaged()
}

function checkReferences({ tags, items }: Manifest): void {
  const known = new Set([...BUILT_IN_TAG_IDS, ...distinct(tags.map(({ id }) => id))])
  for (const { id, name, builtIn } of tags) {
    if (builtIn !== isBuiltInTagId(id) || (name === null ? !builtIn : name === "")) damaged()
  }
  for (const { tagIds, doneMarks, deletedAt, heldAt } of items) {
    const attached = distinct(tagIds)
    const done = distinct(doneMarks.map((mark) => mark.tagId))
    if (tagIds.some((id) => !known.has(id)) || [...done].some((id) => !attached.has(id))) damaged()
    if (deletedAt !== null && heldAt !== null) damaged()
  }
  distinct(items.map(({ id }) => id))
  const paths = items.flatMap(picturesOf).flatMap((each) => [each.filePath, each.thumbnailPath])
  distinct(paths.map((path) => path.toLowerCase()))
}

function checked(value: unknown): Manifest {
  const manifest = contents(value)
  checkReferences(manifest)
  return manifest
}

function parseJson(json: string): unknown {
  try {
    // Trimming also drops a byte order mark.
    return JSON.parse(json.trimStart())
  } catch {
    return damaged()
  }
}

/** Refuses the import for anything but a whole manifest that the database can take. */
export function parseManifest(json: string): Manifest {
  const value = parseJson(json)
  const { format, version } = (value ?? {}) as Record<string, unknown>
  if (format !== FORMAT) refuse("notOurs")
  if (integer(version) > VERSION) refuse("newerVersion")
  return version === VERSION ? checked(value) : damaged()
}

/** Makes the same checks as `parseManifest`, so that a fault shows while the library still exists. */
export function formatManifest(manifest: Manifest, exportedAt: Instant): string {
  return JSON.stringify({ format: FORMAT, version: VERSION, exportedAt, ...checked(manifest) })
}
