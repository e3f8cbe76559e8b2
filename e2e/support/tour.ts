import type { LoopbackSite } from "@/testing/loopbackSite"
import { drawPhoto } from "@/testing/photos"
import { card, entries, row } from "./lists"
import { photo } from "./pictures"
import { bringSaves, notes } from "./saves"
import { pageTitled } from "./sites"
import * as step from "./steps"
import { answer, control, field, see, startingWith, tap, turn, type User } from "./user"

/** Every piece of content that the tour saves or types holds one of these. */
export const TOUR_CONTENT = /Quillwort|秘密|Note \d\d/

const TITLE = "Quillwort 秘密の温泉宿と朝市をめぐる旅 and a title that goes on and on and on"

type Look = (screen: string) => Promise<void>

async function saveOneOfEach(user: User, site: LoopbackSite, look: Look): Promise<void> {
  const { t } = user
  await look("empty Home")
  await tap(user, t("home.add"))
  await step.pasteLink(user, "Quillwort, but no link")
  await see(user, t("share.noLink"))
  await look("Add sheet")
  await step.pickPhotos(user, [await photo(["red"]), await photo(["blue"])])
  await field(user, t("item.title")).fill("秘密の写真")
  await look("photo detail")
  await step.goBack(user)
  await row(user, "秘密の写真").waitFor()

  site.serve("/cover.jpg", { headers: { "content-type": "image/jpeg" }, body: await drawPhoto() })
  const page = pageTitled(TITLE, { site_name: "Quillwort Travel", image: "/cover.jpg" })
  const extras = '<script src="/track.js"></script><img src="/pixel.gif">'
  await step.share(user, { url: site.serve("/inn", page + extras), text: "秘密のキャプション" })
  await row(user, TITLE).locator("img").waitFor()
  await step.openItem(user, TITLE)
  await turn(user, t("tags.names.want-to-give"), "checkbox")
  await field(user, t("item.memo")).fill("Quillwort memo")
  await field(user, t("item.nickname")).fill("秘密さん")
  await look("link detail")
  await step.goBack(user)

  await user.moveClock(4)
  await user.visit("/")
  await card(user, TITLE).waitFor()
  await look("Home with See again")
  await tap(user, t("seeAgain.snoozeItem", { title: "秘密の写真" }))
  await see(user, t("seeAgain.snoozed"))
  await look("Undo toast")
  await tap(user, t("common.undo"))
  await step.search(user, "Quillwort")
  await entries(user, "item-row").first().waitFor()
  await look("Search")
}

async function meetTheLimit(user: User, look: Look): Promise<void> {
  const { t } = user
  await bringSaves(user, [...notes(8), { text: "秘密のごみ", deletedAt: Date.parse("2027-01-06") }])
  await step.share(user, { text: "Quillwort waits" })
  await tap(user, t("home.add"))
  await see(user, t("share.full"))
  await look("upgrade prompt")
  await answer(user, t("common.cancel"))
  await look("Home with a waiting share")
  await tap(user, startingWith(t("inbox.waiting", { count: 1 })))
  await row(user, "Quillwort waits").waitFor()
  await look("Waiting shares")
  await step.goBack(user)

  await step.exportFile(user)
  await see(user, t("archive.exported", { count: 12 }))
  await look("Settings")
  await step.openSetting(user, t("trash.title"))
  await row(user, "秘密のごみ").waitFor()
  await look("Recently deleted")
  await tap(user, t("trash.empty"))
  await see(user, t("trash.emptyQuestion"))
  await look("Empty question")
  await answer(user, t("trash.emptyConfirm"))
  await step.goBack(user)
}

async function buyAndUsePro(user: User, look: Look): Promise<void> {
  const { t } = user
  await step.openSetting(user, t("tags.title"))
  await see(user, t("tags.needsPro"))
  await look("Tags without Pro")
  await tap(user, t("pro.get"))
  await see(user, t("pro.pitch"))
  await look("Pro")
  await step.buy(user)
  await step.goBack(user)
  await tap(user, t("tags.create"))
  await tap(user, t("tags.save"))
  await see(user, t("tags.nameMissing"))
  await look("tag editor")
  await field(user, t("tags.name")).fill("Quillwort")
  await tap(user, t("tags.save"))
  await control(user, t("tags.editNamed", { name: "Quillwort" })).waitFor()
  await look("Tags with Pro")
  await step.goBack(user)

  await step.search(user, "秘密の写真")
  await step.openItem(user, "秘密の写真")
  await see(user, t("item.readNothing"))
  await look("photo detail with Pro")
}

/** Goes from an empty app through every screen and sheet, and stops at each. */
export async function tour(user: User, site: LoopbackSite, look: Look = async () => {}) {
  await saveOneOfEach(user, site, look)
  await meetTheLimit(user, look)
  await buyAndUsePro(user, look)

  const first = user.page
  user.page = await user.context.newPage()
  await user.visit("/")
  await see(user, user.t("trouble.inUse.title"))
  await look("trouble screen")
  user.page = first
}
