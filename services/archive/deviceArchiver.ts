import { getDocumentAsync } from "expo-document-picker"
import { File, Paths } from "expo-file-system"
import { shareAsync } from "expo-sharing"
import { Platform } from "react-native"
import {
  BEST_SPEED,
  ErrorCodes,
  listContents,
  subscribe,
  unzip,
  zip,
} from "react-native-zip-archive"
import { withSlashes } from "@/domain/archiveLayout"
import type { FileStore } from "../files/fileStore"
import type { Archiver, OnStep } from "./archiver"

// iOS reports a zip that it cannot open as not found, and Android a bad checksum as ERR_UNZIP.
const DAMAGE_CODES: unknown[] = [
  ErrorCodes.CORRUPT_ARCHIVE,
  ErrorCodes.FILE_NOT_FOUND,
  ErrorCodes.UNZIP,
  ErrorCodes.WRONG_PASSWORD,
]

function whenDamaged<Value>(value: Value): (error: { code?: string }) => Value {
  return (error) => {
    if (DAMAGE_CODES.includes(error.code)) return value
    throw error
  }
}

/** The zip module takes plain paths, and would read "%20" as three characters. */
async function nativePath(files: FileStore, path: string): Promise<string> {
  return decodeURIComponent((await files.uri(path)).replace(/^file:\/\//, ""))
}

async function withProgress(onStep: OnStep, work: () => Promise<unknown>): Promise<void> {
  const subscription = subscribe(({ progress }) => onStep(progress))
  try {
    await work()
  } finally {
    subscription.remove()
  }
}

/** iOS's picker always gives a copy. Android's gives the user's own file. */
function removePickersCopy(uri: string): void {
  try {
    if (Platform.OS === "ios") new File(uri).delete()
  } catch {
    // It lies in the temporary folder, which the system clears.
  }
}

export const deviceArchiver: Archiver = {
  zip: (files, folder, zipPath, onStep) =>
    withProgress(onStep, async () =>
      zip(await nativePath(files, folder), await nativePath(files, zipPath), BEST_SPEED),
    ),

  async list(files, zipPath) {
    const entries = await listContents(await nativePath(files, zipPath)).catch(whenDamaged(null))
    return (
      entries?.map(({ path, size }) => ({
        name: path,
        // iOS keeps a backslash as part of the file's name.
        unpackedAs: Platform.OS === "ios" ? path : withSlashes(path),
        size,
      })) ?? null
    )
  },

  unzip: (files, zipPath, entries, folder, onStep) =>
    withProgress(onStep, async () =>
      unzip(await nativePath(files, zipPath), await nativePath(files, folder), { entries }),
    ).then(() => "unpacked" as const, whenDamaged("damaged" as const)),

  // iOS gives null when it cannot tell.
  freeBytes: async () => Paths.availableDiskSpace ?? Infinity,

  async handOver(files, zipPath) {
    await shareAsync(await files.uri(zipPath), { mimeType: "application/zip" })
    // Android returns as soon as an app is chosen, and iOS also when one choice is backed out of.
    return "inUse"
  },

  async pick() {
    // Any type, since storage apps label zips differently. No copy to the cache: Android would make
    // it on the main thread, and iOS would make a second one.
    const [file] = (await getDocumentAsync({ copyToCacheDirectory: false })).assets ?? []
    if (!file) return null
    return { uri: file.uri, size: file.size ?? 0, release: () => removePickersCopy(file.uri) }
  },
}
