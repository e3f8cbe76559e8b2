import { existsSync } from "node:fs"
import { fileURLToPath } from "node:url"
import { phone } from "./phoneState"

/** Fakes by the name of the native module, each loaded only by the tests that reach it. */
export const nativeModules: Record<string, () => unknown> = {
  FileSystem: () => jest.requireActual("./fileSystem").FileSystem,
  ExpoSQLite: () => jest.requireActual("./sqlite").ExpoSQLite,
  ExpoImageManipulator: () => jest.requireActual("./imageManipulator").ExpoImageManipulator,
  ImageBackdrop: () => jest.requireActual("./imageManipulator").ImageBackdrop,
  ShareInbox: () => ({
    async excludeFromBackup(uri: string) {
      if (!existsSync(fileURLToPath(uri))) throw new Error("The folder does not exist")
      phone.excludedFromBackup.push(fileURLToPath(uri))
    },
  }),
}
