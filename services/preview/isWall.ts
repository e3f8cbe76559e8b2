import { percentDecoded } from "../../domain/webLink.ts"
import { isGateAddress, isGateTitle, isSignInTitle } from "./gateWords.ts"
import type { PageFacts } from "./pageScanner.ts"

/** Values of og:type that only a real piece of content has. */
const WORK_TYPE = /article|video|music|product|book|recipe/i

/**
 * Whether a page is a login, consent or bot check in place of what was asked for. Real pages have
 * login forms and write about captchas, so no single sign decides.
 */
export function isWall(page: PageFacts, asked: URL, reached: URL): boolean {
  const { ogTitle, twitterTitle, documentTitle, heading = "", siteName, type = "" } = page.fields
  const { signs } = page
  const sharedTitle = ogTitle ?? twitterTitle
  const title = sharedTitle ?? documentTitle ?? ""
  const namesOnlySite = isSiteName(title, siteName, reached)
  // Login pages often carry sharing metadata, and robot checks seldom do.
  const isDescribed = sharedTitle !== undefined && !namesOnlySite && !isSignInTitle(sharedTitle)

  const atGate = isGateAddress(reached)
  if (atGate && !isGateAddress(asked)) return !(isDescribed && WORK_TYPE.test(type))

  const asks = signs.has("password") || signs.has("challenge") || signs.has("consent")
  const hasContent = signs.has("content")
  const callsItselfGate = isGateTitle(title) || isGateTitle(documentTitle ?? "")
  if (isDescribed) return callsItselfGate && asks && !hasContent && !WORK_TYPE.test(type)
  if (atGate) return asks || callsItselfGate || !hasContent
  if (callsItselfGate) {
    if (WORK_TYPE.test(type) || isSubjectOf(title, reached)) return false
    return asks || !hasContent
  }

  if (hasContent) return asks && namesOnlySite && isGateTitle(heading)
  if (isGateTitle(heading) && (page.isWhole || namesOnlySite)) return true
  if (heading !== "" && title.includes(heading) && !namesOnlySite) return false
  // A long page that was left early may have its content after a header with a login form.
  if (asks || signs.has("forwarding")) return page.isWhole || namesOnlySite
  return signs.has("challengeScript") && namesOnlySite && page.isWhole
}

function isSiteName(title: string, siteName: string | undefined, { hostname }: URL): boolean {
  const name = title.toLowerCase()
  return name === "" || title === siteName || `.${hostname}.`.includes(`.${name}.`)
}

/** An entry such as /wiki/CAPTCHA has its subject in its address. A wall stands at any address. */
function isSubjectOf(title: string, { pathname }: URL): boolean {
  const letters = (text: string): string => text.toLowerCase().replace(/[\s_+.!?-]/g, "")
  const slug = letters(percentDecoded(pathname.split("/").filter(Boolean).at(-1) ?? ""))
  return slug.length >= 4 && letters(title).startsWith(slug)
}
