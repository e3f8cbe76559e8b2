import type { IncomingMessage, ServerResponse } from "node:http"
import { Readable } from "node:stream"
import { text } from "node:stream/consumers"
import { pipeline } from "node:stream/promises"
import type { ReadableStream } from "node:stream/web"
import { RELAY_HEADER, type RelayedReply } from "@/config/previewRelay"
import { PREVIEW_USER_AGENT } from "@/config/userAgent"

// Cookies are not the page's business, and the rest describe a transfer that ends here.
const KEPT_BACK = /^(set-cookie|content-encoding|transfer-encoding|connection|keep-alive)$/

function describe({ url, status, headers }: Response): RelayedReply {
  const isPacked = headers.has("content-encoding")
  const passes = (name: string): boolean =>
    !KEPT_BACK.test(name) && !(isPacked && name === "content-length")
  return { url, status, headers: [...headers].filter(([name]) => passes(name)) }
}

/** Fetches the link in the request's body and streams the site's reply back. */
export async function relay(request: IncomingMessage, response: ServerResponse): Promise<void> {
  const stop = new AbortController()
  response.once("close", () => stop.abort())
  const link = new URL(await text(request))
  if (!/^https?:$/.test(link.protocol)) return void response.writeHead(400).end()

  const { accept = "*/*", "accept-language": language = "*" } = request.headers
  const reply = await fetch(link, {
    headers: { accept, "accept-language": language, "user-agent": PREVIEW_USER_AGENT },
    signal: stop.signal,
  }).catch(() => null)
  // Not an error status, which the browser would log as a fault of the page.
  if (!reply) return void response.writeHead(204).end()

  response.writeHead(200, {
    "content-type": "application/octet-stream",
    "cache-control": "no-store",
    // To keep a connection, Chromium reads on for seconds after the page has stopped.
    "connection": "close",
    [RELAY_HEADER]: encodeURIComponent(JSON.stringify(describe(reply))),
  })
  response.flushHeaders()
  await pipeline(reply.body ? Readable.fromWeb(reply.body as ReadableStream) : [], response)
}
