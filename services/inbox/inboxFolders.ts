import { daysAfter } from "@/domain/age"
import { formatEnvelope, parseEnvelope, type Envelope, type SharedWords } from "@/domain/envelope"
import type { FileStore } from "../files/fileStore"
import type { Library } from "../library"

const STAGING = "staging"
const INBOX = "inbox"
const SET_ASIDE = "set-aside"
const MANIFEST = "share.json"

/** Writing an envelope needs no database, so a share is safe even while that cannot be opened. */
export type Mailbox = Pick<Library, "shareFiles" | "now" | "newId">

export function inboxPath(...names: string[]): string {
  return [INBOX, ...names].join("/")
}

/** A folder's name tells its envelope even when a crash while removing it took the share.json. */
export function idOfFolder(folder: string): string {
  return folder.replace(/\..*/, "").toLowerCase()
}

async function listFolders(shareFiles: FileStore, parent: string): Promise<string[]> {
  return (await shareFiles.list(parent)).filter((name) => !name.startsWith("."))
}

export function listInbox(shareFiles: FileStore): Promise<string[]> {
  return listFolders(shareFiles, INBOX)
}

export async function readEnvelope(shareFiles: FileStore, folder: string): Promise<Envelope> {
  return parseEnvelope(await shareFiles.readText(inboxPath(folder, MANIFEST)))
}

/** Does what the native receivers do. Returns the envelope's id. */
export async function writeEnvelope(
  { shareFiles, now, newId }: Mailbox,
  words: SharedWords,
  photoUris: readonly string[] = [],
): Promise<string> {
  const id = newId()
  const staging = `${STAGING}/${id}`
  const images = photoUris.map((_, index) => `${index}.img`)
  try {
    for (const [index, uri] of photoUris.entries()) {
      await shareFiles.copyIn(uri, `${staging}/${images[index]}`)
    }
    const envelope = { ...words, id, receivedAt: now(), images }
    await shareFiles.write(`${staging}/${MANIFEST}`, formatEnvelope(envelope))
    await shareFiles.move(staging, inboxPath(id))
  } catch (error) {
    await shareFiles.remove(staging)
    throw error
  }
  return id
}

/** A receiver works for minutes at most, so a folder untouched for a day is abandoned. */
export async function removeAbandonedStaging({ shareFiles, now }: Mailbox): Promise<void> {
  for (const name of await listFolders(shareFiles, STAGING)) {
    const folder = `${STAGING}/${name}`
    const paths = [folder, ...(await shareFiles.list(folder)).map((file) => `${folder}/${file}`)]
    const entries = await Promise.all(paths.map((path) => shareFiles.stat(path)))
    if (entries.every((entry) => entry !== null && daysAfter(entry.modifiedAt, 1) < now())) {
      await shareFiles.remove(folder)
    }
  }
}

export function setAside({ shareFiles, newId }: Mailbox, folder: string): Promise<void> {
  // With a suffix, since the same envelope may be there already.
  return shareFiles.move(inboxPath(folder), `${SET_ASIDE}/${idOfFolder(folder)}.${newId()}`)
}

export async function countSetAside({ shareFiles }: Mailbox): Promise<number> {
  return (await listFolders(shareFiles, SET_ASIDE)).length
}

export async function returnSetAside({ shareFiles }: Mailbox): Promise<void> {
  for (const name of await listFolders(shareFiles, SET_ASIDE)) {
    await shareFiles.move(`${SET_ASIDE}/${name}`, inboxPath(name))
  }
}

export function discardSetAside({ shareFiles }: Mailbox): Promise<void> {
  return shareFiles.remove(SET_ASIDE)
}

/** Takes back an envelope that the app wrote itself, whether it still waits or was set aside. */
export async function withdrawEnvelope({ shareFiles }: Mailbox, id: string): Promise<void> {
  await shareFiles.remove(inboxPath(id))
  for (const name of await listFolders(shareFiles, SET_ASIDE)) {
    if (idOfFolder(name) === id.toLowerCase()) await shareFiles.remove(`${SET_ASIDE}/${name}`)
  }
}
