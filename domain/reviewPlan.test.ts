import { localTime, travelTo } from "@/testing/timeZones"
import { planReview } from "./reviewPlan"

const SUNDAY_AT_TEN = { reviewWeekday: 1, reviewTime: "10:00" }
const times = (plan) => plan.map(({ at }) => at)

beforeEach(() => travelTo("America/New_York"))

test("nothing is planned when nothing will ever come back", () => {
  expect(planReview(SUNDAY_AT_TEN, null, localTime("2027-01-06 12:00"))).toEqual([])
})

test.each(["2026-01-01 00:00", "2027-01-09 08:00", "2027-01-10 10:00"])(
  "a candidate from %s on needs only the repeating reminder",
  (due) => {
    expect(planReview(SUNDAY_AT_TEN, localTime(due), localTime("2027-01-06 12:00"))).toEqual([
      { repeats: true, at: localTime("2027-01-10 10:00"), weekday: 1, hour: 10, minute: 0 },
    ])
  },
)

test.each([
  ["2027-01-10 10:01", "2027-01-17 10:00"],
  ["2027-01-17 10:00", "2027-01-17 10:00"],
  ["2031-06-04 09:00", "2031-06-08 10:00"],
])("a candidate from %s on gets a year of dated reminders from %s", (due, first) => {
  const plan = planReview(SUNDAY_AT_TEN, localTime(due), localTime("2027-01-06 12:00"))
  expect(plan[0]).toEqual({ repeats: false, at: localTime(first) })
  expect(plan).toHaveLength(52)
})

test.each([
  ["2027-01-10 09:59:59", "2027-01-10 10:00"],
  ["2027-01-10 10:00:00", "2027-01-17 10:00"],
])("at %s the next slot is %s", (now, next) => {
  expect(times(planReview(SUNDAY_AT_TEN, 0, localTime(now)))).toEqual([localTime(next)])
})

test("a time that daylight saving skips or repeats fires once, and the weeks after keep theirs", () => {
  const from = (reviewTime, due) =>
    times(planReview({ reviewWeekday: 1, reviewTime }, localTime(due), 0))
      .slice(0, 2)
      .map((at) => new Date(at).toISOString())
  expect(from("02:30", "2027-03-13 00:00")).toEqual([
    "2027-03-14T07:30:00.000Z",
    "2027-03-21T06:30:00.000Z",
  ])
  expect(from("01:30", "2027-11-06 00:00")).toEqual([
    "2027-11-07T05:30:00.000Z",
    "2027-11-14T06:30:00.000Z",
  ])
})
