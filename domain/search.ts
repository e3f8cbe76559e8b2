import { storableText } from "./characters"
import { foldForSearch } from "./foldForSearch"
import type { Item } from "./item"
import { isGift } from "./tags"

/** Raise it when folding, the keys or another derived column changes: all are rebuilt at launch. */
export const SEARCH_INDEX_VERSION = 1

export const SEARCH_FIELDS = ["title", "memo", "site", "recipient", "text", "ocr", "url"] as const
export type SearchField = (typeof SEARCH_FIELDS)[number]

// White space, which no word of a query holds, so that none can match across two fields.
const KEY_SEPARATOR = "\t"

function readableLink(url: string): string {
  try {
    const decoded = decodeURI(url)
    return decoded === url ? url : `${url} ${storableText(decoded)}`
  } catch {
    // Not UTF-8 behind the percent signs, as on older Japanese sites.
    return url
  }
}

function keyOf(...parts: (string | null | undefined)[]): string {
  return foldForSearch(parts.filter(Boolean).join(" ")).replaceAll(KEY_SEPARATOR, " ")
}

export function searchKeysOf(item: Item): Record<SearchField, string> {
  return {
    title: keyOf(item.title, item.fetchedTitle, item.sharedTitle),
    memo: keyOf(item.memo),
    site: keyOf(item.siteName),
    recipient: keyOf(isGift(item) ? item.gift?.recipientNickname : null),
    text: keyOf(item.text),
    ocr: keyOf(...item.images.map((image) => image.ocrText)),
    url: keyOf(item.url && readableLink(item.url)),
  }
}

/** An item's keys as the one text that a search scans. */
export function joinSearchKeys(keys: Record<SearchField, string>): string {
  return SEARCH_FIELDS.map((field) => keys[field]).join(KEY_SEPARATOR)
}

export function fieldsHolding(joinedKeys: string, words: string[]): SearchField[] {
  const keys = joinedKeys.split(KEY_SEPARATOR)
  return SEARCH_FIELDS.filter((_, index) => words.some((word) => keys[index]?.includes(word)))
}

export function queryWords(query: string): string[] {
  return [...new Set(foldForSearch(storableText(query)).split(/\s+/).filter(Boolean))]
}

/** "かf" is how a romaji keyboard shows かふぇ half typed. Gives "か", or null for any other query. */
export function withoutUnfinishedKana(query: string): string | null {
  const unfinished = /[ぁ-ゖ]ー?([b-df-hj-np-tv-zｂ-ｄｆ-ｈｊ-ｎｐ-ｔｖ-ｚ]{1,2})$/.exec(query)?.[1]
  return unfinished ? query.slice(0, -unfinished.length) : null
}
