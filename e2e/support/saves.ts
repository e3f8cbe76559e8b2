import { randomUUID } from "node:crypto"
import { strToU8, zipSync } from "fflate"
import { formatManifest } from "@/domain/archiveManifest"
import { blankItem, type Item } from "@/domain/item"
import { daysAfter } from "@/domain/age"
import { importFile, openTab } from "./steps"
import { see, START, type User } from "./user"

export const daysAgo = (days: number) => daysAfter(START.getTime(), -days)

/** "Note 01" and on, oldest first. */
export function notes(count: number, createdAt = daysAgo(1)): Partial<Item>[] {
  return Array.from({ length: count }, (_, index) => ({
    text: `Note ${String(index + 1).padStart(2, "0")}`,
    createdAt: createdAt - count + index,
  }))
}

/** Drafts without a date were saved yesterday, in their order. */
export function archiveOf(drafts: Partial<Item>[]): Uint8Array {
  const items = drafts.map((draft, index) => ({
    ...blankItem(randomUUID(), draft.createdAt ?? daysAgo(1) + index),
    ...draft,
  }))
  return zipSync({ "manifest.json": strToU8(formatManifest({ tags: [], items }, START.getTime())) })
}

/** Fills the library through Import, which is quicker than a share each, and ends on Home. */
export async function bringSaves(user: User, drafts: Partial<Item>[]): Promise<void> {
  await importFile(user, archiveOf(drafts))
  await see(user, user.t("archive.imported", { added: drafts.length, skipped: 0, waiting: 0 }))
  await openTab(user, "Home")
}
