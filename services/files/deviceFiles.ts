import { Directory, File, Paths } from "expo-file-system"
import { Platform } from "react-native"
import { APP_GROUP } from "@/config/identifiers"
import { excludeFromBackup } from "@/modules/share-inbox"
import type { DeviceFiles, FileStore } from "./fileStore"

const EVEN_IF_PRESENT = { intermediates: true, idempotent: true }

function storeUnder(root: Directory): FileStore {
  // Android's java.net.URI throws on these, which an imported zip's folder may have in its name.
  const at = (path: string): string => Paths.join(root, path).replace(/[[\]|]/g, encodeURIComponent)

  function existing(path: string): File | Directory | null {
    const file = new File(at(path))
    if (file.exists) return file
    const folder = new Directory(at(path))
    return folder.exists ? folder : null
  }

  function withParents<Entry extends File | Directory>(entry: Entry): Entry {
    entry.parentDirectory.create(EVEN_IF_PRESENT)
    return entry
  }

  return {
    async list(path) {
      const folder = new Directory(at(path))
      return folder.exists ? folder.list().map(({ name }) => name) : []
    },
    async stat(path) {
      const entry = existing(path)
      if (!entry) return null
      const { size = 0, modificationTime = 0 } = entry.info()
      const isFile = entry instanceof File
      return { name: entry.name, size: isFile ? size : 0, modifiedAt: modificationTime }
    },
    readText: async (path) => new File(at(path)).text(),
    readBytes: async (path) => new File(at(path)).bytes(),
    async write(path, content) {
      const file = withParents(new File(at(path)))
      await file.write(content)
      // When the disk fills, Android writes the bytes that fit and reports nothing.
      if (typeof content !== "string" && file.size !== content.length) {
        throw new Error("The file was written only in part")
      }
    },
    async copyIn(sourceUri, path) {
      await new File(sourceUri).copy(withParents(new File(at(path))), { overwrite: true })
    },
    async move(from, to) {
      const source = existing(from)
      // A folder that is there would take the source in, as a child.
      if (!source || existing(to)) throw new Error("A move needs a source and a free name")
      const target = source instanceof File ? new File(at(to)) : new Directory(at(to))
      await source.move(withParents(target))
    },
    remove: async (path) => existing(path)?.delete(),
    uri: async (path) => new File(at(path)).uri,
  }
}

async function keepOutOfBackups(folder: Directory): Promise<void> {
  folder.create(EVEN_IF_PRESENT)
  await excludeFromBackup(folder.uri)
}

export async function openDeviceFiles(): Promise<DeviceFiles> {
  const container = Platform.OS === "ios" ? Paths.appleSharedContainers[APP_GROUP] : Paths.document
  if (!container) throw new Error(`This build lacks the App Group ${APP_GROUP}`)
  const shares = new Directory(container, "shares")
  // The whole document folder: it holds the database, and folders that are removed and made anew.
  // The mark lasts and every launch sets it, so a full disk need not keep the app from opening.
  await Promise.allSettled([Paths.document, shares].map(keepOutOfBackups))
  return { files: storeUnder(Paths.document), shareFiles: storeUnder(shares) }
}
