import type { Manifest } from "@/domain/archiveManifest"
import { isExpired, mergeTags, withOverflowHeld, withTagsReplaced } from "@/domain/archiveMerge"
import { ImportRefused, type ImportRefusal } from "@/domain/archiveRefusal"
import { folderOf, picturesOf, type Instant } from "@/domain/item"
import type { SqlWriter } from "../db/sqlConnection"
import { inBatches, JSON_LIST, selectValues } from "../db/statements"
import { readTags, writeTags } from "../db/tagTable"
import { writeItems } from "../db/writeItems"
import { unmarkLoose, withLooseFiles } from "../files/looseFiles"
import { admitHeld, countHeld } from "../items/freeLimit"
import { SCRATCH_FOLDER, type Library } from "../library"
import type { ArchiveProgress, Archiver, OnStep } from "./archiver"
import { openArchive, type OpenArchive } from "./openArchive"
import { placePictures } from "./placePictures"
import { mapInSteps, trackProgress, type Steps } from "./progress"
import { discard } from "./workspace"

export type { ImportRefusal }

export type ImportOutcome =
  | {
      status: "imported"
      /** Now in the list or in the trash. */
      added: number
      /** Here already. */
      skipped: number
      /** Held whole until there is room. */
      waiting: number
      missingImages: number
    }
  | { status: "cancelled" }
  | { status: "refused"; cause: ImportRefusal }

/** Returns how many of the items are left waiting. */
async function writeRows(
  sql: SqlWriter,
  { tags, items }: Manifest,
  now: Instant,
  onStep: OnStep,
): Promise<number> {
  const merged = mergeTags(await readTags(sql), tags)
  await writeTags(sql, merged.tags)
  // Shares that were waiting here come first.
  const slots = await admitHeld(sql)
  const heldBefore = await countHeld(sql)
  const retagged = items.map((item) => withTagsReplaced(item, merged.replaced))
  const batches = inBatches(withOverflowHeld(retagged, slots, now))
  for (const [index, batch] of batches.entries()) {
    await writeItems(sql, batch)
    onStep((index + 1) / batches.length)
  }
  await admitHeld(sql)
  return (await countHeld(sql)) - heldBefore
}

async function addItems(
  library: Library,
  archive: OpenArchive,
  steps: Steps,
): Promise<ImportOutcome> {
  const now = library.now()
  const idsHere = new Set(
    await library.db.read((sql) =>
      selectValues<string>(sql, `SELECT id FROM items WHERE id IN ${JSON_LIST}`, [
        JSON.stringify(archive.items.map(({ id }) => id)),
      ]),
    ),
  )
  const wanted = archive.items.filter((item) => !idsHere.has(item.id) && !isExpired(item, now))
  const folders = wanted.filter((item) => picturesOf(item).length > 0).map(({ id }) => folderOf(id))
  await archive.prepare(folders.length > 0, steps(10, 55))

  return withLooseFiles(library, folders, async () => {
    const placed = await mapInSteps(wanted, steps(55, 80), (item) =>
      placePictures(library, archive, item),
    )
    const items = placed.map(({ item }) => item)
    const waiting = await library.db.write(async (sql) => {
      await unmarkLoose(sql, folders)
      return writeRows(sql, { tags: archive.tags, items }, now, steps(80, 99))
    })
    return {
      status: "imported",
      added: items.length - waiting,
      skipped: idsHere.size,
      waiting,
      missingImages: placed.reduce((sum, { missingImages }) => sum + missingImages, 0),
    }
  })
}

/** Lets the user pick an archive, and adds all that is new in it or nothing. */
export async function importLibrary(
  library: Library,
  archiver: Archiver,
  onProgress: (progress: ArchiveProgress) => void,
): Promise<ImportOutcome> {
  // Before any other wait: a browser opens its chooser only during the tap.
  const picked = await archiver.pick()
  if (!picked) return { status: "cancelled" }
  const steps = trackProgress(onProgress)
  const folder = `${SCRATCH_FOLDER}/import-${library.newId()}`
  try {
    steps(0, 10)(0)
    const archive = await openArchive(library.files, archiver, picked, folder)
    steps(0, 10)(1)
    const outcome = await library.inTurn(() => addItems(library, archive, steps))
    steps(99, 100)(1)
    return outcome
  } catch (error) {
    if (error instanceof ImportRefused) return { status: "refused", cause: error.refusal }
    throw error
  } finally {
    picked.release()
    await discard(library.files, folder)
  }
}
