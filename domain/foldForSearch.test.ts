import * as fc from "fast-check"
import { foldForSearch } from "./foldForSearch"

test.each([
  ["カフェ", "かふぇ"],
  ["ｶﾌｪ", "かふぇ"],
  ["ﾊﾟﾝｹｰｷ", "ぱんけーき"],
  ["ハ\u309Aン", "ぱん"],
  ["ハ゜ン", "ぱん"],
  ["ヴィンテージ", "ゔぃんてーじ"],
  ["ミスヾ", "みすゞ"],
  ["三ヶ月", "三ゖ月"],
  ["ＡＢＣ　１２３", "abc 123"],
  ["㈱ ㌔ ①", "(株) きろ 1"],
  ["10:00〜18:00～", "10:00~18:00~"],
  ["Mom’s “list”", `mom's "list"`],
  ["CAFE\u0301", "café"],
  ["İstanbul", "istanbul"],
  ["ΟΔΟΣ", "οδοσ"],
  ["☕\uFE0F 葛\u{E0100}飾 tea\u200Bpot", "☕ 葛飾 teapot"],
  ["한글", "한글"],
  ["100%_", "100%_"],
])("%s folds to %s", (text, folded) => {
  expect(foldForSearch(text)).toBe(folded)
})

test.each([
  ["ハン", "パン"],
  ["きよう", "きょう"],
  ["ビル", "ビール"],
])("%s is not found in %s, which is another word", (query, text) => {
  expect(foldForSearch(text)).not.toContain(foldForSearch(query))
})

test("every character folds like its NFKC form and its lower case, and only once", () => {
  const differing = []
  for (let code = 0; code <= 0x1f6ff; code++) {
    const character = String.fromCodePoint(code)
    const folded = foldForSearch(character)
    // NFKC puts a space before the two free-standing voicing marks.
    const forms = "゛゜".includes(character) ? [] : [character.normalize("NFKC")]
    forms.push(character.toLowerCase(), folded)
    if (forms.some((form) => form !== character && foldForSearch(form) !== folded)) {
      differing.push(code.toString(16))
    }
  }
  expect(differing).toEqual([])
})

test("any part of a text is found in it, in whichever script, width and case it is typed", () => {
  const spellings = fc.constantFrom(
    ["か", "カ", "ｶ"],
    ["が", "ガ", "ｶﾞ", "カ\u3099", "か゛"],
    ["ぽ", "ポ", "ﾎﾟ"],
    ["っ", "ッ", "ｯ"],
    ["ー", "ｰ"],
    ["a", "A", "ａ", "Ａ"],
    ["7", "７"],
    ["〜", "～", "~"],
    ["σ", "ς", "Σ"],
    ["猫"],
    ["👨‍👩‍👧"],
  )
  const letters = fc.array(fc.tuple(spellings, fc.nat(), fc.nat()), { minLength: 1 })
  const property = fc.property(letters, fc.nat(), fc.nat(), (word, from, length) => {
    const saved = word.map(([forms, choice]) => forms[choice % forms.length])
    const typed = word.map(([forms, , choice]) => forms[choice % forms.length])
    const part = typed.slice(from % word.length).slice(0, 1 + (length % word.length))
    expect(foldForSearch(saved.join(""))).toContain(foldForSearch(part.join("")))
  })
  fc.assert(property, { seed: 3, numRuns: 1000 })
})

test("a pile of combining marks is cut to thirty", () => {
  expect(foldForSearch(`x${"\u0301\u0316".repeat(50_000)}y`)).toHaveLength(32)
})
