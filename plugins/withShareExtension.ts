import { readFileSync, readdirSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import plist from "@expo/plist"
import { type ConfigPlugin, withFinalizedMod, withPlugins } from "expo/config-plugins"

interface Options {
  appGroup: string
  languages: string[]
}

const SOURCES = "modules/share-inbox/extension"

// Movies are listed so that the extension can say that it does not save them.
const ACCEPTED_TYPES = ["public.url", "public.plain-text", "public.image", "public.movie"]

// A predicate, because Maps and others skip extensions whose rule is a dictionary.
const ANY_ACCEPTED = ACCEPTED_TYPES.map(
  (type) => `ANY $attachment.registeredTypeIdentifiers UTI-CONFORMS-TO "${type}"`,
).join(" || ")
const ACTIVATION_RULE = `SUBQUERY(extensionItems, $item, SUBQUERY($item.attachments, $attachment, ${ANY_ACCEPTED}).@count > 0).@count > 0`

// The extension calls none of the APIs that need a declared reason.
const PRIVACY_MANIFEST = {
  NSPrivacyAccessedAPITypes: [],
  NSPrivacyCollectedDataTypes: [],
  NSPrivacyTracking: false,
}

function joinSwiftFiles(folder: string): string {
  return readdirSync(folder, { recursive: true, encoding: "utf8" })
    .filter((name) => name.endsWith(".swift"))
    .sort()
    .map((name) => readFileSync(join(folder, name), "utf8"))
    .join("\n")
}

function rewriteInfo(file: string, name: string, languages: string[]): void {
  const info = plist.parse(readFileSync(file, "utf8"))
  info.CFBundleDisplayName = name
  info.CFBundleLocalizations = languages
  info.NSExtension.NSExtensionAttributes = { NSExtensionActivationRule: ACTIVATION_RULE }
  writeFileSync(file, plist.build(info))
}

/**
 * expo-share-intent makes the Xcode target, the App Group and the EAS signing entry. Its extension
 * opens the app for every share, so ours is written over it, once every other mod has run.
 */
const withShareExtension: ConfigPlugin<Options> = (config, { appGroup, languages }) =>
  withFinalizedMod(
    withPlugins(config, [
      ["expo-share-intent", { disableAndroid: true, iosAppGroupIdentifier: appGroup }],
    ]),
    [
      "ios",
      (finished) => {
        const { projectRoot, platformProjectRoot } = finished.modRequest
        const target = (name: string): string => join(platformProjectRoot, "ShareExtension", name)
        // The target compiles this one file.
        writeFileSync(
          target("ShareViewController.swift"),
          joinSwiftFiles(join(projectRoot, SOURCES)),
        )
        writeFileSync(target("PrivacyInfo.xcprivacy"), plist.build(PRIVACY_MANIFEST))
        rewriteInfo(target("ShareExtension-Info.plist"), finished.name, languages)
        return finished
      },
    ],
  )

export default withShareExtension
