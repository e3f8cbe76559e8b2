import { openDB, type IDBPDatabase } from "idb"
import type { Instant } from "@/domain/item"
import type { DeviceFiles, FileStore } from "./fileStore"

// Each file is one record under its whole path. A folder is only a range of those keys.
interface StoredFile {
  blob: Blob
  modifiedAt: Instant
}

type Root = keyof DeviceFiles
type Storage = IDBPDatabase<Record<Root, { key: string; value: StoredFile }>>

const ROOTS: Root[] = ["files", "shareFiles"]

// "0" is the character after "/".
const pastFolder = (folder: string): string => `${folder}0`
const inFolder = (folder: string): IDBKeyRange =>
  IDBKeyRange.bound(`${folder}/`, pastFolder(folder), false, true)
const fileOrFolder = (path: string): IDBKeyRange[] => [IDBKeyRange.only(path), inFolder(path)]

function storeUnder(storage: Storage, root: Root): FileStore {
  const blobUrls = new Map<string, string>()

  function forget(path: string): void {
    URL.revokeObjectURL(blobUrls.get(path) ?? "")
    blobUrls.delete(path)
  }

  async function read(path: string): Promise<Blob> {
    const file = await storage.get(root, path)
    if (!file) throw new Error("No such file")
    return file.blob
  }

  async function put(path: string, blob: Blob): Promise<void> {
    await storage.put(root, { blob, modifiedAt: Date.now() }, path)
    forget(path)
  }

  /** Removes a file or folder in one transaction, and puts it back as `to` if that is given. */
  async function takeOut(path: string, to?: string): Promise<void> {
    const { store, done } = storage.transaction(root, "readwrite")
    const pathsAt = async (at: string): Promise<string[]> =>
      (await Promise.all(fileOrFolder(at).map((range) => store.getAllKeys(range)))).flat()
    async function change(): Promise<string[]> {
      const paths = await pathsAt(path)
      if (to !== undefined) {
        if (paths.length === 0 || (await pathsAt(to)).length > 0) {
          throw new Error("A move needs a source and a free name")
        }
        for (const from of paths) {
          const file = await store.get(from)
          if (file) await store.put(file, to + from.slice(path.length))
        }
      }
      await Promise.all(fileOrFolder(path).map((range) => store.delete(range)))
      return paths
    }
    const [paths] = await Promise.all([change(), done])
    paths.forEach(forget)
  }

  return {
    async list(folder) {
      const names: string[] = []
      let cursor = await storage.transaction(root).store.openKeyCursor(inFolder(folder))
      while (cursor) {
        const [name = "", child] = cursor.key.slice(folder.length + 1).split("/")
        names.push(name)
        cursor = await cursor.continue(child && pastFolder(`${folder}/${name}`))
      }
      return names
    },
    async stat(path) {
      const file = await storage.get(root, path)
      const found = file ?? (await storage.get(root, inFolder(path)))
      if (!found) return null
      const name = path.slice(path.lastIndexOf("/") + 1)
      return { name, size: file?.blob.size ?? 0, modifiedAt: found.modifiedAt }
    },
    readText: async (path) => (await read(path)).text(),
    readBytes: async (path) => new Uint8Array(await (await read(path)).arrayBuffer()),
    write: (path, content) => put(path, new Blob([content as BlobPart])),
    copyIn: async (sourceUri, path) => put(path, await (await fetch(sourceUri)).blob()),
    move: (from, to) => takeOut(from, to),
    remove: (path) => takeOut(path),
    async uri(path) {
      const known = blobUrls.get(path)
      if (known) return known
      const blob = await read(path)
      // Another call may have finished meanwhile.
      const url = blobUrls.get(path) ?? URL.createObjectURL(blob)
      blobUrls.set(path, url)
      return url
    },
  }
}

export async function openDeviceFiles(): Promise<DeviceFiles> {
  const storage: Storage = await openDB("saved-files", 1, {
    upgrade: (created) => ROOTS.forEach((root) => created.createObjectStore(root)),
  })
  return { files: storeUnder(storage, "files"), shareFiles: storeUnder(storage, "shareFiles") }
}
