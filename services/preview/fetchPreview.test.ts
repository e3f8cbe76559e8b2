import { execFileSync } from "node:child_process"
import { once } from "node:events"
import { gzipSync } from "node:zlib"

import { MAX_PAGE_BYTES, PREVIEW_TIMEOUT_MS } from "@/config/limits"
import { startLoopbackSite } from "@/testing/loopbackSite"

import { fetchPreview } from "./fetchPreview.ts"
import { MAX_SITE_NAME_LENGTH, MAX_TITLE_LENGTH } from "./metadataText.ts"

const meta = (name, content) => `<meta property="${name}" content="${content}">`
const FULL_HEAD = `<head>${meta("og:title", "Mug")}${meta("og:site_name", "Shop")}${meta("og:image", "https://example.com/a.jpg")}`
const ok = (fields) => ({ state: "ok", title: null, siteName: null, imageUrl: null, ...fields })
const FAILED = { state: "failed" }
const PENDING = { state: "pending" }

let site
beforeEach(async () => {
  site = await startLoopbackSite()
})
afterEach(async () => {
  vi.useRealTimers()
  await site.close()
})
const previewOf = (route, path = "/shop/mug") => fetchPreview(site.serve(path, route), fetch)
const redirectTo = (location) => ({ status: 302, headers: { location } })

describe("fields", () => {
  test.each([
    [
      "og:title first",
      `<title>C</title>${meta("twitter:title", "B")}${meta("og:title", "A")}`,
      "A",
    ],
    ["then twitter:title", `<title>C</title>${meta("twitter:title", "B")}`, "B"],
    ["the first that is not blank", [" ", "A", "B"].map((t) => meta("og:title", t)).join(""), "A"],
    ["name= and capitals", `<META CONTENT=A NAME="OG:Title">`, "A"],
    ["entities", "<title>Tea &amp; cake &#x1F370; &lt;b&gt;</title>", "Tea & cake 🍰 <b>"],
    ["spaces", "<title>\n 土鍋\u3000８号 \t\r\n A\u00a0B\0 </title>", "土鍋\u3000８号 A\u00a0B"],
    ["not a drawing's", "<body><svg><title>Icon</title></svg><title>A</title>", "A"],
    [
      "not a script's",
      `<script>"<title>B</title>"</script><!--<title>C</title>--><title>A</title>`,
      "A",
    ],
    ["one that is never closed", "<title>A<body><p>text", null],
    ["none", "<p>Hello", null],
  ])("title: %s", async (_, html, title) => {
    expect(await previewOf(html)).toEqual(ok({ title }))
  })

  test.each([
    [
      meta("twitter:image", "/b.jpg") + meta("og:image:url", "a.jpg?w=1&amp;h=2"),
      "/new/a.jpg?w=1&h=2",
    ],
    [meta("og:image", "data:image/png;base64,AA") + meta("twitter:image", " /b.jpg "), "/b.jpg"],
    [meta("og:image", "/京 都.jpg"), "/%E4%BA%AC%20%E9%83%BD.jpg"],
  ])("the picture in %s is found from where the redirect ended", async (html, path) => {
    const preview = await previewOf(redirectTo(site.serve("/new/mug", html)))
    expect(preview).toEqual(ok({ imageUrl: site.url(path) }))
  })

  test.each(["javascript:alert(1)", "file:///a.jpg", "http://[", ""])(
    "the picture address %j is dropped and the title kept",
    async (address) => {
      const preview = await previewOf(`<title>Mug</title>${meta("og:image", address)}`)
      expect(preview).toEqual(ok({ title: "Mug" }))
    },
  )

  test("long texts are cut between characters", async () => {
    const family = "👨‍👩‍👧"
    const html = meta("og:title", family.repeat(5000)) + meta("og:site_name", "a".repeat(5000))
    expect(await previewOf(html)).toEqual(
      ok({ title: family.repeat(MAX_TITLE_LENGTH), siteName: "a".repeat(MAX_SITE_NAME_LENGTH) }),
    )
  })

  test("a compressed page is read", async () => {
    const reply = { headers: { "content-encoding": "gzip" }, body: gzipSync("<title>Mug</title>") }
    expect(await previewOf(reply)).toEqual(ok({ title: "Mug" }))
  })
})

