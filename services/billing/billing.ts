/** `pending` is a payment that waits, for a parent's approval or for cash at a shop. */
export type PurchaseResult = "owned" | "notOwned" | "pending" | "cancelled" | "unavailable"

/** The store's side of the one purchase. No call rejects: a failure is `unavailable`. */
export interface Billing {
  /** True when nothing is charged, which the Pro screen must say. */
  readonly isTest: boolean
  /** Formatted by the store. Null when the store is unavailable. */
  getPrice(): Promise<string | null>
  buy(): Promise<PurchaseResult>
  /** May ask the user to sign in, so only the Restore button calls it. */
  restore(): Promise<PurchaseResult>
  /** The silent query, for launch and each return to the foreground. */
  check(): Promise<PurchaseResult>
  /** Time to check: a pending purchase completed or a refund arrived. Returns the way to stop. */
  onChange(listener: () => void): () => void
}
