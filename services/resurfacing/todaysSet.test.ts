import { ageOf, daysAfter } from "@/domain/age"
import { broughtBack, excluded, snoozed } from "@/domain/resurfacing"
import { withDone } from "@/domain/tags"
import { libraryForTest, putItems } from "@/testing/libraryForTest"
import { share } from "@/testing/testLibrary"
import { localTime, travelTo } from "@/testing/timeZones"
import { editItem } from "../items/editItem"
import { moveToTrash, restoreFromTrash } from "../items/trash"
import { loadTodaysSet, markTodaysSetShown } from "./todaysSet"

let library, clock, root

const cards = async () => (await loadTodaysSet(library)).cards.map(({ id }) => id).join("")
/** One item for each letter, the first one oldest. */
const putOld = (letters) =>
  putItems(
    library,
    ...[...letters].map((id, createdAt) => ({ id, createdAt, tagIds: ["want-to-go"] })),
  )

async function showAt(time) {
  clock.now = localTime(time)
  const shown = await cards()
  await markTodaysSetShown(library)
  return shown
}

beforeEach(async () => {
  travelTo("Asia/Tokyo")
  ;({ library, clock, root } = await libraryForTest({ now: localTime("2027-01-06 12:00") }))
})

test("a save comes back as 4 days old, and a snooze hides it for exactly 30 days", async () => {
  const id = await share(library, { texts: ["teapot"] })
  clock.now = daysAfter(clock.now, 4)
  const [card] = (await loadTodaysSet(library)).cards
  expect([card.id, ageOf(card.createdAt, clock.now)]).toEqual([id, { count: 4, unit: "days" }])

  await editItem(library, id, snoozed)
  expect(await loadTodaysSet(library)).toMatchObject({ cards: [], finished: true })
  clock.now = daysAfter(clock.now, 30) - 1
  expect(await loadTodaysSet(library)).toMatchObject({ cards: [], finished: false })
  clock.now++
  expect(await cards()).toBe(id)
})

test("the set stays all day and across a restart, and changes at local midnight", async () => {
  await putOld("abcde")
  expect(await showAt("2027-01-06 00:00")).toBe("abc")
  await putItems(library, { id: "z", createdAt: -1 })
  await library.db.close()
  ;({ library, clock } = await libraryForTest({ root }))
  expect(await showAt("2027-01-06 23:59:59")).toBe("abc")
  expect(await showAt("2027-01-07 00:00")).toBe("zde")
})

test("never shown comes first, then longest unseen, then oldest", async () => {
  await putOld("abcd")
  const days = []
  for (const day of ["06", "07", "08"]) days.push(await showAt(`2027-01-${day} 09:00`))
  expect(days).toEqual(["abc", "dab", "cab"])
})

test("cards that Home never showed keep their turn", async () => {
  await putOld("abcd")
  await cards()
  expect(await showAt("2027-01-07 09:00")).toBe("abc")
})

const mark = (doneAt) => (item) => withDone(item, "want-to-go", doneAt)
const edit = (change) => () => editItem(library, "b", change)

test.each([
  ["snoozed", edit(snoozed), edit(broughtBack)],
  ["removed", edit(excluded), edit(broughtBack)],
  ["done", edit(mark(1)), edit(mark(null))],
  ["deleted", () => moveToTrash(library, "b"), () => restoreFromTrash(library, "b")],
])(
  "a card that is %s leaves at once, is not replaced, and returns to its place",
  async (_, act, undo) => {
    await putOld("abcd")
    await showAt("2027-01-06 12:00")
    await act()
    expect(await cards()).toBe("ac")
    await undo()
    expect(await cards()).toBe("abc")
  },
)

test("loading it again writes nothing", async () => {
  await putOld("a")
  await showAt("2027-01-06 12:00")
  const onChange = vi.fn()
  library.db.onChange(onChange)
  await showAt("2027-01-06 13:00")
  expect(onChange).not.toHaveBeenCalled()
})
