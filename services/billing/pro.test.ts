import { FREE_ITEM_LIMIT } from "@/config/limits"
import { isActive } from "@/domain/item"
import { allItems, openTestLibrary, share } from "@/testing/testLibrary"
import { readSettings } from "../db/settingsTable"
import { setProOwned } from "../items/freeLimit"
import { createLocalBilling } from "./localBilling"
import { buyPro, checkPro, restorePro } from "./pro"

let opened, library, billing
beforeEach(async () => {
  opened = await openTestLibrary()
  library = opened.library
  billing = createLocalBilling()
})
afterEach(() => opened.dispose())

const hasPro = async () => (await library.db.read(readSettings)).proOwned
const countActive = async () => (await allItems(library)).filter(isActive).length

function slowCheck() {
  const { promise, resolve } = Promise.withResolvers()
  const result = checkPro(library, { ...billing, check: () => promise })
  return (answer) => {
    resolve(answer)
    return result
  }
}

describe.each([
  ["buy", buyPro],
  ["restore", restorePro],
  ["check", checkPro],
])("%s", (method, apply) => {
  test.each([
    ["owned", false, true],
    ["owned", true, true],
    ["notOwned", true, false],
    ["notOwned", false, false],
    ...["pending", "cancelled", "unavailable"].flatMap((answer) => [
      [answer, true, true],
      [answer, false, false],
    ]),
  ])("answered %s takes Pro from %s to %s", async (answer, before, after) => {
    await setProOwned(library, before)
    expect(await apply(library, { [method]: async () => answer })).toBe(answer)
    expect(await hasPro()).toBe(after)
  })
})

test("a purchase lets waiting shares in, and a refund removes none", async () => {
  for (let n = 0; n < FREE_ITEM_LIMIT + 2; n++) await share(library, { texts: [`note ${n}`] })
  expect(await countActive()).toBe(FREE_ITEM_LIMIT)
  await buyPro(library, billing)
  expect(await countActive()).toBe(FREE_ITEM_LIMIT + 2)

  billing.announce("notOwned")
  expect(await checkPro(library, billing)).toBe("notOwned")
  expect([await hasPro(), await countActive()]).toEqual([false, FREE_ITEM_LIMIT + 2])
})

test("a slow check that began before a purchase does not take it away", async () => {
  const answer = slowCheck()
  await buyPro(library, billing)
  expect(await answer("notOwned")).toBe("owned")
  expect(await hasPro()).toBe(true)
})

test("nor does one that began while the payment sheet was open", async () => {
  const sheet = Promise.withResolvers()
  const purchase = buyPro(library, { ...billing, buy: () => sheet.promise })
  const answer = slowCheck()
  sheet.resolve("owned")
  await Promise.all([purchase, answer("notOwned")])
  expect(await hasPro()).toBe(true)
})

test("nor one that began before a pending purchase cleared", async () => {
  const answer = slowCheck()
  billing.announce("owned")
  await checkPro(library, billing)
  await answer("notOwned")
  expect(await hasPro()).toBe(true)
})

test("a slow restore still gives Pro after a quick check found none", async () => {
  const signIn = Promise.withResolvers()
  const restored = restorePro(library, { ...billing, restore: () => signIn.promise })
  await checkPro(library, billing)
  signIn.resolve("owned")
  expect([await restored, await hasPro()]).toEqual(["owned", true])
})
