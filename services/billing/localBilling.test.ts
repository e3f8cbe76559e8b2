import { describeBilling } from "./billing.contract"
import { deviceBilling } from "./deviceBilling.web"
import { createLocalBilling, LOCAL_PRICE } from "./localBilling"

describeBilling(LOCAL_PRICE, () => {
  const billing = createLocalBilling()
  return { billing, store: billing.store, announce: billing.announce }
})

describe("in the browser preview", () => {
  beforeEach(() => {
    const stored = new Map()
    vi.stubGlobal("navigator", { onLine: true })
    vi.stubGlobal("localStorage", {
      getItem: (key) => stored.get(key) ?? null,
      setItem: (key, value) => stored.set(key, value),
    })
  })
  afterEach(() => vi.unstubAllGlobals())

  test("the purchase is a test, and outlives a reload", async () => {
    expect(deviceBilling.isTest).toBe(true)
    expect([await deviceBilling.check(), await deviceBilling.buy()]).toEqual(["notOwned", "owned"])
    vi.resetModules()
    expect(await (await import("./deviceBilling.web")).deviceBilling.check()).toBe("owned")
  })

  test("the store is unavailable while the browser is offline", async () => {
    navigator.onLine = false
    expect(await deviceBilling.buy()).toBe("unavailable")
    navigator.onLine = true
    expect(await deviceBilling.check()).toBe("notOwned")
  })
})
