const KATAKANA_TO_HIRAGANA = 0x60

// Pairs that look alike or that a keyboard swaps unasked, and that NFKC keeps apart.
const LOOKALIKES: Record<string, string> = {
  "〜": "~",
  "‘": "'",
  "’": "'",
  "“": '"',
  "”": '"',
  "−": "-",
  "‐": "-",
  "ς": "σ",
}

const INVISIBLE = /[\u00AD\u200B\u200E\u200F\u2060\uFE00-\uFE0F\uFEFF]|\uDB40[\uDD00-\uDDEF]/g

// No script piles up more, and normalizing a longer pile takes quadratic time.
const PILED_MARKS = /([\p{M}\uFF9E\uFF9F]{30})[\p{M}\uFF9E\uFF9F]+/gu

/** Makes text blind to width, case and the choice of hiragana or katakana. */
export function foldForSearch(text: string): string {
  return (
    text
      .replace(INVISIBLE, "")
      // NFKC would put a space before a free-standing voicing mark instead of joining it.
      .replace(/[゛゜]/g, (mark) => (mark === "゛" ? "\u3099" : "\u309A"))
      .replace(PILED_MARKS, "$1")
      .normalize("NFKD")
      .toLowerCase()
      // What is left of a Turkish İ.
      .replace(/i\u0307/g, "i")
      .replace(/[ァ-ヶヽ]/g, (kana) =>
        String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA),
      )
      .replace(/[〜‘’“”−‐ς]/g, (character) => LOOKALIKES[character] ?? character)
      .normalize("NFC")
  )
}
