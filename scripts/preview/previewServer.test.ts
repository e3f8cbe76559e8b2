import { once } from "node:events"
import { mkdirSync, mkdtempSync, rmSync, statSync, writeFileSync } from "node:fs"
import { request, type IncomingMessage, type RequestOptions } from "node:http"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { text } from "node:stream/consumers"
import { gzipSync } from "node:zlib"
import { MAX_SHARE_CHARACTERS } from "@/config/limits"
import { RELAY_HEADER, RELAY_PATH } from "@/config/previewRelay"
import { startLoopbackSite, type LoopbackSite } from "@/testing/loopbackSite"
import { OCR_ASSETS } from "../ocrAssets"
import { startPreviewServer, type PreviewServer } from "./previewServer"

const PAGE = "<title>Saved</title>"
const HASHED = `sqlite.${"0a".repeat(16)}.wasm`

let root: string
let server: PreviewServer
let site: LoopbackSite

/** Not fetch, which tidies paths and refuses to set Host. */
async function send(options: RequestOptions, body?: string): Promise<IncomingMessage> {
  return (await once(request(server.origin, options).end(body), "response"))[0]
}

const relay = (link: string, headers = {}) =>
  send({ method: "POST", path: RELAY_PATH, headers: { origin: server.origin, ...headers } }, link)

const relayed = ({ headers }: IncomingMessage) =>
  JSON.parse(decodeURIComponent(headers[RELAY_HEADER] as string))

beforeEach(async () => {
  root = mkdtempSync(join(tmpdir(), "saved-"))
  mkdirSync(join(root, "web"))
  writeFileSync(join(root, "web/index.html"), PAGE)
  writeFileSync(join(root, "web", HASHED), "")
  writeFileSync(join(root, "outside.txt"), "")
  server = await startPreviewServer(join(root, "web"), 0)
  site = await startLoopbackSite()
})

afterEach(async () => {
  await Promise.all([server.close(), site.close()])
  rmSync(root, { recursive: true })
})

describe("files", () => {
  test.each(["/", "/share?url=https://example.com/a.html", "/item/1", "//"])(
    "%s is the app's page",
    async (path) => {
      const reply = await send({ path })
      expect(await text(reply)).toBe(PAGE)
      expect(reply.headers).toMatchObject({
        "cache-control": "no-store",
        "cross-origin-embedder-policy": "require-corp",
        "cross-origin-opener-policy": "same-origin",
      })
    },
  )

  test("the longest share fits in the address, and so does one past the limit", async () => {
    const path = `/share?text=${encodeURIComponent("🐈".repeat(MAX_SHARE_CHARACTERS + 1))}`
    expect(await text(await send({ path }))).toBe(PAGE)
  })

  test("a file with a hash in its name is cached, under its own type", async () => {
    expect((await send({ path: `/${HASHED}` })).headers).toMatchObject({
      "content-type": "application/wasm",
      "cache-control": expect.stringContaining("immutable"),
    })
  })

  test.each(Object.entries(OCR_ASSETS))("%s is served", async (path, file) => {
    const { headers } = await send({ method: "HEAD", path })
    expect(Number(headers["content-length"])).toBe(statSync(file).size)
  })

  test.each([
    ["/absent.js", 404],
    ["/../outside.txt", 404],
    ["/..%2Foutside.txt", 404],
    ["/..%5Coutside.txt", 404],
    ["/a%00.js", 404],
    ["/%E3", 400],
  ])("%s gives %i", async (path, status) => {
    expect((await send({ path })).statusCode).toBe(status)
  })

  test("another host name gets nothing", async () => {
    expect((await send({ headers: { host: "127.0.0.1.example" } })).statusCode).toBe(403)
  })
})

describe("the relay", () => {
  test("passes on the language and the wanted type, and no cookie either way", async () => {
    const url = site.serve("/end", { status: 410, headers: { "set-cookie": "b=2" }, body: "gone" })
    const link = site.serve("/", { status: 302, headers: { "location": url, "set-cookie": "a=1" } })
    const wishes = { "accept": "image/*", "accept-language": "ja,en;q=0.5" }
    const reply = await relay(link, { ...wishes, cookie: "own=1", referer: server.origin })

    expect(await text(reply)).toBe("gone")
    expect(relayed(reply)).toMatchObject({ url, status: 410 })
    expect(JSON.stringify(reply.headers)).not.toContain("set-cookie")
    expect(site.requests).toHaveLength(2)
    for (const { headers } of site.requests) {
      expect(headers).toMatchObject(wishes)
      expect([headers.cookie, headers.referer, headers.origin].join("")).toBe("")
    }
  })

  test("unpacks a body, and then does not announce its packed length", async () => {
    const body = gzipSync("a".repeat(500))
    const headers = { "content-encoding": "gzip", "content-length": `${body.length}` }
    const reply = await relay(site.serve("/", { headers, body }))
    expect(await text(reply)).toHaveLength(500)
    expect(Object.fromEntries(relayed(reply).headers)).not.toHaveProperty("content-length")
  })

  test("hangs up on a silent site when the page does", async () => {
    const headers = { origin: server.origin }
    const asking = request(server.origin + RELAY_PATH, { method: "POST", headers })
    asking.on("error", () => undefined)
    const hungUp = new Promise((resolve) => {
      const link = site.serve("/", (_request, response) => {
        response.on("close", () => resolve(response.headersSent))
        asking.destroy()
      })
      asking.end(link)
    })
    expect(await hungUp).toBe(false)
  })

  test("breaks off when the site does, so that half a body is not taken for a whole", async () => {
    let breakOff!: () => void
    const link = site.serve("/", (_request, response) => {
      response.write("half")
      breakOff = () => response.destroy()
    })
    const reply = await relay(link)
    breakOff()
    await expect(text(reply)).rejects.toThrow()
  })

  test("answers only its own page", async () => {
    const link = site.serve("/", "")
    const replies = await Promise.all([
      relay(link, { origin: site.url("") }),
      relay(link, { origin: "null" }),
      relay(link, { host: "other.example", origin: "http://other.example" }),
      send({ method: "POST", path: RELAY_PATH }, link),
      send({ path: RELAY_PATH, headers: { origin: server.origin } }),
    ])
    expect(replies.map((reply) => reply.statusCode)).toEqual([403, 403, 403, 403, 403])
    expect(site.requests).toEqual([])
  })

  test.each(["data:text/html,x", "no link", ""])("refuses %j", async (link) => {
    expect((await relay(link)).statusCode).toBe(400)
  })
})
