import { folderOf, picturesOf, type ImageAsset, type Item, type Picture } from "@/domain/item"
import type { Library } from "../library"
import type { OpenArchive } from "./openArchive"

export interface PlacedItem {
  item: Item
  missingImages: number
}

/** Moves an archived item's pictures into its folder, under names that the archive has no say in. */
export async function placePictures(
  { files, newId }: Library,
  archive: OpenArchive,
  item: Item,
): Promise<PlacedItem> {
  let missingImages = 0
  if (picturesOf(item).length === 0) return { item, missingImages }
  const folder = folderOf(item.id)

  async function bring(archivedPath: string): Promise<string | null> {
    const from = await archive.locate(archivedPath)
    if (from === null) return null
    const to = `${folder}/${newId()}.jpg`
    await files.move(from, to)
    return to
  }
  /** Where only one of a picture's two files is left, it serves as both. */
  async function place<Kind extends Picture>(picture: Kind): Promise<Kind | null> {
    const full = await bring(picture.filePath)
    const thumbnail = await bring(picture.thumbnailPath)
    if (full === null) missingImages++
    const filePath = full ?? thumbnail
    return filePath ? { ...picture, filePath, thumbnailPath: thumbnail ?? filePath } : null
  }

  // An earlier attempt may have left files that could not be removed.
  await files.remove(folder)
  const images: ImageAsset[] = []
  for (const image of item.images) {
    const placed = await place(image)
    if (placed) images.push(placed)
  }
  const previewImage = item.previewImage && (await place(item.previewImage))
  return { item: { ...item, images, previewImage }, missingImages }
}
