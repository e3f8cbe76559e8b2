import { expectRows } from "./support/lists"
import { heldPage, newSite, pageTitled } from "./support/sites"
import { goBack, openItem, share } from "./support/steps"
import { expectValue, field, newUser, see, tap } from "./support/user"

test("a title and a memo are kept when the user leaves at once", async () => {
  const user = await newUser()
  await share(user, { text: "Linen apron" })
  await openItem(user, "Linen apron")
  await field(user, "Title").fill("エプロン")
  await field(user, "Memo").pressSequentially("Navy, size M")
  await user.page.goBack()
  await expectRows(user, ["エプロン"])
  await openItem(user, "エプロン")
  await expectValue(user, "Memo", "Navy, size M")
})

test.each(["Title", "Memo"])("%s is kept when the page reloads at once", async (label) => {
  const user = await newUser()
  await share(user, { text: "Linen apron" })
  await openItem(user, "Linen apron")
  await field(user, label).clear()
  await field(user, label).pressSequentially("Typed in a hurry")
  await user.page.reload()
  await expectValue(user, label, "Typed in a hurry")
})

test("a late fetch does not overwrite the user's title, and shows once that is cleared", async () => {
  const [user, site] = await Promise.all([newUser(), newSite()])
  const page = heldPage(pageTitled("Fetched late", { site_name: "Slow Site" }))
  await share(user, { url: site.serve("/slow", page.route) })
  await openItem(user, "127.0.0.1")
  await field(user, "Title").fill("My own words")
  page.release()
  await see(user, "Slow Site")
  await expectValue(user, "Title", "My own words")
  await user.page.reload()
  await expectValue(user, "Title", "My own words")

  await field(user, "Title").clear()
  await goBack(user)
  await expectRows(user, ["Fetched late"])
})

test("Open link opens the link as it was shared, and leaves the app where it was", async () => {
  const [user, site] = await Promise.all([newUser(), newSite()])
  const url = site.serve("/menu?utm_source=share&day=2#lunch", pageTitled("Lunch menu"))
  await share(user, { url })
  await openItem(user, "Lunch menu")
  site.serve("/favicon.ico", { status: 204 })
  const [opened] = await Promise.all([user.context.waitForEvent("page"), tap(user, "Open link")])
  await opened.getByText("Welcome").waitFor()
  expect(opened.url()).toBe(url)
  expect(await opened.evaluate(() => [document.referrer, window.opener])).toEqual(["", null])
  await expectValue(user, "Title", "Lunch menu")
})
