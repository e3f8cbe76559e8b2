import { isWebLink } from "./webLink.ts"

/** The first http(s) link in a text, as written. */
export function findLink(text: string): string | null {
  for (const [run] of text.matchAll(/https?:\/\/[^\s<>"「」（）。、]+/gi)) {
    const link = run.replace(/[.,!?]$/, "")
    if (isWebLink(link)) return link
  }
  return null
}
