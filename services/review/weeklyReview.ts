import { planReview, type Reminder, type ReviewSlot } from "@/domain/reviewPlan"
import type { Settings } from "@/domain/settings"
import { readSettings, writeSettings } from "../db/settingsTable"
import type { Library } from "../library"
import { firstDueAt } from "../resurfacing/todaysSet"
import { createSerialQueue } from "../serialQueue"
import type { Notifier, ReviewWording } from "./notifier"

export interface WeeklyReview {
  turnOn(): Promise<"on" | "denied">
  turnOff(): Promise<void>
  setSlot(slot: Partial<ReviewSlot>): Promise<void>
  /**
   * For launch, foreground and every change. It schedules only when the plan differs, and writes
   * only to turn the review off, which it reports as "permissionLost".
   */
  replan(): Promise<"planned" | "permissionLost">
}

export function createWeeklyReview(
  library: Pick<Library, "db" | "now">,
  notifier: Notifier,
  wording: () => ReviewWording,
): WeeklyReview {
  const inOrder = createSerialQueue()
  // Unknown at launch, since Android drops an app's alarms when it is force-stopped.
  let scheduled: string | null = null

  const save = (change: Partial<Settings>): Promise<void> =>
    library.db.write((sql) => writeSettings(sql, change))

  async function schedule(reminders: Reminder[]): Promise<void> {
    const words = wording()
    // Each reminder holds its instant, so a new time zone or clock makes a new plan.
    const plan = JSON.stringify([reminders, words])
    if (plan === scheduled) return
    scheduled = null
    await notifier.replaceSchedule(reminders, words)
    scheduled = plan
  }

  async function stop(): Promise<void> {
    await save({ weeklyReview: false })
    await schedule([])
  }

  async function follow(): Promise<void> {
    const reminders = await library.db.read(async (sql) => {
      const settings = await readSettings(sql)
      return settings.weeklyReview ? planReview(settings, await firstDueAt(sql), library.now()) : []
    })
    await schedule(reminders)
  }

  return {
    turnOn: () =>
      inOrder(async () => {
        await notifier.askPermission(wording())
        if (!(await notifier.isPermitted())) {
          await stop()
          return "denied"
        }
        await save({ weeklyReview: true })
        await follow()
        return "on"
      }),
    turnOff: () => inOrder(stop),
    setSlot: ({ reviewWeekday, reviewTime }) =>
      inOrder(async () => {
        await save({ reviewWeekday, reviewTime })
        await follow()
      }),
    replan: () =>
      inOrder(async () => {
        const { weeklyReview } = await library.db.read(readSettings)
        if (weeklyReview && !(await notifier.isPermitted())) {
          await stop()
          return "permissionLost"
        }
        await follow()
        return "planned"
      }),
  }
}
