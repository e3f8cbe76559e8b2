import { createReadStream } from "node:fs"
import { stat } from "node:fs/promises"
import type { ServerResponse } from "node:http"
import { extname, join, posix } from "node:path"
import { pipeline } from "node:stream/promises"
import { OCR_ASSETS } from "../ocrAssets"

const TYPES: Record<string, string> = {
  ".css": "text/css; charset=utf-8",
  ".html": "text/html; charset=utf-8",
  ".ico": "image/x-icon",
  ".js": "text/javascript; charset=utf-8",
  ".json": "application/json",
  ".png": "image/png",
  ".ttf": "font/ttf",
  ".wasm": "application/wasm",
}

// Metro puts a hash of the content into these names.
const NEVER_CHANGES = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/

function fileFor(folder: string, pathname: string): string {
  // Normalized from the root, the path cannot climb out of the folder.
  const path = posix.normalize(decodeURIComponent(pathname).replaceAll("\\", "/"))
  // /share and the app's other routes are all the one page.
  return OCR_ASSETS[path] ?? join(folder, extname(path) === "" ? "index.html" : path)
}

export async function serveFile(
  folder: string,
  pathname: string,
  response: ServerResponse,
): Promise<void> {
  const file = fileFor(folder, pathname)
  const found = await stat(file).catch(() => null)
  if (!found?.isFile()) return void response.writeHead(404).end()
  response.writeHead(200, {
    "content-type": TYPES[extname(file)] ?? "application/octet-stream",
    "content-length": found.size,
    "cache-control": NEVER_CHANGES.test(file) ? "max-age=31536000, immutable" : "no-store",
  })
  await pipeline(createReadStream(file), response)
}
