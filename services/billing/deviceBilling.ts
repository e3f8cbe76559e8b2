import { PRO_PRODUCT_ID } from "@/config/identifiers"
import { storeBilling } from "@/modules/store-billing"
import type { Billing, PurchaseResult } from "./billing"

async function askOwnership(): Promise<PurchaseResult> {
  const ownership = await storeBilling.getOwnership(PRO_PRODUCT_ID)
  // Both stores answer from a record on the device, which may be empty while they are out of
  // reach. Asking for the price fails then, and keeps that silence from reading as a refund.
  if (ownership === "notOwned") await storeBilling.getPrice(PRO_PRODUCT_ID)
  return ownership
}

function orUnavailable(answer: Promise<PurchaseResult>): Promise<PurchaseResult> {
  return answer.catch(() => "unavailable")
}

export const deviceBilling: Billing = {
  isTest: false,
  getPrice: () => storeBilling.getPrice(PRO_PRODUCT_ID).catch(() => null),
  buy: () => orUnavailable(storeBilling.purchase(PRO_PRODUCT_ID)),
  restore: () =>
    orUnavailable(
      storeBilling.syncAccount().then((synced) => (synced ? askOwnership() : "cancelled")),
    ),
  check: () => orUnavailable(askOwnership()),
  onChange(listener) {
    const subscription = storeBilling.addListener("onPurchasesChange", () => listener())
    return () => subscription.remove()
  },
}
