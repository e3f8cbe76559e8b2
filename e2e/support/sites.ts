import { startLoopbackSite, type LoopbackSite, type Route } from "@/testing/loopbackSite"

/** A linked site that closes when the running test ends. */
export async function newSite(): Promise<LoopbackSite> {
  const site = await startLoopbackSite()
  onTestFinished(site.close)
  return site
}

export function pageTitled(title: string, more: { site_name?: string; image?: string } = {}) {
  const tags = Object.entries({ title, ...more }).map(
    ([name, content]) => `<meta property="og:${name}" content="${content}">`,
  )
  return `<!doctype html><html><head>${tags.join("")}</head><body><p>Welcome</p></body></html>`
}

/** A page that answers only once it is released. */
export function heldPage(html: string): { route: Route; release(): void } {
  const { promise, resolve } = Promise.withResolvers<void>()
  const route: Route = (_, response) =>
    void promise.then(() =>
      response.writeHead(200, { "content-type": "text/html; charset=utf-8" }).end(html),
    )
  return { route, release: resolve }
}

export const unreachable: Route = (request) => request.socket.destroy()

export const pathsAskedOf = (site: LoopbackSite) => site.requests.map(({ path }) => path)
