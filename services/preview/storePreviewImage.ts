import { folderOf, type Picture } from "@/domain/item"
import { readItem } from "../db/readItems"
import { writeItems } from "../db/writeItems"
import { markLoose, removeLoose, unmarkLoose, withLooseFiles } from "../files/looseFiles"
import { storeCover } from "../images/storePictures"
import { SCRATCH_FOLDER, type Library } from "../library"

/** Returns the files of the picture that it replaced. */
function attach(
  { db }: Library,
  itemId: string,
  previewImage: Picture,
  folder: string,
): Promise<string[]> {
  return db.write(async (sql) => {
    const item = await readItem(sql, itemId)
    if (!item) return []
    const old = item.previewImage
    const replaced = old ? [old.filePath, old.thumbnailPath] : []
    await writeItems(sql, [{ ...item, previewImage }])
    await unmarkLoose(sql, [folder])
    await markLoose(sql, replaced)
    return replaced
  })
}

/** Keeps a downloaded picture as the item's preview image. Bytes that are no image change nothing. */
export function storePreviewImage(
  library: Library,
  itemId: string,
  bytes: Uint8Array,
): Promise<void> {
  const { db, files } = library
  const download = `${SCRATCH_FOLDER}/${library.newId()}`
  const folder = `${folderOf(itemId)}/${library.newId()}`
  // In turn, so that no purge or export meets the item's folder half changed.
  return library.inTurn(async () => {
    if (!(await db.read((sql) => readItem(sql, itemId)))) return
    await withLooseFiles(library, [download, folder], async () => {
      await files.write(download, bytes)
      const picture = await storeCover(library, await files.uri(download), folder)
      if (picture) await removeLoose(library, await attach(library, itemId, picture, folder))
    })
  })
}
