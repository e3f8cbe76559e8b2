import { RELAY_HEADER, RELAY_PATH, type RelayedReply } from "@/config/previewRelay"
import type { PageFetch } from "./pageFetchPort"

/** A browser cannot read other sites, so the preview's own server asks for them. */
export const pageFetch: PageFetch = async (url, init) => {
  const response = await fetch(RELAY_PATH, { ...init, method: "POST", body: url })
  const relayed = response.headers.get(RELAY_HEADER)
  if (relayed === null) throw new TypeError("The site could not be reached")
  const reply = JSON.parse(decodeURIComponent(relayed)) as RelayedReply
  // The constructor takes no address, and refuses statuses that sites do send, such as 999.
  return Object.defineProperties(new Response(response.body, { headers: reply.headers }), {
    url: { value: reply.url },
    status: { value: reply.status },
    ok: { value: reply.status >= 200 && reply.status < 300 },
  })
}
