import type { Worker } from "tesseract.js"
import type { OcrEngine } from "./ocrEngine"

// Every path is the preview's own: left out, tesseract.js asks a CDN.
const OWN_FILES = { workerPath: "/ocr/worker.min.js", corePath: "/ocr", langPath: "/ocr" }

/** The same engine, data and settings as on Android, so that its tests speak for both. */
export const deviceOcr: OcrEngine = {
  async read(imageUri) {
    const { createWorker, OEM, PSM } = await import("tesseract.js")
    // createWorker never settles when the language data fails to load. Only errorHandler hears.
    const worker = await new Promise<Worker>((resolve, reject) => {
      createWorker("eng+jpn", OEM.LSTM_ONLY, {
        ...OWN_FILES,
        workerBlobURL: false,
        cacheMethod: "none",
        errorHandler: reject,
      }).then(resolve, reject)
    })
    try {
      await worker.setParameters({
        tessedit_pageseg_mode: PSM.AUTO,
        preserve_interword_spaces: "1",
      })
      return (await worker.recognize(imageUri)).data.text
    } finally {
      await worker.terminate()
    }
  },
}
