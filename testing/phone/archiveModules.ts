import { copyFileSync, existsSync, statSync } from "node:fs"
import { basename, join } from "node:path"
import { fileURLToPath, pathToFileURL } from "node:url"
import { DeviceEventEmitter, NativeModules } from "react-native"
import { isFolderName, withSlashes } from "@/domain/archiveLayout"
import { readIndex, unzipChosen, zipFolder } from "../diskZip"
import { FileSystem } from "./fileSystem"
import { nativeModules } from "./nativeModules"
import { isAndroid, phoneFolders } from "./phoneState"

// The native sides of zip, share sheet and document picker. Import this before the code under test.

export const user = {
  /** The path of the file that the user picks next; null cancels. */
  picks: null as string | null,
  /** The paths of the files that the share sheet was given. */
  shared: [] as string[],
}

const DOCUMENT_URI = "content://com.android.externalstorage.documents/document/primary%3Aa%2Fb.zip"

function report(progress: number): void {
  DeviceEventEmitter.emit("zipArchiveProgressEvent", { progress, filePath: "" })
}

async function failingAs<Result>(code: string, work: () => Result): Promise<Result> {
  try {
    return work()
  } catch (error) {
    throw Object.assign(new Error(String(error)), { code })
  }
}

NativeModules.RNZipArchive = {
  addListener() {},
  removeListeners() {},
  zipFolder: (folder: string, zipPath: string) =>
    failingAs("ERR_ZIP", () => zipFolder(folder, zipPath, report)),
  listContents: (zipPath: string) =>
    failingAs(isAndroid && existsSync(zipPath) ? "ERR_CORRUPT_ARCHIVE" : "ERR_FILE_NOT_FOUND", () =>
      readIndex(zipPath).map(({ name, size }) => ({
        path: name,
        size,
        isDirectory: isFolderName(name),
      })),
    ),
  unzip: (zipPath: string, folder: string, _charset: string, entries: string[]) =>
    failingAs(isAndroid ? "ERR_UNZIP" : "ERR_CORRUPT_ARCHIVE", () => {
      const targetOf = (name: string) => join(folder, isAndroid ? withSlashes(name) : name)
      unzipChosen(zipPath, entries, targetOf, report)
    }),
}

nativeModules.ExpoSharing = () => ({
  async shareAsync(uri: string) {
    if (!existsSync(fileURLToPath(uri))) throw new Error("The file cannot be read")
    user.shared.push(fileURLToPath(uri))
  },
})

/** iOS always hands over a copy, and Android the user's own file unless asked for a copy. */
nativeModules.ExpoDocumentPicker = () => ({
  async getDocumentAsync({ copyToCacheDirectory }: { copyToCacheDirectory: boolean }) {
    if (user.picks === null) return { canceled: true, assets: null }
    const name = basename(user.picks)
    const copies = [!isAndroid && name, copyToCacheDirectory && "second.zip"].filter(Boolean)
    let uri = DOCUMENT_URI
    for (const copy of copies) {
      copyFileSync(user.picks, join(phoneFolders.cache, copy))
      uri = pathToFileURL(join(phoneFolders.cache, copy)).href
    }
    return { canceled: false, assets: [{ uri, name, size: statSync(user.picks).size }] }
  },
})

// Android's file system module also opens a picked document.
nativeModules.FileSystem = () =>
  Object.assign(FileSystem, {
    FileSystemFile: new Proxy(FileSystem.FileSystemFile, {
      construct: (target, [uri], subclass) =>
        Reflect.construct(
          target,
          [uri === DOCUMENT_URI ? pathToFileURL(user.picks).href : uri],
          subclass,
        ),
    }),
  })
