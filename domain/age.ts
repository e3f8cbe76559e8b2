import { millisecondsInDay } from "date-fns/constants"
import { TRASH_DAYS } from "@/config/limits"
import type { Instant } from "./item"

export interface Age {
  unit: "days" | "weeks" | "months"
  count: number
}

/** Days of 24 hours, so that neither a flight nor daylight saving changes an age. */
export function daysAfter(instant: Instant, days: number): Instant {
  return instant + days * millisecondsInDay
}

function elapsedDays(since: Instant, now: Instant): number {
  return Math.max(0, Math.floor((now - since) / millisecondsInDay))
}

export function ageOf(createdAt: Instant, now: Instant): Age {
  const days = elapsedDays(createdAt, now)
  if (days < 7) return { unit: "days", count: days }
  if (days < 30) return { unit: "weeks", count: Math.floor(days / 7) }
  return { unit: "months", count: Math.floor(days / 30) }
}

export function daysLeftInTrash(deletedAt: Instant, now: Instant): number {
  return Math.max(0, TRASH_DAYS - elapsedDays(deletedAt, now))
}
