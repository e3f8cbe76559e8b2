import { fetch } from "expo/fetch"
import { getLocales } from "expo-localization"

import type { PageFetch } from "./pageFetchPort"

// Sites that draw themselves with scripts send their metadata to agents that say they are bots.
const USER_AGENT = "Mozilla/5.0 (compatible; SavedBot/1.0; link preview)"

export const pageFetch: PageFetch = (url, init) => {
  const headers = new Headers(init?.headers)
  headers.set("User-Agent", USER_AGENT)
  headers.set(
    "Accept-Language",
    getLocales()
      .map((locale) => locale.languageTag)
      .join(","),
  )
  // Release builds refuse cleartext.
  return fetch(url.replace(/^http:/i, "https:"), { ...init, headers, credentials: "omit" })
}
