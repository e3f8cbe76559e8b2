import { randomUUID } from "node:crypto"
import { existsSync, mkdirSync, readdirSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { isAndroid, phoneFolders } from "./phoneState"

interface Share {
  urls?: string[]
  texts?: string[]
  title?: string
  photos?: Uint8Array[]
}

const inbox = join(isAndroid ? phoneFolders.documents : phoneFolders.appGroup, "shares", "inbox")

/** Leaves an envelope as the platform's receiver does, with none of the app's code. */
export function receive({ urls = [], texts = [], title, photos = [] }: Share): string {
  const id = randomUUID()
  const folder = join(inbox, id)
  mkdirSync(folder, { recursive: true })
  const images = photos.map((photo, index) => {
    writeFileSync(join(folder, `${index}.jpg`), photo)
    return `${index}.jpg`
  })
  const receivedAt = new Date(Date.now()).toISOString()
  const envelope = { version: 1, id, receivedAt, urls, texts, title: title ?? null, images }
  const manifest = join(folder, "share.json")
  writeFileSync(manifest, JSON.stringify(envelope))
  return manifest
}

export function envelopesInInbox(): string[] {
  return existsSync(inbox) ? readdirSync(inbox) : []
}
