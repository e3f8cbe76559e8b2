import { useState } from "react"
import type { TypedField } from "@/services/items/editItem"
import { createFieldSaver } from "@/services/items/typing"
import { attempt } from "@/stores/toastStore"
import { useRunningApp } from "./useRunningApp"

export interface SelfSavingText {
  /** What the user typed, or null before they have. */
  typed: string | null
  onChangeText(text: string): void
}

export function useSelfSavingText(itemId: string, field: TypedField): SelfSavingText {
  const { library, device } = useRunningApp()
  const [typed, setTyped] = useState<string | null>(null)
  const [save] = useState(() => createFieldSaver(library, device.typingJournal, { itemId, field }))
  return {
    typed,
    onChangeText(text) {
      setTyped(text)
      attempt(save(text))
    },
  }
}
