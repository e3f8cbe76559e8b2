import { useQuery } from "@tanstack/react-query"
import { isActive, picturesOf, type Instant, type Item } from "@/domain/item"
import { readItem } from "@/services/db/readItems"
import type { Library } from "@/services/library"
import { useRunningApp } from "../useRunningApp"

export interface ShownPicture {
  uri: string
  /** Height over width. */
  tallness: number
}

export interface ItemDetail {
  item: Item
  pictures: ShownPicture[]
  readAt: Instant
}

function readDetail({ db, files, now }: Library, id: string): Promise<ItemDetail | null> {
  return db.read(async (sql) => {
    const item = await readItem(sql, id)
    if (!item || !isActive(item)) return null
    const pictures = await Promise.all(
      picturesOf(item).map(async ({ filePath, width, height }) => ({
        uri: await files.uri(filePath).catch(() => ""),
        tallness: height / width,
      })),
    )
    return { item, pictures: pictures.filter(({ uri }) => uri), readAt: now() }
  })
}

/** Undefined while it is read, and null for an item that is not in the list. */
export function useItemDetail(id: string): ItemDetail | null | undefined {
  const { library } = useRunningApp()
  return useQuery({ queryKey: ["item", id], queryFn: () => readDetail(library, id) }).data
}
