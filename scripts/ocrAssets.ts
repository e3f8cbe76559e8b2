import { basename, resolve } from "node:path"

const FILES = [
  "tesseract.js/dist/worker.min.js",
  // The worker picks one of these by what the browser supports.
  "tesseract.js-core/tesseract-core-lstm.wasm.js",
  "tesseract.js-core/tesseract-core-simd-lstm.wasm.js",
  "tesseract.js-core/tesseract-core-relaxedsimd-lstm.wasm.js",
  "@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz",
  "@tesseract.js-data/jpn/4.0.0_best_int/jpn.traineddata.gz",
]

/** What the browser preview's text reader loads, from URL path to absolute file. */
export const OCR_ASSETS: Record<string, string> = Object.fromEntries(
  FILES.map((file) => [
    `/ocr/${basename(file)}`,
    resolve(import.meta.dirname, "../node_modules", file),
  ]),
)
