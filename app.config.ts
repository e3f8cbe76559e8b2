import type { ExpoConfig } from "expo/config"
// Node loads this import itself, and needs the extension.
import { APP_GROUP, BUNDLE_ID } from "./config/identifiers.ts"

const LANGUAGES = ["en", "ja"]
const ROSE = "#BA7F79"

// Never shown, since the system's picker needs no permission. The App Store asks for it anyway.
const PHOTOS_PURPOSE = {
  en: "Saved adds the photos you choose to your list. They stay on this phone.",
  ja: "選んだ写真をリストに追加します。写真はこの端末の中だけに保存されます。",
}

const REASONS_BY_API = {
  // Files in the app's own containers (the age of a staging folder), and an archive the user picked.
  FileTimestamp: ["C617.1", "3B52.1"],
  // Whether an import fits.
  DiskSpace: ["E174.1"],
  // React Native and Expo keep their own settings, and time their own events.
  UserDefaults: ["CA92.1"],
  SystemBootTime: ["35F9.1"],
}

const config: ExpoConfig = {
  name: "Saved",
  slug: "saved",
  scheme: "saved",
  version: "1.0.0",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: {
    en: { ios: { NSPhotoLibraryUsageDescription: PHOTOS_PURPOSE.en } },
    ja: { ios: { NSPhotoLibraryUsageDescription: PHOTOS_PURPOSE.ja } },
  },
  ios: {
    bundleIdentifier: BUNDLE_ID,
    // EAS numbers the app by itself. The extension must match, and takes its number from here.
    buildNumber: process.env.EAS_BUILD_IOS_BUILD_NUMBER,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API).map(([api, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${api}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: BUNDLE_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: ROSE,
    },
  },
  web: { output: "single", favicon: "./assets/favicon.png" },
  plugins: [
    ["./plugins/withShareExtension", { appGroup: APP_GROUP, languages: LANGUAGES }],
    "./plugins/withAndroidPrivacy",
    "./plugins/withOcrData",
    ["expo-localization", { supportedLocales: LANGUAGES }],
    [
      "expo-image-picker",
      { photosPermission: PHOTOS_PURPOSE.en, cameraPermission: false, microphonePermission: false },
    ],
    [
      "expo-notifications",
      { icon: "./assets/notification-icon.png", color: ROSE, enableRemoteNotifications: false },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 160,
        backgroundColor: "#FAF6F0",
        dark: { image: "./assets/splash.png", backgroundColor: "#191015" },
      },
    ],
  ],
}

export default config
