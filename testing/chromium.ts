import { existsSync } from "node:fs"
import { delimiter, join } from "node:path"
import type { LaunchOptions } from "playwright-core"

const NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome.exe"]

const OFF_THE_NETWORK = [
  "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1",
  "--no-proxy-server",
  "--disable-quic",
  "--disable-background-networking",
  "--disable-component-update",
  "--disable-sync",
]

/** For Playwright's `chromium.launch`. */
export function chromiumOptions(): LaunchOptions {
  const CHROMIUM = process.env.CHROMIUM
  const PATH: string = process.env.PATH ?? ""
  const onPath = PATH.split(delimiter).flatMap((folder) => NAMES.map((name) => join(folder, name)))
  const executablePath = (CHROMIUM ? [CHROMIUM] : onPath).find(existsSync)
  if (!executablePath) {
    throw new Error(
      `No Chromium ${CHROMIUM ? `at ${CHROMIUM}` : "on PATH"}. The browser tests need one: ` +
        "install it, or set CHROMIUM to the full path of Chromium or Chrome.",
    )
  }
  return { executablePath, args: ["--disable-gpu", ...OFF_THE_NETWORK] }
}
