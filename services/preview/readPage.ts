import { TextDecoder as Decoder } from "@exodus/bytes/encoding.js"
import { ResultType, Sniffer } from "encoding-sniffer/sniffer"

import { MAX_PAGE_BYTES } from "../../config/limits.ts"
import type { Download } from "./download.ts"
import { createPageScanner } from "./pageScanner.ts"
import type { PageFacts, PageScanner } from "./pageScanner.ts"

const SNIFF_BYTES = 8192
const BOM_BYTES = 3
/** A chunk may be the whole page. Small steps keep the work past the stop small. */
const SNIFF_STEP = 1024
const STEP = 16 * 1024
/** What Shift_JIS, EUC-JP and ISO-2022-JP leave behind when they are read as UTF-8. */
const MISREAD = /\ufffd|\$B/

interface Pass {
  encoding: string
  scanner: PageScanner
  write(bytes: Uint8Array): void
}

/**
 * Reads as little of a page as gives its preview. Like a browser, it starts at once, and starts
 * over if the page goes on to declare another encoding.
 */
export async function readPage(download: Download): Promise<PageFacts> {
  const contentType = download.headers.get("content-type") ?? ""
  const sniffer = new Sniffer({
    // Its own count drifts with every chunk, so the loop below keeps to SNIFF_BYTES.
    maxBytes: Infinity,
    defaultEncoding: "utf-8",
    transportLayerEncodingLabel: /charset\s*=\s*["']?([\w.:-]+)/i.exec(contentType)?.[1],
  })
  let pass = startPass(sniffer.encoding, download.url)
  const sniffed: Uint8Array[] = []
  let isSniffing = true
  let size = 0

  for (let chunk = await download.read(); chunk; chunk = await download.read()) {
    while (chunk.length > 0) {
      const step = isSniffing
        ? Math.min(SNIFF_STEP, SNIFF_BYTES - size)
        : Math.min(STEP, MAX_PAGE_BYTES - size)
      const bytes = chunk.subarray(0, step)
      chunk = chunk.subarray(step)
      size += bytes.length
      if (isSniffing) {
        sniffer.write(bytes)
        if (sniffer.encoding !== pass.encoding) {
          pass = startPass(sniffer.encoding, download.url)
          sniffed.forEach(pass.write)
        }
        sniffed.push(bytes)
        const isDeclared = size >= BOM_BYTES && sniffer.resultType <= ResultType.META_TAG
        isSniffing = size < SNIFF_BYTES && !isDeclared
      }
      pass.write(bytes)

      const { facts, isDone } = pass.scanner
      const awaitsCharset = (): boolean =>
        isSniffing && MISREAD.test(Object.values(facts.fields).join())
      if (size === MAX_PAGE_BYTES || (isDone() && !awaitsCharset())) return facts
    }
  }
  pass.scanner.end()
  return pass.scanner.facts
}

function startPass(encoding: string, pageUrl: string): Pass {
  // The standard reads a few unsafe encodings as "replacement", for which there is no decoder.
  const decoder = new Decoder(encoding === "replacement" ? "utf-8" : encoding)
  const scanner = createPageScanner(pageUrl)
  const write = (bytes: Uint8Array): void => scanner.write(decoder.decode(bytes, { stream: true }))
  return { encoding, scanner, write }
}
