import { readFile } from "node:fs/promises"
import { fileURLToPath } from "node:url"
import type { ImageCodec } from "@/services/images/imageCodec"

/**
 * For runs of thousands of photos, where only their fate matters. A "photo" is a file that holds a
 * label such as "photo 7.1", and its pictures are copies, so each can be traced to its source.
 */
export const labelCodec: ImageCodec = {
  async decode(uri) {
    const label = await readFile(fileURLToPath(uri)).catch(() => null)
    if (!label?.toString().startsWith("photo")) return null
    return { width: 4, height: 3, toJpeg: async () => label, release: () => undefined }
  },
}
