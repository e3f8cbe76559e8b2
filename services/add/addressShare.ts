import type { ShareRefusal } from "@/domain/envelope"
import type { Mailbox } from "../inbox/inboxFolders"

export type AddressShareOutcome = "saved" | "notStored" | ShareRefusal

/** A phone's shares come from the native receivers, never from an address. */
export async function receiveAddressShare(_mailbox: Mailbox): Promise<AddressShareOutcome | null> {
  return null
}
