import { readdirSync, readFileSync } from "node:fs"
import { join } from "node:path"
import plist from "@expo/plist"
import { getConfig } from "expo/config"
import { IOSConfig } from "expo/config-plugins"
import { APP_GROUP, BUNDLE_ID } from "@/config/identifiers"
import { prebuild } from "@/testing/prebuild"

let project, xcode
beforeAll(async () => {
  vi.stubEnv("EAS_BUILD_IOS_BUILD_NUMBER", "42")
  project = await prebuild("ios")
  xcode = IOSConfig.XcodeUtils.getPbxproj(project.root)
})
afterAll(() => project?.remove())

const readPlist = async (path) => plist.parse(await project.read(`ios/${path}`))
const extensionSource = () => project.read("ios/ShareExtension/ShareViewController.swift")
const targetId = (name) => IOSConfig.Target.findNativeTargetByName(xcode, name)[0]
const settingsOf = (listId) =>
  IOSConfig.XcodeUtils.getBuildConfigurationsForListId(xcode, listId).map(
    ([, c]) => c.buildSettings,
  )
const filesOf = (phase) => phase.files.map(({ comment }) => comment.match(/[\w.]+/)[0])
const GROUPS = { "com.apple.security.application-groups": [APP_GROUP] }

describe("the share extension", () => {
  test("is our sources, joined into the one file that its target compiles", async () => {
    const folder = "modules/share-inbox/extension"
    const files = readdirSync(folder, { recursive: true }).filter((name) => /\.swift$/.test(name))
    const source = await extensionSource()
    for (const name of files) expect(source).toContain(readFileSync(join(folder, name), "utf8"))
    expect(source.match(/class ShareViewController\b/g)).toHaveLength(1)
    expect(filesOf(xcode.pbxSourcesBuildPhaseObj(targetId("ShareExtension")))).toEqual([
      "ShareViewController.swift",
    ])
    expect(await project.read("ios/ShareExtension/MainInterface.storyboard")).toContain(
      'customClass="ShareViewController"',
    )
  })

  test("has no way to open the app or reach the network", async () => {
    expect(await extensionSource()).not.toMatch(
      /UIApplication|openURL|URLSession|import (React|Expo)/,
    )
  })

  test("is offered as Saved for links, text, images and movies", async () => {
    const info = await readPlist("ShareExtension/ShareExtension-Info.plist")
    expect(info).toMatchObject({ CFBundleDisplayName: "Saved", AppGroupIdentifier: APP_GROUP })
    const { NSExtensionActivationRule: rule, ...others } = info.NSExtension.NSExtensionAttributes
    expect(others).toEqual({})
    expect(rule).toMatch(/^SUBQUERY\(extensionItems, /)
    expect(rule.match(/public\.[\w-]+/g).join(" ")).toBe(
      "public.url public.plain-text public.image public.movie",
    )
  })

  test("is embedded in the app, with its versions and its oldest iOS", async () => {
    const app = await readPlist("Saved/Info.plist")
    const { buildConfigurationList } = xcode.pbxNativeTargetSection()[targetId("ShareExtension")]
    const expected = {
      PRODUCT_BUNDLE_IDENTIFIER: `"${BUNDLE_ID}.share-extension"`,
      MARKETING_VERSION: `"${app.CFBundleShortVersionString}"`,
      CURRENT_PROJECT_VERSION: '"42"',
    }
    expect(settingsOf(buildConfigurationList)).toMatchObject([expected, expected])
    const inherited = settingsOf(xcode.getFirstProject().firstProject.buildConfigurationList)
    expect(inherited.map((settings) => String(settings.IPHONEOS_DEPLOYMENT_TARGET))).toEqual([
      "16.4",
      "16.4",
    ])
    expect(await project.read("ios/Saved.xcodeproj/project.pbxproj")).toContain(
      "ShareExtension.appex in Copy Files",
    )
  })

  test("is signed by EAS with the App Group", () => {
    const { exp } = getConfig(project.root)
    expect(exp.extra.eas.build.experimental.ios.appExtensions).toEqual([
      {
        targetName: "ShareExtension",
        bundleIdentifier: `${BUNDLE_ID}.share-extension`,
        entitlements: GROUPS,
      },
    ])
  })
})

describe("privacy", () => {
  test.each(["Saved", "ShareExtension"])(
    "%s has the App Group and no push or iCloud",
    async (name) => {
      expect(await readPlist(`${name}/${name}.entitlements`)).toEqual(GROUPS)
    },
  )

  test.each(["Saved", "ShareExtension"])(
    "%s ships a manifest that collects nothing",
    async (name) => {
      expect(await readPlist(`${name}/PrivacyInfo.xcprivacy`)).toMatchObject({
        NSPrivacyTracking: false,
        NSPrivacyCollectedDataTypes: [],
      })
      expect(filesOf(xcode.pbxResourcesBuildPhaseObj(targetId(name)))).toContain(
        "PrivacyInfo.xcprivacy",
      )
    },
  )

  test("the app gives a reason for each listed API that it uses", async () => {
    const { NSPrivacyAccessedAPITypes: apis } = await readPlist("Saved/PrivacyInfo.xcprivacy")
    expect(apis.map((api) => Object.values(api).flat().join(" "))).toEqual([
      "NSPrivacyAccessedAPICategoryFileTimestamp C617.1 3B52.1",
      "NSPrivacyAccessedAPICategoryDiskSpace E174.1",
      "NSPrivacyAccessedAPICategoryUserDefaults CA92.1",
      "NSPrivacyAccessedAPICategorySystemBootTime 35F9.1",
    ])
  })

  test("the extension uses no listed API, and declares none", async () => {
    const manifest = await readPlist("ShareExtension/PrivacyInfo.xcprivacy")
    expect(manifest.NSPrivacyAccessedAPITypes).toEqual([])
    expect(await extensionSource()).not.toMatch(
      /UserDefaults|(creation|modification)Date|stat(v?fs)?\(|Capacity|systemFreeSize|uptime/i,
    )
  })

  test("the app names only the photo library, in both languages", async () => {
    const info = await readPlist("Saved/Info.plist")
    // A build phase of the development client takes its local network text out of a release.
    expect(Object.keys(info).filter((key) => key.endsWith("UsageDescription"))).toEqual([
      "NSLocalNetworkUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ])
    expect(await project.read("ios/Saved.xcodeproj/project.pbxproj")).toContain(
      "Strip Local Network Keys for Release",
    )
    expect(info.CFBundleLocalizations).toEqual(["en", "ja"])
    expect(await project.read("ios/Saved/Supporting/ja.lproj/InfoPlist.strings")).toMatch(
      /NSPhotoLibraryUsageDescription.*写真/,
    )
  })

  test("the app refuses cleartext, hides its files and does nothing in the background", async () => {
    const info = await readPlist("Saved/Info.plist")
    expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false)
    expect([info.UIFileSharingEnabled, info.UIBackgroundModes]).toEqual([undefined, undefined])
  })
})

test("our module is linked, and no other share receiver", async () => {
  const { modules } = await project.autolinking("resolve")
  expect(modules.find(({ packageName }) => packageName === "share-inbox")).toMatchObject({
    pods: [{ podName: "ShareInbox" }],
    modules: [{ class: "ShareInboxModule" }],
  })
  const { dependencies } = await project.autolinking("react-native-config")
  const linked = [...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)]
  expect(linked).not.toContain("expo-share-intent")
  expect(IOSConfig.Target.getNativeTargets(xcode)).toHaveLength(2)
})
