import { textReader } from "@/modules/text-reader"
import type { OcrEngine } from "./ocrEngine"

export const deviceOcr: OcrEngine = { read: (imageUri) => textReader.readText(imageUri) }
