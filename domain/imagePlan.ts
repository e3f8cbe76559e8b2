import { MAX_IMAGE_SIDE } from "@/config/limits"

export interface Size {
  width: number
  height: number
}

/** A band of an image, as wide as the image, and the size that it is stored at. */
export interface Cut {
  top: number
  height: number
  scaledTo: Size
}

export const STORED_BOUNDS: Size = { width: MAX_IMAGE_SIDE, height: MAX_IMAGE_SIDE }

const TALL_RATIO = 3
// What a phone can hold decoded: about 130 MB. A longer screenshot is scaled down to fit.
const MAX_TALL_PIXELS = 32_000_000
const MAX_TALL_HEIGHT = 40_000

// A page is shaped like a phone's screen. The floor keeps a thin strip from becoming hundreds.
const PAGE_RATIO = 2
const MIN_PAGE_HEIGHT = MAX_IMAGE_SIDE / 2
// A line of text that one page cuts through is whole on the next.
const PAGE_OVERLAP = 64

// Cards crop a thumbnail to fill them, so it is the short side that decides how sharp they are.
const THUMBNAIL_SHORT_SIDE = 480
const THUMBNAIL_LONG_SIDE = 960

function scaledDown({ width, height }: Size, ...factors: number[]): Size {
  const factor = Math.min(1, ...factors)
  const scale = (side: number): number => Math.max(1, Math.round(side * factor))
  return { width: scale(width), height: scale(height) }
}

/** Keeps the shape, and never scales up. */
export function fitWithin(size: Size, bounds: Size): Size {
  return scaledDown(size, bounds.width / size.width, bounds.height / size.height)
}

export function thumbnailSize(size: Size): Size {
  return scaledDown(
    size,
    THUMBNAIL_SHORT_SIDE / Math.min(size.width, size.height),
    THUMBNAIL_LONG_SIDE / Math.max(size.width, size.height),
  )
}

function isTall({ width, height }: Size): boolean {
  return height > width * TALL_RATIO
}

/**
 * Given an image as decoded within `STORED_BOUNDS`: the larger bounds to decode it within for
 * cutting into pages, or null when it is no tall screenshot.
 */
export function boundsForPages(fitted: Size): Size | null {
  if (!isTall(fitted)) return null
  const heightAtBudget = Math.sqrt((MAX_TALL_PIXELS * fitted.height) / fitted.width)
  return { width: MAX_IMAGE_SIDE, height: Math.min(MAX_TALL_HEIGHT, Math.floor(heightAtBudget)) }
}

function band({ width }: Size, top: number, height: number): Cut {
  return { top, height, scaledTo: fitWithin({ width, height }, STORED_BOUNDS) }
}

export function wholeImage(size: Size): Cut {
  return band(size, 0, size.height)
}

/** The whole image, or equal pages from top to bottom where scaling would make it unreadable. */
export function pagesOf(size: Size): Cut[] {
  if (!isTall(size) || size.height <= MAX_IMAGE_SIDE) return [wholeImage(size)]
  const tallest = Math.min(MAX_IMAGE_SIDE, Math.max(MIN_PAGE_HEIGHT, size.width * PAGE_RATIO))
  const count = Math.ceil((size.height - PAGE_OVERLAP) / (tallest - PAGE_OVERLAP))
  const height = Math.ceil((size.height - PAGE_OVERLAP) / count) + PAGE_OVERLAP
  const step = (size.height - height) / (count - 1)
  return Array.from({ length: count }, (_, page) => band(size, Math.round(page * step), height))
}
