import { mkdtemp, rm } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { millisecondsInDay } from "date-fns/constants"
import { chromium, type BrowserContext, type Page, type Request } from "playwright-core"
import { inject } from "vitest"
import { chromiumOptions } from "@/testing/chromium"

export interface AppOptions {
  /** Where to start, such as "/share?url=…". */
  path?: string
  origin?: string
  locale?: string
  colorScheme?: "light" | "dark"
  timezoneId?: string
  viewport?: { width: number; height: number }
  /** What the clock reads at the start. It runs on from there. */
  now?: Date
}

export interface App {
  /** Both are new after `restart`. */
  page: Page
  context: BrowserContext
  origin: string
  /** Of every tab, since the start. */
  requests: Request[]
  /** Uncaught errors and `console.error` lines, which include what the content policy blocked. */
  errors: string[]
  visit(path: string): Promise<void>
  /** Quits the browser and starts it again on the same storage. */
  restart(path?: string): Promise<void>
  /** By days of 24 hours, at once and for later loads. Timers and animations run as ever. */
  moveClock(days: number): Promise<void>
  close(): Promise<void>
}

/** Source text, so that no transpiler's helper ends up in it. Shifts add up in any order. */
const shiftDate = (by: number) => `{
  const before = Date.now
  const now = () => before() + ${Math.round(by)}
  globalThis.Date = new Proxy(Date, {
    construct: (date, args, type) => Reflect.construct(date, args.length ? args : [now()], type),
    get: (date, key) => (key === "now" ? now : date[key]),
  })
}`

/** Opens the browser preview in a new, empty profile. */
export async function openApp({
  path = "/",
  origin = inject("previewOrigin"),
  now,
  ...device
}: AppOptions = {}): Promise<App> {
  const profile = await mkdtemp(join(tmpdir(), "saved-profile-"))
  const requests: Request[] = []
  const errors: string[] = []
  let shift = now ? now.getTime() - Date.now() : 0

  async function launch() {
    const context = await chromium.launchPersistentContext(profile, {
      ...chromiumOptions(),
      viewport: { width: 390, height: 844 },
      locale: "en-US",
      colorScheme: "light",
      timezoneId: "Asia/Tokyo",
      ...device,
    })
    context.on("request", (request) => requests.push(request))
    context.on("weberror", (thrown) => errors.push(String(thrown.error())))
    context.on("console", (line) => line.type() === "error" && errors.push(line.text()))
    await context.addInitScript(shiftDate(shift))
    return { context, page: context.pages()[0] }
  }

  const app: App = {
    ...(await launch()),
    origin,
    requests,
    errors,
    visit: async (to) => void (await app.page.goto(origin + to)),
    async restart(to = "/") {
      await app.context.close()
      Object.assign(app, await launch())
      await app.visit(to)
    },
    async moveClock(days) {
      const script = shiftDate(days * millisecondsInDay)
      shift += days * millisecondsInDay
      await app.context.addInitScript(script)
      for (const page of app.context.pages()) await page.evaluate(script)
    },
    async close() {
      await app.context.close()
      await rm(profile, { recursive: true, force: true, maxRetries: 3 })
    },
  }
  await app.visit(path)
  return app
}
