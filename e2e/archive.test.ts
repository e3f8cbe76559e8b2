import { strToU8, zipSync } from "fflate"
import { rezipped, withManifest } from "@/testing/testArchives"
import { storedFiles } from "./support/browserFiles"
import { expectRows, row } from "./support/lists"
import { expectColours, imageBytes, photo, picture } from "./support/pictures"
import { archiveOf, bringSaves, notes } from "./support/saves"
import {
  addPhotos,
  exportFile,
  getPro,
  goBack,
  importFile,
  openItem,
  openTab,
} from "./support/steps"
import { field, newUser, see, TALL } from "./support/user"

test("check 9: five items and their images come back from an export into a wiped app", async () => {
  const colours = ["red", "green", "blue", "yellow", "black"] as const
  const before = await newUser()
  const pictures = new Map<string, Buffer>()
  for (const colour of colours) {
    await addPhotos(before, await photo([colour, "white"]))
    await field(before, "Title").fill(`The ${colour} one`)
    pictures.set(colour, await imageBytes(picture(before, 1, 1)))
    await goBack(before)
  }
  const zip = await exportFile(before)
  await see(before, "Exported 5 saves.")
  await see(before, "Last export: Jan 6, 2027")

  const after = await newUser(TALL)
  await importFile(after, zip)
  await see(after, "5 added, 0 skipped, 0 waiting.")
  await importFile(after, zip)
  await see(after, "0 added, 5 skipped, 0 waiting.")
  await after.restart()
  await expectRows(after, colours.map((colour) => `The ${colour} one`).reverse())
  for (const colour of colours) {
    await expectColours(row(after, colour), [colour, "white"])
    await openItem(after, colour)
    expect(await imageBytes(picture(after, 1, 1))).toEqual(pictures.get(colour))
    await goBack(after)
  }
})

test("without Pro an import lists the newest 10, and Pro brings in the rest", async () => {
  const user = await newUser(TALL)
  const saves = notes(12)
  const newestFirst = saves.map(({ text }) => text).reverse()
  await importFile(user, archiveOf(saves))
  await see(user, "10 added, 0 skipped, 2 waiting.")
  await openTab(user, "Home")
  await see(user, "2 shares waiting – free space or upgrade")
  await expectRows(user, newestFirst.slice(0, 10))
  await getPro(user)
  await expectRows(user, newestFirst)
})

test("a file that cannot be imported is refused by its cause, and nothing changes", async () => {
  const user = await newUser()
  await bringSaves(user, [{ text: "Already here" }])
  const good = archiveOf(notes(2))
  const refused = {
    damagedZip: good.slice(0, good.length / 2),
    notOurs: zipSync({ "letter.txt": strToU8("Dear all") }),
    newerVersion: withManifest(good, (manifest) => (manifest.version = 2)),
    damagedManifest: withManifest(good, ({ items }) => (items[1].createdAt = "yesterday")),
    unsafePath: rezipped(good, (files) => ({ ...files, "../outside.jpg": strToU8("x") })),
    badLink: withManifest(good, ({ items }) => (items[1].url = "javascript:void 0")),
  }
  for (const [cause, zip] of Object.entries(refused)) {
    await importFile(user, zip)
    await see(user, user.t(`archive.refused.${cause}`))
  }
  expect(await storedFiles(user)).toEqual([])
  await user.visit("/")
  await expectRows(user, ["Already here"])
})
