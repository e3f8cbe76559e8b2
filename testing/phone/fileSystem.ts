import * as fs from "node:fs"
import { basename, dirname, join, resolve } from "node:path"
import { fileURLToPath, pathToFileURL } from "node:url"
import { APP_GROUP } from "@/config/identifiers"
import { isAndroid, phone, phoneFolders } from "./phoneState"

// expo-file-system's native side, over real files. It refuses whatever its Swift or Kotlin refuses.

const folderUri = (path: string) => `${pathToFileURL(path).href}/`

/** On a full disk iOS throws. Android's writers of bytes stop short without a word. */
export function writeAsPhone(path: string, content: string | Uint8Array): void {
  if (!phone.isDiskFull) return fs.writeFileSync(path, content)
  if (!isAndroid || typeof content === "string") throw new Error("No space left on device")
  fs.writeFileSync(path, content.subarray(0, content.length / 2))
}

class FileSystemPath {
  path: string

  constructor(uri: string) {
    this.path = resolve(fileURLToPath(uri))
  }

  validatePath() {}

  get stats() {
    return fs.existsSync(this.path) ? fs.statSync(this.path) : undefined
  }

  info() {
    const { stats } = this
    if (!stats) return { exists: false }
    return { exists: true, size: stats.size, modificationTime: Math.floor(stats.mtimeMs) }
  }

  delete() {
    fs.rmSync(this.path, { recursive: true })
  }

  /** A folder that exists takes the source in as a child. Parents are never created. */
  freeTarget(to: FileSystemPath, overwrite = false): string {
    const isFile = this instanceof FileSystemFile
    const toFolder = to instanceof FileSystemDirectory
    if (!isFile && !toFolder) throw new Error("Unable to copy or move a directory to a file")
    const target = toFolder && (isFile || to.stats) ? join(to.path, basename(this.path)) : to.path
    if (!fs.existsSync(dirname(target))) throw new Error("The destination does not exist")
    if (fs.existsSync(target) && !overwrite) throw new Error("The destination already exists")
    fs.rmSync(target, { recursive: true, force: true })
    return target
  }

  async copy(to: FileSystemPath, options?: { overwrite?: boolean }) {
    if (phone.isDiskFull) throw new Error("No space left on device")
    fs.cpSync(this.path, this.freeTarget(to, options?.overwrite), { recursive: true })
  }

  async move(to: FileSystemPath, options?: { overwrite?: boolean }) {
    const target = this.freeTarget(to, options?.overwrite)
    fs.renameSync(this.path, target)
    this.path = target
  }
}

class FileSystemFile extends FileSystemPath {
  get uri() {
    return pathToFileURL(this.path).href
  }

  get exists() {
    return this.stats?.isFile() ?? false
  }

  get size() {
    return this.stats?.size ?? 0
  }

  async text() {
    return fs.readFileSync(this.path, "utf8")
  }

  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path))
  }

  async write(content: string | Uint8Array) {
    writeAsPhone(this.path, content)
  }
}

class FileSystemDirectory extends FileSystemPath {
  get uri() {
    return folderUri(this.path)
  }

  get exists() {
    return this.stats?.isDirectory() ?? false
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && idempotent) return
    if (this.stats) throw new Error("Unable to create: it already exists")
    fs.mkdirSync(this.path, { recursive: intermediates })
  }

  listAsRecords() {
    return fs.readdirSync(this.path, { withFileTypes: true }).map((entry) => {
      const path = join(this.path, entry.name)
      const isDirectory = entry.isDirectory()
      return { isDirectory, uri: isDirectory ? folderUri(path) : pathToFileURL(path).href }
    })
  }
}

export const FileSystem = {
  FileSystemFile,
  FileSystemDirectory,
  FileSystemUploadTask: class {},
  FileSystemDownloadTask: class {},
  documentDirectory: folderUri(phoneFolders.documents),
  cacheDirectory: folderUri(phoneFolders.cache),
  appleSharedContainers: isAndroid ? undefined : { [APP_GROUP]: folderUri(phoneFolders.appGroup) },
  get availableDiskSpace() {
    const { bavail, bsize } = fs.statfsSync(phoneFolders.documents)
    return phone.isDiskFull ? 0 : bavail * bsize
  },
}
