import { addDays } from "date-fns/addDays"
import { getDay } from "date-fns/getDay"
import { set } from "date-fns/set"
import type { Instant } from "./item"
import type { Settings } from "./settings"

export type ReviewSlot = Pick<Settings, "reviewWeekday" | "reviewTime">

/** `at` is when it first fires. The weekday counts from 1 for Sunday. */
export type Reminder =
  | { repeats: true; at: Instant; weekday: number; hour: number; minute: number }
  | { repeats: false; at: Instant }

// A year without opening the app, and under the 64 that iOS keeps.
const DATED_WEEKS = 52

function clockOf({ reviewTime }: ReviewSlot): { hour: number; minute: number } {
  return { hour: Number(reviewTime.slice(0, 2)), minute: Number(reviewTime.slice(3)) }
}

/** The first time after `after` that the local calendar and clock show the slot. */
function slotAfter(slot: ReviewSlot, after: Instant): Instant {
  const { hour, minute } = clockOf(slot)
  // Days are counted from noon, which daylight saving never skips.
  const noon = set(after, { hours: 12 })
  const inDays = (days: number): Instant =>
    set(addDays(noon, days), {
      hours: hour,
      minutes: minute,
      seconds: 0,
      milliseconds: 0,
    }).getTime()
  const days = (slot.reviewWeekday - 1 - getDay(after) + 7) % 7
  return inDays(days) > after ? inDays(days) : inDays(days + 7)
}

/**
 * One reminder for each slot at which there is something to look back on. A candidate stays one
 * while the app is closed, so that is every slot from `firstDueAt` on. A repeating reminder cannot
 * start late, so dated ones stand in until the very next slot has a candidate.
 */
export function planReview(slot: ReviewSlot, firstDueAt: Instant | null, now: Instant): Reminder[] {
  if (firstDueAt === null) return []
  const next = slotAfter(slot, now)
  if (firstDueAt <= next) {
    return [{ repeats: true, at: next, weekday: slot.reviewWeekday, ...clockOf(slot) }]
  }
  let at = firstDueAt - 1
  return Array.from({ length: DATED_WEEKS }, () => {
    at = slotAfter(slot, at)
    return { repeats: false, at }
  })
}
