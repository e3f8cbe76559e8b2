import { useRef, useState } from "react"
import { editItem, TYPED_FIELDS, type TypedField } from "@/services/items/editItem"
import { attempt } from "@/stores/toastStore"
import { useRunningApp } from "./useRunningApp"

export interface SelfSavingText {
  /** What the user typed, or null before they have. */
  typed: string | null
  onChangeText(text: string): void
}

/** Saves at every keystroke, with no timer, so that leaving or a killed app loses nothing. */
export function useSelfSavingText(itemId: string, field: TypedField): SelfSavingText {
  const { library } = useRunningApp()
  const [typed, setTyped] = useState<string | null>(null)
  const latest = useRef("")
  const isQueued = useRef(false)

  function onChangeText(text: string): void {
    setTyped(text)
    latest.current = text
    // A write that has not had its turn yet will take this text too.
    if (isQueued.current) return
    isQueued.current = true
    const write = editItem(library, itemId, (item) => {
      isQueued.current = false
      return TYPED_FIELDS[field](item, latest.current)
    })
    write.catch(() => (isQueued.current = false))
    attempt(write)
  }

  return { typed, onChangeText }
}
