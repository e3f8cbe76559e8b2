import type { Instant } from "./item"

export interface Settings {
  linkPreview: boolean
  weeklyReview: boolean
  /** 1 is Sunday and 7 is Saturday. */
  reviewWeekday: number
  /** Local time, "HH:mm". */
  reviewTime: string
  proOwned: boolean
  searchIndexVersion: number
  lastExportAt: Instant | null
}
