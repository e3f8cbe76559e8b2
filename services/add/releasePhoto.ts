import { File, Paths } from "expo-file-system"

/** The picker's copy still holds the photo's location, so it must not linger in the cache. */
export async function releasePhoto(uri: string): Promise<void> {
  if (uri.startsWith(Paths.cache.uri)) await new File(uri).delete()
}
