import { fitWithin, type Cut, type Size } from "@/domain/imagePlan"
import { JPEG_QUALITY, type ImageCodec } from "./imageCodec"

// expo-image-manipulator's web build scales pixel by pixel on the main thread.

async function decodeWithin(uri: string, bounds: Size): Promise<ImageBitmap> {
  const full = await createImageBitmap(await (await fetch(uri)).blob())
  const { width: resizeWidth, height: resizeHeight } = fitWithin(full, bounds)
  try {
    return await createImageBitmap(full, { resizeWidth, resizeHeight, resizeQuality: "high" })
  } finally {
    full.close()
  }
}

async function toJpeg(bitmap: ImageBitmap, { top, height, scaledTo }: Cut): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(scaledTo.width, scaledTo.height)
  const context = canvas.getContext("2d")
  if (!context) throw new Error("The browser has no canvas to spare")
  context.fillStyle = "white"
  context.fillRect(0, 0, canvas.width, canvas.height)
  context.imageSmoothingQuality = "high"
  context.drawImage(bitmap, 0, top, bitmap.width, height, 0, 0, canvas.width, canvas.height)
  const jpeg = await canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY })
  return new Uint8Array(await jpeg.arrayBuffer())
}

export const deviceCodec: ImageCodec = {
  async decode(uri, bounds) {
    const bitmap = await decodeWithin(uri, bounds).catch(() => null)
    if (!bitmap) return null
    return {
      width: bitmap.width,
      height: bitmap.height,
      toJpeg: (cut) => toJpeg(bitmap, cut),
      release: () => bitmap.close(),
    }
  },
}
