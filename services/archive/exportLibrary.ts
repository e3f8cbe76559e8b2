import { utf8fromString } from "@exodus/bytes/utf8.js"
import { MAX_MANIFEST_BYTES } from "@/config/limits"
import { asArchived, isFolderName, MANIFEST_NAME } from "@/domain/archiveLayout"
import { formatManifest } from "@/domain/archiveManifest"
import { picturesOf, type Item } from "@/domain/item"
import { localDayOf } from "@/domain/resurfacing"
import { readItems } from "../db/readItems"
import { writeSettings } from "../db/settingsTable"
import type { SqlReader } from "../db/sqlConnection"
import { inBatches, selectValues } from "../db/statements"
import { readTags } from "../db/tagTable"
import type { FileStore } from "../files/fileStore"
import { takeInShares } from "../inbox/intake"
import { SCRATCH_FOLDER, type Library } from "../library"
import { createSerialQueue } from "../serialQueue"
import type { ArchiveProgress, Archiver } from "./archiver"
import { mapInSteps, trackProgress, type Steps } from "./progress"
import { discard, hasRoom } from "./workspace"

export type ExportOutcome =
  | { status: "exported"; items: number; missingImages: number }
  | { status: "refused"; cause: "noSpace" | "tooLarge" }

const EXPORT_FOLDER = `${SCRATCH_FOLDER}/export`
// Pictures are copied here first. Android's zip rewrites its whole index for each file or folder
// that it is handed, so it must get them as one folder that holds nothing else.
const CONTENTS = `${EXPORT_FOLDER}/contents`

interface Copy {
  from: string
  to: string
  isThumbnail: boolean
}

async function readEveryItem(sql: SqlReader): Promise<Item[]> {
  const items: Item[] = []
  for (const ids of inBatches(await selectValues<string>(sql, "SELECT id FROM items"))) {
    items.push(...(await readItems(sql, ids)))
  }
  return items
}

function copiesOf(item: Item): Copy[] {
  const targets = picturesOf(asArchived(item))
  return picturesOf(item).flatMap((picture, index) =>
    (["filePath", "thumbnailPath"] as const).map((path) => ({
      from: picture[path],
      to: `${CONTENTS}/${targets[index]?.[path]}`,
      isThumbnail: path === "thumbnailPath",
    })),
  )
}

/** False when the file is gone. The manifest still names it, so that an import reports it too. */
async function copyIfThere(files: FileStore, { from, to }: Copy): Promise<boolean> {
  try {
    await files.copyIn(await files.uri(from), to)
    return true
  } catch (error) {
    if (await files.stat(from)) throw error
    return false
  }
}

async function writeArchive(
  { db, files, now }: Library,
  archiver: Archiver,
  zipPath: string,
  steps: Steps,
): Promise<ExportOutcome> {
  const { tags, items } = await db.read(async (sql) => ({
    tags: await readTags(sql),
    items: await readEveryItem(sql),
  }))
  const manifest = utf8fromString(formatManifest({ tags, items: items.map(asArchived) }, now()))
  if (manifest.length > MAX_MANIFEST_BYTES) return { status: "refused", cause: "tooLarge" }

  const copies = items.flatMap(copiesOf)
  const found = await mapInSteps(copies, steps(5, 10), ({ from }) => files.stat(from))
  const bytes = found.reduce((sum, file) => sum + (file?.size ?? 0), manifest.length)
  if (!(await hasRoom(archiver, bytes))) return { status: "refused", cause: "noSpace" }
  await files.write(`${CONTENTS}/${MANIFEST_NAME}`, manifest)
  const copied = await mapInSteps(copies, steps(10, 50), (copy) => copyIfThere(files, copy))

  // Asked again, not doubled: on iOS a copy shares its original's space.
  if (!(await hasRoom(archiver, bytes))) return { status: "refused", cause: "noSpace" }
  await archiver.zip(files, CONTENTS, zipPath, steps(50, 99))
  const packed = (await archiver.list(files, zipPath))?.filter(({ name }) => !isFolderName(name))
  if (packed?.length !== copied.filter(Boolean).length + 1) throw new Error("The zip is not whole")

  const missing = copies.filter(({ isThumbnail }, index) => !isThumbnail && !copied[index])
  return { status: "exported", items: items.length, missingImages: missing.length }
}

async function packAndHandOver(
  library: Library,
  archiver: Archiver,
  steps: Steps,
): Promise<ExportOutcome> {
  const { db, files, now } = library
  const zipPath = `${EXPORT_FOLDER}/Saved-${localDayOf(now())}.zip`
  let isInUse = false
  try {
    steps(0, 5)(0)
    await takeInShares(library)
    const outcome = await library.inTurn(async () => {
      await files.remove(EXPORT_FOLDER)
      return writeArchive(library, archiver, zipPath, steps)
    })
    if (outcome.status === "refused") return outcome
    await discard(files, CONTENTS)
    steps(99, 100)(1)
    isInUse = (await archiver.handOver(files, zipPath)) === "inUse"
    await db.write((sql) => writeSettings(sql, { lastExportAt: now() }))
    return outcome
  } finally {
    // A zip that is in use stays until the next export or launch.
    if (!isInUse) await discard(files, EXPORT_FOLDER)
  }
}

// Exports share one folder. The library's own turn would keep shares out while the sheet is open.
const oneAtATime = createSerialQueue()

/** Packs the whole library into one zip and hands it to the user. */
export function exportLibrary(
  library: Library,
  archiver: Archiver,
  onProgress: (progress: ArchiveProgress) => void,
): Promise<ExportOutcome> {
  return oneAtATime(() => packAndHandOver(library, archiver, trackProgress(onProgress)))
}
