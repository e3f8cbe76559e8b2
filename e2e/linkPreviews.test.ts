import { drawPhoto } from "@/testing/photos"
import { expectRows, row } from "./support/lists"
import { expectColours, picture } from "./support/pictures"
import { newSite, pageTitled, pathsAskedOf, unreachable } from "./support/sites"
import { goBack, openItem, setPreviews, share } from "./support/steps"
import { control, expectValue, leaveAndReturn, newUser, see, tap } from "./support/user"

test("check 2: with previews off a link shows its host only, and the site hears nothing", async () => {
  const [user, site] = await Promise.all([newUser(), newSite()])
  await setPreviews(user, false)
  await share(user, { url: site.serve("/private", pageTitled("Never fetched")) })
  await expectRows(user, ["127.0.0.1"])
  await leaveAndReturn(user)
  await user.restart()
  await openItem(user, "127.0.0.1")
  await expectValue(user, "Title", "127.0.0.1")
  await see(user, "Link previews are off.")
  expect(await control(user, "Refresh preview").count()).toBe(0)
  expect(site.requests).toEqual([])

  // A later link goes through the same queue, so a stray request would have come before it.
  await goBack(user)
  await setPreviews(user, true)
  await share(user, { url: site.serve("/later", pageTitled("Fetched")) })
  await expectRows(user, ["Fetched", "127.0.0.1"])
  expect(pathsAskedOf(site)).toEqual(["/later"])
})

test("a preview's picture is fetched once, and stays when the site is gone", async () => {
  const [user, site] = await Promise.all([newUser(), newSite()])
  const body = await drawPhoto({ bands: ["green", "yellow"] })
  site.serve("/cover.jpg", { headers: { "content-type": "image/jpeg" }, body })
  await share(user, { url: site.serve("/inn", pageTitled("River inn", { image: "/cover.jpg" })) })
  await expectColours(row(user, "River inn"), ["green", "yellow"])
  expect(pathsAskedOf(site)).toEqual(["/inn", "/cover.jpg"])

  await site.close()
  await user.restart()
  await openItem(user, "River inn")
  await expectColours(picture(user, 1, 1), ["green", "yellow"])
})

test("a login wall never becomes the title, and Refresh preview tries again", async () => {
  const [user, site] = await Promise.all([newUser(), newSite()])
  site.serve("/login", '<title>Log in</title><form><input name="u"><input type="password"></form>')
  const url = site.serve("/post", { status: 302, headers: { location: "/login?next=/post" } })
  await share(user, { url })
  await openItem(user, "127.0.0.1")
  await see(user, user.t("item.preview.failed"))
  await expectValue(user, "Title", "127.0.0.1")
  await see(user, url)

  site.serve("/post", pageTitled("Now public"))
  await tap(user, "Refresh preview")
  await expectValue(user, "Title", "Now public")
})

test.each([
  ["at the next launch", (user) => user.restart()],
  ["on return to the foreground", leaveAndReturn],
])("a site that could not be reached is tried again %s", async (_, comeBack) => {
  const [user, site] = await Promise.all([newUser(), newSite()])
  await share(user, { url: site.serve("/market", unreachable) })
  await expect.poll(() => pathsAskedOf(site)).toEqual(["/market"])
  await openItem(user, "127.0.0.1")
  await see(user, user.t("item.preview.pending"))
  await goBack(user)

  site.serve("/market", pageTitled("Morning market"))
  await comeBack(user)
  await expectRows(user, ["Morning market"])
})
