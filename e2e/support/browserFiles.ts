import { randomUUID } from "node:crypto"
import { formatEnvelope } from "@/domain/envelope"
import type { App } from "./openApp"

type Store = "files" | "shareFiles"

/** Adds files to one of the preview's stores in one step, and gives every path in it. */
function putAndList({ page }: App, name: Store, files: Record<string, Buffer>): Promise<string[]> {
  const added = Object.entries(files).map(([path, bytes]) => ({ path, bytes: [...bytes] }))
  return page.evaluate(
    ({ name, added }) =>
      new Promise((resolve, reject) => {
        const opening = indexedDB.open("saved-files")
        opening.onsuccess = () => {
          const transaction = opening.result.transaction(name, "readwrite")
          const store = transaction.objectStore(name)
          for (const { path, bytes } of added) {
            store.put({ blob: new Blob([Uint8Array.from(bytes)]), modifiedAt: Date.now() }, path)
          }
          const paths = store.getAllKeys()
          transaction.oncomplete = () => resolve(paths.result.map(String))
          transaction.onabort = () => reject(transaction.error)
          opening.result.close()
        }
      }),
    { name, added },
  )
}

export const storedFiles = (app: App) => putAndList(app, "files", {})

/** Leaves what a phone's receiver would, since /share carries no photos. */
export async function deliverPhotos(app: App, photos: { buffer: Buffer }[]): Promise<void> {
  const id = randomUUID()
  const images = photos.map((_, index) => `${index}.jpg`)
  const receivedAt = await app.page.evaluate(() => Date.now())
  const envelope = formatEnvelope({ id, receivedAt, urls: [], texts: [], title: null, images })
  await putAndList(app, "shareFiles", {
    ...Object.fromEntries(images.map((name, at) => [`inbox/${id}/${name}`, photos[at].buffer])),
    [`inbox/${id}/share.json`]: Buffer.from(envelope),
  })
}
