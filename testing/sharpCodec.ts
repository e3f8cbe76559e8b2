import { readFile } from "node:fs/promises"
import { fileURLToPath } from "node:url"
import sharp from "sharp"
import { fitWithin, type Size } from "@/domain/imagePlan"
import { JPEG_QUALITY, type ImageCodec } from "@/services/images/imageCodec"

/** Upright RGBA. */
export interface Pixels extends Size {
  data: Uint8Array
}

export function sharpOf({ data, width, height }: Pixels): ReturnType<typeof sharp> {
  return sharp(data, { raw: { width, height, channels: 4 } })
}

export async function decodePixels(uri: string, bounds: Size): Promise<Pixels> {
  // From bytes, since libvips caches by file name.
  const source = sharp(await readFile(fileURLToPath(uri)), { failOn: "error" })
  const { format, autoOrient } = await source.metadata()
  if (format === "svg") throw new Error("Phones do not decode SVG")
  const size = fitWithin(autoOrient, bounds)
  const upright = source.autoOrient().resize({ ...size, fit: "fill" })
  return { ...size, data: await upright.toColourspace("srgb").ensureAlpha().raw().toBuffer() }
}

export const sharpCodec: ImageCodec = {
  async decode(uri, bounds) {
    const pixels = await decodePixels(uri, bounds).catch(() => null)
    if (!pixels) return null
    return {
      width: pixels.width,
      height: pixels.height,
      toJpeg: ({ top, height, scaledTo }) =>
        sharpOf(pixels)
          .extract({ left: 0, top, width: pixels.width, height })
          .resize({ ...scaledTo, fit: "fill" })
          .flatten({ background: "white" })
          .jpeg({ quality: JPEG_QUALITY * 100 })
          .toBuffer(),
      release: () => undefined,
    }
  },
}
