import { minutesInDay } from "date-fns/constants"
import { card, expectCards, expectRows } from "./support/lists"
import { expectColours, photo } from "./support/pictures"
import { bringSaves, daysAgo, notes } from "./support/saves"
import { newSite, pageTitled } from "./support/sites"
import { addPhotos, deleteItem, goBack, openItem, share } from "./support/steps"
import { expectToast, expectValue, leaveAndReturn, newUser, see, tap, turn } from "./support/user"
import type { User } from "./support/user"

async function launchAfter(user: User, days: number, title: string): Promise<void> {
  await user.moveClock(days)
  await user.visit("/")
  await expectRows(user, [title])
}

/** Follows the only save from its first day to the end of a snooze. */
async function expectSeenAgain(user: User, title: string): Promise<void> {
  await expectRows(user, [title])
  await launchAfter(user, 0, title)
  await see(user, user.t("seeAgain.notYet"))
  await expectCards(user, [])

  await launchAfter(user, 4, title)
  await expectCards(user, [[title, "Saved 4 days ago"]])
  await tap(user, `Snooze ${title} for 30 days`)
  await expectCards(user, [])

  await launchAfter(user, 29, title)
  await expectCards(user, [])
  await launchAfter(user, 1, title)
  await expectCards(user, [[title, "Saved 1 month ago"]])
}

test("check 5: a link is seen again after 4 days, and Snooze hides it for 30", async () => {
  const [user, site] = await Promise.all([newUser(), newSite()])
  await share(user, { url: site.serve("/onsen", pageTitled("Mountain onsen")) })
  await expectSeenAgain(user, "Mountain onsen")
})

test("two photos are seen again in the same way, with their picture", async () => {
  const user = await newUser()
  const camera = { width: 4032, height: 3024, fromCamera: true }
  await addPhotos(user, [await photo(["red", "blue"], camera), await photo(["green"], camera)])
  await goBack(user)
  await expectRows(user, ["2 photos"])
  await expectSeenAgain(user, "Untitled")
  await expectColours(card(user, "Untitled"), ["red", "blue"])
})

test("plain text is seen again in the same way", async () => {
  const user = await newUser()
  await share(user, { text: "Try the bakery by the station" })
  await expectSeenAgain(user, "Try the bakery by the station")
})

test("check 6: an item marked Went stays in the list with its badge, and leaves See again", async () => {
  const user = await newUser()
  await bringSaves(user, [{ text: "Nara park", createdAt: daysAgo(5) }])
  await openItem(user, "Nara park")
  await turn(user, "Want to go", "checkbox")
  await goBack(user)
  await expectCards(user, [["Nara park", "Want to go"]])

  await card(user, "Nara park").getByText("Saved 5 days ago").click()
  await turn(user, "Went", "switch")
  await goBack(user)
  await expectRows(user, [["Nara park", "Went"]])
  await expectCards(user, [])
  await launchAfter(user, 40, "Went")
  await expectCards(user, [])
})

test("three cards stay all day and over a restart, and the next day brings the others", async () => {
  const user = await newUser()
  await bringSaves(user, notes(7, daysAgo(8)))
  await expectCards(user, [["Note 01", "Saved 1 week ago"], "Note 02", "Note 03"])
  await user.moveClock(0.4)
  await user.restart()
  await expectCards(user, ["Note 01", "Note 02", "Note 03"])

  await user.moveClock(0.4)
  await leaveAndReturn(user)
  await expectCards(user, ["Note 04", "Note 05", "Note 06"])
})

test("midnight brings a new set to an app that stays open", async () => {
  // The app looks at each full minute, so the test starts shortly before one.
  const user = await newUser({ now: new Date("2027-01-06T23:50:45+09:00") })
  await bringSaves(user, notes(6, daysAgo(8)))
  await expectCards(user, ["Note 01", "Note 02", "Note 03"])
  await user.moveClock(10 / minutesInDay)
  await card(user, "Note 04").waitFor({ timeout: 75_000 })
  await expectCards(user, ["Note 04", "Note 05", "Note 06"])
})

test("a card that is snoozed, removed or deleted is not replaced, and the day ends finished", async () => {
  const user = await newUser()
  await bringSaves(user, notes(4, daysAgo(4)))
  await tap(user, "Snooze Note 01 for 30 days")
  await expectCards(user, ["Note 02", "Note 03"])
  await tap(user, "Remove Note 02 from See again")
  await expectToast(user, "Removed from See again. It's still in your list.")
  await expectCards(user, ["Note 03"])
  await deleteItem(user, "Note 03")
  await see(user, "That's all for today.")
  await expectCards(user, [])
  await expectRows(user, ["Note 04", "Note 02", "Note 01"])

  await user.moveClock(60)
  await user.restart()
  await expectCards(user, ["Note 04", "Note 01"])
})

test.each([
  ["Snooze Note 02 for 30 days", "Snoozed until Feb 5, 2027"],
  ["Remove Note 02 from See again", "Removed from See again"],
])("after “%s”, Undo and Bring back put the card in its place", async (button, state) => {
  const user = await newUser()
  const all = ["Note 01", "Note 02", "Note 03"]
  await bringSaves(user, notes(3, daysAgo(4)))
  await tap(user, button)
  await expectCards(user, ["Note 01", "Note 03"])
  await tap(user, "Undo")
  await expectCards(user, all)

  await tap(user, button)
  await expectCards(user, ["Note 01", "Note 03"])
  await openItem(user, "Note 02")
  await see(user, state)
  await tap(user, "Bring back")
  await goBack(user)
  await expectCards(user, all)
})

const MIXED_AGES = [
  { text: "Old", createdAt: daysAgo(65), tagIds: ["want-to-eat"] },
  {
    text: "Scarf",
    createdAt: daysAgo(15),
    tagIds: ["want-to-give"],
    gift: { recipientNickname: "Mom", budgetMemo: "" },
  },
  { text: "Fresh", createdAt: daysAgo(3) },
]

test.each([
  ["en-US", "Saved 2 months ago|Want to eat", "Saved 2 weeks ago|Gift for Mom", "Saved 3 days ago"],
  ["ja-JP", "2か月前に保存|食べたい", "2週間前に保存|Momへのギフト", "3日前に保存"],
])("each card gives its reason and intent in %s, and opens its item", async (locale, ...lines) => {
  const user = await newUser({ locale })
  await bringSaves(user, MIXED_AGES)
  await expectCards(
    user,
    lines.map((line) => line.split("|")),
  )
  await card(user, "Scarf").getByRole("button").first().click()
  await expectValue(user, user.t("item.nickname"), "Mom")
})
