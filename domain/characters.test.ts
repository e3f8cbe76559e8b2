import * as fc from "fast-check"
import { firstCharacters, fitsLength, singleLine, storableText } from "./characters"

const AS_SEEN = ["a", "猫", "𠮷", "か\u3099", "ｶﾞ", "👨‍👩‍👧", "👍🏽", "🇯🇵", "1️⃣", "葛\u{E0100}"]

test("lengths count characters as people see them", () => {
  const characters = fc.array(fc.constantFrom(...AS_SEEN), { maxLength: 12 })
  const property = fc.property(characters, fc.nat(12), (text, length) => {
    expect(firstCharacters(text.join(""), length)).toBe(text.slice(0, length).join(""))
    expect(fitsLength(text.join(""), length)).toBe(text.length <= length)
  })
  fc.assert(property, { seed: 30, numRuns: 500 })
})

test("storable text survives UTF-8, and loses only NUL and half surrogates", () => {
  const units = fc.constantFrom("a", "猫", "😍", "\0", "\uD83D", "\uDE0D", "\n")
  const property = fc.property(fc.string({ unit: units }), (text) => {
    const whole = [...text].filter((point) => point !== "\0" && point.isWellFormed()).join("")
    expect(storableText(text)).toBe(whole)
    expect(Buffer.from(whole).toString()).toBe(whole)
  })
  fc.assert(property, { seed: 31, numRuns: 500 })
})

test.each([
  ["  a \r\n\t b  ", "a b"],
  ["a\u2028b\u2029c\u000Bd", "a b c d"],
  ["\u3000京都\u3000喫茶\n", "京都\u3000喫茶"],
])("%j is %j on one line", (text, line) => {
  expect(singleLine(text)).toBe(line)
})
