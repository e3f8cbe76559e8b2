import { create } from "zustand"

export interface Question {
  message: string
  action: string
  destroys: boolean
  onConfirm(): void
}

export const useQuestionStore = create<{ question: Question | null }>(() => ({ question: null }))

export function showQuestion(question: Question | null): void {
  useQuestionStore.setState({ question })
}
