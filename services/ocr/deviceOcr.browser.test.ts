import { readFileSync } from "node:fs"
import { join } from "node:path"
import { fileURLToPath, pathToFileURL } from "node:url"
import { serveAdapters } from "@/e2e/support/adapterPage"
import { openApp } from "@/e2e/support/openApp"
import { fileUriOf, photoUri } from "@/testing/photos"
import { openTestLibrary, share } from "@/testing/testLibrary"
import { setProOwned } from "../items/freeLimit"
import { searchItems } from "../search/searchItems"
import { describeOcrEngine } from "./ocrEngine.contract"
import { createOcrQueue } from "./ocrQueue"

const fixture = (name) => pathToFileURL(join(import.meta.dirname, "fixtures", `${name}.png`)).href
let server, app, opened, samples

/** Hands a file to the page's engine as a blob: URL, as the preview's file store does. */
const engine = {
  async read(uri) {
    const bytes = uri.startsWith("file:") ? [...readFileSync(fileURLToPath(uri))] : null
    return app.page.evaluate(
      ({ bytes, uri }) =>
        adapters.deviceOcr.read(
          bytes ? URL.createObjectURL(new Blob([new Uint8Array(bytes)])) : uri,
        ),
      { bytes, uri },
    )
  },
}

beforeAll(async () => {
  server = await serveAdapters(["services/ocr/deviceOcr"])
  app = await openApp({ origin: server.origin })
  // The test page points every worker at SQLite's.
  await app.page.evaluate("void (globalThis.Worker = Object.getPrototypeOf(Worker))")
  opened = await openTestLibrary()
  samples = {
    blank: await photoUri(opened.root, { width: 600, height: 800, bands: ["white"] }),
    broken: await fileUriOf("not a picture", opened.root),
    missing: `blob:${server.origin}/gone`,
  }
})
afterAll(() => Promise.all([opened.dispose(), app.close().finally(server.close)]))

describeOcrEngine(engine, (sample) => samples[sample] ?? fixture(sample))

test("shared screenshots, scaled and stored, are found by their words", async () => {
  const { library } = opened
  await setProOwned(library, true)
  for (const name of ["kyoto-light", "kyoto-dark"]) await share(library, {}, [fixture(name)])
  const queue = createOcrQueue(library, engine)
  queue.wake()
  await queue.idle()
  for (const query of ["kyoto", "京都のカフェ", "ぱふぇ", "gion station"]) {
    expect((await searchItems(library, { query })).entries, query).toHaveLength(2)
  }
})

test("asks no server but the preview's own", async () => {
  await engine.read(samples.blank)
  const requested = app.requests.map((request) => request.url())
  expect(requested).toContain(`${server.origin}/ocr/jpn.traineddata.gz`)
  expect(new Set(requested.map((url) => new URL(url).origin))).toEqual(new Set([server.origin]))
})

test("fails, and does not hang, when the language data cannot be loaded", async () => {
  await app.context.route("**/*.traineddata.gz", (route) => route.fulfill({ status: 404 }))
  await expect(engine.read(samples.blank)).rejects.toThrow("404")
  await app.context.unroute("**/*.traineddata.gz")
})
