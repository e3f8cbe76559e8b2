import { refusalOf, type SharedWords } from "@/domain/envelope"
import { writeEnvelope, type Mailbox } from "../inbox/inboxFolders"
import type { AddressShareOutcome } from "./addressShare"

/** The preview's receiver: `/share?url=&text=&title=` becomes an envelope. */
export async function receiveAddressShare(mailbox: Mailbox): Promise<AddressShareOutcome | null> {
  if (!/^\/share\/?$/.test(location.pathname)) return null
  const query = new URLSearchParams(location.search)
  const words: SharedWords = {
    urls: query.getAll("url").filter(Boolean),
    texts: query.getAll("text").filter(Boolean),
    title: query.get("title") || null,
  }
  const outcome =
    refusalOf(words, 0) ??
    (await writeEnvelope(mailbox, words).then(
      () => "saved" as const,
      () => "notStored" as const,
    ))
  // Replaced, so that neither a reload nor the back button shares it again.
  history.replaceState(null, "", "/")
  return outcome
}
