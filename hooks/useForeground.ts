import { useSyncExternalStore } from "react"
import { AppState } from "react-native"

function subscribe(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", listener)
  return () => subscription.remove()
}

/** iOS is "inactive" behind the share sheet, and a share made from there must be taken in too. */
export function useForeground(): boolean {
  return useSyncExternalStore(
    subscribe,
    () => AppState.currentState !== "background" && AppState.currentState !== "inactive",
  )
}
