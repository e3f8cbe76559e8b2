import { ageOf, daysAfter } from "@/domain/age"
import { broughtBack, excluded, snoozed } from "@/domain/resurfacing"
import { withDone, withTag } from "@/domain/tags"
import { libraryForTest, putItems } from "@/testing/libraryForTest"
import { seededRandom } from "@/testing/seededRandom"
import { share } from "@/testing/testLibrary"
import { TIME_ZONES, travelTo } from "@/testing/timeZones"
import { selectValues } from "../db/statements"
import { editItem } from "../items/editItem"
import { setProOwned } from "../items/freeLimit"
import { moveToTrash } from "../items/trash"
import { tidyAtLaunch } from "../tidyAtLaunch"
import { loadTodaysSet, markTodaysSetShown } from "./todaysSet"

const HOUR = 3_600_000
const dayOf = (now) => new Date(now).toDateString()

/** Hours pass. Now and then the user flies, or sets the clock back or forward. */
function passTime(random, clock) {
  clock.now += random.below(random.chance(0.15) ? 96 * HOUR : 20 * HOUR)
  if (random.chance(0.02)) travelTo(random.pick(TIME_ZONES))
  if (random.chance(0.02)) clock.now += random.pick([-1, 1]) * random.below(daysAfter(0, 20))
}

// What the user does to a save, and what the test then knows of it.
const DEEDS = [
  [snoozed, (now) => ({ hiddenUntil: now + 30 * 24 * HOUR })],
  [excluded, () => ({ removed: true })],
  [broughtBack, () => ({ removed: false, hiddenUntil: 0 })],
  [
    (item, now) => withDone(withTag(item, "want-to-go", true), "want-to-go", now),
    () => ({ done: true }),
  ],
  [(item) => withTag(item, "want-to-go", false), () => ({ done: false })],
  [null, () => ({ trashed: true })],
]

test.each(TIME_ZONES.map((zone, seed) => [zone, seed]))(
  "a year of use, starting in %s",
  async (zone, seed) => {
    travelTo(zone)
    const random = seededRandom(seed)
    const { library, clock } = await libraryForTest()
    library.newId = random.uuid
    const end = daysAfter(clock.now, 365)
    const saves = new Map()
    let today = null
    let cardsSeen = 0

    async function checkHome() {
      const held = await library.db.read((sql) =>
        selectValues(sql, "SELECT id FROM items WHERE heldAt IS NOT NULL"),
      )
      const candidates = [...saves.values()].filter(
        ({ id, savedAt, hiddenUntil, removed, done, trashed }) =>
          clock.now - savedAt >= 72 * HOUR &&
          clock.now >= hiddenUntil &&
          !(removed || done || trashed || held.includes(id)),
      )
      if (today?.day !== dayOf(clock.now) && candidates.length > 0) {
        candidates.sort((a, b) => a.turn - b.turn || a.savedAt - b.savedAt)
        today = { day: dayOf(clock.now), chosen: candidates.slice(0, 3) }
        for (const save of today.chosen) save.turn = cardsSeen + 1
        cardsSeen += today.chosen.length
      }
      const expected =
        today?.day === dayOf(clock.now)
          ? today.chosen.filter((save) => candidates.includes(save))
          : []

      const { cards } = await loadTodaysSet(library)
      await markTodaysSetShown(library)
      expect(cards.map(({ id }) => id)).toEqual(expected.map(({ id }) => id))
      for (const { createdAt } of cards)
        expect(ageOf(createdAt, clock.now).count).toBeGreaterThan(0)
      return expected
    }

    while (clock.now < end) {
      passTime(random, clock)
      if (random.chance(0.25)) {
        const id = await share(library, { texts: ["note"] })
        saves.set(id, { id, savedAt: clock.now, hiddenUntil: 0, turn: 0 })
      }
      if (random.chance(0.05)) await tidyAtLaunch(library)
      if (random.chance(0.02)) await setProOwned(library, random.chance(0.4))
      const cards = await checkHome()

      const save = random.pick(random.chance(0.6) ? cards : [...saves.values()])
      if (!save || random.chance(0.5)) continue
      const [edit, known] = random.pick(DEEDS)
      await (edit ? editItem(library, save.id, edit) : moveToTrash(library, save.id))
      Object.assign(save, known(clock.now))
      await checkHome()
    }
    expect(cardsSeen).toBeGreaterThan(200)
  },
)

test.each([1, 2, 3, 4, 5, 7, 9, 10, 20, 31])(
  "%d candidates are all seen in every stretch of a third as many days, whatever the clock does",
  async (count) => {
    const random = seededRandom(count)
    const { library, clock } = await libraryForTest()
    // Some were last shown under a clock that ran years ahead.
    const resurface = () => ({
      lastShownAt: random.chance(0.5) ? null : daysAfter(clock.now, random.below(2000) - 1000),
      snoozedUntil: null,
      excluded: false,
    })
    await putItems(
      library,
      ...Array.from({ length: count }, () => ({
        createdAt: random.below(3),
        resurface: resurface(),
      })),
    )
    const stretch = Math.ceil(count / 3)
    const days = []
    while (days.length < 3 * stretch + 10) {
      const before = days.at(-1)?.day
      if (random.chance(0.3)) travelTo(random.pick(TIME_ZONES))
      clock.now += (random.below(200) - 100) * HOUR
      const { day, cards } = await loadTodaysSet(library)
      await markTodaysSetShown(library)
      if (day !== before) days.push({ day, ids: cards.map(({ id }) => id) })
      if (days.length >= stretch)
        expect(new Set(days.slice(-stretch).flatMap(({ ids }) => ids)).size).toBe(count)
    }
  },
)
