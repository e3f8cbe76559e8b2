import { daysAfter } from "@/domain/age"
import { blankItem, type Instant, type Item } from "@/domain/item"
import { BUILT_IN_TAG_IDS } from "@/domain/tags"
import { writeItems } from "@/services/db/writeItems"
import type { Library } from "@/services/library"
import { sampleSave } from "./sampleSaves"
import { seededRandom, type Random } from "./seededRandom"

const TWO_YEARS = daysAfter(0, 730)

function sampleItem(random: Random, createdAt: Instant, now: Instant): Item {
  const save = sampleSave(random)
  const item = blankItem(random.uuid(), createdAt)
  const later = (): Instant => createdAt + random.below(now - createdAt)

  if (random.chance(0.85)) {
    const fetched = random.chance(0.85)
    item.url = `https://${save.host}/p/${item.id.slice(-12)}${random.pick(["", "?utm_source=share"])}`
    item.previewState = fetched ? "ok" : "failed"
    item.fetchedTitle = fetched ? save.title : null
    item.siteName = fetched ? save.siteName : null
    item.sharedTitle = random.chance(fetched ? 0.2 : 0.6) ? save.title : null
    item.text = random.chance(0.35) ? save.caption : null
  } else item.text = `${save.title}\n${save.caption}`
  if (random.chance(0.05)) item.title = save.title
  if (random.chance(0.25)) item.memo = save.memo

  if (random.chance(0.55)) {
    const second = random.chance(0.15) ? random.pick(BUILT_IN_TAG_IDS) : save.intent
    item.tagIds = [...new Set([save.intent, second])].sort()
    if (random.chance(0.2)) item.doneMarks = [{ tagId: save.intent, doneAt: later() }]
    if (save.intent === "want-to-give") {
      item.gift = { recipientNickname: save.nickname, budgetMemo: save.budget }
    }
  }

  if (daysAfter(createdAt, 3) < now && random.chance(0.4)) {
    const lastShownAt = Math.max(later(), daysAfter(createdAt, 3))
    const snoozedUntil = random.chance(0.2) ? daysAfter(lastShownAt, 30) : null
    item.resurface = { lastShownAt, snoozedUntil, excluded: random.chance(0.1) }
  }
  return item
}

/**
 * Writes active links and texts, saved over the two years before `library.now()`, and returns them
 * oldest first. They have no pictures, and the free limit is neither applied nor lifted.
 */
export async function seedLibrary(
  library: Library,
  { count, seed }: { count: number; seed: number },
): Promise<Item[]> {
  const random = seededRandom(seed)
  const now = library.now()
  const items = Array.from({ length: count }, () => now - 1 - random.below(TWO_YEARS))
    .sort((a, b) => a - b)
    .map((createdAt) => sampleItem(random, createdAt, now))
  await library.db.write((sql) => writeItems(sql, items))
  return items
}
