import { PREVIEW_TIMEOUT_MS } from "../../config/limits.ts"
import { parseWebLink, percentDecoded } from "../../domain/webLink.ts"
import { withDeadline } from "./deadline.ts"
import { hasBody, startDownload } from "./download.ts"
import type { Download } from "./download.ts"
import { isDetour } from "./gateWords.ts"
import { isWall } from "./isWall.ts"
import { isGarbled, MAX_TITLE_LENGTH, tidyText } from "./metadataText.ts"
import type { PageFetch } from "./pageFetchPort.ts"
import { readPage } from "./readPage.ts"

export type Preview =
  | { state: "ok"; title: string | null; siteName: string | null; imageUrl: string | null }
  /** The site gave no preview: a bad status, a wall, or no answer in time. */
  | { state: "failed" }
  /** Worth trying again: there was no connection, or the caller aborted. */
  | { state: "pending" }

const ACCEPT = "text/html,application/xhtml+xml,*/*;q=0.8"
const MARKUP_TYPE = /^\s*(?:$|text\/|application\/(?:xhtml\+)?xml)/i
/** How Node, OkHttp and iOS word a redirect that leads nowhere, which no retry will mend. */
const DEAD_END = /redirect count|too many (?:http )?(?:redirects|follow-up)|scheme must be/i

/** Reads a link's title, site name and picture address from its site. Never rejects. */
export async function fetchPreview(
  url: string,
  fetch: PageFetch,
  signal?: AbortSignal,
): Promise<Preview> {
  const asked = parseWebLink(url)
  if (!asked) return { state: "failed" }
  try {
    const outcome = await withDeadline(PREVIEW_TIMEOUT_MS, signal, async (stop) =>
      previewOf(await startDownload(url, ACCEPT, fetch, stop), asked),
    )
    if (outcome === "timeout") return { state: "failed" }
    return outcome === "aborted" ? { state: "pending" } : outcome
  } catch (error) {
    const isDeadEnd = error instanceof Error && DEAD_END.test(`${error.message} ${error.cause}`)
    return { state: isDeadEnd ? "failed" : "pending" }
  }
}

async function previewOf(download: Download, asked: URL): Promise<Preview> {
  const reached = parseWebLink(download.url)
  if (!reached || !hasBody(download) || isDetour(reached)) return { state: "failed" }
  const type = download.headers.get("content-type") ?? ""
  if (/^\s*image\//i.test(type)) {
    return { state: "ok", title: null, siteName: null, imageUrl: reached.href }
  }
  if (!MARKUP_TYPE.test(type)) {
    return { state: "ok", title: fileNameOf(download, reached), siteName: null, imageUrl: null }
  }

  const page = await readPage(download)
  if (isWall(page, asked, reached)) return { state: "failed" }
  const { ogTitle, twitterTitle, documentTitle, siteName, ogImage, twitterImage } = page.fields
  return {
    state: "ok",
    title: firstLegible(ogTitle, twitterTitle, documentTitle),
    siteName: firstLegible(siteName),
    imageUrl: ogImage ?? twitterImage ?? null,
  }
}

function firstLegible(...texts: (string | undefined)[]): string | null {
  return texts.find((text) => text && !isGarbled(text)) ?? null
}

/** A PDF or another file goes by its name, and none of it is read. */
function fileNameOf({ headers }: Download, { pathname }: URL): string | null {
  const disposition = headers.get("content-disposition") ?? ""
  const name =
    /filename\*=utf-8'[^']*'([^;]+)/i.exec(disposition)?.[1] ??
    // Raw bytes in a header have no known encoding, so only an ASCII name is taken.
    /filename="?([ !#-:<-~]+)(?:[";]|$)/i.exec(disposition)?.[1] ??
    pathname.slice(pathname.lastIndexOf("/") + 1)
  return name.includes(".") ? tidyText(percentDecoded(name), MAX_TITLE_LENGTH) : null
}
