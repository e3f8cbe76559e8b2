import { stillness } from "./support/inspect"
import { expectRows, row, textsOf } from "./support/lists"
import { bringSaves, notes } from "./support/saves"
import { getPro, goBack, openItem, openTab, search, share } from "./support/steps"
import { expectValue, field, newUser, see, tap, turn, type User } from "./support/user"

test("check 3: かふぇ finds カフェ, and abc finds ＡＢＣ", async () => {
  const user = await newUser()
  for (const [index, title] of ["カフェ", "ＡＢＣ"].entries()) {
    await share(user, { text: `Save ${index}` })
    await openItem(user, `Save ${index}`)
    await field(user, "Title").fill(title)
    await goBack(user)
    await row(user, title).waitFor()
  }
  await search(user, "かふぇ")
  await expectRows(user, [["カフェ", "Matched in title"]])
  await search(user, "abc")
  await expectRows(user, [["ＡＢＣ", "Matched in title"]])
  await search(user, "ｶﾌｪ")
  await expectRows(user, ["カフェ"])
  await search(user, "%")
  await see(user, "No matches")
})

test("check 7: a gift is found by its recipient, and contacts are never asked for", async () => {
  const user = await newUser()
  // The Contact Picker is a page's only way to them. The phone's permissions are checked at prebuild.
  const touched: string[] = []
  await user.context.exposeFunction("touchContacts", () => touched.push("contacts"))
  await user.context.addInitScript(
    'Object.defineProperty(navigator, "contacts", { get: () => void touchContacts() })',
  )
  await share(user, { text: "Something else" })
  await share(user, { text: "Wool scarf" })
  await openItem(user, "Wool scarf")
  expect(await field(user, "Recipient nickname").count()).toBe(0)
  await turn(user, "Want to give", "checkbox")
  await field(user, "Recipient nickname").fill("Mom")
  await field(user, "Budget memo").fill("about 3000")
  await goBack(user)

  await search(user, "mom")
  await expectRows(user, [["Wool scarf", "Matched in recipient"]])
  await openItem(user, "Wool scarf")
  await expectValue(user, "Budget memo", "about 3000")
  expect(touched).toEqual([])
})

test("results follow an IME while it composes, and the composition is not broken", async () => {
  const user = await newUser({ locale: "ja-JP" })
  const label = user.t("search.field")
  await bringSaves(user, [{ text: "キョウトタワー" }, { text: "京都の宿" }, { text: "きのこ鍋" }])
  await openTab(user, "Search")
  await field(user, label).click()
  const ime = await user.context.newCDPSession(user.page)

  for (const [text, found] of [
    ["き", ["きのこ鍋", "キョウトタワー"]],
    ["きょうと", ["キョウトタワー"]],
    ["京都", ["京都の宿"]],
  ] as const) {
    const caret = { selectionStart: text.length, selectionEnd: text.length }
    await ime.send("Input.imeSetComposition", { text, ...caret })
    await expectRows(user, [...found])
    await expectValue(user, label, text)
  }
  await ime.send("Input.insertText", { text: "京都" })
  await expectValue(user, label, "京都")
  await expectRows(user, ["京都の宿"])
})

test("the tag filter narrows Home and a search, and without it untagged items are found", async () => {
  const user = await newUser()
  await bringSaves(user, [
    { text: "Tea house", tagIds: ["want-to-go"] },
    { text: "Tea cake", tagIds: ["want-to-eat"] },
    { text: "Ramen", tagIds: ["want-to-eat"] },
    { text: "Kettle", memo: "for tea" },
  ])
  await turn(user, "Want to eat", "radio")
  await expectRows(user, ["Ramen", "Tea cake"])
  await turn(user, "Want to read", "radio")
  await see(user, "Nothing has this tag yet.")
  await tap(user, "Show all saves")
  await expectRows(user, ["Kettle", "Ramen", "Tea cake", "Tea house"])

  await search(user, "tea")
  await expectRows(user, [["Kettle", "Matched in memo"], "Tea cake", "Tea house"])
  await turn(user, "Want to go", "radio")
  await expectRows(user, ["Tea house"])
  await turn(user, "All", "radio")
  await tap(user, "Clear search")
  await see(user, user.t("search.prompt"))
})

/** Every note that passes on the way down to the oldest. */
async function scrollThrough(user: User): Promise<string[]> {
  const passed = new Set<string>()
  await user.page.mouse.move(195, 500)
  await expect
    .poll(
      async () => {
        // A recycled row takes its new text a frame before its place is settled.
        await stillness(user.page)
        for (const text of await textsOf(user, "item-row")) passed.add(/Note \d+/.exec(text)[0])
        await user.page.mouse.wheel(0, 600)
        return passed.has("Note 01")
      },
      { interval: 100, timeout: 50_000 },
    )
    .toBe(true)
  return [...passed]
}

test("Home and a search page through a long list, newest first", async () => {
  const user = await newUser()
  const saves = notes(130)
  const newestFirst = saves.map(({ text }) => text).reverse()
  await getPro(user)
  await bringSaves(user, saves)
  expect(await scrollThrough(user)).toEqual(newestFirst)
  await search(user, "note")
  expect(await scrollThrough(user)).toEqual(newestFirst)
})
