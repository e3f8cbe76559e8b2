import * as fc from "fast-check"
import { blankItem } from "./item"
import { BUILT_IN_TAG_IDS, isGift, withDone, withTag } from "./tags"

test("an item has each tag once, and a done mark only for a tag that it has", () => {
  const actions = fc.constantFrom("attach", "detach", "done", "undone")
  const steps = fc.array(fc.tuple(actions, fc.constantFrom(...BUILT_IN_TAG_IDS.slice(0, 3))), {
    size: "medium",
  })
  const property = fc.property(steps, (taken) => {
    let item = blankItem("id", 0)
    const doneAt = new Map()
    for (const [at, [action, tagId]] of taken.entries()) {
      if (action.endsWith("tach")) item = withTag(item, tagId, action === "attach")
      else item = withDone(item, tagId, action === "done" ? at : null)

      if (action === "detach") doneAt.delete(tagId)
      else if (action === "attach") doneAt.set(tagId, doneAt.get(tagId) ?? null)
      else if (doneAt.has(tagId)) doneAt.set(tagId, action === "done" ? at : null)
    }
    expect(item.tagIds.toSorted()).toEqual([...doneAt.keys()].sort())
    expect(item.doneMarks.map((mark) => [mark.tagId, mark.doneAt]).sort()).toEqual(
      [...doneAt].filter(([, at]) => at !== null).sort(),
    )
  })
  fc.assert(property, { seed: 6, numRuns: 300 })
})

test("gift info is hidden without its tag and kept for its return", () => {
  const gift = { recipientNickname: "Mom", budgetMemo: "about 3000" }
  const tagged = withTag({ ...blankItem("id", 0), gift }, "want-to-give", true)
  const untagged = withTag(tagged, "want-to-give", false)
  expect([isGift(tagged), isGift(untagged), untagged.gift]).toEqual([true, false, gift])
})
