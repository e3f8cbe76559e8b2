import * as fc from "fast-check"
import { blankItem } from "./item"
import { understandShare, withRepeatedShare } from "./understandShare"

const url = "https://example.com/p/12"
const understand = (words) => understandShare({ urls: [], texts: [], title: null, ...words })
const content = (fields) => ({ url, sharedTitle: null, text: null, ...fields })

test.each([
  ["a bare link", { urls: [url] }, {}],
  ["a link as text, with a line break", { texts: [` ${url}\r\n`] }, {}],
  ["a link in every field", { urls: [url, url], texts: [url], title: url }, {}],
  ["a link only as the title", { title: url }, {}],
  ["Chrome on Android", { texts: [url], title: "土鍋 8号" }, { sharedTitle: "土鍋 8号" }],
  [
    "Firefox on iOS",
    { urls: [url], texts: ["Clay pot"], title: "Clay pot" },
    { sharedTitle: "Clay pot" },
  ],
  ["a title that wraps", { urls: [url], title: " Clay\n  pot " }, { sharedTitle: "Clay pot" }],
  [
    "a map's place",
    { texts: [`喫茶ひだまり\n${url}`], title: "喫茶ひだまり" },
    { sharedTitle: "喫茶ひだまり" },
  ],
  [
    "a restaurant's card",
    { texts: [`そば処\r\n03-0000-0000\r\n${url}`] },
    { text: "そば処\n03-0000-0000" },
  ],
  [
    "a card that is also the title",
    { urls: [url], texts: [`そば処\n港区\n${url}`], title: `そば処\n港区\n${url}` },
    { text: "そば処\n港区" },
  ],
  [
    "a quotation from a page",
    { texts: [`"Soak it first."\n${url}`], title: "Clay pot" },
    { sharedTitle: "Clay pot", text: '"Soak it first."' },
  ],
  [
    "a link inside a sentence",
    { texts: [`これ見て${url}を買いたい`] },
    { text: "これ見て を買いたい" },
  ],
  ["a link in brackets", { texts: [`the mug (${url})`] }, { text: "the mug" }],
  ["a link before a full stop", { texts: [`See ${url}.`] }, { text: "See" }],
  [
    "a link after a dash",
    { texts: [`Clay pot - ${url}`], title: "Clay pot" },
    { sharedTitle: "Clay pot" },
  ],
  ["a link between lines", { texts: [`New!\n${url}\n#pottery`] }, { text: "New!\n#pottery" }],
  [
    "a caption whose link has tracking added",
    { urls: [url], texts: [`Look ${url}?utm_source=share`] },
    { text: "Look" },
  ],
  [
    "a caption with a second link",
    { texts: [`Watch ${url} Get the app: https://example.com/app`] },
    { text: "Watch Get the app: https://example.com/app" },
  ],
  ["two tabs", { urls: [url, "https://example.org/"] }, { text: "https://example.org/" }],
  ["an app's own address first", { urls: ["maps://?q=cafe", url] }, { text: "maps://?q=cafe" }],
  [
    "a script address",
    { urls: ["javascript:alert(1)"] },
    { url: null, text: "javascript:alert(1)" },
  ],
  [
    "a note",
    { texts: ["milk\n\neggs"], title: "List" },
    { url: null, sharedTitle: "List", text: "milk\n\neggs" },
  ],
  [
    "a note that is also the title",
    { texts: ["milk\neggs"], title: "milk\neggs" },
    { url: null, text: "milk\neggs" },
  ],
  ["text cut inside an emoji", { texts: ["tea\0pot \uD83D"] }, { url: null, text: "teapot" }],
])("%s", (_, words, expected) => {
  expect(understand(words)).toEqual(content(expected))
})

test("no word and no link of a share is lost", () => {
  const piece = fc.constantFrom("抹茶", "mug", "3.5l", "#tag", "😍", url, "https://example.org/b")
  const gap = fc.constantFrom(" ", "\n", "\r\n", "\u3000", " - ")
  const text = fc.array(fc.tuple(piece, gap), { maxLength: 5 })
  const shares = fc.tuple(fc.array(text, { maxLength: 2 }), fc.array(text, { maxLength: 3 }), text)
  const write = (pairs) => pairs.flat().join("")
  const property = fc.property(shares, ([urls, texts, title]) => {
    const understood = understand({
      urls: urls.map(write),
      texts: texts.map(write),
      title: write(title),
    })
    const kept = Object.values(understood).join(" ")
    for (const [word] of [...urls, ...texts, title].flat()) expect(kept).toContain(word)
    expect(Object.values(understood)).not.toContain("")
  })
  fc.assert(property, { seed: 8, numRuns: 1000 })
})

describe("the same link again", () => {
  const saved = {
    ...blankItem("id", 0),
    url,
    fetchedTitle: "Pot",
    sharedTitle: "Clay",
    text: "a\nb",
  }

  test.each([
    [{}, "a\nb"],
    [{ sharedTitle: "Pot", text: "b" }, "a\nb"],
    [{ text: "ab" }, "a\nb\nab"],
    [{ sharedTitle: "Sale", text: "c" }, "a\nb\nSale\nc"],
  ])("with %j leaves the text %j, also a third time", (again, text) => {
    const twice = withRepeatedShare(saved, content(again))
    expect(twice).toEqual({ ...saved, text })
    expect(withRepeatedShare(twice, content(again))).toEqual(twice)
  })

  test("brings a title to an item that had none", () => {
    const bare = { ...blankItem("id", 0), url }
    expect(withRepeatedShare(bare, content({ sharedTitle: "Clay" }))).toEqual({
      ...bare,
      sharedTitle: "Clay",
    })
  })
})
