import type { Typed, TypingJournal } from "./typing"

const PREFIX = "saved.typing."

const keyOf = ({ itemId, field }: Typed): string => `${PREFIX}${itemId}.${field}`
const read = (key: string): Typed | null => JSON.parse(localStorage.getItem(key) ?? "null") as Typed

/** A reload ends SQLite's worker in mid-commit. Only localStorage is written before it can. */
export const typingJournal: TypingJournal = {
  note(typed) {
    try {
      localStorage.setItem(keyOf(typed), JSON.stringify(typed))
    } catch {
      // Past the quota. Older text must not come back over the commit that follows.
      localStorage.removeItem(keyOf(typed))
    }
  },
  forget(typed) {
    if (read(keyOf(typed))?.text === typed.text) localStorage.removeItem(keyOf(typed))
  },
  unsaved: () =>
    Object.keys(localStorage).flatMap((key) => (key.startsWith(PREFIX) && read(key)) || []),
}
