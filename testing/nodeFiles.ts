import { existsSync } from "node:fs"
import { copyFile, mkdir, readdir, readFile, rename, rm, stat, writeFile } from "node:fs/promises"
import { basename, dirname, join } from "node:path"
import { fileURLToPath, pathToFileURL } from "node:url"
import type { FileStore } from "@/services/files/fileStore"

function whenAbsent<Value>(value: Value): (error: NodeJS.ErrnoException) => Value {
  return (error) => {
    if (error.code === "ENOENT" || error.code === "ENOTDIR") return value
    throw error
  }
}

export function createNodeFiles(root: string): FileStore {
  const at = (path: string): string => join(root, path)
  async function ready(path: string): Promise<string> {
    await mkdir(dirname(at(path)), { recursive: true })
    return at(path)
  }
  return {
    list: (folder) => readdir(at(folder)).catch(whenAbsent([])),
    stat: (path) =>
      stat(at(path)).then(
        (found) => ({
          name: basename(path),
          size: found.isDirectory() ? 0 : found.size,
          modifiedAt: found.mtimeMs,
        }),
        whenAbsent(null),
      ),
    readText: (path) => readFile(at(path), "utf8"),
    readBytes: async (path) => new Uint8Array(await readFile(at(path))),
    write: async (path, content) => writeFile(await ready(path), content),
    copyIn: async (sourceUri, path) => copyFile(fileURLToPath(sourceUri), await ready(path)),
    async move(from, to) {
      if (existsSync(at(to))) throw new Error("A move needs a free name")
      await rename(at(from), await ready(to))
    },
    remove: (path) => rm(at(path), { recursive: true, force: true }),
    uri: async (path) => pathToFileURL(at(path)).href,
  }
}
