import { MAX_SHARE_CHARACTERS } from "@/config/limits"
import { expectCards, expectRows } from "./support/lists"
import { heldPage, newSite, pageTitled } from "./support/sites"
import { goBack, openItem, pasteLink, share, sharePath } from "./support/steps"
import { expectToast, expectValue, field, newUser, see, tap, turn } from "./support/user"

test("check 1: a shared link is listed at once with no question, and its title fills in", async () => {
  const [user, site] = await Promise.all([newUser(), newSite()])
  const page = heldPage(pageTitled("Moss gardens of Kyoto", { site_name: "Slow Weekends" }))
  await see(user, "Nothing saved yet – share a link or photo to the app")

  await share(user, { url: site.serve("/moss", page.route) })
  await expectRows(user, ["127.0.0.1"])
  expect(await user.page.getByRole("dialog").or(user.page.getByRole("textbox")).count()).toBe(0)
  expect(user.page.url()).toBe(`${user.origin}/`)

  page.release()
  await expectRows(user, [["Moss gardens of Kyoto", "Slow Weekends"]])
  await user.page.reload()
  await expectRows(user, ["Moss gardens of Kyoto"])
})

test("neither a reload nor the back button saves a share again", async () => {
  const user = await newUser()
  // Text, since a link shared twice would merge and hide the fault.
  await share(user, { text: "Ask about the blue teapot" })
  await expectRows(user, ["Ask about the blue teapot"])
  await user.page.reload()
  await expectRows(user, ["Ask about the blue teapot"])
  await user.page.goBack()
  await user.page.goForward()
  await expectRows(user, ["Ask about the blue teapot"])
  await user.restart()
  await expectRows(user, ["Ask about the blue teapot"])
})

test("the same link again moves its item to the top, with its date, memo and tag", async () => {
  const [user, site] = await Promise.all([newUser(), newSite()])
  const url = site.serve("/teapot", pageTitled("Iron teapot"))
  await share(user, { text: `For the kitchen ${url}` })
  await openItem(user, "Iron teapot")
  await field(user, "Memo").fill("The small one")
  await turn(user, "Want to buy", "checkbox")
  await share(user, { text: "Another save" })
  await expectRows(user, ["Another save", "Iron teapot"])

  await user.moveClock(4)
  await share(user, { text: `Now on sale ${url}?utm_source=share` })
  await expectRows(user, [["Iron teapot", "Want to buy"], "Another save"])
  await expectCards(user, [["Iron teapot", "Saved 4 days ago"], "Another save"])
  await openItem(user, "Iron teapot")
  await expectValue(user, "Memo", "The small one")
  await see(user, /For the kitchen\s+Now on sale/)
  await see(user, url)
})

test("a caption and a delivered title are kept, and a bare site name does not displace it", async () => {
  const [user, site] = await Promise.all([newUser(), newSite()])
  const url = site.serve("/p/1", pageTitled("Pictogram", { site_name: "Pictogram" }))
  await share(user, { title: "鴨川のカフェ", text: `週末に行きたい☕️「${url}」` })
  await expectRows(user, [["鴨川のカフェ", "Pictogram", "週末に行きたい☕️"]])
  await openItem(user, "鴨川のカフェ")
  await expectValue(user, "Title", "鴨川のカフェ")
  await see(user, url)
})

test("plain text is titled by its first 40 characters, and markup in it stays text", async () => {
  const user = await newUser()
  const text = `<b>Tea</b> & "cake" 100% ${"🍵".repeat(20)}\nSecond line`
  await share(user, { text })
  await openItem(user, "<b>Tea</b>")
  await expectValue(user, "Title", [...text].slice(0, 40).join(""))
  await see(user, text)
})

test("a share that is empty or too long says so and saves nothing, and one at the limit is kept", async () => {
  const user = await newUser()
  await user.visit(sharePath({ text: "  " }))
  await expectToast(user, "There was nothing to save.")
  await user.visit(sharePath({ text: "a".repeat(MAX_SHARE_CHARACTERS + 1) }))
  await expectToast(user, "Text over 200,000 characters can't be saved.")
  await see(user, user.t("home.empty"))

  await share(user, { text: `${"word ".repeat(MAX_SHARE_CHARACTERS / 5 - 1)}last.` })
  await openItem(user, "word word")
  await tap(user, "Show all")
  await see(user, /word last\.$/)
})

test("Paste link names a clipboard without a link, and opens the item for one with a link", async () => {
  const [user, site] = await Promise.all([newUser(), newSite()])
  await tap(user, "Add")
  await pasteLink(user, "milk, eggs and ftp://127.0.0.1/list")
  await see(user, /There's no link on the clipboard/)

  await pasteLink(user, site.serve("/lamp", pageTitled("Paper lamp")))
  await expectValue(user, "Title", "Paper lamp")
  await goBack(user)
  await expectRows(user, ["Paper lamp"])
})
