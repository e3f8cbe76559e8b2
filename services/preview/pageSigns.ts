/** What a page's markup says about whether it shows something or asks for something. */
export type PageSign =
  | "content"
  | "password"
  | "challenge"
  | "consent"
  /** Ordinary pages load these too, to guard a form. */
  | "challengeScript"
  | "forwarding"

const CHALLENGE = /captcha|turnstile|challenge-(?:form|platform|container|running)|_incapsula_/i
const FORWARDS_SOON = /^\s*\d(?:\.\d*)?\s*[;,]\s*\S/

export function signOf(tag: string, attributes: Record<string, string>): PageSign | null {
  switch (tag) {
    case "article":
      return "content"
    // A form for writing a message is no gate, even with a captcha under it.
    case "textarea":
      return CHALLENGE.test(attributes.name ?? "") ? null : "content"
    case "input":
      if (attributes.type?.toLowerCase() === "password") return "password"
      return CHALLENGE.test(attributes.name ?? "") ? "challenge" : null
    case "form":
      if (/consent/i.test(attributes.action ?? "")) return "consent"
      return CHALLENGE.test(`${attributes.action} ${attributes.id}`) ? "challenge" : null
    case "div":
      return CHALLENGE.test(`${attributes.id} ${attributes.class}`) ? "challenge" : null
    case "iframe":
      return CHALLENGE.test(attributes.src ?? "") ? "challenge" : null
    case "script":
      return /captcha|challenge/i.test(attributes.src ?? "") ? "challengeScript" : null
    case "meta": {
      const isRefresh = attributes["http-equiv"]?.toLowerCase() === "refresh"
      return isRefresh && FORWARDS_SOON.test(attributes.content ?? "") ? "forwarding" : null
    }
    default:
      return null
  }
}
