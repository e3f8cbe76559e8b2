import type { TypingJournal } from "./typing"

/** A phone lets a commit finish after the user leaves, so there is nothing to hold. */
export const typingJournal: TypingJournal = {
  note: () => undefined,
  forget: () => undefined,
  unsaved: () => [],
}
