/** Null unless the whole string is one http(s) link that parses. */
export function parseWebLink(url: string): URL | null {
  if (!/^https?:\/\/[^\s/\\]\S*$/i.test(url)) return null
  try {
    return new URL(url)
  } catch {
    return null
  }
}

export function isWebLink(url: string): boolean {
  return parseWebLink(url) !== null
}

/** The host for display, without "www." or credentials. Empty when `url` is no web link. */
export function hostOf(url: string): string {
  return parseWebLink(url)?.hostname.replace(/^www\./, "") ?? ""
}
