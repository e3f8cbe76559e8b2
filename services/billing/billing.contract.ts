import type { Billing } from "./billing"
import type { LocalBilling } from "./localBilling"

type Setup = { billing: Billing } & Pick<LocalBilling, "store" | "announce">

/** `open` gives a billing whose store is reachable, sells at `price` and has sold nothing. */
export function describeBilling(price: string, open: () => Setup) {
  let billing, store, announce
  beforeEach(() => {
    ;({ billing, store, announce } = open())
  })

  test("gives the store's price, and owns nothing at first", async () => {
    expect(await billing.getPrice()).toBe(price)
    expect([await billing.check(), await billing.restore()]).toEqual(["notOwned", "notOwned"])
  })

  test("a purchase is owned from then on, also when bought again", async () => {
    expect(await billing.buy()).toBe("owned")
    store.payment = "cancelled"
    expect([await billing.check(), await billing.buy()]).toEqual(["owned", "owned"])
  })

  test("restores a purchase made on another phone", async () => {
    store.ownership = "owned"
    expect(await billing.restore()).toBe("owned")
  })

  test("a cancelled purchase buys nothing", async () => {
    store.payment = "cancelled"
    expect([await billing.buy(), await billing.check()]).toEqual(["cancelled", "notOwned"])
  })

  test("a pending purchase is owned only once it clears", async () => {
    store.payment = "pending"
    expect(await billing.buy()).toBe("pending")
    expect(["pending", "notOwned"]).toContain(await billing.check())
    announce("owned")
    expect(await billing.check()).toBe("owned")
  })

  test("tells of changes until asked to stop", async () => {
    const answers = []
    const stop = billing.onChange(() => answers.push(billing.check()))
    announce("owned")
    await Promise.all(answers)
    announce("notOwned")
    await Promise.all(answers)
    stop()
    announce("owned")
    expect(await Promise.all(answers)).toEqual(["owned", "notOwned"])
  })

  test("an unreachable store is unavailable, never not owned, and sells nothing", async () => {
    store.reachable = false
    expect(await billing.getPrice()).toBeNull()
    const answers = [await billing.buy(), await billing.restore(), await billing.check()]
    expect(answers).toEqual(["unavailable", "unavailable", "unavailable"])
    store.reachable = true
    expect(await billing.check()).toBe("notOwned")
  })
}
