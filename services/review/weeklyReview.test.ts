import * as fc from "fast-check"
import { daysAfter } from "@/domain/age"
import { blankItem } from "@/domain/item"
import { excluded, snoozed } from "@/domain/resurfacing"
import { libraryForTest, putItems } from "@/testing/libraryForTest"
import { localTime, TIME_ZONES, travelTo } from "@/testing/timeZones"
import { readSettings } from "../db/settingsTable"
import { eraseItems, writeItems } from "../db/writeItems"
import { editItem } from "../items/editItem"
import { deviceNotifier as browserNotifier } from "./deviceNotifier.web"
import { createWeeklyReview } from "./weeklyReview"

async function setUp() {
  travelTo("Asia/Tokyo")
  const { library, clock } = await libraryForTest({ now: localTime("2027-01-06 12:00") })
  const system = { permitted: true, reminders: [], body: null, replacements: 0, fails: false }
  const wording = { body: "You have saves to look back on", channelName: "Weekly review" }
  const notifier = {
    askPermission: async () => undefined,
    isPermitted: async () => system.permitted,
    async replaceSchedule(reminders, { body }) {
      system.replacements++
      system.reminders = []
      await new Promise(setImmediate)
      if (system.fails) throw new Error("Failed to schedule notification")
      system.reminders.push(...reminders)
      system.body = body
    },
  }
  const review = createWeeklyReview(library, notifier, () => ({ ...wording }))
  const isOn = async () => (await library.db.read(readSettings)).weeklyReview
  return { library, clock, system, wording, review, isOn }
}

async function setUpTurnedOn() {
  const context = await setUp()
  const [id] = await putItems(context.library, { createdAt: localTime("2027-01-01 00:00") })
  expect(await context.review.turnOn()).toBe("on")
  return { ...context, id }
}

test("the plan follows the data", async () => {
  const { library, clock, system, review, id } = await setUpTurnedOn()
  const first = async () => (await review.replan()) && system.reminders[0]
  expect(await first()).toMatchObject({ repeats: true, at: localTime("2027-01-10 10:00") })

  await editItem(library, id, snoozed)
  expect(await first()).toEqual({ repeats: false, at: localTime("2027-02-07 10:00") })
  clock.now = localTime("2027-02-01 08:00")
  expect(await first()).toMatchObject({ repeats: true, at: localTime("2027-02-07 10:00") })
  expect(system.reminders).toHaveLength(1)

  await editItem(library, id, excluded)
  expect(await first()).toBeUndefined()
})

test("planning again with nothing changed neither schedules nor writes", async () => {
  const { library, clock, system, review } = await setUpTurnedOn()
  await putItems(library, { text: "another" })
  const onChange = vi.fn()
  library.db.onChange(onChange)
  clock.now += 60_000
  await Promise.all([review.replan(), review.replan()])
  expect(system.replacements).toBe(1)
  expect(onChange).not.toHaveBeenCalled()
})

test("a new language or time zone plans again", async () => {
  const { system, wording, review } = await setUpTurnedOn()
  wording.body = "見直せる保存があります"
  await review.replan()
  expect(system.body).toBe("見直せる保存があります")

  travelTo("Europe/London")
  await review.replan()
  expect(system.reminders.map(({ at }) => at)).toEqual([Date.parse("2027-01-10T10:00Z")])
})

test("overlapping calls end with one reminder, for the last slot chosen", async () => {
  const { library, system, review } = await setUpTurnedOn()
  library.db.onChange(() => void review.replan())
  await Promise.all([
    review.setSlot({ reviewWeekday: 3 }),
    review.turnOff(),
    review.replan(),
    review.turnOn(),
    review.setSlot({ reviewTime: "21:05", reviewWeekday: undefined }),
    review.setSlot({}),
  ])
  await review.replan()
  expect(system.reminders).toMatchObject([{ weekday: 3, hour: 21, minute: 5 }])
})

test.each([
  { reviewWeekday: 0 },
  { reviewWeekday: 8 },
  { reviewTime: "24:00" },
  { reviewTime: "9:00" },
])("the slot %o is refused and the plan stays", async (slot) => {
  const { system, review } = await setUpTurnedOn()
  await expect(review.setSlot(slot)).rejects.toThrow("CHECK")
  await review.replan()
  expect(system.reminders).toMatchObject([{ weekday: 1, hour: 10, minute: 0 }])
})

