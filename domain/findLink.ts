import { isArticleName, proseStart, UNSPACED } from "./linkProse.ts"
import { isWebLink } from "./webLink.ts"

const SCHEME = /https?:\/\//gi
/** Longer than any real host with its credentials. It keeps each failed candidate cheap. */
const AUTHORITY_WINDOW = 600
const CREDENTIALS = /^[\w.~%!$&*+=:-]{1,300}@(?=[\w-]+[.:]|localhost)/
const IPV6_HOST = /^\[[\da-f:.]+\]/i
const NOT_IN_HOST = /[^\p{L}\p{M}\p{Nd}._\-・]|\.\.|https?:\/\//iu
const PROSE_AFTER_HOST = new RegExp(`(?<=\\.[a-z\\d]+|^localhost)\\.?[${UNSPACED}][^.]*$`, "i")
const PROSE_AFTER_TLD = new RegExp(
  `(?<=\\.(?:com|net|org|jp))[${UNSPACED}]|(?<=\\.[a-z]+)[ぁ-ゖ]`,
  "i",
)
const JAPANESE_TLD =
  /\.(?:みんな|コム|ストア|セール|ファッション|クラウド|ポイント|テスト)(?=[^.]*$)/

/** Letters and marks that are invisible, or belong to an emoji. */
const UNSEEN_OR_EMOJI = /[\d#*]?\ufe0f?\u20e3|[\u034f\u115f\u1160\u2139\u3164\ufe00-\ufe0f\uffa0]/
const NOT_IN_LINK = /[^!#-;=?-[\]-_a-~\p{L}\p{M}\p{Nd}・＝–’〜～]/u
/** Signs that belong to a link only between two letters of a name. */
const LOOSE_JOINER = new RegExp(
  `(?<![${UNSPACED}])[・＝〜～]|[・＝〜～](?![${UNSPACED}])|(?<!\\w)[–’]|[–’](?!\\w)|(?<![/=])\\^`,
)
/** What stands before a link that is part of another: a query's value, or an archive's prefix. */
const CARRIES_LINK =
  /(?:[^=]=|[?#]|\/(?:web\/[\d*]+[a-z_]*|fetch|save|proxy|https?:)\/|(?:archive\.\w+|megalodon\.jp|r\.jina\.ai)\/(?:[\w.-]+\/){0,3})$/i
const CLOSERS: Partial<Record<string, string>> = { "(": ")", "[": "]", "{": "}" }
const SENTENCE_MARKS = ".,;:!?'*~|("
const ABBREVIATION = /(?:_(?:Inc|Jr|Sr|Co|Ltd|Corp)|\.[A-Z])\.$/

/** The first http(s) link in a text, as written. */
export function findLink(text: string): string | null {
  for (const { 0: scheme, index } of text.matchAll(SCHEME)) {
    const hostStart = index + scheme.length
    const origin = scheme + authorityAt(text.slice(hostStart, hostStart + AUTHORITY_WINDOW))
    if (!isWebLink(origin)) continue
    const rest = text.slice(index + origin.length)
    return /^[/?#]/.test(rest) ? withPath(origin, rest, text[index - 1]) : origin
  }
  return null
}

function authorityAt(text: string): string {
  const credentials = CREDENTIALS.exec(text)?.[0] ?? ""
  const rest = text.slice(credentials.length)
  const host = IPV6_HOST.exec(rest)?.[0] ?? hostAt(rest)
  const port = /^:\d+/.exec(rest.slice(host.length))?.[0] ?? ""
  return host === "" ? "" : credentials + host + port
}

function hostAt(text: string): string {
  let host = upTo(upTo(upTo(text, NOT_IN_HOST), UNSEEN_OR_EMOJI), PROSE_AFTER_TLD)
  const tld = JAPANESE_TLD.exec(host)
  host = tld ? host.slice(0, tld.index + tld[0].length) : upTo(host, PROSE_AFTER_HOST)
  // A dot before the path is the root's; anywhere else it ends a sentence.
  if (text[host.length] !== "/") host = host.replace(/[._-]+$/, "")
  // A lone word after the scheme is talk about links, unless it is a plain machine name.
  return /^[^.]+\.[^.]|^[a-z][\w-]*$/i.test(host) ? host : ""
}

function withPath(origin: string, rest: string, opener: string | undefined): string {
  let link = origin + upTo(upTo(upTo(rest, NOT_IN_LINK), UNSEEN_OR_EMOJI), LOOSE_JOINER)
  link = link.slice(0, nextLinkStart(link))
  if (opener === "'") link = upTo(link, /'(?![a-z])/i)
  if (opener === "*") link = upTo(link, /\*\*/)
  link = link.slice(0, proseStart(link, origin.length))
  link = link.slice(0, bracketsEnd(link, origin.length))

  const marks = opener === "_" ? `${SENTENCE_MARKS}_` : SENTENCE_MARKS
  let end = link.length
  while (end > origin.length && marks.includes(link.charAt(end - 1))) end--
  const keepsDot = isArticleName(link) && ABBREVIATION.test(link.slice(0, end + 1))
  return link.slice(0, keepsDot ? end + 1 : end)
}

function nextLinkStart(run: string): number {
  for (const { index } of run.matchAll(SCHEME)) {
    if (index > 0 && !CARRIES_LINK.test(run.slice(Math.max(0, index - 80), index))) return index
  }
  return run.length
}

/** A link keeps the brackets that it both opens and closes. Only a query has square ones or bars. */
function bracketsEnd(link: string, pathStart: number): number {
  const open: number[] = []
  let inPath = true
  for (let at = pathStart; at < link.length; at++) {
    const sign = link.charAt(at)
    if (sign === "?" || sign === "#") inPath = false
    else if (inPath && "[{|".includes(sign)) return open[0] ?? at
    else if (CLOSERS[sign]) open.push(at)
    else if (")]}".includes(sign)) {
      if (CLOSERS[link.charAt(open.at(-1) ?? -1)] !== sign) return open[0] ?? at
      open.pop()
    }
  }
  return open[0] ?? link.length
}

function upTo(text: string, stop: RegExp): string {
  const end = text.search(stop)
  return end < 0 ? text : text.slice(0, end)
}
