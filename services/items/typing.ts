import type { Library } from "../library"
import { editItem, TYPED_FIELDS, type TypedField } from "./editItem"

export interface Typed {
  itemId: string
  field: TypedField
  text: string
}

/** Holds a field's latest text from the keystroke until its commit. */
export interface TypingJournal {
  note(typed: Typed): void
  /** Does nothing when newer text was noted meanwhile. */
  forget(typed: Typed): void
  unsaved(): Typed[]
}

/** Saves one field at every keystroke, with no timer, so that leaving at once loses nothing. */
export function createFieldSaver(
  library: Library,
  journal: TypingJournal,
  { itemId, field }: Omit<Typed, "text">,
): (text: string) => Promise<void> {
  let queued: Typed | null = null
  return async (text) => {
    journal.note({ itemId, field, text })
    // A write that has not had its turn yet takes this text instead.
    if (queued) {
      queued.text = text
      return
    }
    const typed = { itemId, field, text }
    queued = typed
    const leaveQueue = (): void => {
      if (queued === typed) queued = null
    }
    await editItem(library, itemId, (item) => {
      leaveQueue()
      return TYPED_FIELDS[field](item, typed.text)
    }).finally(leaveQueue)
    journal.forget(typed)
  }
}

export async function saveUnsavedTyping(library: Library, journal: TypingJournal): Promise<void> {
  for (const typed of journal.unsaved()) await createFieldSaver(library, journal, typed)(typed.text)
}
