import { randomBytes } from "node:crypto"

import { MAX_PREVIEW_IMAGE_BYTES } from "@/config/limits"
import { startLoopbackSite } from "@/testing/loopbackSite"

import { fetchPreviewImage, IMAGE_TIMEOUT_MS } from "./fetchPreviewImage.ts"

const headers = { "content-type": "image/jpeg" }

let site
beforeAll(async () => {
  site = await startLoopbackSite()
})
afterAll(() => site.close())
afterEach(() => vi.useRealTimers())

test("gives every byte of a picture at the limit, and sends no cookies", async () => {
  const body = randomBytes(MAX_PREVIEW_IMAGE_BYTES)
  const spy = vi.fn(fetch)
  const bytes = await fetchPreviewImage(site.serve("/a.jpg", { headers, body }), spy)
  expect(body.equals(bytes)).toBe(true)
  expect(spy.mock.lastCall[1].credentials).toBe("omit")
})

test.each([
  ["a missing picture", { status: 404, headers, body: "x" }],
  ["an empty one", { headers }],
  ["a page in its place", "<title>Sign in</title>"],
  ["a lost connection", (_, response) => response.write("x", () => response.destroy())],
  [
    "one announced as too large",
    (_, response) =>
      response.writeHead(200, { "content-length": MAX_PREVIEW_IMAGE_BYTES + 1 }).write("x"),
  ],
  [
    "one that grows too large",
    (_, response) => response.write(Buffer.alloc(MAX_PREVIEW_IMAGE_BYTES + 1)),
  ],
])("%s gives null", async (_, route) => {
  expect(await fetchPreviewImage(site.serve("/a.jpg", route), fetch)).toBeNull()
})

test("asks for nothing that is not on the web, or after an abort", async () => {
  const standIn = vi.fn()
  expect(await fetchPreviewImage("data:image/png;base64,AA", standIn)).toBeNull()
  expect(await fetchPreviewImage(site.url("/a.jpg"), standIn, AbortSignal.abort())).toBeNull()
  expect(standIn).not.toHaveBeenCalled()
})

test("a body that stalls gives null when the time is up", async () => {
  vi.useFakeTimers()
  const cancel = vi.fn()
  const standIn = async () => new Response(new ReadableStream({ cancel }))
  const bytes = fetchPreviewImage(site.url("/a.jpg"), standIn)
  await vi.advanceTimersByTimeAsync(IMAGE_TIMEOUT_MS)
  expect(await bytes).toBeNull()
  expect(cancel).toHaveBeenCalled()
})
