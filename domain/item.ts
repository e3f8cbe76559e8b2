/** Milliseconds since 1970, UTC. */
export type Instant = number

export const PREVIEW_STATES = ["none", "pending", "ok", "failed", "off"] as const
export type PreviewState = (typeof PREVIEW_STATES)[number]

export const OCR_STATES = ["none", "queued", "done", "failed"] as const
export type OcrState = (typeof OCR_STATES)[number]

export type ItemKind = "link" | "image" | "text" | "mixed"

/** A stored JPEG and its thumbnail. Paths are relative, since iOS moves the app's folder. */
export interface Picture {
  filePath: string
  thumbnailPath: string
  width: number
  height: number
}

export interface ImageAsset extends Picture {
  id: string
  ocrText: string | null
  ocrState: OcrState
}

export interface DoneMark {
  tagId: string
  doneAt: Instant
}

export interface GiftInfo {
  recipientNickname: string
  budgetMemo: string
}

export interface ResurfaceState {
  lastShownAt: Instant | null
  snoozedUntil: Instant | null
  excluded: boolean
}

/** One save with everything that belongs to it. It is read and written whole. */
export interface Item {
  id: string
  /** Exactly as shared. */
  url: string | null
  siteName: string | null
  fetchedTitle: string | null
  /** The title that the source app delivered with the share. */
  sharedTitle: string | null
  /** The user's own title. */
  title: string | null
  text: string | null
  memo: string
  previewState: PreviewState
  previewImage: Picture | null
  images: ImageAsset[]
  /** Sorted by id, as are `doneMarks`. */
  tagIds: string[]
  doneMarks: DoneMark[]
  gift: GiftInfo | null
  resurface: ResurfaceState
  createdAt: Instant
  updatedAt: Instant
  /** Orders the list. Sharing the same link again moves it and leaves `createdAt` alone. */
  listedAt: Instant
  deletedAt: Instant | null
  /** Set while the item waits for a free slot. */
  heldAt: Instant | null
}

export function blankItem(id: string, createdAt: Instant): Item {
  return {
    id,
    url: null,
    siteName: null,
    fetchedTitle: null,
    sharedTitle: null,
    title: null,
    text: null,
    memo: "",
    previewState: "none",
    previewImage: null,
    images: [],
    tagIds: [],
    doneMarks: [],
    gift: null,
    resurface: { lastShownAt: null, snoozedUntil: null, excluded: false },
    createdAt,
    updatedAt: createdAt,
    listedAt: createdAt,
    deletedAt: null,
    heldAt: null,
  }
}

export function kindOf({ url, images, text }: Item): ItemKind {
  if (images.length > 0) return url === null && text === null ? "image" : "mixed"
  return url === null ? "text" : "link"
}

/** Neither in the trash nor waiting for a slot. */
export function isActive({ deletedAt, heldAt }: Item): boolean {
  return deletedAt === null && heldAt === null
}

/** Every picture of an item, the user's own first. */
export function picturesOf({ images, previewImage }: Item): Picture[] {
  return previewImage ? [...images, previewImage] : images
}

/** The folder that holds all of an item's files. */
export function folderOf(itemId: string): string {
  return `images/${itemId}`
}
