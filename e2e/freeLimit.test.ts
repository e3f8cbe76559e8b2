import { deliverPhotos } from "./support/browserFiles"
import { expectRows, row } from "./support/lists"
import { expectColours, photo } from "./support/pictures"
import { bringSaves, daysAgo, notes } from "./support/saves"
import { buy, deleteItem, exportFile, goBack, openSetting, search, share } from "./support/steps"
import { answer, control, leaveAndReturn, newUser, see, TALL, tap } from "./support/user"

const TEN = notes(10)
const TEN_ROWS = TEN.map(({ text }) => text).reverse()

test("check 4: a photo shared at 10 items waits, and a delete lets it in", async () => {
  const user = await newUser(TALL)
  await bringSaves(user, TEN)
  await deliverPhotos(user, [await photo(["yellow", "green"])])
  await leaveAndReturn(user)
  await see(user, "1 share waiting – free space or upgrade")
  await expectRows(user, TEN_ROWS)

  await deleteItem(user, "Note 10")
  await expectRows(user, ["1 photo", ...TEN_ROWS.slice(1)])
  await expectColours(row(user, "1 photo"), ["yellow", "green"])
  expect(await control(user, /waiting/).count()).toBe(0)
})

test("waiting shares can be discarded, and join oldest first on a delete and on purchase", async () => {
  const user = await newUser(TALL)
  await bringSaves(user, TEN)
  for (const text of ["First", "Second", "Unwanted", "Last"]) {
    await share(user, { text })
    await see(user, /waiting – free space or upgrade/)
  }
  await see(user, "4 shares waiting – free space or upgrade")
  await deleteItem(user, "Note 10")
  await expectRows(user, ["First", ...TEN_ROWS.slice(1)])

  await tap(user, /^3 shares waiting/)
  await expectRows(user, ["Second", "Unwanted", "Last"])
  await tap(user, "Discard Unwanted")
  await expectRows(user, ["Second", "Last"])
  await tap(user, "Get Pro")
  await buy(user)
  await goBack(user)
  await see(user, "No shares are waiting.")
  await goBack(user)
  await expectRows(user, ["Last", "Second", "First", ...TEN_ROWS.slice(1)])
})

test("at 10 items Add and Restore lead to Pro, while search and export still work", async () => {
  const user = await newUser()
  await bringSaves(user, [...TEN, { text: "In the trash", deletedAt: daysAgo(0.5) }])
  await tap(user, "Add")
  await see(user, user.t("share.full"))
  await answer(user, "Cancel")
  await search(user, "note 07")
  await expectRows(user, ["Note 07"])
  await exportFile(user)
  await see(user, "Exported 11 saves.")

  await openSetting(user, "Recently deleted")
  await tap(user, "Restore In the trash")
  await see(user, user.t("share.full"))
  await answer(user, "Get Pro")
  await buy(user)
  await goBack(user)
  await tap(user, "Restore In the trash")
  await see(user, user.t("trash.nothing"))
})

test("an unreachable store says so and changes nothing, whether Pro is owned or not", async () => {
  const user = await newUser()
  await openSetting(user, "Saved Pro")
  await tap(user, "Restore purchase")
  await see(user, user.t("pro.results.notOwned"))
  await user.context.setOffline(true)
  await tap(user, /^Buy/)
  await see(user, "Store unavailable, try later")

  await user.context.setOffline(false)
  await user.page.reload()
  await buy(user)
  await user.context.setOffline(true)
  await leaveAndReturn(user)
  await goBack(user)
  await openSetting(user, "Tags")
  await control(user, "New tag").waitFor()
})
