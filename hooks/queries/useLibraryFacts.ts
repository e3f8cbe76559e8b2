import { useQuery } from "@tanstack/react-query"
import type { Settings } from "@/domain/settings"
import type { Tag } from "@/domain/tags"
import { readSettings } from "@/services/db/settingsTable"
import type { SqlReader } from "@/services/db/sqlConnection"
import { readTags } from "@/services/db/tagTable"
import { countHeld, freeSlots } from "@/services/items/freeLimit"
import { useRunningApp } from "../useRunningApp"

// Each of these is undefined until its first read.

function useRead<Value>(key: string, read: (sql: SqlReader) => Promise<Value>): Value | undefined {
  const { library } = useRunningApp()
  return useQuery({ queryKey: [key], queryFn: () => library.db.read(read) }).data
}

export function useSettings(): Settings | undefined {
  return useRead("settings", readSettings)
}

export function useTags(): Tag[] | undefined {
  return useRead("tags", readTags)
}

export function useHeldCount(): number | undefined {
  return useRead("heldCount", countHeld)
}

export function useIsFull(): boolean | undefined {
  return useRead("isFull", async (sql) => (await freeSlots(sql)) === 0)
}
