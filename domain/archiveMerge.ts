import { daysLeftInTrash } from "./age"
import { foldForSearch } from "./foldForSearch"
import { isActive, type Instant, type Item } from "./item"
import { BUILT_IN_TAG_IDS, type BuiltInTagId, type Tag, type TagIcon } from "./tags"

/** What a new library starts with. Any other icon is the user's choice. */
const FIRST_ICONS: Record<string, TagIcon> = {
  "want-to-go": "location",
  "want-to-eat": "restaurant",
  "want-to-give": "gift",
  "want-to-buy": "cart",
  "want-to-read": "book",
  "want-to-watch": "film",
} satisfies Record<BuiltInTagId, TagIcon>

export interface MergedTags {
  /** Every tag that the library has afterwards. */
  tags: Tag[]
  /** Archived tags that give way to one here with the same name, and that one's id. */
  replaced: Map<string, string>
}

/** Edits made here win; what is untouched here follows the archive. `here` is in order. */
export function mergeTags(here: readonly Tag[], archived: readonly Tag[]): MergedTags {
  const archivedById = new Map(archived.map((tag) => [tag.id, tag]))
  const idsByName = new Map(
    here.flatMap(({ id, name }) => (name ? [[foldForSearch(name), id]] : [])),
  )
  const namesakeOf = ({ name }: Tag): string | undefined =>
    name === null ? undefined : idsByName.get(foldForSearch(name))
  const isOrderUntouched = here.every(({ id }, index) => id === BUILT_IN_TAG_IDS[index])

  const tags = here.map((tag) => {
    const theirs = archivedById.get(tag.id)
    if (!theirs) return tag
    return {
      ...tag,
      name: tag.name ?? (namesakeOf(theirs) ? null : theirs.name),
      icon: tag.icon === FIRST_ICONS[tag.id] ? theirs.icon : tag.icon,
      order: isOrderUntouched ? theirs.order : tag.order,
    }
  })

  const idsHere = new Set(here.map(({ id }) => id))
  const replaced = new Map<string, string>()
  let last = here.at(-1)?.order ?? 0
  for (const tag of archived
    .filter(({ id }) => !idsHere.has(id))
    .sort((a, b) => a.order - b.order)) {
    const namesake = namesakeOf(tag)
    if (namesake) replaced.set(tag.id, namesake)
    else tags.push(isOrderUntouched ? tag : { ...tag, order: ++last })
  }
  return { tags, replaced }
}

export function withTagsReplaced(item: Item, replaced: MergedTags["replaced"]): Item {
  if (!item.tagIds.some((id) => replaced.has(id))) return item
  const newId = (id: string): string => replaced.get(id) ?? id
  const doneAtByTag = new Map(item.doneMarks.map(({ tagId, doneAt }) => [newId(tagId), doneAt]))
  return {
    ...item,
    tagIds: [...new Set(item.tagIds.map(newId))],
    doneMarks: [...doneAtByTag].map(([tagId, doneAt]) => ({ tagId, doneAt })),
  }
}

/** The phone that it came from would have purged it by now. */
export function isExpired({ deletedAt }: Item, now: Instant): boolean {
  return deletedAt !== null && daysLeftInTrash(deletedAt, now) === 0
}

/** The newest take the free slots. The rest join the end of the waiting line, oldest first. */
export function withOverflowHeld(items: readonly Item[], slots: number, now: Instant): Item[] {
  const active = items.filter(isActive).sort((a, b) => a.listedAt - b.listedAt)
  const overflow = active.length - slots
  return [
    ...active.map((item, index) => (index < overflow ? { ...item, heldAt: now + index } : item)),
    ...items.filter((item) => !isActive(item)),
  ]
}
