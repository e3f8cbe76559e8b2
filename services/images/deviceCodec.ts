import { File } from "expo-file-system"
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from "expo-image-manipulator"
import type { Cut } from "@/domain/imagePlan"
import { paintWhiteBehind } from "@/modules/image-backdrop"
import { JPEG_QUALITY, type ImageCodec } from "./imageCodec"

async function render(context: ImageManipulatorContext): Promise<ImageRef> {
  try {
    return await context.renderAsync()
  } finally {
    context.release()
  }
}

/** The package can only encode into a file of its own, in the cache. */
async function encode(image: ImageRef): Promise<Uint8Array> {
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
  const file = new File(saved.uri)
  const bytes = await file.bytes().finally(() => file.delete())
  // On a full disk Android leaves the file without its end marker, and reports nothing.
  if (bytes.at(-2) !== 0xff || bytes.at(-1) !== 0xd9) throw new Error("The JPEG is incomplete")
  return bytes
}

async function toJpeg(source: ImageRef, { top, height, scaledTo }: Cut): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(source)
  context.crop({ originX: 0, originY: top, width: source.width, height })
  context.resize(scaledTo)
  const image = await render(context)
  try {
    await paintWhiteBehind(image)
    return await encode(image)
  } finally {
    image.release()
  }
}

/** Both phones scale while decoding, off the JavaScript thread, and both read HEIC. */
export const deviceCodec: ImageCodec = {
  async decode(uri, { width: maxWidth, height: maxHeight }) {
    const context = ImageManipulator.manipulate(uri, { maxWidth, maxHeight })
    const image = await render(context).catch(() => null)
    if (!image) return null
    return {
      width: image.width,
      height: image.height,
      toJpeg: (cut) => toJpeg(image, cut),
      release: () => image.release(),
    }
  },
}
