import { once } from "node:events"
import { gzipSync } from "node:zlib"
import { serveAdapters } from "@/e2e/support/adapterPage"
import { openApp, type App } from "@/e2e/support/openApp"
import type { PreviewServer } from "@/scripts/preview/previewServer"
import { startLoopbackSite, type LoopbackSite } from "@/testing/loopbackSite"

declare const adapters: typeof import("./pageFetch")

let server: PreviewServer
let app: App
let site: LoopbackSite

const ask = (link: string) =>
  app.page.evaluate(async (link) => {
    const reply = await adapters.pageFetch(link, { credentials: "omit" })
    const { url, status, ok, headers } = reply
    return { url, status, ok, type: headers.get("content-type"), text: await reply.text() }
  }, link)

beforeAll(async () => {
  server = await serveAdapters(["services/preview/pageFetch"])
  app = await openApp({ origin: server.origin, locale: "ja-JP" })
})
afterAll(() => Promise.all([app.close(), server.close()]))

beforeEach(async () => {
  site = await startLoopbackSite()
})
afterEach(() => site.close())

test("the page gets the site's reply, asked for in the browser's language", async () => {
  const headers = { "content-type": "text/html; charset=x-any", "content-encoding": "gzip" }
  const url = site.serve("/%E7%8C%AB?a=1", { headers, body: gzipSync("<title>猫</title>") })
  const link = site.serve("/short", { status: 302, headers: { location: url } })
  const type = headers["content-type"]
  expect(await ask(link)).toEqual({ url, status: 200, ok: true, type, text: "<title>猫</title>" })
  expect(site.requests[1].headers["accept-language"]).toMatch(/^ja/)
})

test.each([204, 304, 404, 502, 999])("status %i is a reply, and no failure", async (status) => {
  expect(await ask(site.serve("/", { status }))).toMatchObject({ status, ok: status < 300 })
  expect(app.errors).toEqual([])
})

test("a site that cannot be reached rejects as an offline fetch does", async () => {
  await expect(ask(site.serve("/", (request) => request.destroy()))).rejects.toThrow("TypeError")
})

test("cancelling the body ends the request to the site", async () => {
  let closed!: Promise<unknown>
  const link = site.serve("/endless", (_request, response) => {
    closed = once(response, "close")
    response.write("<head>")
  })
  const firstPiece = await app.page.evaluate(async (link) => {
    const reader = (await adapters.pageFetch(link)).body!.getReader()
    const { value } = await reader.read()
    await reader.cancel()
    return new TextDecoder().decode(value)
  }, link)
  expect(firstPiece).toBe("<head>")
  await closed
})

test("the page itself may reach no other host", async () => {
  const link = site.serve("/", "")
  const direct = app.page.evaluate((link) => fetch(link, { mode: "no-cors" }), link)
  await expect(direct).rejects.toThrow()
  expect(site.requests).toEqual([])
})

test("another site can neither use the relay nor frame the preview", async () => {
  const tab = await app.context.newPage()
  await tab.goto(site.serve("/other", `<iframe src="${app.origin}"></iframe>`))
  await tab.evaluate(
    ([relay, body]) => fetch(relay, { method: "POST", mode: "no-cors", body }).catch(() => null),
    [`${app.origin}/relay`, site.url("/relayed")],
  )
  expect(site.requests.map(({ path }) => path)).not.toContain("/relayed")
  expect(await tab.frames()[1].evaluate("typeof adapters")).toBe("undefined")
})
