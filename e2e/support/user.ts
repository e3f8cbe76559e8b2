import { createInstance, type TFunction } from "i18next"
import type { Locator } from "playwright-core"
import { en } from "@/i18n/en"
import { ja } from "@/i18n/ja"
import { openApp, type App, type AppOptions } from "./openApp"

/** Noon in Tokyo, so that no test meets midnight by chance. */
export const START = new Date("2027-01-06T12:00:00+09:00")

/** A screen on which a short list shows all its rows, clear of the floating controls. */
export const TALL = { viewport: { width: 390, height: 1800 } }

// Tesseract writes these routine notes to its error stream.
const ENGINE_NOTE = /^(Warning: Parameter not found: \w+|Estimating resolution as \d+)$/

export interface User extends App {
  /** The app's wording in the user's language. */
  t: TFunction
}

/** Opens the empty app for the running test, which fails on any error in the page. */
export async function newUser(options: AppOptions = {}): Promise<User> {
  const app = await openApp({ now: START, ...options })
  onTestFinished(async () => {
    await app.close()
    expect(app.errors.filter((line) => !ENGINE_NOTE.test(line))).toEqual([])
  })
  const t = await createInstance().init({
    resources: { en: { translation: en }, ja: { translation: ja } },
    lng: options.locale ?? "en",
    interpolation: { escapeValue: false },
  })
  const user = Object.assign(app, { t })
  await see(user, t("home.empty"))
  return user
}

/** Leaves out the screens that stay mounted behind the one in view. */
export function inView(locator: Locator): Locator {
  return locator.and(locator.page().locator(':visible:not([aria-hidden="true"] *)'))
}

export function words({ page }: App, text: string | RegExp): Locator {
  return inView(page.getByText(text, { exact: true }))
}

export async function see(app: App, text: string | RegExp): Promise<void> {
  await words(app, text).first().waitFor()
}

type Role = "button" | "tab" | "checkbox" | "radio" | "switch" | "textbox"

/** A string is the whole name. */
export function control({ page }: App, name: string | RegExp, role: Role = "button"): Locator {
  return page.getByRole(role, { name, exact: true })
}

export function tap(app: App, name: string | RegExp, role?: Role): Promise<void> {
  return control(app, name, role).click()
}

/** A row's name is its title followed by its hint. */
export function startingWith(title: string): RegExp {
  return new RegExp(`^${RegExp.escape(title)}`)
}

export async function turn(app: App, name: string, role: Role, isOn = true): Promise<void> {
  const toggle = control(app, role === "switch" ? startingWith(name) : name, role)
  await toggle.and(app.page.getByRole(role, { checked: !isOn })).click()
  await toggle.and(app.page.getByRole(role, { checked: isOn })).waitFor()
}

export function field(app: App, label: string): Locator {
  return control(app, label, "textbox")
}

export async function expectValue(app: App, label: string, value: string): Promise<void> {
  await expect.poll(() => field(app, label).inputValue()).toBe(value)
}

export async function expectToast({ page }: App, message: string): Promise<void> {
  await page.getByTestId("toast").getByText(message, { exact: true }).waitFor()
}

/** Chooses in a question's sheet, and waits for the sheet to leave. */
export async function answer({ page }: App, choice: string): Promise<void> {
  const sheet = page.getByRole("dialog")
  await sheet.getByRole("button", { name: choice, exact: true }).click()
  await sheet.waitFor({ state: "hidden" })
}

/** Headless Chromium never hides a page, so the page is told what a hidden one would hear. */
export async function leaveAndReturn({ page }: App): Promise<void> {
  for (const state of ["hidden", "visible"]) {
    await page.evaluate((value) => {
      Object.defineProperty(document, "visibilityState", { value, configurable: true })
      document.dispatchEvent(new Event("visibilitychange"))
      return new Promise(requestAnimationFrame)
    }, state)
  }
}
