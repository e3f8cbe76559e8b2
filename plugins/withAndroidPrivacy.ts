import { mkdirSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from "expo/config-plugins"

const BLOCKED_PERMISSIONS = [
  // Expo's template, and the file and image packages. The system's pickers need none of them.
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  // A gift's recipient is a nickname, never a contact.
  "android.permission.READ_CONTACTS",
  "android.permission.WRITE_CONTACTS",
  // expo-notifications brings push messaging, install attribution and launcher badges.
  "android.permission.WAKE_LOCK",
  "com.google.android.c2dm.permission.RECEIVE",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
]

// expo-notifications links Firebase, which would otherwise be free to register the device.
const FIREBASE_SWITCHES = [
  "firebase_messaging_auto_init_enabled",
  "firebase_data_collection_default_enabled",
]

// From Android 12, allowBackup="false" no longer stops the copy to a new phone. These rules do.
const EXCLUDE_ALL = ["root", "file", "database", "sharedpref", "external"]
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join("\n")
const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_ALL}
  </cloud-backup>
  <device-transfer>
${EXCLUDE_ALL}
  </device-transfer>
</data-extraction-rules>
`

const withPrivateManifest: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults)
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules"
    for (const name of FIREBASE_SWITCHES) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, "false")
    }
    return mod
  })

const withExtractionRules: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, "app/src/main/res/xml")
      mkdirSync(folder, { recursive: true })
      writeFileSync(join(folder, "data_extraction_rules.xml"), EXTRACTION_RULES)
      return mod
    },
  ])

const withAndroidPrivacy: ConfigPlugin = (config) =>
  AndroidConfig.Permissions.withBlockedPermissions(
    withExtractionRules(withPrivateManifest(config)),
    BLOCKED_PERMISSIONS,
  )

export default withAndroidPrivacy
