import { globSync, mkdtempSync, readFileSync, rmSync, statSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { OFFLINE_ENV, runExpo } from "./expo"

const BROWSER_ONLY = [
  "/services/billing/localBilling.ts",
  "/node_modules/tesseract.js/",
  "/node_modules/fflate/",
  "/node_modules/idb/",
]
const PHONE_ONLY = ["/modules/store-billing/index.ts", "/modules/text-reader/index.ts"]

// Hermes' compiler is not built for Linux on Arm.
const BYTECODE = process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : []

const folder = mkdtempSync(join(tmpdir(), "saved-bundles-"))
const readJson = (path) => JSON.parse(readFileSync(join(folder, path), "utf8"))

function megabytes(paths) {
  const bytes = [...new Set(paths)].reduce(
    (sum, path) => sum + statSync(join(folder, path)).size,
    0,
  )
  return `${(bytes / 1024 / 1024).toFixed(2)} MB`
}

const sourcesOf = (map) => map.sources ?? map.sections.flatMap((section) => sourcesOf(section.map))

/** Those of `parts` that the source maps of a platform's chunks name. */
function bundled(parts, platform, chunks = "*") {
  const sources = globSync(`_expo/static/js/${platform}/${chunks}.map`, { cwd: folder })
    .flatMap((path) => sourcesOf(readJson(path)))
    .map((source) => source.replaceAll("\\", "/"))
  return parts.filter((part) => sources.some((source) => source.includes(part)))
}

beforeAll(() =>
  runExpo(["export", "--platform", "all", "--source-maps", "--output-dir", folder, ...BYTECODE], {
    env: { ...OFFLINE_ENV, NODE_ENV: "production" },
    stdio: ["ignore", "ignore", "inherit"],
  }),
)
afterAll(() => rmSync(folder, { recursive: true }))

test.for(["ios", "android"])("%s has the stores' billing and no browser part", (platform) => {
  const { bundle, assets } = readJson("metadata.json").fileMetadata[platform]
  const assetSize = megabytes(assets.map((asset) => asset.path))
  console.log(`${platform}: bundle ${megabytes([bundle])}, assets ${assetSize}`)

  expect(bundled(PHONE_ONLY, platform)).toEqual(PHONE_ONLY)
  expect(bundled(BROWSER_ONLY, platform)).toEqual([])
})

test("the same search finds every browser part in the web build", () => {
  expect(bundled(BROWSER_ONLY, "web")).toEqual(BROWSER_ONLY)
})

test("the web page loads tesseract.js only when it reads", () => {
  const page = readFileSync(join(folder, "index.html"), "utf8")
  const atLaunch = [...page.matchAll(/src="\/_expo\/static\/js\/web\/(.+?)"/g)].flatMap(
    ([, chunk]) => bundled(BROWSER_ONLY, "web", chunk),
  )
  expect(atLaunch).toContain("/services/billing/localBilling.ts")
  expect(atLaunch).not.toContain("/node_modules/tesseract.js/")
})
