import { getLocales } from "expo-localization"
import { fetch } from "expo/fetch"
import { PREVIEW_USER_AGENT } from "@/config/userAgent"
import type { PageFetch } from "./pageFetchPort"

// A longer list tells sites more about the user than a preview needs.
const MAX_LANGUAGES = 4

/** Such as "ja-JP,ja;q=0.9,en-US;q=0.8,en;q=0.7". */
function acceptLanguage(): string {
  const tags = getLocales().flatMap(({ languageTag, languageCode }) => [
    // An extension holds preferences, such as the first day of the week, that are not a site's business.
    languageTag.replace(/-[a-z]-.*/i, ""),
    languageCode ?? [],
  ])
  return [...new Set(tags.flat())]
    .slice(0, MAX_LANGUAGES)
    .map((tag, rank) => (rank === 0 ? tag : `${tag};q=0.${10 - rank}`))
    .join(",")
}

export const pageFetch: PageFetch = async (url, init) => {
  const headers = new Headers(init?.headers)
  headers.set("User-Agent", PREVIEW_USER_AGENT)
  headers.set("Accept-Language", acceptLanguage())
  // Release builds refuse cleartext. The parser also encodes Japanese hosts and paths.
  const address = new URL(url)
  address.protocol = "https:"
  return fetch(address.href, { ...init, headers, credentials: "omit" })
}
