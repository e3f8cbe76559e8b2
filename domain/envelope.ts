import { array, number, object, string } from "yup"
import { MAX_SHARE_CHARACTERS, MAX_SHARE_PHOTOS } from "@/config/limits"
import type { Instant } from "./item"

const ENVELOPE_VERSION = 1

export const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i

/** The words of a share, as the source app delivered them. */
export interface SharedWords {
  urls: string[]
  texts: string[]
  title: string | null
}

export interface Envelope extends SharedWords {
  id: string
  receivedAt: Instant
  /** File names inside the envelope's folder, in order. */
  images: string[]
}

export type ShareRefusal = "empty" | "tooManyPhotos" | "textTooLong"

const strings = array(string().defined()).defined()

const envelopeSchema = object({
  version: number().oneOf([ENVELOPE_VERSION]).required(),
  id: string().matches(UUID).required(),
  receivedAt: string()
    .datetime({ allowOffset: true })
    .required()
    .test((date) => Number.isFinite(Date.parse(date))),
  urls: strings,
  texts: strings,
  title: string().nullable(),
  // One plain name, so that it cannot point outside the folder.
  images: array(
    string()
      .matches(/^\w[\w.-]*$/)
      .required(),
  ).defined(),
}).required()

export function refusalOf(words: SharedWords, photoCount: number): ShareRefusal | null {
  if (photoCount > MAX_SHARE_PHOTOS) return "tooManyPhotos"
  const all = [...words.urls, ...words.texts, words.title ?? ""].join("")
  // A code point takes one or two units, so most texts need no counting.
  if (all.length > MAX_SHARE_CHARACTERS * 2) return "textTooLong"
  if (all.length > MAX_SHARE_CHARACTERS && [...all].length > MAX_SHARE_CHARACTERS) {
    return "textTooLong"
  }
  return photoCount === 0 && all.trim() === "" ? "empty" : null
}

/** Throws for anything but a whole envelope within the limits. */
export function parseEnvelope(json: string): Envelope {
  const raw = envelopeSchema.validateSync(JSON.parse(json.trimStart()), { strict: true })
  const envelope: Envelope = {
    id: raw.id.toLowerCase(),
    receivedAt: Date.parse(raw.receivedAt),
    urls: raw.urls,
    texts: raw.texts,
    title: raw.title ?? null,
    images: raw.images,
  }
  const refusal = refusalOf(envelope, envelope.images.length)
  if (refusal) throw new Error(`Envelope refused: ${refusal}`)
  return envelope
}

export function formatEnvelope({ id, receivedAt, urls, texts, title, images }: Envelope): string {
  return JSON.stringify({
    version: ENVELOPE_VERSION,
    id,
    receivedAt: new Date(receivedAt).toISOString(),
    urls,
    texts,
    title,
    images,
  })
}
