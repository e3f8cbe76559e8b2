import { useRef, useState } from "react"
import { attempt } from "@/stores/toastStore"

export interface SingleRun {
  isBusy: boolean
  /** Ignored while earlier work runs, so that a double tap acts once. */
  run(work: () => Promise<unknown>): void
}

export function useSingleRun(): SingleRun {
  const [isBusy, setBusy] = useState(false)
  const isRunning = useRef(false)

  function mark(running: boolean): void {
    isRunning.current = running
    setBusy(running)
  }

  return {
    isBusy,
    run(work) {
      if (isRunning.current) return
      mark(true)
      attempt(work().finally(() => mark(false)))
    },
  }
}
