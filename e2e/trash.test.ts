import { storedFiles } from "./support/browserFiles"
import { expectRows } from "./support/lists"
import { photo } from "./support/pictures"
import { bringSaves, daysAgo, notes } from "./support/saves"
import { addPhotos, deleteItem, goBack, openSetting, openTab, search, share } from "./support/steps"
import { answer, newUser, see, tap } from "./support/user"

test("check 8: a deleted item has 30 days left, and Restore returns it to Home", async () => {
  const user = await newUser()
  await share(user, { text: "Deleted by mistake" })
  await deleteItem(user, "Deleted by mistake")
  await see(user, user.t("home.empty"))
  await search(user, "mistake")
  await see(user, "No matches")

  await openSetting(user, "Recently deleted")
  await expectRows(user, [["Deleted by mistake", "30 days left"]])
  await tap(user, "Restore Deleted by mistake")
  await see(user, user.t("trash.nothing"))
  await goBack(user)
  await openTab(user, "Home")
  await expectRows(user, ["Deleted by mistake"])
})

test("Delete now and Empty ask first, and touch only the trash", async () => {
  const user = await newUser()
  const trashed = notes(3).map((note, index) => ({ ...note, deletedAt: daysAgo(0.5) + index }))
  await bringSaves(user, [...trashed, { text: "Kept" }])
  await openSetting(user, "Recently deleted")
  await tap(user, "Delete now: Note 01")
  await answer(user, "Cancel")
  await tap(user, "Empty")
  await answer(user, "Cancel")
  await tap(user, "Delete now: Note 02")
  await answer(user, "Delete now")
  await expectRows(user, ["Note 03", "Note 01"])

  await tap(user, "Empty")
  await answer(user, "Delete all")
  await see(user, user.t("trash.nothing"))
  await user.visit("/")
  await expectRows(user, ["Kept"])
})

test("a launch after 30 days purges the item and its picture files", async () => {
  const user = await newUser()
  await addPhotos(user, await photo(["red"]))
  await goBack(user)
  await deleteItem(user, "1 photo")

  await user.moveClock(29)
  await user.visit("/deleted")
  await expectRows(user, [["1 photo", "1 day left"]])
  expect(await storedFiles(user)).toHaveLength(2)

  await user.moveClock(1)
  await user.visit("/deleted")
  await see(user, user.t("trash.nothing"))
  await expect.poll(() => storedFiles(user)).toEqual([])
})
