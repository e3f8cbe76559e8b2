import { deviceOcr } from "./deviceOcr"
import { describeOcrEngine } from "./ocrEngine.contract"

// Canned, so this shows only that the adapter hands over the URI, the text and failures.
jest.mock("expo", () => {
  const TextReader = {
    async readText(uri) {
      if (uri.startsWith("file:///images/kyoto-")) return "京都のカフェ\nKyoto coffee guide"
      if (uri === "file:///images/blank.jpg") return ""
      throw new Error("Failed to read image file")
    },
  }
  return { requireNativeModule: (name) => ({ TextReader })[name] }
})

describeOcrEngine(deviceOcr, (sample) => `file:///images/${sample}.jpg`)
