import { randomUUID } from "node:crypto"
import { mkdirSync } from "node:fs"
import { join } from "node:path"
import { pathToFileURL } from "node:url"
import { decodePixels, sharpOf, type Pixels } from "../sharpCodec"
import { writeAsPhone } from "./fileSystem"
import { isAndroid, phone, phoneFolders } from "./phoneState"

// expo-image-manipulator's native side, over sharp.

type Edit = (image: ReturnType<typeof sharpOf>) => ReturnType<typeof sharpOf>

async function edited(pixels: Pixels, edit: Edit): Promise<Pixels> {
  const { data, info } = await edit(sharpOf(pixels)).raw().toBuffer({ resolveWithObject: true })
  return { data, width: info.width, height: info.height }
}

class SharedObject<Value> {
  held: Value

  constructor(value: Value) {
    this.held = value
    phone.heldImages.add(this)
  }

  get value() {
    if (!phone.heldImages.has(this)) throw new Error("The shared object was already released")
    return this.held
  }

  release() {
    phone.heldImages.delete(this)
  }
}

class Image extends SharedObject<Pixels> {
  get width() {
    return this.value.width
  }

  get height() {
    return this.value.height
  }

  async saveAsync({ format = "jpeg", compress = 1 } = {}) {
    const bytes = await sharpOf(this.value)
      .flatten({ background: isAndroid ? "black" : "white" })
      .toFormat(format as "jpeg", { quality: Math.floor(compress * 100) })
      .toBuffer()
    const folder = join(phoneFolders.cache, "ImageManipulator")
    mkdirSync(folder, { recursive: true })
    const path = join(folder, `${randomUUID()}.jpg`)
    writeAsPhone(path, bytes)
    return { uri: pathToFileURL(path).href, width: this.width, height: this.height }
  }
}

// sharp refuses what Android does: fractions, empty sizes, and a crop that leaves the image.
class Context extends SharedObject<Promise<Pixels>> {
  queue(edit: Edit) {
    this.held = this.value.then((pixels) => edited(pixels, edit))
    return this
  }

  crop({ originX: left, originY: top, width, height }: Record<string, number>) {
    return this.queue((image) => image.extract({ left, top, width, height }))
  }

  resize({ width, height }: Record<string, number>) {
    return this.queue((image) => image.resize({ width, height, fit: "fill" }))
  }

  async renderAsync() {
    return new Image(await this.value)
  }
}

export const ExpoImageManipulator = {
  Context,
  Image,
  manipulate(source: string | Image, { maxWidth = Infinity, maxHeight = Infinity } = {}) {
    if (source instanceof Image) return new Context(Promise.resolve(source.value))
    return new Context(decodePixels(source, { width: maxWidth, height: maxHeight }))
  },
}

export const ImageBackdrop = {
  async paintWhiteBehind(image: Image) {
    if (!isAndroid) throw new Error("Only Android has this module")
    const flat = await edited(image.value, (it) =>
      it.flatten({ background: "white" }).ensureAlpha(),
    )
    image.held = flat
  },
}
