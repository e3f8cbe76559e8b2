import { mkdirSync, readFileSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { gunzipSync } from "node:zlib"
import { type ConfigPlugin, withDangerousMod } from "expo/config-plugins"

const LANGUAGES = ["eng", "jpn"]

/** Bundles Tesseract's data into the Android app, so that it reads offline from first use. */
const withOcrData: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest
      const assets = join(platformProjectRoot, "app/src/main/assets/tessdata")
      mkdirSync(assets, { recursive: true })
      for (const language of LANGUAGES) {
        const folder = join(projectRoot, "node_modules/@tesseract.js-data", language)
        const packed = readFileSync(join(folder, "4.0.0_best_int", `${language}.traineddata.gz`))
        writeFileSync(join(assets, `${language}.traineddata`), gunzipSync(packed))
      }
      return mod
    },
  ])

export default withOcrData
