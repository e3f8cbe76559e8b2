import { createMultibyteEncoder } from "@exodus/bytes/multi-byte.js"
import * as fc from "fast-check"

import { MAX_PAGE_BYTES } from "@/config/limits"
import { streamedReply } from "@/testing/streamedReply"

import { fetchPreview } from "./fetchPreview.ts"

const KB = 1024
const TITLE = "京都のカフェ「表」"
const ENCODINGS = ["utf-8", "shift_jis", "euc-jp", "iso-2022-jp"]
const encoded = (text, encoding) =>
  encoding === "utf-8" ? Buffer.from(text) : createMultibyteEncoder(encoding)(text)
const meta = (name, content) => `<meta property="og:${name}" content="${content}">`
const ALL_TAGS = meta("title", TITLE) + meta("site_name", "店") + meta("image", "/a.jpg")
const filler = (size) => `<script>${"x".repeat(size)}</script>`

async function read(body, chunkSizes = [KB], type = "text/html") {
  const reply = streamedReply(Buffer.from(body), chunkSizes, { headers: { "content-type": type } })
  const preview = await fetchPreview("https://example.com/a", async () => reply.response)
  return { preview, bytesRead: reply.bytesRead() }
}

describe.each(ENCODINGS)("%s", (encoding) => {
  const title = `<title>${TITLE}</title>`
  test.each([
    ["the header, over a wrong tag", `<meta charset=big5>${title}`, `; Charset="${encoding}"`],
    ["a tag, under an unknown header", `<meta charset="${encoding}">${title}`, "; charset=none"],
    [
      "http-equiv",
      `<meta http-equiv=Content-Type content="text/html; charset=${encoding}">${title}`,
      "",
    ],
    ["an XML declaration", `<?xml version="1.0" encoding="${encoding}"?>${title}`, ""],
    ["a tag after all the fields", `${ALL_TAGS}${filler(6 * KB)}<meta charset=${encoding}>`, ""],
  ])("is taken from %s", async (_, html, parameter) => {
    for (const size of [1, 7, 64 * KB]) {
      const { preview } = await read(encoded(html, encoding), [size], `text/html${parameter}`)
      expect(preview.title).toBe(TITLE)
    }
  })
})

test.each(["utf8", "utf16le"])("a %s byte order mark wins over the header", async (encoding) => {
  const body = Buffer.from(`\ufeff<title>${TITLE}</title>`, encoding)
  expect((await read(body, [1], "text/html; charset=shift_jis")).preview.title).toBe(TITLE)
})

test("a title garbled by an undeclared encoding is no title", async () => {
  const { preview } = await read(encoded(`<title>${TITLE}</title>`, "shift_jis"))
  expect(preview).toMatchObject({ state: "ok", title: null })
})

test.each([
  ["all three fields", `<head>${ALL_TAGS}`, KB],
  ["a title and the end of the head", `<head><title>${TITLE}</title></head>`, 17 * KB],
  ["a title and no head", `<title>${TITLE}</title><p>`, 17 * KB],
  ["a title late in the body", `<body>${filler(100 * KB)}<title>${TITLE}</title>`, 117 * KB],
  ["tags just after the head", `<title>B</title><body>${filler(15 * KB)}${ALL_TAGS}`, 16 * KB],
  [
    "a stray div before a long head",
    `<div></div><head><title>B</title>${filler(50 * KB)}${ALL_TAGS}`,
    51 * KB,
  ],
  [
    "late tags that a site name foretold",
    `${meta("site_name", "店")}<title>B</title><body>${filler(30 * KB)}${ALL_TAGS}`,
    31 * KB,
  ],
  ["the size limit", `<head><title>${TITLE}</title>`, MAX_PAGE_BYTES],
])("reading stops after %s", async (_, start, bytes) => {
  const { preview, bytesRead } = await read(start + filler(MAX_PAGE_BYTES + KB))
  expect({ title: preview.title, bytesRead }).toEqual({ title: TITLE, bytesRead: bytes })
})

test("chunk boundaries never change the result", async () => {
  const piece = fc.oneof(
    fc.constantFrom(
      ..."<head> </head> <body> <svg> </svg> <p> <article> <!-- --> <h1>Login</h1>".split(" "),
      ...["title", "site_name", "image"].flatMap((name) => [
        meta(name, "猫&amp;犬"),
        meta(name, "b"),
      ]),
      `<title>${TITLE} &lt; </t </title>`,
      "<title>Sign in</title>",
      "<input type=password>",
      "土鍋で炊く。 ".repeat(20),
    ),
    fc.integer({ min: 16 * KB - 150, max: 16 * KB }).map(filler),
  )
  await fc.assert(
    fc.asyncProperty(
      fc.array(piece, { maxLength: 14, size: "max" }),
      fc.constantFrom(...ENCODINGS),
      fc.array(fc.integer({ min: 1, max: 90 }), { minLength: 2 }),
      async (pieces, encoding, sizes) => {
        const body = encoded(`<meta charset=${encoding}>${pieces.join("")}`, encoding)
        expect((await read(body, sizes)).preview).toEqual((await read(body, [body.length])).preview)
      },
    ),
    { seed: 1, numRuns: 300 },
  )
})
