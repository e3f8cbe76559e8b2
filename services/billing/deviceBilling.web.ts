import type { Billing } from "./billing"
import { createLocalBilling, type Ownership } from "./localBilling"

const STORAGE_KEY = "saved.testPurchase"

export const deviceBilling: Billing = createLocalBilling({
  payment: "owned",
  get reachable(): boolean {
    return navigator.onLine
  },
  get ownership(): Ownership {
    return localStorage.getItem(STORAGE_KEY) === "owned" ? "owned" : "notOwned"
  },
  set ownership(ownership: Ownership) {
    localStorage.setItem(STORAGE_KEY, ownership)
  },
})
