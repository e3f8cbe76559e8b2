import { storableText } from "@/domain/characters"

// Punctuation and kana, kanji, and the full- and half-width forms.
const JAPANESE = "[\\u3001-\\u30FF\\u3400-\\u9FFF\\uF900-\\uFAFF\\uFF01-\\uFF9F]"
const SPACE_BESIDE_JAPANESE = new RegExp(` (?=${JAPANESE})|(${JAPANESE}) `, "g")

/**
 * Engines put spaces into Japanese ("カ フェ", "1200 円"), which a search for the word would miss.
 * Dropping a real space costs nothing, since each word of a query is looked for by itself.
 */
export function tidyReadText(text: string): string {
  return storableText(text)
    .split(/[\r\n]/)
    .map((line) => line.replace(/\s+/g, " ").trim().replace(SPACE_BESIDE_JAPANESE, "$1"))
    .filter(Boolean)
    .join("\n")
}
