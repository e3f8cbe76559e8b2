import type { Library } from "../library"
import { createSerialQueue } from "../serialQueue"
import type { OcrEngine } from "./ocrEngine"
import { forgetAttempts, queueAgain, recordText, takeNextImage, type UnreadImage } from "./ocrLine"
import { tidyReadText } from "./tidyReadText"

export interface OcrQueue {
  /** Reads until no image is left. Cheap when there is none, and without Pro. */
  wake(): void
  /** Starts no further image until the next `wake`. */
  pause(): void
  /** Puts an item's images first in line, and resolves then. Their text stays until replaced. */
  reread(itemId: string): Promise<void>
  /** Resolves when nothing is being read. */
  idle(): Promise<void>
}

export function createOcrQueue({ db, files }: Library, engine: OcrEngine): OcrQueue {
  const inOrder = createSerialQueue()
  let paused = false
  let interrupted = false
  let roundWaiting = false

  async function readImage(image: UnreadImage): Promise<void> {
    interrupted = paused
    const text = await files
      .uri(image.filePath)
      .then((uri) => engine.read(uri))
      .then(tidyReadText, () => null)
    // The system may break off work in the background, which says nothing about the image.
    const tryLater = text === null && interrupted
    await db.write((sql) => (tryLater ? forgetAttempts(sql, image) : recordText(sql, image, text)))
  }

  async function readAll(): Promise<void> {
    roundWaiting = false
    while (!paused) {
      const image = await db.write(takeNextImage)
      if (!image) return
      await readImage(image)
    }
  }

  function wake(): void {
    paused = false
    if (roundWaiting) return
    roundWaiting = true
    // When the database fails, as on a full disk, the image stays in line for the next wake.
    inOrder(readAll).catch(() => undefined)
  }

  return {
    wake,
    pause() {
      paused = true
      interrupted = true
    },
    async reread(itemId) {
      await db.write((sql) => queueAgain(sql, itemId))
      wake()
    },
    idle: () => inOrder(async () => undefined),
  }
}
