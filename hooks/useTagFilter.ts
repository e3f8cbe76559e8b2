import { useState } from "react"
import { useTags } from "./queries/useLibraryFacts"

/** The chosen tag, or null for all. Deleting the tag ends the filter. */
export function useTagFilter(): [string | null, (tagId: string | null) => void] {
  const [chosen, choose] = useState<string | null>(null)
  return [useTags()?.some((tag) => tag.id === chosen) ? chosen : null, choose]
}
