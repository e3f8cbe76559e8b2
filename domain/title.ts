import { TITLE_FROM_TEXT_LENGTH } from "@/config/limits"
import { firstCharacters, singleLine } from "./characters"
import { foldForSearch } from "./foldForSearch"
import type { Item } from "./item"
import { hostOf } from "./webLink"

export type Titled = Pick<
  Item,
  "title" | "fetchedTitle" | "sharedTitle" | "siteName" | "url" | "text"
>

function isOnlySiteName(title: string, { siteName, url }: Titled): boolean {
  const host = url === null ? "" : hostOf(url)
  const squeezed = (name: string): string => foldForSearch(name).replace(/\s/g, "")
  return [siteName ?? "", host, ...host.split(".")].map(squeezed).includes(squeezed(title))
}

/** The title an item has until the user writes one. Null stands for "Untitled". */
export function defaultTitleOf(item: Titled): string | null {
  const { fetchedTitle, sharedTitle, url, text } = item
  if (fetchedTitle && !(sharedTitle && isOnlySiteName(fetchedTitle, item))) return fetchedTitle
  if (sharedTitle) return sharedTitle
  if (url) return hostOf(url)
  return text ? firstCharacters(singleLine(text), TITLE_FROM_TEXT_LENGTH) : null
}

export function titleOf(item: Titled): string | null {
  return item.title ?? defaultTitleOf(item)
}

export function siteOf({ siteName, url }: Titled): string | null {
  return siteName ?? (url === null ? null : hostOf(url))
}
