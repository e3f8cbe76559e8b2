import { utf8toString } from "@exodus/bytes/utf8.js"
import { MAX_MANIFEST_BYTES } from "@/config/limits"
import { readLayout } from "@/domain/archiveLayout"
import { parseManifest, type Manifest } from "@/domain/archiveManifest"
import { refuse } from "@/domain/archiveRefusal"
import type { FileStore } from "../files/fileStore"
import type { Archiver, OnStep, PickedFile } from "./archiver"
import { hasRoom } from "./workspace"

export interface OpenArchive extends Manifest {
  /** Makes sure of room for the rows, and unpacks the pictures if any are wanted. */
  prepare(withPictures: boolean, onStep: OnStep): Promise<void>
  /** Where a path in the manifest was unpacked to; null when the archive lacks the file. */
  locate(path: string): Promise<string | null>
}

// Rows, search keys and indexes, once in the database and once in its log.
const DATABASE_BYTES_A_MANIFEST_BYTE = 6

function decode(bytes: Uint8Array): string {
  try {
    return utf8toString(bytes)
  } catch {
    return refuse("damagedManifest")
  }
}

/** Copies the picked file into `folder` and reads its manifest, or refuses the import. */
export async function openArchive(
  files: FileStore,
  archiver: Archiver,
  picked: PickedFile,
  folder: string,
): Promise<OpenArchive> {
  const zipPath = `${folder}/picked.zip`
  const unpacked = `${folder}/contents`

  async function needRoom(bytes: number): Promise<void> {
    if (!(await hasRoom(archiver, bytes))) refuse("noSpace")
  }
  async function unpack(names: string[], onStep: OnStep): Promise<void> {
    if ((await archiver.unzip(files, zipPath, names, unpacked, onStep)) === "unpacked") return
    // Phones give the same error for a full disk.
    await needRoom(0)
    refuse("damagedZip")
  }

  await needRoom(picked.size)
  await files.copyIn(picked.uri, zipPath)
  const { manifest, pictures, find } = readLayout(
    (await archiver.list(files, zipPath)) ?? refuse("damagedZip"),
  )
  if (manifest.size > MAX_MANIFEST_BYTES) refuse("manifestTooLarge")
  await needRoom(manifest.size)
  await unpack([manifest.name], () => undefined)
  const manifestPath = `${unpacked}/${manifest.unpackedAs}`
  // The limit was checked against what the zip claims.
  if ((await files.stat(manifestPath))?.size !== manifest.size) refuse("damagedZip")

  return {
    ...parseManifest(decode(await files.readBytes(manifestPath))),
    async prepare(withPictures, onStep) {
      const rowBytes = manifest.size * DATABASE_BYTES_A_MANIFEST_BYTE
      await needRoom(rowBytes + (withPictures ? pictures.size : 0))
      if (withPictures && pictures.folders.length > 0) await unpack(pictures.folders, onStep)
    },
    async locate(path) {
      const entry = find(path)
      const found = entry ? `${unpacked}/${entry.unpackedAs}` : null
      // Phones list a symbolic link but do not unpack it.
      return found && (await files.stat(found))?.size ? found : null
    },
  }
}
