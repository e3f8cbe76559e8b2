import { textBlocks } from "./textBlocks"

test.each(["word ", "京都のカフェ。", "line\n", "👨‍👩‍👧"])(
  "a long run of %j is cut between whole ones",
  (unit) => {
    const blocks = textBlocks(unit.repeat(5000))
    expect(blocks.length).toBeGreaterThan(2)
    expect(blocks.join("")).toBe(unit.repeat(5000))
    for (const block of blocks) expect(block.replaceAll(unit, "")).toBe("")
  },
)

test("a short text is one block", () => {
  expect(textBlocks("a b\nc")).toEqual(["a b\nc"])
})
