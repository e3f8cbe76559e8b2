import * as fc from "fast-check"
import {
  boundsForPages,
  fitWithin,
  pagesOf,
  STORED_BOUNDS,
  thumbnailSize,
  type Size,
} from "./imagePlan"

const SEEDED = { seed: 2048, numRuns: 1000 }
const side = (max: number) => fc.integer({ min: 1, max })
const anySize = fc.oneof(
  fc.record({ width: side(3000), height: side(12_000) }),
  fc.record({ width: side(3000), height: side(60_000) }),
  fc.record({ width: side(1_000_000), height: side(1_000_000) }),
  fc.record({ width: side(20), height: side(1_000_000) }),
)

/** The size at which a photo is held in memory. */
function decodedSize(source: Size): Size {
  return fitWithin(source, boundsForPages(fitWithin(source, STORED_BOUNDS)) ?? STORED_BOUNDS)
}

test.each([
  ["a landscape photo", 4032, 3024, ["2048x1536"]],
  ["a portrait photo", 3024, 4032, ["1536x2048"]],
  ["a small picture", 640, 480, ["640x480"]],
  ["an ordinary screenshot", 1170, 2532, ["946x2048"]],
  ["a panorama", 16_000, 2000, ["2048x256"]],
  ["exactly three times as tall as wide", 1000, 3000, ["683x2048"]],
  ["one pixel taller", 1000, 3001, ["1000x1533", "1000x1533"]],
  ["a narrow banner that needs no scaling", 160, 600, ["160x600"]],
  ["a scrolling screenshot", 1170, 7000, Array(4).fill("1170x1798")],
])("%s", (_name, width, height, stored) => {
  const pages = pagesOf(decodedSize({ width, height }))
  expect(pages.map(({ scaledTo }) => `${scaledTo.width}x${scaledTo.height}`)).toEqual(stored)
})

test("a screenshot is still cut where the phone's decoder lands a pixel under the bounds", () => {
  expect(boundsForPages({ width: 342, height: 2047 })?.height).toBeGreaterThan(7000)
})

test("a thumbnail's short side is 480, unless that makes it huge or larger than its picture", () => {
  expect(thumbnailSize({ width: 2048, height: 1536 })).toEqual({ width: 640, height: 480 })
  expect(thumbnailSize({ width: 2048, height: 256 })).toEqual({ width: 960, height: 120 })
  expect(thumbnailSize({ width: 200, height: 100 })).toEqual({ width: 200, height: 100 })
})

test("fitting keeps the shape to a pixel, and never scales up or to nothing", () => {
  fc.assert(
    fc.property(anySize, (source) => {
      const { width, height } = fitWithin(source, STORED_BOUNDS)
      const longSide = Math.max(source.width, source.height)
      const factor = Math.min(2048, longSide) / longSide
      expect(Math.max(width, height)).toBe(Math.min(2048, longSide))
      expect(Math.min(width, height)).toBeGreaterThanOrEqual(1)
      expect(Math.abs(width - source.width * factor)).toBeLessThan(1)
      expect(Math.abs(height - source.height * factor)).toBeLessThan(1)
    }),
    SEEDED,
  )
})

test("pages overlap, cover the image from top to bottom, and each fit the limit", () => {
  fc.assert(
    fc.property(anySize.map(decodedSize), (size) => {
      const pages = pagesOf(size)
      const bottoms = pages.map(({ top, height }) => top + height)
      expect([pages[0].top, bottoms.at(-1)]).toEqual([0, size.height])
      const faulty = pages.filter(
        ({ top, height, scaledTo }, index) =>
          ![top, height].every(Number.isInteger) ||
          (index > 0 && bottoms[index - 1] - top < 60) ||
          scaledTo.width > Math.min(2048, size.width) ||
          scaledTo.height > Math.min(2048, height),
      )
      expect(faulty).toEqual([])
    }),
    SEEDED,
  )
})

test("memory and the number of pages are bounded, whatever the source's size", () => {
  fc.assert(
    fc.property(anySize.map(decodedSize), (size) => {
      expect(size.width * size.height).toBeLessThan(33_000_000)
      expect(pagesOf(size).length).toBeLessThanOrEqual(42)
    }),
    SEEDED,
  )
})
