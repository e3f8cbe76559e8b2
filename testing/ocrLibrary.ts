import { basename } from "node:path"
import { blankItem, type Item } from "@/domain/item"
import { writeItems } from "@/services/db/writeItems"
import type { Library } from "@/services/library"
import type { OcrEngine } from "@/services/ocr/ocrEngine"

/** Saves an item whose images are named `<id>0`, `<id>1` and so on, and have no files. */
export function saveImages(
  { db }: Library,
  id: string,
  { count = 1, ...fields }: Partial<Item> & { count?: number } = {},
): Promise<void> {
  const images = Array.from({ length: count }, (_, index) => ({
    id: `${id}${index}`,
    filePath: `images/${id}/${id}${index}`,
    thumbnailPath: `images/${id}/thumbnail`,
    width: 1,
    height: 1,
    ocrText: null,
    ocrState: "none" as const,
  }))
  return db.write((sql) => writeItems(sql, [{ ...blankItem(id, 0), images, ...fields }]))
}

export interface CannedEngine extends OcrEngine {
  /** The names of the images that it was given, in order. */
  seen: string[]
  answer(name: string): string | Promise<string>
  /** Makes the next read wait. Resolves when it begins, with the ways to end it. */
  holdNext(): Promise<PromiseWithResolvers<string>>
}

export function createCannedEngine(): CannedEngine {
  const engine: CannedEngine = {
    seen: [],
    answer: (name) => `text of ${name}`,
    async read(uri) {
      engine.seen.push(basename(uri))
      return engine.answer(basename(uri))
    },
    holdNext: () =>
      new Promise((began) => {
        const usual = engine.answer
        engine.answer = () => {
          const read = Promise.withResolvers<string>()
          engine.answer = usual
          began(read)
          return read.promise
        }
      }),
  }
  return engine
}
