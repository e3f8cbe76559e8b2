import * as fc from "fast-check"
import { ageOf, daysAfter, daysLeftInTrash } from "./age"

const SAVED = Date.parse("2027-03-10T23:30:00Z")

test.each([
  [-2, 0, "days"],
  [0.99, 0, "days"],
  [4, 4, "days"],
  [6.99, 6, "days"],
  [7, 1, "weeks"],
  [29.99, 4, "weeks"],
  [30, 1, "months"],
  [59.99, 1, "months"],
  [365, 12, "months"],
])("after %d days the age is %d %s", (days, count, unit) => {
  expect(ageOf(SAVED, daysAfter(SAVED, days))).toEqual({ count, unit })
})

test("an age is never negative, never more than has passed, and never goes back", () => {
  const inDays = ({ count, unit }) => count * { days: 1, weeks: 7, months: 30 }[unit]
  const offsets = fc.integer({ min: -daysAfter(0, 20), max: daysAfter(0, 24) })
  const property = fc.property(offsets, fc.nat(60), (offset, days) => {
    const now = daysAfter(SAVED + offset, days)
    const age = inDays(ageOf(SAVED, now))
    expect(age).toBeGreaterThanOrEqual(0)
    expect(daysAfter(SAVED, age)).toBeLessThanOrEqual(Math.max(SAVED, now))
    expect(inDays(ageOf(SAVED, daysAfter(now, 1)))).toBeGreaterThanOrEqual(age)
  })
  fc.assert(property, { seed: 4, numRuns: 500 })
})

test.each([
  [-1, 30],
  [0, 30],
  [1, 29],
  [29.99, 1],
  [30, 0],
  [45, 0],
])("after %d days in the trash %d are left", (days, left) => {
  expect(daysLeftInTrash(SAVED, daysAfter(SAVED, days))).toBe(left)
})
