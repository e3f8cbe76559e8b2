/** The browser preview POSTs a link here, as the body, and its own server fetches it. */
export const RELAY_PATH = "/relay"

/** Holds a `RelayedReply` as URI-encoded JSON. The body is the site's. */
export const RELAY_HEADER = "x-relayed-reply"

export interface RelayedReply {
  /** Where the redirects ended. */
  url: string
  status: number
  headers: [name: string, value: string][]
}
