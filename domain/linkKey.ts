import { SITE_RULES } from "./linkSites.ts"
import { parseWebLink, percentDecoded } from "./webLink.ts"

/** Names that select nothing on any site. Short ones such as `s`, `t` and `ref` do, on some. */
const TRACKING =
  /^(?:utm_\w+|(?:fb|g|d|ms|y|tw|tt)clid|[gw]braid|gclsrc|gad_\w+|srsltid|igsh|igshid|mibextid|mc_[ce]id|_ga|_gl|_hsenc|_hsmi|mkt_tok|_branch_\w+|openExternalBrowser)$/i
const TRACKING_FRAGMENT = /^#(?:_=_|(?:utm_\w+|xtor|Echobox)=[^/]*)?$/
/** Escaped, these differ from the bare sign: /a%2Fb is not /a/b. */
const DELIMITER = /[%/?#&=+;]/
/** Composed one at a time, since normalizing a long pile of marks takes quadratic time. */
const ACCENTED = /.[\u0300-\u036f\u3099\u309a]{1,3}/g

/**
 * Equal for two links to the same thing. A wrong match would swallow a save, so whatever is not
 * known to be noise stays in the key.
 */
export function linkKey(url: string): string {
  const link = parseWebLink(url.trim())
  if (!link) return url
  const host = link.hostname
    .replace(/^www\.(?=.+\.)|\.$/g, "")
    .replace(/\.m(?=\.wikipedia\.org$)/, "")
  const rules = SITE_RULES.filter(({ hosts }) => hosts.test(host))
  const siteHost = rules.find((rule) => rule.host)?.host ?? host
  const site = `${link.username && `${link.username}@`}${siteHost}${link.port && `:${link.port}`}`
  const fragment = fragmentKey(link.hash)

  let path = unescaped(link.pathname).replace(/\/$/, "")
  for (const { item, paths = [] } of rules) {
    const id = item?.exec(path)?.[1]
    if (id) return `${site} ${id}${fragment}`
    for (const [form, usual] of paths) path = path.replace(form, usual)
  }

  const [usualPath, pathQuery = ""] = path.split("?")
  const query = `${pathQuery}&${unescaped(link.search.slice(1).replaceAll("+", " "))}`
    .split("&")
    .map((pair) => ({ name: pair.split("=", 1)[0] ?? "", pair }))
    .filter(({ name, pair }) => pair !== "" && !TRACKING.test(name))
    .filter(({ name }) => !rules.some(({ tracking }) => tracking?.test(name)))
    // The order of one name's values can matter, as with the stops of a route.
    .map((field, order) => ({ ...field, order }))
    .sort((a, b) => (a.name === b.name ? a.order - b.order : a.name < b.name ? -1 : 1))
    .map(({ pair }) => (siteHost === "youtube.com" ? inSeconds(pair) : pair))
    .join("&")
  return `${site}${usualPath}${query && `?${query}`}${fragment}`
}

/** A fragment can be a whole route, so it stays. A browser's ":~:" highlight is no part of it. */
function fragmentKey(hash: string): string {
  const [fragment = ""] = hash.split(":~:", 1)
  return TRACKING_FRAGMENT.test(fragment) ? "" : unescaped(fragment)
}

/** One spelling for text that may or may not be percent-encoded. */
function unescaped(text: string): string {
  const oneCharacter = /%[0-7][\da-f]|%[c-f][\da-f](?:%[89ab][\da-f]){1,3}|%(?:[\da-f]{2})?/gi
  return text
    .replace(oneCharacter, (escape) => {
      if (escape === "%") return "%25"
      const character = percentDecoded(escape)
      return DELIMITER.test(character) ? escape.toUpperCase() : character
    })
    .replace(ACCENTED, (letter) => letter.normalize("NFC"))
}

/** t=90, t=90s and t=1m30s are one moment of a video. */
function inSeconds(pair: string): string {
  const time = /^t=(?=\d)(?:(\d+)h)?(?:(\d+)m)?(?:(\d+)s?)?$/.exec(pair)
  if (!time) return pair
  const [, hours = 0, minutes = 0, seconds = 0] = time
  return `t=${Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds)}`
}
