import { TRASH_DAYS } from "@/config/limits"
import { daysAfter } from "@/domain/age"
import { folderOf } from "@/domain/item"
import type { SqlValue } from "../db/sqlConnection"
import { selectValues } from "../db/statements"
import { changeItems, eraseItems } from "../db/writeItems"
import { markLoose, removeLoose } from "../files/looseFiles"
import type { Library } from "../library"
import { admitHeld, freeSlots } from "./freeLimit"

/** Also discards a waiting share, which stays restorable like anything else. */
export function moveToTrash(library: Library, id: string): Promise<void> {
  const now = library.now()
  return library.db.write(async (sql) => {
    await changeItems(sql, [id], (item) => ({
      ...item,
      deletedAt: item.deletedAt ?? now,
      heldAt: null,
    }))
    await admitHeld(sql)
  })
}

export function restoreFromTrash({ db }: Library, id: string): Promise<"restored" | "full"> {
  return db.write(async (sql) => {
    if ((await freeSlots(sql)) === 0) return "full"
    await changeItems(sql, [id], (item) => ({ ...item, deletedAt: null }))
    return "restored"
  })
}

function purge(library: Library, condition: string, params: SqlValue[]): Promise<void> {
  return library.inTurn(async () => {
    const folders = await library.db.write(async (sql) => {
      const ids = await selectValues<string>(
        sql,
        `SELECT id FROM items WHERE deletedAt IS NOT NULL AND ${condition}`,
        params,
      )
      if (ids.length > 0) {
        await eraseItems(sql, ids)
        await markLoose(sql, ids.map(folderOf))
      }
      await admitHeld(sql)
      return ids.map(folderOf)
    })
    await removeLoose(library, folders)
  })
}

export function deleteForever(library: Library, id: string): Promise<void> {
  return purge(library, "id = ?", [id])
}

export function emptyTrash(library: Library): Promise<void> {
  return purge(library, "true", [])
}

export function purgeExpired(library: Library): Promise<void> {
  return purge(library, "deletedAt <= ?", [daysAfter(library.now(), -TRASH_DAYS)])
}
