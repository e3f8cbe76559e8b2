import * as fc from "fast-check"
import { formatEnvelope, parseEnvelope, refusalOf } from "./envelope"

const WRITTEN = {
  version: 1,
  id: "0b9d6a52-7c1e-4f0a-9a41-3f2e8c5d7b10",
  receivedAt: "2027-01-06T03:00:00.000Z",
  urls: ["https://example.com/a"],
  texts: ["抹茶パフェ"],
  title: null,
  images: ["0.jpg", "1.heic"],
}
const { version, ...ENVELOPE } = { ...WRITTEN, receivedAt: Date.parse(WRITTEN.receivedAt) }
const changed = (fields) => JSON.stringify({ ...WRITTEN, ...fields })

test.each([
  ["as the app writes it", changed({})],
  ["with an upper-case id, as Foundation gives", changed({ id: WRITTEN.id.toUpperCase() })],
  ["without milliseconds", changed({ receivedAt: "2027-01-06T03:00:00Z" })],
  ["with nanoseconds", changed({ receivedAt: "2027-01-06T03:00:00.000000123Z" })],
  ["with an offset", changed({ receivedAt: "2027-01-06T12:00:00+09:00" })],
  ["without a title", changed({ title: undefined })],
  ["with a field of a later release", changed({ source: "Safari" })],
  ["with escaped slashes", changed({}).replaceAll("/", "\\/")],
  ["indented, after a byte order mark", `\uFEFF${JSON.stringify(WRITTEN, null, 2)}\r\n`],
])("an envelope is read %s", (_, json) => {
  expect(parseEnvelope(json)).toEqual(ENVELOPE)
})

test.each([
  { version: version + 1 },
  { id: "../images" },
  { receivedAt: "2027-01-06T03:00:00" },
  { receivedAt: "2027-13-06T03:00:00Z" },
  { receivedAt: 1799204400000 },
  { urls: "https://example.com/a" },
  { texts: [null] },
  { title: 7 },
  { images: ["../other/0.jpg"] },
  { images: [".."] },
  { images: undefined },
  { urls: [], texts: [" \n"], images: [] },
])("an envelope with %j is refused", (fields) => {
  expect(() => parseEnvelope(changed(fields))).toThrow()
})

test("no part of an envelope passes for a whole one", () => {
  const json = changed({})
  for (let length = 0; length < json.length; length++) {
    expect(() => parseEnvelope(json.slice(0, length))).toThrow()
  }
  expect(() => parseEnvelope("null")).toThrow()
})

test("what is written is read back unchanged", () => {
  const texts = fc.array(fc.string({ unit: "binary" }), { maxLength: 3 })
  const words = fc.record({ urls: texts, texts, title: fc.option(fc.string({ unit: "binary" })) })
  const property = fc.property(words, (shared) => {
    const envelope = { ...ENVELOPE, ...shared }
    expect(parseEnvelope(formatEnvelope(envelope))).toEqual(envelope)
  })
  fc.assert(property, { seed: 1, numRuns: 200 })
})

test.each([
  ["100 photos", "", 100, null],
  ["101 photos", "", 101, "tooManyPhotos"],
  ["200,000 emoji", "😍".repeat(200_000), 0, null],
  ["200,001 characters", "あ".repeat(200_001), 0, "textTooLong"],
  ["only white space", "\u3000\n", 0, "empty"],
])("the limits for %s", (_, text, photos, refusal) => {
  expect(refusalOf({ urls: [], texts: [text], title: null }, photos)).toBe(refusal)
})
