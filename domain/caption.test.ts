import { captionOf } from "./caption"
import { blankItem } from "./item"

const caption = (fields) => captionOf({ ...blankItem("id", 0), ...fields })
const LONG = "Ask about the blue teapot, 3.5 l, at the shop\nby the station"

test("the text around a link is its caption", () => {
  expect(caption({ url: "https://example.com", text: "抹茶\nパフェ" })).toBe("抹茶 パフェ")
})

test("a text that is all in the title has no caption", () => {
  expect(caption({ text: "Blue teapot" })).toBeNull()
  expect(caption({ url: "https://example.com" })).toBeNull()
})

test("a long text goes on where its title ends, unless the user wrote a title", () => {
  expect(caption({ text: LONG })).toBe("…shop by the station")
  expect(caption({ text: LONG, title: "Ask" })).toBe(LONG.replace("\n", " "))
})
