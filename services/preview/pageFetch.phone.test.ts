import { pageFetch } from "./pageFetch"

const mockGetLocales = jest.fn()
jest.mock("expo-localization", () => ({ getLocales: () => mockGetLocales() }))

const { NativeRequest } = globalThis.expo.modules.ExpoFetchModule
const start = jest.spyOn(NativeRequest.prototype, "start")
const cancel = jest.spyOn(NativeRequest.prototype, "cancel")

function lastRequest() {
  const [url, { headers, ...options }] = start.mock.lastCall
  return { url, ...options, headers: Object.fromEntries(headers) }
}

beforeEach(() => {
  start.mockReset().mockResolvedValue(undefined)
  mockGetLocales.mockReturnValue([{ languageTag: "en-US", languageCode: "en" }])
})

test.each([
  ["http://example.com/a?to=http://example.org", "https://example.com/a?to=http://example.org"],
  ["Http://Example.com:80/Mug", "https://example.com/Mug"],
  ["https://日本語.jp/京都", "https://xn--wgv71a119e.jp/%E4%BA%AC%E9%83%BD"],
])("%s is asked for as %s", async (url, asked) => {
  await pageFetch(url)
  expect(lastRequest().url).toBe(asked)
})

test("sends no cookies, names the app and keeps the caller's headers", async () => {
  await pageFetch("https://example.com", { credentials: "include", headers: { Accept: "image/*" } })
  expect(lastRequest()).toMatchObject({
    credentials: "omit",
    redirect: "follow",
    headers: { "accept": "image/*", "user-agent": expect.stringContaining("SavedBot") },
  })
})

test("asks in the device's first languages, without its other preferences", async () => {
  mockGetLocales.mockReturnValue([
    { languageTag: "ja-JP-u-fw-mon", languageCode: "ja" },
    { languageTag: "en", languageCode: "en" },
    { languageTag: "fr-FR", languageCode: null },
    { languageTag: "de-DE", languageCode: "de" },
  ])
  await pageFetch("https://example.com")
  expect(lastRequest().headers["accept-language"]).toBe("ja-JP,ja;q=0.9,en;q=0.8,fr-FR;q=0.7")
})

test("rejects when offline", async () => {
  start.mockRejectedValue(new Error("The Internet connection appears to be offline."))
  await expect(pageFetch("https://example.com")).rejects.toThrow("offline")
})

test("an abort cancels the native request", async () => {
  const controller = new AbortController()
  await pageFetch("https://example.com", { signal: controller.signal })
  controller.abort()
  expect(cancel).toHaveBeenCalledTimes(1)
})
