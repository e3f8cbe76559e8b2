import type { Database } from "../db/database"
import { setProOwned } from "../items/freeLimit"
import type { Library } from "../library"
import type { Billing, PurchaseResult } from "./billing"

/** Replaced at every grant, so that an answer can tell whether one overtook it. */
const latestGrant = new WeakMap<Database, symbol>()

/** Only `owned` gives Pro, and only a `notOwned` asked for after the last grant takes it away. */
async function askAndApply(
  library: Library,
  ask: () => Promise<PurchaseResult>,
): Promise<PurchaseResult> {
  const grantBefore = latestGrant.get(library.db)
  const result = await ask()
  if (result === "owned") {
    latestGrant.set(library.db, Symbol())
    await setProOwned(library, true)
  } else if (result === "notOwned") {
    if (latestGrant.get(library.db) !== grantBefore) return "owned"
    await setProOwned(library, false)
  }
  return result
}

export function buyPro(library: Library, billing: Billing): Promise<PurchaseResult> {
  return askAndApply(library, () => billing.buy())
}

export function restorePro(library: Library, billing: Billing): Promise<PurchaseResult> {
  return askAndApply(library, () => billing.restore())
}

export function checkPro(library: Library, billing: Billing): Promise<PurchaseResult> {
  return askAndApply(library, () => billing.check())
}
