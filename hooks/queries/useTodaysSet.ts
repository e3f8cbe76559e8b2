import { useIsFocused } from "@react-navigation/native"
import { useQuery } from "@tanstack/react-query"
import { millisecondsInMinute } from "date-fns/constants"
import { useEffect } from "react"
import { ageOf, type Age } from "@/domain/age"
import type { ItemSummary } from "@/domain/itemSummary"
import type { Library } from "@/services/library"
import { loadTodaysSet, markTodaysSetShown, type TodaysSet } from "@/services/resurfacing/todaysSet"
import { useForeground } from "../useForeground"
import { useRunningApp } from "../useRunningApp"

export interface DueCard extends ItemSummary {
  age: Age
}

export interface ShownSet extends TodaysSet {
  cards: DueCard[]
}

async function readSet(library: Library): Promise<ShownSet> {
  const set = await loadTodaysSet(library)
  const now = library.now()
  return { ...set, cards: set.cards.map((card) => ({ ...card, age: ageOf(card.createdAt, now) })) }
}

/** Undefined while it is read. Null when it cannot be stored, which must not cost the user Home. */
export function useTodaysSet(): ShownSet | null | undefined {
  const { library } = useRunningApp()
  const { data } = useQuery({
    queryKey: ["todaysSet"],
    queryFn: () => readSet(library).catch(() => null),
    // On each full minute, so that midnight and a save that comes of age show in an open app.
    refetchInterval: () => millisecondsInMinute - (library.now() % millisecondsInMinute),
  })

  const isFocused = useIsFocused()
  const isInForeground = useForeground()
  const dayInView = isFocused && isInForeground && data?.cards.length ? data.day : null
  useEffect(() => {
    // Unstamped cards only come again tomorrow.
    if (dayInView) markTodaysSetShown(library).catch(() => undefined)
  }, [library, dayInView])

  return data
}
