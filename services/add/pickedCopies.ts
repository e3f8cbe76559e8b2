import { Directory, Paths } from "expo-file-system"

/**
 * The picker's copies still hold the photos' location, so they must not linger in the cache. The
 * whole folder goes, since a pick that failed halfway names none of its files.
 */
export async function discardPickedCopies(_uris: string[]): Promise<void> {
  const copies = new Directory(Paths.cache, "ImagePicker")
  if (copies.exists) await copies.delete()
}
