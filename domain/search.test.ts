import { blankItem } from "./item"
import {
  fieldsHolding,
  joinSearchKeys,
  queryWords,
  searchKeysOf,
  withoutUnfinishedKana,
} from "./search"

const keysOf = (fields) => searchKeysOf({ ...blankItem("id", 0), ...fields })

test("a query is its folded words, each once", () => {
  expect(queryWords(" 京都\u3000ｶﾌｪ\tカフェ\nTea\0 ")).toEqual(["京都", "かふぇ", "tea"])
  expect(queryWords("\u3000\u200B")).toEqual([])
})

test("a link is searchable as written and as read", () => {
  const encoded = "https://example.com/%E4%BA%AC%E9%83%BD"
  expect(keysOf({ url: encoded }).url).toBe(`${encoded.toLowerCase()} https://example.com/京都`)
  expect(keysOf({ url: "https://example.com/%8B%9E" }).url).toBe("https://example.com/%8b%9e")
})

test("a tab in one field does not shift the fields after it", () => {
  const joined = joinSearchKeys(keysOf({ memo: "a\tb\tc", text: "tea" }))
  expect(fieldsHolding(joined, ["c"])).toEqual(["memo"])
  expect(fieldsHolding(joined, ["tea", "b"])).toEqual(["memo", "text"])
})

test.each([
  ["かf", "か"],
  ["かｆ", "か"],
  ["京都 まっty", "京都 まっ"],
  ["らーm", "らー"],
  ["かa", null],
  ["ビタミンc", null],
  ["あのshop", null],
  ["cafe", null],
])("%s without its unfinished kana is %s", (query, finished) => {
  expect(withoutUnfinishedKana(query)).toBe(finished)
})
