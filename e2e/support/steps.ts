import { readFile } from "node:fs/promises"
import type { FileChooser } from "playwright-core"
import { row } from "./lists"
import { control, expectToast, field, see, startingWith, tap, turn, type User } from "./user"

export type Files = Parameters<FileChooser["setFiles"]>[0]

export interface Share {
  url?: string
  text?: string
  title?: string
}

export function sharePath(shared: Share): string {
  return `/share?${new URLSearchParams({ ...shared })}`
}

/** Ends on Home. */
export async function share(user: User, shared: Share): Promise<void> {
  await user.visit(sharePath(shared))
  await expectToast(user, user.t("share.saved"))
}

export function openTab(user: User, tab: "Home" | "Search" | "Settings"): Promise<void> {
  return tap(user, user.t(`tabs.${tab}`), "tab")
}

export function goBack(user: User): Promise<void> {
  return tap(user, user.t("common.back"))
}

export async function openSetting(user: User, title: string): Promise<void> {
  await openTab(user, "Settings")
  await tap(user, startingWith(title))
}

export async function openItem(user: User, text: string): Promise<void> {
  await row(user, text).getByRole("button").click()
  await field(user, user.t("item.title")).waitFor()
}

export async function deleteItem(user: User, text: string): Promise<void> {
  await openItem(user, text)
  await tap(user, user.t("item.delete"))
  await control(user, user.t("item.delete")).waitFor({ state: "hidden" })
}

export async function tagItem(user: User, text: string, tag: string): Promise<void> {
  await openItem(user, text)
  await turn(user, tag, "checkbox")
  await goBack(user)
}

export async function search(user: User, query: string): Promise<void> {
  await openTab(user, "Search")
  await field(user, user.t("search.field")).fill(query)
}

async function chooseFiles(user: User, button: string, files: Files): Promise<void> {
  const [chooser] = await Promise.all([
    user.page.waitForEvent("filechooser"),
    tap(user, startingWith(button)),
  ])
  await chooser.setFiles(files)
}

/** In the open Add sheet. */
export function pickPhotos(user: User, files: Files): Promise<void> {
  return chooseFiles(user, user.t("add.photos"), files)
}

/** From Home to the new item's detail. */
export async function addPhotos(user: User, files: Files): Promise<void> {
  await tap(user, user.t("home.add"))
  await pickPhotos(user, files)
  await field(user, user.t("item.title")).waitFor()
}

/** In the open Add sheet. */
export async function pasteLink(user: User, copied: string): Promise<void> {
  await user.context.grantPermissions(["clipboard-read", "clipboard-write"])
  await user.page.evaluate((text) => navigator.clipboard.writeText(text), copied)
  await tap(user, startingWith(user.t("add.link")))
}

/** On the Pro screen. */
export async function buy(user: User): Promise<void> {
  await tap(user, user.t("pro.buyFor", { price: "$4.99" }))
  await see(user, user.t("pro.results.owned"))
}

/** From any tab, and back to Home. */
export async function getPro(user: User): Promise<void> {
  await openSetting(user, user.t("pro.title"))
  await buy(user)
  await goBack(user)
  await openTab(user, "Home")
}

export async function setPreviews(user: User, isOn: boolean): Promise<void> {
  await openTab(user, "Settings")
  await turn(user, user.t("settings.linkPreview"), "switch", isOn)
}

export async function exportFile(user: User): Promise<Buffer> {
  const [download] = await Promise.all([
    user.page.waitForEvent("download"),
    openSetting(user, user.t("archive.export")),
  ])
  return readFile(await download.path())
}

export async function importFile(user: User, zip: Uint8Array): Promise<void> {
  await openTab(user, "Settings")
  const file = { name: "saved.zip", mimeType: "application/zip", buffer: Buffer.from(zip) }
  await chooseFiles(user, user.t("archive.import"), file)
}
