import { remote, serveAdapters } from "@/e2e/support/adapterPage"
import { openApp, type App } from "@/e2e/support/openApp"
import type { PreviewServer } from "@/scripts/preview/previewServer"
import type { FileStore } from "./fileStore"
import { testFileStore } from "./fileStore.contract"

let server: PreviewServer
let app: App

const open = async (root = "files") =>
  remote<FileStore>(
    await app.page.evaluateHandle(`adapters.openDeviceFiles().then(f => f.${root})`),
  )

beforeAll(async () => {
  server = await serveAdapters(["services/files/deviceFiles"])
  app = await openApp({ origin: server.origin })
})
afterAll(() => Promise.all([app.close(), server.close()]))

// The deletion waits for the reload to close the connections.
afterEach(async () => {
  await app.page.evaluate(() => void indexedDB.deleteDatabase("saved-files"))
  await app.page.reload()
})

testFileStore(open)

test("the two stores are apart, and outlast the browser", async () => {
  await (await open("shareFiles")).write("inbox/1/share.json", "{}")
  await app.restart()
  expect(await (await open()).list("inbox")).toEqual([])
  expect(await (await open("shareFiles")).readText("inbox/1/share.json")).toBe("{}")
})
