import { onTestFinished } from "vitest"
import type { Instant } from "@/domain/item"

const HOME_ZONE = process.env.TZ

/** The device's time zone, until the running test ends. */
export function travelTo(timeZone: string): void {
  process.env.TZ = timeZone
  onTestFinished(() => {
    if (HOME_ZONE === undefined) delete process.env.TZ
    else process.env.TZ = HOME_ZONE
  })
}

/** "2027-01-10 10:00" on the device's clock. */
export function localTime(dateAndTime: string): Instant {
  return new Date(dateAndTime.replace(" ", "T")).getTime()
}

/** With and without daylight saving, at odd offsets and on both sides of the date line. */
export const TIME_ZONES = [
  "Asia/Tokyo",
  "America/New_York",
  "Europe/London",
  "America/Santiago",
  "Australia/Lord_Howe",
  "Asia/Kathmandu",
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago",
]
