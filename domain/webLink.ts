// The bound keeps an endless host away from the parser, whose punycode step is quadratic.
const WEB_LINK = /^https?:\/\/([^/\\?#]{1,1000})(?:[/\\?#]|$)/i
const BLANK_OR_CONTROL = /[\s\0-\x1f\x7f]/
const JAPANESE_HOST = /^[a-z\d.\-ぁ-ゖァ-ヺー々一-鿿]+$/

/** Null unless the whole string is one http(s) link that parses. */
export function parseWebLink(url: string): URL | null {
  if (!WEB_LINK.test(url) || BLANK_OR_CONTROL.test(url)) return null
  try {
    return new URL(url)
  } catch {
    return null
  }
}

export function isWebLink(url: string): boolean {
  return parseWebLink(url) !== null
}

/**
 * The host for display, without "www." or credentials. Empty when `url` is no web link.
 * A Japanese name stays readable; other scripts stay in punycode, since they can pass for Latin.
 */
export function hostOf(url: string): string {
  const link = parseWebLink(url)
  if (!link) return ""
  const authority = WEB_LINK.exec(url)?.[1] ?? ""
  const written = authority.replace(/^.*@|:\d*$/g, "").toLowerCase()
  const isJapanese = link.hostname.includes("xn--") && JAPANESE_HOST.test(written)
  return (isJapanese ? written : link.hostname).replace(/^www\.(?=.+\.)|\.$/g, "")
}

/** Decodes what is valid UTF-8 and leaves the rest as written. */
export function percentDecoded(text: string): string {
  return text.replace(/(?:%[\da-f]{2})+/gi, (escapes) => {
    try {
      return decodeURIComponent(escapes)
    } catch {
      return escapes
    }
  })
}
