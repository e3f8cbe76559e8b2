import { lightFormat } from "date-fns/lightFormat"
import { daysAfter } from "./age"
import { isActive, type Instant, type Item, type ResurfaceState } from "./item"

export const CARDS_A_DAY = 3
const MIN_AGE_DAYS = 3
const SNOOZE_DAYS = 30

/** An item's place in the line for "see again". */
export interface Turn {
  /** From this time on it is a candidate. */
  dueAt: Instant
  /** Candidates with the lowest rank, compared as text, are shown next. */
  rank: string
}

function sortable(instant: Instant): string {
  return String(Math.max(0, instant)).padStart(16, "0")
}

/**
 * The whole rule: who comes back, from when, and in which order (never shown, then longest unseen,
 * then oldest). Null for an item that does not come back. It is stored and indexed with the item,
 * so that a day's choice reads three index entries however large the library is.
 */
export function turnOf(item: Item): Turn | null {
  const { excluded, snoozedUntil, lastShownAt } = item.resurface
  if (!isActive(item) || excluded || item.doneMarks.length > 0) return null
  return {
    dueAt: Math.max(daysAfter(item.createdAt, MIN_AGE_DAYS), snoozedUntil ?? 0),
    rank: sortable(lastShownAt ?? 0) + sortable(item.createdAt),
  }
}

/** Stamps only ever rise: after a clock was set back, an earlier one would jump the line. */
export function nextShownStamp(now: Instant, latestStamp: Instant | null): Instant {
  return Math.max(now, (latestStamp ?? 0) + 1)
}

export function localDayOf(now: Instant): string {
  return lightFormat(now, "yyyy-MM-dd")
}

export function withResurface(item: Item, change: Partial<ResurfaceState>): Item {
  return { ...item, resurface: { ...item.resurface, ...change } }
}

export function snoozed(item: Item, now: Instant): Item {
  return withResurface(item, { snoozedUntil: daysAfter(now, SNOOZE_DAYS) })
}

export function excluded(item: Item): Item {
  return withResurface(item, { excluded: true })
}

export function broughtBack(item: Item): Item {
  return withResurface(item, { excluded: false, snoozedUntil: null })
}
