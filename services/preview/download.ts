import { parseWebLink } from "../../domain/webLink.ts"
import type { PageFetch } from "./pageFetchPort.ts"

export interface Download {
  /** Where the redirects ended. */
  url: string
  status: number
  headers: Headers
  /** The next piece of the body, or null at its end. */
  read(): Promise<Uint8Array | null>
}

/** Asks for a web link without cookies or credentials. The body is dropped when `signal` fires. */
export async function startDownload(
  url: string,
  accept: string,
  fetch: PageFetch,
  signal: AbortSignal,
): Promise<Download> {
  const asked = withoutCredentials(url)
  const response = await fetch(asked, { headers: { Accept: accept }, credentials: "omit", signal })
  const reader = response.body?.getReader()
  // Cancelling a body that has already broken rejects, and there is nothing left to free.
  const drop = (): void => void reader?.cancel().catch(() => {})
  if (signal.aborted) drop()
  else signal.addEventListener("abort", drop)
  return {
    url: response.url || asked,
    status: response.status,
    headers: response.headers,
    read: async () => (await reader?.read())?.value ?? null,
  }
}

/** 202 and 204 carry no content of their own; bot filters answer with them. */
export function hasBody({ status }: Download): boolean {
  return status === 200 || status === 203 || status === 206
}

function withoutCredentials(url: string): string {
  const link = parseWebLink(url)
  if (!link || (link.username === "" && link.password === "")) return url
  link.username = link.password = ""
  return link.href
}
