import { once } from "node:events"
import { createServer, type IncomingMessage, type ServerResponse } from "node:http"
import type { AddressInfo } from "node:net"
import { MAX_SHARE_CHARACTERS } from "@/config/limits"
import { RELAY_PATH } from "@/config/previewRelay"
import { relay } from "./relay"
import { serveFile } from "./serveFile"

export interface PreviewServer {
  origin: string
  close(): Promise<void>
}

// A character takes up to 12 bytes in /share's address. The rest lets the app name the limit itself.
const MAX_HEADER_BYTES = MAX_SHARE_CHARACTERS * 12 * 2

const CONTENT_POLICY = [
  "default-src 'self' blob: data:",
  "script-src 'self' 'wasm-unsafe-eval'",
  // Expo starts a worker from a blob when the page is isolated.
  "worker-src 'self' blob:",
  "style-src 'self' 'unsafe-inline'",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
]

const PAGE_HEADERS = new Map([
  ["content-security-policy", CONTENT_POLICY.join("; ")],
  // expo-sqlite asks for an isolated page.
  ["cross-origin-opener-policy", "same-origin"],
  ["cross-origin-embedder-policy", "require-corp"],
  ["cross-origin-resource-policy", "same-origin"],
  // /share's address holds what was shared.
  ["referrer-policy", "strict-origin"],
  ["x-content-type-options", "nosniff"],
])

// Any other name that leads here belongs to a site that has pointed its DNS at this machine.
const OWN_HOST = /^(127\.0\.0\.1|localhost)(:\d+)?$/

async function answer(
  folder: string,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const { host = "", origin } = request.headers
  const refuse = (status: number): void => void response.writeHead(status).end()
  response.setHeaders(PAGE_HEADERS)
  if (!OWN_HOST.test(host)) return refuse(403)
  const { pathname } = new URL(`http://${host}${request.url}`)
  if (pathname === RELAY_PATH) {
    const isOwnPage = request.method === "POST" && origin === `http://${host}`
    return isOwnPage ? relay(request, response) : refuse(403)
  }
  if (request.method !== "GET" && request.method !== "HEAD") return refuse(405)
  return serveFile(folder, pathname, response)
}

/** Serves a web build on loopback. Port 0 takes any free one. */
export async function startPreviewServer(folder: string, port: number): Promise<PreviewServer> {
  const server = createServer({ maxHeaderSize: MAX_HEADER_BYTES }, (request, response) => {
    answer(folder, request, response).catch(() =>
      response.headersSent ? response.destroy() : response.writeHead(400).end(),
    )
  })
  await once(server.listen(port, "127.0.0.1"), "listening")
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections()
      await once(server, "close")
    },
  }
}
