import { singleLine, storableText } from "./characters"
import type { SharedWords } from "./envelope"
import { findLink } from "./findLink"
import type { Item } from "./item"
import { linkKey } from "./linkKey"
import { isWebLink } from "./webLink"

export type ShareContent = Pick<Item, "url" | "sharedTitle" | "text">

const BRACKET_PAIRS = ["()", "（）", "「」", "『』", "【】", "[]", "<>", "“”", '""']
const ONLY_PUNCTUATION = /^[\s.,:;!?|()\-–—。、：！？・]*$/
// As in "Title - link" and "Title | link".
const LEADING_UP_TO_LINK = / [-–—|] $/

function tidy(text: string): string {
  return storableText(text).replace(/\r\n?/g, "\n").trim()
}

/** What is left of a text once the link, and any brackets that held only it, are taken out. */
function captionAround(text: string, url: string): string {
  const link = text === url ? url : findLink(text)
  if (link === null || linkKey(link) !== linkKey(url)) return text
  const start = text.indexOf(link)
  if (start < 0) return text
  const end = start + link.length
  const bracket = BRACKET_PAIRS.includes(text.charAt(start - 1) + text.charAt(end)) ? 1 : 0
  const before = text.slice(0, start - bracket).replace(LEADING_UP_TO_LINK, " ")
  const after = text.slice(end + bracket)
  const gap = before.slice(before.trimEnd().length) + after.slice(0, after.search(/\S|$/))
  return [before.trimEnd(), after.trimStart()]
    .filter((part) => !ONLY_PUNCTUATION.test(part))
    .join(gap.includes("\n") ? "\n" : " ")
}

function firstLinkIn(texts: string[]): string | null {
  for (const text of texts) {
    const link = findLink(text)
    if (link !== null) return link
  }
  return null
}

/** Picks the link, the title and the caption. Further links stay in the text, so none is lost. */
export function understandShare(words: SharedWords): ShareContent {
  const urls = words.urls.map(tidy)
  const parts = [...words.texts.map(tidy), ...urls]
  const title = tidy(words.title ?? "")
  const url = urls.find(isWebLink) ?? firstLinkIn([...parts, title])
  const caption = (text: string): string => (url === null ? text : captionAround(text, url))

  const captions = parts.map(caption)
  const heading = singleLine(caption(title))
  // Some apps deliver a note's whole text as its title too. It stays a text, with its lines.
  const isNote = (text: string): boolean => url === null || text.includes("\n")
  const repeats = captions.filter((text) => singleLine(text) === heading)
  const sharedTitle = repeats.some(isNote) ? "" : heading
  const texts = captions.filter((text) => text && singleLine(text) !== sharedTitle)
  return { url, sharedTitle: sharedTitle || null, text: [...new Set(texts)].join("\n") || null }
}

/** Keeps what an item has and adds whatever words a second share of its link brings. */
export function withRepeatedShare(item: Item, again: ShareContent): Item {
  const sharedTitle = item.sharedTitle ?? again.sharedTitle
  const known = [sharedTitle, item.fetchedTitle, item.text].map((text) => `\n${text ?? ""}\n`)
  const news = [again.sharedTitle, again.text].filter(
    (text) => text && !known.some((old) => old.includes(`\n${text}\n`)),
  )
  return { ...item, sharedTitle, text: [item.text, ...news].filter(Boolean).join("\n") || null }
}
