import { blankItem } from "./item"
import { defaultTitleOf, siteOf, titleOf } from "./title"

const item = (fields) => ({ ...blankItem("id", 0), ...fields })
const url = "https://www.instagram.com/p/Abc/"

test("each source of a title gives way to the one before it", () => {
  const sources = Object.entries({
    title: "Mine",
    fetchedTitle: "Fetched",
    sharedTitle: "Delivered",
    url,
    text: "Some\ntext",
  })
  const titles = [0, 1, 2, 3, 4, 5].map((from) =>
    titleOf(item(Object.fromEntries(sources.slice(from)))),
  )
  expect(titles).toEqual(["Mine", "Fetched", "Delivered", "instagram.com", "Some text", null])
  expect(defaultTitleOf(item(Object.fromEntries(sources)))).toBe("Fetched")
})

test.each([
  ["Instagram", null],
  ["instagram.com", null],
  ["ＩＮＳＴＡ　ｸﾞﾗﾑ", "Instaグラム"],
])("the fetched title %s is only the site's name", (fetchedTitle, siteName) => {
  expect(titleOf(item({ url, fetchedTitle, siteName, sharedTitle: "抹茶パフェ" }))).toBe(
    "抹茶パフェ",
  )
  expect(titleOf(item({ url, fetchedTitle, siteName }))).toBe(fetchedTitle)
})

test("a title from text has 40 characters, and no emoji is cut in two", () => {
  const start = `${"あ".repeat(39)}👨‍👩‍👧`
  expect(titleOf(item({ text: `${start}と旅行` }))).toBe(start)
})

test("the site is its name, else its host", () => {
  const sites = [{ url, siteName: "Instagram" }, { url }, { text: "note" }].map(item).map(siteOf)
  expect(sites).toEqual(["Instagram", "instagram.com", null])
})
