import { readFileSync } from "node:fs"
import { join } from "node:path"
import { gunzipSync } from "node:zlib"
import { OCR_ASSETS } from "@/scripts/ocrAssets"
import { prebuild } from "@/testing/prebuild"

const READER = "modules/text-reader/android/src/main/java/expo/modules/textreader"

let project
beforeAll(async () => {
  project = await prebuild("android")
})
afterAll(() => project?.remove())

test("bundles each language that the reader opens, as the browser preview has it", async () => {
  const [, list] = /LANGUAGES = listOf\((.+)\)/.exec(
    await project.read(`${READER}/TesseractReader.kt`),
  )
  const languages = JSON.parse(`[${list}]`)
  expect(languages).toEqual(["eng", "jpn"])
  for (const name of languages.map((language) => `${language}.traineddata`)) {
    const bundled = readFileSync(join(project.root, "android/app/src/main/assets/tessdata", name))
    expect(bundled.equals(gunzipSync(readFileSync(OCR_ASSETS[`/ocr/${name}.gz`])))).toBe(true)
  }
})

test("the project lists JitPack, where Tesseract4Android is", async () => {
  expect(await project.read("android/build.gradle")).toContain("jitpack.io")
})
