import { splitGraphemes } from "unicode-segmenter/grapheme"

/** The first `length` characters as people see them, so that no emoji is cut in two. */
export function firstCharacters(text: string, length: number): string {
  if (text.length <= length) return text
  let kept = ""
  let count = 0
  for (const character of splitGraphemes(text)) {
    if (count++ === length) break
    kept += character
  }
  return kept
}

export function fitsLength(text: string, length: number): boolean {
  return firstCharacters(text, length) === text
}

/** Drops what SQLite's bindings would cut a string at or garble: NUL and half surrogates. */
export function storableText(text: string): string {
  return text.replace(/[\uD800-\uDBFF][\uDC00-\uDFFF]|[\0\uD800-\uDFFF]/g, (found) =>
    found.length === 2 ? found : "",
  )
}

export function singleLine(text: string): string {
  return text.replace(/[ \t-\r\u2028\u2029]+/g, " ").trim()
}
