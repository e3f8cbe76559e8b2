import { notifications, resetNotifications, tapNotification } from "@/testing/phone/notifications"
import { AndroidImportance } from "expo-notifications"
import { blankItem } from "@/domain/item"
import { en } from "@/i18n/en"
import { isAndroid, wipePhone } from "@/testing/phone/phoneState"
import { openDatabase } from "../db/database"
import { readSettings } from "../db/settingsTable"
import { connectToSqlite } from "../db/sqlite"
import { writeItems } from "../db/writeItems"
import { deviceNotifier } from "./deviceNotifier"
import { createWeeklyReview } from "./weeklyReview"

const callsAtImport = notifications.calls
const at = (day, hour, minute = 0) => new Date(2027, 0, day, hour, minute).getTime()
const WEDNESDAY_NOON = at(6, 12)
const CONTENT = { body: "You have saves to look back on", sound: true }
const channelId = "weekly-review"

let db, review

const scheduled = () => [...notifications.scheduled.values()]
const isOn = async () => (await db.read(readSettings)).weeklyReview
const save = (createdAt) =>
  db.write((sql) => writeItems(sql, [{ ...blankItem("ring", createdAt), title: "Secret ring" }]))

beforeEach(async () => {
  wipePhone()
  resetNotifications()
  db = await openDatabase(await connectToSqlite())
  review = createWeeklyReview({ db, now: () => WEDNESDAY_NOON }, deviceNotifier, () => ({
    body: en.review.body,
    channelName: en.review.title,
  }))
  await save(at(1, 9))
})

afterEach(() => db.close())

test("loading the package asks for no push token and stores no registration", () => {
  expect(callsAtImport).toEqual([["getRegistrationInfoAsync"]])
})

describe.each([
  ["Sunday", 1, 17],
  ["Monday", 2, 18],
  ["Tuesday", 3, 19],
  ["Wednesday", 4, 20],
  ["Thursday", 5, 14],
  ["Friday", 6, 15],
  ["Saturday", 7, 16],
])("on %s at 10:00", (name, weekday, firstDay) => {
  beforeEach(() => review.setSlot({ reviewWeekday: weekday, reviewTime: "10:00" }))

  test("one weekly notification has the fixed text and nothing of any item", async () => {
    expect(await review.turnOn()).toBe("on")
    expect(scheduled()).toEqual([
      { content: CONTENT, trigger: { type: "weekly", weekday, hour: 10, minute: 0, channelId } },
    ])
    expect(JSON.stringify(notifications.calls)).not.toMatch(/ring"|Secret|PushToken/)
  })

  test("a save that comes of age after the next slot gets dated ones", async () => {
    await save(at(10, 12))
    await review.turnOn()
    expect(new Date(at(firstDay, 10)).toLocaleDateString("en", { weekday: "long" })).toBe(name)
    expect(scheduled()).toEqual(
      Array.from({ length: 52 }, (_, week) => ({
        content: CONTENT,
        trigger: { type: "date", timestamp: at(firstDay + week * 7, 10), channelId },
      })),
    )
  })
})

test("a new plan replaces the old one, and turning off cancels it", async () => {
  await save(at(20, 12))
  await review.turnOn()
  await save(at(1, 9))
  await review.setSlot({ reviewTime: "07:45" })
  expect(scheduled()).toMatchObject([{ trigger: { type: "weekly", hour: 7, minute: 45 } }])
  await review.turnOff()
  expect([await isOn(), scheduled()]).toEqual([false, []])
})

test("while it is off, the user is asked nothing and no channel appears", async () => {
  resetNotifications()
  await review.replan()
  await review.replan()
  expect(notifications.calls).toEqual([["cancelAllScheduledNotificationsAsync"]])
})

test("refused permission leaves it off", async () => {
  notifications.answer = "denied"
  expect(await review.turnOn()).toBe("denied")
  expect([await isOn(), scheduled()]).toEqual([false, []])
})

const WITHDRAWALS = [["the app's notifications", () => (notifications.status = "denied")]]
if (isAndroid) {
  const block = () => (notifications.channels.get(channelId).importance = AndroidImportance.NONE)
  WITHDRAWALS.push(["its channel", block])
}

test.each(WITHDRAWALS)("switching off %s in system settings turns it off", async (_, withdraw) => {
  await review.turnOn()
  withdraw()
  expect(await review.replan()).toBe("permissionLost")
  expect([await isOn(), scheduled()]).toEqual([false, []])
  expect(await review.turnOn()).toBe("denied")
})

test("a tap reaches the listener until it stops listening", async () => {
  await review.turnOn()
  const [identifier] = notifications.scheduled.keys()
  const listener = jest.fn()
  const stop = deviceNotifier.onOpen(listener)
  tapNotification(identifier)
  stop()
  tapNotification(identifier)
  expect(listener.mock.calls).toEqual([[]])
})
