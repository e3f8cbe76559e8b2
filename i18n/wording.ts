import type { TFunction } from "i18next"
import type { Instant } from "@/domain/item"
import { isBuiltInTagId, type Tag } from "@/domain/tags"
import { titleOf, type Titled } from "@/domain/title"

export function shownTitle(t: TFunction, item: Titled): string {
  return titleOf(item) ?? t("common.untitled")
}

export function shownDate(t: TFunction, instant: Instant): string {
  return t("common.date", { date: new Date(instant) })
}

export function tagName(t: TFunction, { id, name }: Tag): string {
  return name ?? (isBuiltInTagId(id) ? t(`tags.names.${id}`) : "")
}

/** "Went" for "Want to go". A renamed tag may mean anything, so it gets the plain word. */
export function doneWord(t: TFunction, tag: Tag): string {
  return tag.name === null && isBuiltInTagId(tag.id)
    ? t(`tags.doneWords.${tag.id}`)
    : t("tags.doneCustom", { name: tagName(t, tag) })
}
