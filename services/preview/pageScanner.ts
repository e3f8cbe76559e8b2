import { Parser } from "htmlparser2"

import { isGateTitle } from "./gateWords.ts"
import { imageAddress, MAX_SITE_NAME_LENGTH, MAX_TITLE_LENGTH, tidyText } from "./metadataText.ts"
import { signOf } from "./pageSigns.ts"
import type { PageSign } from "./pageSigns.ts"

/** How far to read on once the head has ended and a title is known, in characters. */
const LOOK_PAST_HEAD = 16 * 1024
/** A page with a site name but no og:title yet is likely to stream the rest of its tags later. */
const LOOK_FOR_LATE_TAGS = 48 * 1024
/** More running text than a form's instructions come to, not counting spaces, links or controls. */
const CONTENT_LENGTH = 300
/** Japanese, Chinese and Korean say as much in half the characters. */
const WIDE = /[\u3000-\ud7a3]/g

const FIELDS = new Map<string, Field>([
  ["og:title", "ogTitle"],
  ["twitter:title", "twitterTitle"],
  ["og:site_name", "siteName"],
  ["og:type", "type"],
  ["og:image", "ogImage"],
  ["og:image:url", "ogImage"],
  ["og:image:secure_url", "ogImage"],
  ["twitter:image", "twitterImage"],
])
/** A `<title>` inside one of these is not the document's. */
const FOREIGN = new Set(["svg", "math", "template"])
const NOT_PROSE = new Set([
  ...FOREIGN,
  ..."title script style noscript iframe a button label select nav header footer".split(" "),
])
const STARTS_BODY = new Set(["div", "p", "h1", "main", "article", "table"])

type Field =
  | "ogTitle"
  | "twitterTitle"
  | "documentTitle"
  | "heading"
  | "siteName"
  | "type"
  | "ogImage"
  | "twitterImage"

export interface PageFacts {
  /** The first usable value of each. */
  fields: Partial<Record<Field, string>>
  signs: Set<PageSign>
  /** The page ended before the scanner had seen enough. */
  isWhole: boolean
}

export interface PageScanner {
  facts: PageFacts
  write(html: string): void
  /** More of the page would change nothing. */
  isDone(): boolean
  end(): void
}

/** Stops are set by position in the page, so the facts never depend on how it was cut up. */
export function createPageScanner(pageUrl: string): PageScanner {
  const facts: PageFacts = { fields: {}, signs: new Set(), isWhole: false }
  const { fields, signs } = facts
  let written = 0
  let lookFrom: number | undefined
  let lookFor = LOOK_PAST_HEAD
  let stopAt = Infinity
  let head: "unseen" | "open" | "ended" = "unseen"
  let foreignDepth = 0
  let notProseDepth = 0
  let proseLength = 0
  let capture: { tag: string; field: Field; text: string } | null = null

  function keep(field: Field, text: string): void {
    if (fields[field] !== undefined) return
    const maxLength = field === "siteName" ? MAX_SITE_NAME_LENGTH : MAX_TITLE_LENGTH
    const value = field.endsWith("Image") ? imageAddress(text, pageUrl) : tidyText(text, maxLength)
    if (value !== null) fields[field] = value
    planStop()
  }

  function planStop(): void {
    const { ogTitle, twitterTitle, documentTitle, siteName, ogImage } = fields
    if (ogTitle && siteName && ogImage && ![ogTitle, documentTitle ?? ""].some(isGateTitle)) {
      stopAt = parser.endIndex
      parser.pause()
    } else if (head === "ended" && (ogTitle ?? twitterTitle ?? documentTitle)) {
      lookFrom ??= parser.endIndex
      if (siteName && !ogTitle) lookFor = LOOK_FOR_LATE_TAGS
      stopAt = lookFrom + lookFor
    }
  }

  function endHead(): void {
    head = "ended"
    planStop()
  }

  /** Called at every tag, which is also where the text before it is counted. */
  function isInRange(): boolean {
    if (parser.endIndex > stopAt) return false
    if (proseLength >= CONTENT_LENGTH) signs.add("content")
    return true
  }

  function openTag(tag: string, attributes: Record<string, string>): void {
    if (!isInRange()) return
    if (NOT_PROSE.has(tag)) notProseDepth++
    if (FOREIGN.has(tag)) foreignDepth++
    if (foreignDepth > 0) return
    const sign = signOf(tag, attributes)
    if (sign) signs.add(sign)

    if (tag === "meta") {
      for (const name of [attributes.property, attributes.name]) {
        const field = name && FIELDS.get(name.trim().toLowerCase())
        if (field) keep(field, attributes.content ?? "")
      }
    } else if (tag === "title") capture = { tag, field: "documentTitle", text: "" }
    else if (tag === "head" && lookFrom === undefined) head = "open"
    else if (tag === "body" || (head === "unseen" && STARTS_BODY.has(tag))) endHead()
    if (tag === "h1") capture = { tag, field: "heading", text: "" }
  }

  function closeTag(tag: string, isImplied: boolean): void {
    if (!isInRange()) return
    if (NOT_PROSE.has(tag)) notProseDepth--
    if (FOREIGN.has(tag)) foreignDepth--
    if (tag === "head" && !isImplied) endHead()
    if (tag !== capture?.tag) return
    // A title that is never closed has swallowed the markup after it.
    if (!isImplied) keep(capture.field, capture.text)
    capture = null
  }

  function addText(text: string): void {
    if (capture && foreignDepth === 0) capture.text += text
    if (notProseDepth === 0 && !signs.has("content")) {
      proseLength += text.replace(/\s+/g, "").replace(WIDE, "..").length
    }
  }

  const parser = new Parser({ onopentag: openTag, onclosetag: closeTag, ontext: addText })
  return {
    facts,
    write(html) {
      written += html.length
      parser.write(html)
    },
    isDone: () => written > stopAt,
    end() {
      if (written > stopAt) return
      parser.end()
      facts.isWhole = isInRange()
    },
  }
}
