import {
  boundsForPages,
  pagesOf,
  STORED_BOUNDS,
  thumbnailSize,
  wholeImage,
  type Cut,
} from "@/domain/imagePlan"
import type { Picture } from "@/domain/item"
import type { Library } from "../library"
import type { DecodedImage, ImageCodec } from "./imageCodec"

type Darkroom = Pick<Library, "codec" | "files" | "newId">

/** Releases the image. Stores every cut or, when it throws, none. */
async function storeCuts(
  { files, newId }: Darkroom,
  image: DecodedImage,
  cuts: Cut[],
  folder: string,
): Promise<Picture[]> {
  const pictures: Picture[] = []
  try {
    for (const cut of cuts) {
      const stem = `${folder}/${newId()}`
      const paths = { filePath: `${stem}.jpg`, thumbnailPath: `${stem}-thumb.jpg` }
      pictures.push({ ...paths, ...cut.scaledTo })
      await files.write(paths.filePath, await image.toJpeg(cut))
      const thumbnail = await image.toJpeg({ ...cut, scaledTo: thumbnailSize(cut.scaledTo) })
      await files.write(paths.thumbnailPath, thumbnail)
    }
    return pictures
  } catch (error) {
    const begun = pictures.flatMap(({ filePath, thumbnailPath }) => [filePath, thumbnailPath])
    await Promise.allSettled(begun.map((path) => files.remove(path)))
    throw error
  } finally {
    image.release()
  }
}

/** A phone tells an image's shape only by decoding it, so a tall one is decoded twice. */
async function decodePhoto(codec: ImageCodec, uri: string): Promise<DecodedImage | null> {
  const fitted = await codec.decode(uri, STORED_BOUNDS)
  const bounds = fitted && boundsForPages(fitted)
  if (!bounds) return fitted
  // Where memory does not stretch to the larger one, a small picture is better than none.
  const detailed = await codec.decode(uri, bounds)
  if (detailed) fitted.release()
  return detailed ?? fitted
}

/**
 * One picture, or several pages for a very tall screenshot. Null when the source cannot be decoded;
 * a failure to store throws. Neither leaves a file.
 */
export async function storePhoto(
  library: Darkroom,
  sourceUri: string,
  folder: string,
): Promise<Picture[] | null> {
  const image = await decodePhoto(library.codec, sourceUri)
  return image && storeCuts(library, image, pagesOf(image), folder)
}

/** A link's preview image: like `storePhoto`, but never cut into pages. */
export async function storeCover(
  library: Darkroom,
  sourceUri: string,
  folder: string,
): Promise<Picture | null> {
  const image = await library.codec.decode(sourceUri, STORED_BOUNDS)
  const pictures = image && (await storeCuts(library, image, [wholeImage(image)], folder))
  return pictures?.[0] ?? null
}
