import { randomUUID } from "node:crypto"
import { mkdirSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { pathToFileURL } from "node:url"
import { NativeModules } from "react-native"
import { nativeModules } from "./nativeModules"
import { isAndroid, phoneFolders } from "./phoneState"

// The native sides of what the system shows or keeps for the app. Import this before the app.

const freshState = () => ({
  languageTag: "en-US",
  isSplashShown: true,
  haptics: [] as string[],
  /** Only iOS can hold a URL without text. */
  clipboard: { text: "", url: null as string | null },
  /** What the user picks next. None cancels. */
  photos: [] as (Uint8Array | string)[],
  /** Runs while the photo picker covers the app. */
  whilePicking: async () => {},
  /** What the user sets in Android's time dialog. */
  pickedTime: 0,
  /** The action sheet that iOS shows. */
  actionSheet: null as { options: string[]; choose(index: number): void } | null,
  flags: new Map<string, string>(),
})

export const system = freshState()

export function resetSystem(): void {
  Object.assign(system, freshState())
}

function copyToCache(photo: Uint8Array | string) {
  const folder = join(phoneFolders.cache, "ImagePicker")
  mkdirSync(folder, { recursive: true })
  const path = join(folder, `${randomUUID()}.jpg`)
  writeFileSync(path, photo)
  return { uri: pathToFileURL(path).href, type: "image", fileSize: photo.length }
}

Object.assign(nativeModules, {
  ExpoCrypto: () => ({ randomUUID }),
  ExpoSplashScreen: () => ({ hide: () => (system.isSplashShown = false) }),
  ExpoHaptics: () => ({ impactAsync: async (style: string) => system.haptics.push(style) }),
  ExpoLocalization: () => ({
    getLocales: () => [
      { languageTag: system.languageTag, languageCode: system.languageTag.split("-")[0] },
    ],
    getCalendars: () => [{ uses24hourClock: false }],
  }),
  ExpoClipboard: () => ({
    getStringAsync: async () => system.clipboard.text,
    hasStringAsync: async () => system.clipboard.text !== "",
    getUrlAsync: isAndroid ? undefined : async () => system.clipboard.url,
  }),
  ExponentImagePicker: () => ({
    async launchImageLibraryAsync() {
      await system.whilePicking()
      const assets = system.photos.map(copyToCache)
      return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null }
    },
  }),
})

Object.assign(NativeModules, {
  RNCAsyncStorage: {
    multiGet: (keys: string[], done) =>
      done(
        null,
        keys.map((key) => [key, system.flags.get(key) ?? null]),
      ),
    multiSet(entries: [string, string][], done) {
      for (const [key, value] of entries) system.flags.set(key, value)
      done(null)
    },
  },
  ActionSheetManager: {
    showActionSheetWithOptions({ options }: { options: string[] }, choose: () => void) {
      system.actionSheet = { options, choose }
    },
  },
  RNCDatePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCTimePicker: {
    open: async () => ({ action: "timeSetAction", timestamp: system.pickedTime }),
  },
})
