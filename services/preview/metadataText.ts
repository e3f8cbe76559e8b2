import { firstCharacters, storableText } from "../../domain/characters.ts"
import { isWebLink } from "../../domain/webLink.ts"

/** Photo sites put a whole caption in the title, and it is worth searching. */
export const MAX_TITLE_LENGTH = 1000
export const MAX_SITE_NAME_LENGTH = 200
const MAX_ADDRESS_LENGTH = 8192
/** In UTF-16 units. No emoji is longer, but a pile of accents can be. */
const LONGEST_CHARACTER = 16

/** One line of bounded length, or null if it is blank. */
export function tidyText(text: string, maxLength: number): string | null {
  const line = text.replace(/[\0-\x20\x7f]+/g, " ").trim()
  const bounded = storableText(line.slice(0, maxLength * LONGEST_CHARACTER))
  return firstCharacters(bounded, maxLength).trimEnd() || null
}

/** Mostly lost to a missing or wrong charset, and so worse than no text. */
export function isGarbled(text: string): boolean {
  const lost = text.split("\ufffd").length - 1
  return lost >= 2 && lost * 5 >= text.length
}

/** The absolute address of a picture, or null unless it is on the web. */
export function imageAddress(written: string, pageUrl: string): string | null {
  if (written.trim() === "" || written.length > MAX_ADDRESS_LENGTH) return null
  try {
    const { href } = new URL(written, pageUrl)
    return isWebLink(href) ? href : null
  } catch {
    return null
  }
}
