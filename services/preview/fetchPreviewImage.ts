import { MAX_PREVIEW_IMAGE_BYTES } from "../../config/limits.ts"
import { isWebLink } from "../../domain/webLink.ts"
import { withDeadline } from "./deadline.ts"
import { hasBody, startDownload } from "./download.ts"
import type { Download } from "./download.ts"
import type { PageFetch } from "./pageFetchPort.ts"

// Longer than a page's, since a picture is useless until all of it has come.
export const IMAGE_TIMEOUT_MS = 20_000
// AVIF is left out: older phones cannot decode it.
const ACCEPT = "image/jpeg,image/png,image/webp,*/*;q=0.5"

/** The bytes of a preview's picture, or null on any failure. Decoding them is the caller's test. */
export async function fetchPreviewImage(
  url: string,
  fetch: PageFetch,
  signal?: AbortSignal,
): Promise<Uint8Array | null> {
  if (!isWebLink(url)) return null
  const outcome = await withDeadline(IMAGE_TIMEOUT_MS, signal, async (stop) =>
    readImage(await startDownload(url, ACCEPT, fetch, stop)),
  ).catch(() => null)
  return typeof outcome === "string" ? null : outcome
}

async function readImage(download: Download): Promise<Uint8Array | null> {
  const isPage = /html/i.test(download.headers.get("content-type") ?? "")
  const announced = Number(download.headers.get("content-length"))
  if (!hasBody(download) || isPage || announced > MAX_PREVIEW_IMAGE_BYTES) return null

  const chunks: Uint8Array[] = []
  let size = 0
  for (let chunk = await download.read(); chunk; chunk = await download.read()) {
    size += chunk.length
    if (size > MAX_PREVIEW_IMAGE_BYTES) return null
    chunks.push(chunk)
  }
  const bytes = new Uint8Array(size)
  let offset = 0
  for (const chunk of chunks) {
    bytes.set(chunk, offset)
    offset += chunk.length
  }
  return size > 0 ? bytes : null
}
