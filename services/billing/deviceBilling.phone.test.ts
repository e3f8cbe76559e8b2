import { fakeStore } from "@/testing/phone/fakeStoreBilling"
import { describeBilling } from "./billing.contract"
import { deviceBilling } from "./deviceBilling"

jest.mock("expo", () => ({
  requireNativeModule: (name) =>
    ({ StoreBilling: jest.requireActual("@/testing/phone/fakeStoreBilling").fakeStoreBilling })[
      name
    ],
}))

describeBilling(fakeStore.price, () => {
  fakeStore.reset()
  return { billing: deviceBilling, store: fakeStore, announce: fakeStore.announce }
})

test("is not a test purchase", () => {
  expect(deviceBilling.isTest).toBe(false)
})

test("only Restore may ask the user to sign in, and declining is a cancel", async () => {
  await deviceBilling.check()
  expect(fakeStore.signInPrompts).toBe(0)
  fakeStore.signsIn = false
  expect(await deviceBilling.restore()).toBe("cancelled")
  expect(fakeStore.signInPrompts).toBe(1)
})

test("a purchase that the phone remembers is owned offline", async () => {
  Object.assign(fakeStore, { ownership: "owned", reachable: false })
  expect(await deviceBilling.check()).toBe("owned")
})
