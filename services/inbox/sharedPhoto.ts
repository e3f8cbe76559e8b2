import { MAX_PHOTO_BYTES } from "@/config/limits"
import type { Picture } from "@/domain/item"
import { storePhoto } from "../images/storePictures"
import type { Library } from "../library"

// More than one, since the user or the system may also end the app at any moment.
const CRASHES_TO_GIVE_UP = 3

/**
 * The stored pictures of one photo in the inbox; none if it cannot be read. A photo can take more
 * memory to decode than the system allows, and would then end the app at every launch. So a file
 * beside it, a byte for each try, outlasts only a crash.
 */
export async function storeSharedPhoto(
  library: Library,
  path: string,
  into: string,
): Promise<Picture[]> {
  const { shareFiles } = library
  const file = await shareFiles.stat(path)
  if (!file || file.size > MAX_PHOTO_BYTES) return []
  const tally = `${path}~tries`
  const crashes = (await shareFiles.stat(tally))?.size ?? 0
  if (crashes >= CRASHES_TO_GIVE_UP) return []
  try {
    await shareFiles.write(tally, "x".repeat(crashes + 1))
    return (await storePhoto(library, await shareFiles.uri(path), into)) ?? []
  } finally {
    await shareFiles.remove(tally)
  }
}
