import { PRO_PRODUCT_ID } from "@/config/identifiers"
import type { StoreBillingModule } from "@/modules/store-billing"

const FRESH = { reachable: true, ownership: "notOwned", payment: "owned", signsIn: true }
const listeners = new Set<() => void>()

/** The switches behind `fakeStoreBilling`. */
export const fakeStore = {
  ...FRESH,
  price: "¥600",
  signInPrompts: 0,
  reset() {
    Object.assign(fakeStore, FRESH, { signInPrompts: 0 })
    listeners.clear()
  },
  announce(ownership) {
    fakeStore.ownership = ownership
    listeners.forEach((listener) => listener())
  },
}

function reachStore(productId = PRO_PRODUCT_ID) {
  if (!fakeStore.reachable) throw new Error("The store is out of reach")
  if (productId !== PRO_PRODUCT_ID) throw new Error("Unknown product")
}

/** Stands in for the native module. As in both stores, ownership is answered offline too. */
export const fakeStoreBilling: StoreBillingModule = {
  async getPrice(productId) {
    reachStore(productId)
    return fakeStore.price
  },
  async purchase(productId) {
    reachStore(productId)
    if (fakeStore.ownership !== "notOwned") return fakeStore.ownership
    if (fakeStore.payment !== "cancelled") fakeStore.ownership = fakeStore.payment
    return fakeStore.payment
  },
  getOwnership: async (productId) =>
    productId === PRO_PRODUCT_ID ? fakeStore.ownership : "notOwned",
  async syncAccount() {
    reachStore()
    fakeStore.signInPrompts += 1
    return fakeStore.signsIn
  },
  addListener(event, listener) {
    if (event === "onPurchasesChange") listeners.add(listener)
    return { remove: () => listeners.delete(listener) }
  },
}
