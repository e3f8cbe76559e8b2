import * as fc from "fast-check"
import { tidyReadText } from "./tidyReadText"

test.each([
  ["京 都 の カ フェ", "京都のカフェ"],
  ["コ ー ヒ ー\u3000と ｹ ｰ ｷ 。", "コーヒーとｹｰｷ。"],
  ["T シャツ 1,200 円", "Tシャツ1,200円"],
  ["  Kyoto   coffee\tguide \r\n\r\n\nNear Gion\n", "Kyoto coffee guide\nNear Gion"],
  ["a\0b\uD83Dc 😀", "abc 😀"],
  [" \n ", ""],
])("%j becomes %j", (read, tidy) => {
  expect(tidyReadText(read)).toBe(tidy)
})

test("changes nothing but white space, and leaves none inside Japanese", () => {
  const text = fc.string({ unit: fc.constantFrom(..."京カーのa1.😀  \u3000\t\n"), maxLength: 40 })
  const property = fc.property(text, (read) => {
    const tidy = tidyReadText(read)
    expect(tidy.replace(/\s/g, "")).toBe(read.replace(/\s/g, ""))
    expect(tidy).not.toMatch(/[京カーの][^\S\n]|[^\S\n][京カーの]/)
  })
  fc.assert(property, { seed: 6, numRuns: 500 })
})
