import { once } from "node:events"
import { createServer } from "node:http"
import type { IncomingHttpHeaders, IncomingMessage, ServerResponse } from "node:http"
import type { AddressInfo } from "node:net"

export interface FixedReply {
  status?: number
  /** Lower-case names. The type is UTF-8 HTML unless one is given. */
  headers?: Record<string, string>
  body?: string | Uint8Array
}

/** A page's HTML, a whole reply, or a handler for replies that stall, stream or break. */
export type Route =
  string | FixedReply | ((request: IncomingMessage, response: ServerResponse) => void)

export interface LoggedRequest {
  /** With the query. */
  path: string
  headers: IncomingHttpHeaders
}

export interface LoopbackSite {
  /** Every request so far, oldest first. */
  requests: LoggedRequest[]
  url(path: string): string
  /** Sets or replaces a route, which answers whatever the query is, and gives its address. */
  serve(path: string, route: Route): string
  /** Also drops the connections that are still open. */
  close(): Promise<void>
}

/** A real HTTP server on 127.0.0.1 that stands in for a linked site. Other paths get a 404. */
export async function startLoopbackSite(): Promise<LoopbackSite> {
  const routes = new Map<string, Route>()
  const requests: LoggedRequest[] = []
  const server = createServer((request, response) => {
    const path = request.url ?? "/"
    requests.push({ path, headers: request.headers })
    const route = routes.get(pathnameOf(path)) ?? { status: 404 }
    if (typeof route === "function") route(request, response)
    else send(response, typeof route === "string" ? { body: route } : route)
  })
  await once(server.listen(0, "127.0.0.1"), "listening")
  const { port } = server.address() as AddressInfo
  const url = (path: string): string => `http://127.0.0.1:${port}${path}`

  return {
    requests,
    url,
    serve(path, route) {
      routes.set(pathnameOf(path), route)
      return url(path)
    },
    async close() {
      if (!server.listening) return
      server.close().closeAllConnections()
      await once(server, "close")
    },
  }
}

function pathnameOf(path: string): string {
  return new URL(`http://127.0.0.1${path}`).pathname
}

function send(response: ServerResponse, { status = 200, headers, body }: FixedReply): void {
  response.writeHead(status, { "content-type": "text/html; charset=utf-8", ...headers }).end(body)
}
