import { create } from "zustand"
import { i18n } from "@/i18n"

export interface Toast {
  message: string
  undo?: () => Promise<unknown>
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }))

export function showToast(message: string, undo?: Toast["undo"]): void {
  useToastStore.setState({ toast: { message, undo } })
}

export function hideToast(): void {
  useToastStore.setState({ toast: null })
}

/** Starts work that the user asked for, and says so if it fails. */
export function attempt(work: Promise<unknown>): void {
  work.catch(() => showToast(i18n.t("common.notSaved")))
}
