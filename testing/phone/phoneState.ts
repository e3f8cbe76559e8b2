import { mkdirSync, mkdtempSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"

export const isAndroid = process.env.EXPO_OS === "android"

// The space shows up a path that is mistaken for a URI.
const root = mkdtempSync(join(tmpdir(), "saved phone-"))

/** The app's real folders on the pretend phone. Each test file has its own. */
export const phoneFolders = {
  documents: join(root, "documents"),
  cache: join(root, "cache"),
  appGroup: join(root, "app-group"),
}

const freshState = () => ({
  /** Paths, each with a closing slash. */
  excludedFromBackup: [] as string[],
  /** Writes then fail the way that the platform's do. */
  isDiskFull: false,
  /** Native images and contexts that have not been released. */
  heldImages: new Set<object>(),
})

export const phone = freshState()

export function removePhone(): void {
  rmSync(root, { recursive: true, force: true })
}

/** As after a new install. */
export function wipePhone(): void {
  removePhone()
  for (const folder of Object.values(phoneFolders)) mkdirSync(folder, { recursive: true })
  Object.assign(phone, freshState())
}

wipePhone()
