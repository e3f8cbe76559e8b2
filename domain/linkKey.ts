import { parseWebLink } from "./webLink.ts"

/** Equal for two links to the same thing. */
export function linkKey(url: string): string {
  const link = parseWebLink(url)
  if (!link) return url
  const query = link.search
    .slice(1)
    .split("&")
    .filter((pair) => !/^(utm_\w+|igsh|fbclid|gclid)=/.test(pair))
  const path = link.pathname.replace(/\/$/, "")
  return `${link.host.replace(/^www\./, "")}${path}?${query.join("&")}${link.hash}`
}
