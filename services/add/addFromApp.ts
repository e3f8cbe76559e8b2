import { MAX_PHOTO_BYTES } from "@/config/limits"
import { refusalOf, type SharedWords, type ShareRefusal } from "@/domain/envelope"
import { findLink } from "@/domain/findLink"
import { itemIdOfEnvelope } from "../inbox/fileShares"
import { withdrawEnvelope, writeEnvelope } from "../inbox/inboxFolders"
import type { IntakeReport } from "../inbox/intake"
import { freeSlots } from "../items/freeLimit"
import type { Library } from "../library"

export interface PickedPhoto {
  uri: string
  bytes: number
  isVideo: boolean
}

export type AddRefusal =
  ShareRefusal | "full" | "noLink" | "video" | "photoTooLarge" | "unreadablePhotos" | "notStored"

export type AddOutcome =
  | { status: "added"; itemId: string; photosLeftOut: number }
  | { status: "refused"; cause: AddRefusal }

type TakeIn = () => Promise<IntakeReport>

const refused = (cause: AddRefusal): AddOutcome => ({ status: "refused", cause })

/** The + button's saves take the same way in as any share. */
async function add(
  library: Library,
  takeIn: TakeIn,
  texts: string[],
  photoUris: string[],
): Promise<AddOutcome> {
  const words: SharedWords = { urls: [], texts, title: null }
  const refusal = refusalOf(words, photoUris.length)
  if (refusal) return refused(refusal)
  if ((await library.db.read(freeSlots)) === 0) return refused("full")

  const id = await writeEnvelope(library, words, photoUris)
  const { photosLeftOut, stalled } = await takeIn()
  const itemId = await library.db.read((sql) => itemIdOfEnvelope(sql, id))
  if (itemId) return { status: "added", itemId, photosLeftOut }
  // The user is told now and still has the originals, so nothing needs to wait for a retry.
  await library.inTurn(() => withdrawEnvelope(library, id))
  return refused(stalled > 0 ? "notStored" : "unreadablePhotos")
}

export async function addPastedLink(
  library: Library,
  takeIn: TakeIn,
  pasted: string,
): Promise<AddOutcome> {
  return findLink(pasted) === null ? refused("noLink") : add(library, takeIn, [pasted], [])
}

export async function addPhotos(
  library: Library,
  takeIn: TakeIn,
  picked: PickedPhoto[],
): Promise<AddOutcome> {
  const photos = picked.filter(({ isVideo }) => !isVideo)
  if (photos.length === 0) return refused("video")
  if (photos.some(({ bytes }) => bytes > MAX_PHOTO_BYTES)) return refused("photoTooLarge")
  const uris = photos.map(({ uri }) => uri)
  return add(library, takeIn, [], uris)
}
