import { entries, expectRows, expectTags, row } from "./support/lists"
import { bringSaves } from "./support/saves"
import { buy, getPro, goBack, openSetting, openTab, tagItem } from "./support/steps"
import { answer, control, expectValue, field, newUser, see, tap, turn } from "./support/user"
import type { User } from "./support/user"

const BUILT_IN = ["go", "eat", "give", "buy", "read", "watch"].map((verb) => `Want to ${verb}`)

async function createTag(user: User, name: string): Promise<void> {
  await tap(user, "New tag")
  await field(user, "Name").fill(name)
  await turn(user, "Book", "radio")
  await tap(user, "Save tag")
  await expectTags(user, [...BUILT_IN, name])
}

async function drag(user: User, name: string, onto: string): Promise<void> {
  const handle = (tag: string) =>
    entries(user, "tag-row").filter({ hasText: tag }).getByTestId("tag-handle")
  const { x, y, width, height } = await handle(onto).boundingBox()
  await handle(name).hover()
  await user.page.mouse.down()
  await user.page.mouse.move(x + width / 2, y + height / 2, { steps: 20 })
  await user.page.mouse.up()
}

test("check 10: tags are read-only when free; with Pro a new tag's place survives a restart", async () => {
  const user = await newUser()
  await openSetting(user, "Tags")
  await see(user, user.t("tags.needsPro"))
  for (const name of BUILT_IN) await see(user, name)
  expect(await control(user, /^(New tag|Edit|Move|Want to)/).count()).toBe(0)

  await tap(user, "Get Pro")
  await buy(user)
  await goBack(user)
  await createTag(user, "Books")
  await drag(user, "Books", "Want to eat")
  const order = BUILT_IN.toSpliced(1, 0, "Books")
  await expectTags(user, order)

  await user.restart()
  await openSetting(user, "Tags")
  await expectTags(user, order)
})

test("the buttons move a tag one place, and the chips on Home follow", async () => {
  const user = await newUser()
  await getPro(user)
  await bringSaves(user, [{ text: "A save" }])
  await openSetting(user, "Tags")
  const [go, eat, give, buy, read, watch] = BUILT_IN
  await tap(user, `Move ${go} down`)
  await expectTags(user, [eat, go, give, buy, read, watch])
  await tap(user, `Move ${watch} up`)
  const order = [eat, go, give, buy, watch, read]
  await expectTags(user, order)
  expect(await control(user, `Move ${eat} up`).isDisabled()).toBe(true)
  expect(await control(user, `Move ${read} down`).isDisabled()).toBe(true)

  await goBack(user)
  await openTab(user, "Home")
  const chips = user.page.getByRole("radio")
  await expect
    .poll(() => chips.evaluateAll((all) => all.map((chip) => chip.ariaLabel)))
    .toEqual(["All", ...order])
})

test("deleting a tag asks first, takes it off its saves and ends its filter", async () => {
  const user = await newUser()
  await getPro(user)
  await bringSaves(user, [{ text: "Novel" }, { text: "Kettle" }])
  await openSetting(user, "Tags")
  await createTag(user, "Books")
  await goBack(user)
  await openTab(user, "Home")
  await tagItem(user, "Novel", "Books")
  await turn(user, "Books", "radio")
  await expectRows(user, [["Novel", "Books"]])

  await openSetting(user, "Tags")
  await tap(user, "Edit Books")
  await tap(user, "Delete tag")
  await answer(user, "Delete tag")
  await expectTags(user, BUILT_IN)
  await goBack(user)
  await openTab(user, "Home")
  await expectRows(user, ["Kettle", "Novel"])
  expect(await row(user, "Books").count()).toBe(0)
})

test("a built-in tag is renamed but not deleted, and a bad name is not lost", async () => {
  const user = await newUser()
  await getPro(user)
  await openSetting(user, "Tags")
  await tap(user, "Edit Want to go")
  await expectValue(user, "Name", "Want to go")
  expect(await control(user, "Delete tag").count()).toBe(0)
  for (const [name, problem] of [
    [" ", "Type a name."],
    ["あ".repeat(31), "Use up to 30 characters."],
    ["want to EAT", "Another tag has this name."],
  ]) {
    await field(user, "Name").fill(name)
    await tap(user, "Save tag")
    await see(user, problem)
  }
  await goBack(user)
  await answer(user, "Cancel")
  await expectValue(user, "Name", "want to EAT")

  await field(user, "Name").fill("Trips")
  await tap(user, "Save tag")
  await expectTags(user, BUILT_IN.with(0, "Trips"))
})
