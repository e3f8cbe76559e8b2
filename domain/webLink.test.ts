import { hostOf, isWebLink, percentDecoded } from "./webLink.ts"

test.each(["https://example.com", "HTTP://127.0.0.1:8080/a?b#c", "https://日本語.jp/京都"])(
  "%s is a web link",
  (url) => expect(isWebLink(url)).toBe(true),
)

test.each([
  "",
  "example.com",
  "https://",
  "https:example.com",
  "https:///example.com",
  " https://example.com",
  "https://example.com/a b",
  "https://example.com/a\nhttps://example.com/b",
  "https://example.com/\0",
  "https://exa%mple.com",
  "javascript:alert(1)//https://example.com",
  "file:///etc/hosts",
])("%j is no web link", (url) => expect(isWebLink(url)).toBe(false))

test.each([
  ["https://WWW.Example.com:8080/a", "example.com"],
  ["https://user:secret@www.example.com./", "example.com"],
  ["https://bank.example@example.com/", "example.com"],
  ["https://www.com", "www.com"],
  ["https://user:secret@www.日本語.jp:8080/", "日本語.jp"],
  ["https://\u0430pple.com", "xn--pple-43d.com"],
  ["not a link", ""],
])("the host of %s is %j", (url, host) => expect(hostOf(url)).toBe(host))

test("escapes that are not UTF-8 stay as written", () => {
  expect(percentDecoded("%E4%BA%AC-%8B%9E-100%")).toBe("京-%8B%9E-100%")
})
