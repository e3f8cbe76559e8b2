import type { FileStore } from "../files/fileStore"
import type { Archiver } from "./archiver"

// Left over for the zip's own records, the database and shares that arrive meanwhile.
const SPARE_BYTES = 20 * 1024 * 1024

export async function hasRoom(archiver: Archiver, bytes: number): Promise<boolean> {
  return bytes + SPARE_BYTES <= (await archiver.freeBytes())
}

/** What cannot be removed now goes at the next launch, so it must not spoil the outcome. */
export function discard(files: FileStore, scratchPath: string): Promise<void> {
  return files.remove(scratchPath).catch(() => undefined)
}