test("withdrawn permission turns the review off and is reported once", async () => {
  const { system, review, isOn } = await setUpTurnedOn()
  system.permitted = false
  expect(await Promise.all([review.replan(), review.replan()])).toEqual([
    "permissionLost",
    "planned",
  ])
  expect([await isOn(), system.reminders]).toEqual([false, []])
})

test("after a failure to schedule, even the plan from before is scheduled again", async () => {
  const { system, review } = await setUpTurnedOn()
  system.fails = true
  await expect(review.setSlot({ reviewWeekday: 2 })).rejects.toThrow()
  system.fails = false
  await review.setSlot({ reviewWeekday: 1 })
  expect(system.reminders).toMatchObject([{ weekday: 1 }])
})

test("the browser preview cannot turn it on", async () => {
  const { library, wording, isOn } = await setUp()
  expect(await createWeeklyReview(library, browserNotifier, () => wording).turnOn()).toBe("denied")
  expect([browserNotifier.available, await isOn()]).toEqual([false, false])
})

test("a slot gets one notification if a candidate exists by then, and otherwise none", async () => {
  const { library, clock, system, review } = await setUp()
  await review.turnOn()
  const hours = (min, max) => fc.integer({ min: min * 24, max: max * 24 }).map((n) => n * 3_600_000)
  const drafts = fc.record({
    age: hours(-5, 6),
    snoozeLeft: fc.option(hours(-3, 30), { freq: 2 }),
    state: fc.constantFrom("active", "active", "active", "excluded", "done", "trashed", "held"),
  })
  const scenes = fc.record({
    zone: fc.constantFrom(...TIME_ZONES),
    now: hours(0, 365).map((offset) => Date.parse("2027-01-01T00:00Z") + offset),
    reviewWeekday: fc.integer({ min: 1, max: 7 }),
    reviewTime: fc.constantFrom("00:00", "01:30", "02:15", "10:00", "23:59"),
    drafts: fc.array(drafts, { maxLength: 3 }),
  })
  const property = fc.asyncProperty(scenes, async ({ zone, now, drafts, ...slot }) => {
    travelTo(zone)
    clock.now = now
    const items = drafts.map(({ age, snoozeLeft, state }, index) => ({
      ...blankItem(`item-${index}`, now - age),
      tagIds: ["want-to-go"],
      doneMarks: state === "done" ? [{ tagId: "want-to-go", doneAt: now }] : [],
      deletedAt: state === "trashed" ? now : null,
      heldAt: state === "held" ? now : null,
      resurface: {
        lastShownAt: null,
        snoozedUntil: snoozeLeft === null ? null : now + snoozeLeft,
        excluded: state === "excluded",
      },
    }))
    await library.db.write(async (sql) => {
      await eraseItems(sql, ["item-0", "item-1", "item-2"])
      await writeItems(sql, items)
    })
    await review.setSlot(slot)

    const hasCandidate = (at) =>
      drafts.some(
        ({ age, snoozeLeft, state }) =>
          state === "active" && daysAfter(now - age, 3) <= at && now + (snoozeLeft ?? 0) <= at,
      )
    const today = new Date(now)
    const slotsOf = (weekday, hour, minute) =>
      Array.from({ length: 360 }, (_, day) => [
        today.getFullYear(),
        today.getMonth(),
        today.getDate() + day,
      ])
        .filter((date) => new Date(...date, 12).getDay() === weekday - 1)
        .map((date) => new Date(...date, hour, minute).getTime())
        .filter((at) => at > now)
    const slots = slotsOf(slot.reviewWeekday, ...slot.reviewTime.split(":").map(Number))
    const firings = system.reminders.flatMap(({ repeats, at, weekday, hour, minute }) =>
      repeats ? slotsOf(weekday, hour, minute) : [at],
    )
    expect(firings.filter((at) => at <= slots.at(-1))).toEqual(slots.filter(hasCandidate))
    expect(system.reminders.length).toBeLessThanOrEqual(hasCandidate(slots[0]) ? 1 : 64)
  })
  await fc.assert(property, { seed: 12, numRuns: 400 })
})
