import { existsSync, readdirSync, readFileSync } from "node:fs"
import { join } from "node:path"
import { XML } from "expo/config-plugins"
import { BUNDLE_ID } from "@/config/identifiers"
import { prebuild } from "@/testing/prebuild"

const RECEIVER = "modules/share-inbox/android/src/main"
const readManifest = async (folder) =>
  (await XML.readXMLAsync({ path: join(folder, "AndroidManifest.xml") })).manifest
const values = (nodes = [], name = "name") => nodes.map(({ $ }) => $[`android:${name}`])

let project, app, libraries
beforeAll(async () => {
  project = await prebuild("android")
  app = await readManifest(join(project.root, "android/app/src/main"))
  const { modules } = await project.autolinking("resolve")
  const { dependencies } = await project.autolinking("react-native-config")
  libraries = [
    ...modules.flatMap(({ projects = [] }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
  ]
})
afterAll(() => project?.remove())

async function allManifests() {
  const folders = libraries.map((library) => join(library, "src/main"))
  const found = folders.filter((folder) => existsSync(join(folder, "AndroidManifest.xml")))
  return [app, ...(await Promise.all(found.map(readManifest)))]
}

const blocked = () => values(app["uses-permission"].filter(({ $ }) => $["tools:node"] === "remove"))

describe("privacy", () => {
  test("of all that the app and its linked packages ask for, only the needed permissions stay", async () => {
    const asked = (await allManifests()).flatMap((manifest) => values(manifest["uses-permission"]))
    const kept = [...new Set(asked)].filter((name) => !blocked().includes(name))
    // Play Billing's own library asks for BILLING, whether or not a manifest here does.
    expect(kept.filter((name) => name !== "com.android.vending.BILLING").sort()).toEqual([
      "android.permission.ACCESS_NETWORK_STATE",
      "android.permission.INTERNET",
      "android.permission.POST_NOTIFICATIONS",
      "android.permission.RECEIVE_BOOT_COMPLETED",
      "android.permission.VIBRATE",
    ])
  })

  test("contacts, and what Gradle's libraries add for push, badges and attribution, are blocked", () => {
    expect(blocked()).toEqual(
      expect.arrayContaining([
        "android.permission.READ_CONTACTS",
        "android.permission.WRITE_CONTACTS",
        "android.permission.READ_APP_BADGE",
        "com.google.android.c2dm.permission.RECEIVE",
        "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
      ]),
    )
  })

  test("nothing is backed up or moved to a new phone", async () => {
    expect(app.application[0].$).toMatchObject({
      "android:allowBackup": "false",
      "android:dataExtractionRules": "@xml/data_extraction_rules",
    })
    const xml = await project.read("android/app/src/main/res/xml/data_extraction_rules.xml")
    const domains = ["root", "file", "database", "sharedpref", "external"]
    const all = [{ exclude: domains.map((domain) => ({ $: { domain, path: "." } })) }]
    expect(await XML.parseXMLAsync(xml)).toEqual({
      "data-extraction-rules": { "cloud-backup": all, "device-transfer": all },
    })
  })

  test("Firebase, updates and cleartext are off", () => {
    const data = app.application[0]["meta-data"]
    expect(values(data.filter(({ $ }) => $["android:value"] === "false"))).toEqual(
      expect.arrayContaining([
        "expo.modules.updates.ENABLED",
        "firebase_data_collection_default_enabled",
        "firebase_messaging_auto_init_enabled",
      ]),
    )
    expect(existsSync(join(project.root, "android/app/google-services.json"))).toBe(false)
    expect(app.application[0].$["android:usesCleartextTraffic"]).toBeUndefined()
  })
})

describe("the share activity", () => {
  test("is linked, and is the app's only share target", async () => {
    const activities = (await allManifests()).flatMap((m) => m.application?.[0].activity ?? [])
    const targets = activities.filter((activity) =>
      JSON.stringify(activity).includes("android.intent.action.SEND"),
    )
    expect(values(targets)).toEqual(["expo.modules.shareinbox.ShareActivity"])
    expect(libraries.filter((library) => library.includes("expo-share-intent"))).toEqual([])
  })

  test("takes text, images and videos, outside the app's task and the recents list", async () => {
    const [activity] = (await readManifest(RECEIVER)).application[0].activity
    const [filter] = activity["intent-filter"]
    expect(values(filter.action)).toEqual([
      "android.intent.action.SEND",
      "android.intent.action.SEND_MULTIPLE",
    ])
    expect(values(filter.data, "mimeType")).toEqual(["text/*", "image/*", "video/*"])
    expect(activity.$).toMatchObject({
      "android:exported": "true",
      "android:excludeFromRecents": "true",
      "android:taskAffinity": "",
    })
    expect(Object.keys(activity.$).join()).not.toMatch(/noHistory|screenOrientation/)
  })

  test("has well-formed resources, and one for every name that it uses", async () => {
    const defined = []
    const used = []
    for (const name of readdirSync(RECEIVER, { recursive: true }).filter((n) =>
      /\.(kt|xml)$/.test(n),
    )) {
      const source = readFileSync(join(RECEIVER, name), "utf8")
      const pairs = (pattern, text = source) =>
        [...text.matchAll(pattern)].map(([, kind, id]) => `${kind}/${id}`)
      if (name.endsWith(".xml")) await XML.parseXMLAsync(source)
      defined.push(...pairs(/res.(layout|drawable).(\w+)/g, name), ...pairs(/@\+(id)\/(\w+)/g))
      defined.push(...pairs(/<(color|style) name="(\w+)"/g))
      used.push(...pairs(/\bR\.(\w+)\.(\w+)/g), ...pairs(/"@(\w+)\/(\w+)/g))
    }
    expect(new Set(used)).toEqual(new Set(defined))
  })
})

test("the app has its id and both languages", async () => {
  expect(await project.read("android/app/build.gradle")).toContain(`applicationId '${BUNDLE_ID}'`)
  const locales = await project.read("android/app/src/main/res/xml/locales_config.xml")
  expect(values((await XML.parseXMLAsync(locales))["locale-config"].locale)).toEqual(["en", "ja"])
})