describe("files", () => {
  const file = (type, headers = {}) => ({
    headers: { "content-type": type, ...headers },
    body: "x",
  })

  test("a picture is its own preview", async () => {
    const preview = await previewOf(file("image/png"), "/a.png")
    expect(preview).toEqual(ok({ imageUrl: site.url("/a.png") }))
  })

  test.each([
    ["/files/献立 1.pdf", "", "献立 1.pdf"],
    ["/get", 'attachment; filename="menu.pdf"', "menu.pdf"],
    ["/get", "inline; filename=a.pdf; filename*=UTF-8''%E4%BA%AC.pdf", "京.pdf"],
    ["/get/12", "", null],
  ])("a PDF at %s with the disposition %j is called %j", async (path, disposition, title) => {
    const pdf = file("application/pdf", { "content-disposition": disposition })
    expect(await previewOf(pdf, encodeURI(path))).toEqual(ok({ title }))
  })
})

describe("the request", () => {
  test.each(["javascript:alert(1)", "file:///a.html", "data:text/html,a", "mug"])(
    "%s is never asked for",
    async (url) => {
      const standIn = vi.fn()
      expect(await fetchPreview(url, standIn)).toEqual(FAILED)
      expect(standIn).not.toHaveBeenCalled()
    },
  )

  test("carries no cookies and no password", async () => {
    const url = site.serve("/a", "<title>Mug</title>")
    const spy = vi.fn(fetch)
    expect(await fetchPreview(url.replace("//", "//ann:secret@"), spy)).toEqual(
      ok({ title: "Mug" }),
    )
    expect(spy).toHaveBeenCalledWith(url, expect.objectContaining({ credentials: "omit" }))
  })

  test("is dropped once the fields are found, though the page never ends", async () => {
    let closed
    const preview = await previewOf((_, response) => {
      closed = once(response, "close")
      response.write(FULL_HEAD)
    })
    expect(preview).toEqual({
      state: "ok",
      title: "Mug",
      siteName: "Shop",
      imageUrl: "https://example.com/a.jpg",
    })
    await closed
  })

  test("a title past the size limit is not reached", async () => {
    expect(await previewOf(`${" ".repeat(MAX_PAGE_BYTES)}<title>Mug</title>`)).toEqual(ok({}))
  })

  test("a response with no address and no body is an empty page", async () => {
    expect(await fetchPreview(site.url("/"), async () => new Response(null))).toEqual(ok({}))
  })
})

describe("failures", () => {
  test.each([202, 204, 401, 403, 404, 429, 500, 503])("status %i fails", async (status) => {
    expect(await previewOf({ status, body: FULL_HEAD })).toEqual(FAILED)
  })

  test("a redirect loop fails", async () => {
    expect(await previewOf(redirectTo("/loop"), "/loop")).toEqual(FAILED)
  })

  test("no connection is pending", async () => {
    await site.close()
    expect(await fetchPreview(site.url("/"), fetch)).toEqual(PENDING)
  })

  test("a connection lost half way is pending", async () => {
    const preview = await previewOf((_, response) =>
      response.write("<ti", () => response.destroy()),
    )
    expect(preview).toEqual(PENDING)
  })

  test("an abort is pending, before or during the request", async () => {
    const controller = new AbortController()
    const url = site.serve("/a", () => controller.abort())
    expect(await fetchPreview(url, fetch, controller.signal)).toEqual(PENDING)
    expect(await fetchPreview(url, fetch, controller.signal)).toEqual(PENDING)
    expect(site.requests).toHaveLength(1)
  })

  test.each([
    ["never answers", () => new Promise(() => {})],
    ["never ends its body", async () => new Response(new ReadableStream())],
  ])("a fetch that ignores its signal and %s fails on time", async (_, standIn) => {
    vi.useFakeTimers()
    const settled = vi.fn()
    fetchPreview(site.url("/"), standIn).then(settled)
    await vi.advanceTimersByTimeAsync(PREVIEW_TIMEOUT_MS - 1)
    expect(settled).not.toHaveBeenCalled()
    await vi.advanceTimersByTimeAsync(1)
    expect(settled).toHaveBeenCalledWith(FAILED)
  })
})

test.each([
  ["domain/findLink.ts", "findLink"],
  ["domain/linkKey.ts", "linkKey"],
  ["services/preview/fetchPreview.ts", "fetchPreview"],
])("%s loads in plain Node", (path, name) => {
  const script = `import("./${path}").then((module) => console.log(typeof module.${name}))`
  const output = execFileSync(process.execPath, ["--no-warnings", "-e", script])
  expect(String(output).trim()).toBe("function")
})
