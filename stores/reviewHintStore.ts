import AsyncStorage from "@react-native-async-storage/async-storage"
import { create } from "zustand"
import { createJSONStorage, persist } from "zustand/middleware"

/** Why the weekly review is off. It outlives a restart, and losing it costs only the hint. */
export const useReviewHintStore = create<{ blocked: boolean }>()(
  persist((): { blocked: boolean } => ({ blocked: false }), {
    name: "review-hint",
    storage: createJSONStorage(() => AsyncStorage),
  }),
)

export function setReviewBlocked(blocked: boolean): void {
  useReviewHintStore.setState({ blocked })
}
