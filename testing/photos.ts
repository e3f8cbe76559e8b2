import { writeFile } from "node:fs/promises"
import { randomUUID } from "node:crypto"
import { join } from "node:path"
import { pathToFileURL } from "node:url"
import sharp from "sharp"

const COLOURS = {
  red: [220, 30, 30],
  green: [30, 180, 60],
  blue: [30, 60, 220],
  yellow: [240, 220, 40],
  white: [255, 255, 255],
  black: [0, 0, 0],
} as const

export type Colour = keyof typeof COLOURS

export interface PhotoOptions {
  /** As seen, whatever the orientation. */
  width?: number
  height?: number
  /** Equal bands, from the top down. */
  bands?: readonly (Colour | "clear")[]
  format?: "jpeg" | "png" | "webp" | "gif"
  /** Stored on its side with an EXIF orientation and a GPS position, as a phone's camera does. */
  fromCamera?: boolean
}

const GPS = { GPSLatitudeRef: "N", GPSLatitude: "35/1 0/1 41/1", GPSLongitudeRef: "E" }

export async function drawPhoto({
  width = 64,
  height = 48,
  bands = ["red", "blue"],
  format = "jpeg",
  fromCamera = false,
}: PhotoOptions = {}): Promise<Buffer> {
  const column = bands.flatMap((band) =>
    band === "clear" ? [0, 0, 0, 0] : [...COLOURS[band], 255],
  )
  const seen = await sharp(Uint8Array.from(column), {
    raw: { width: 1, height: bands.length, channels: 4 },
  })
    .resize({ width, height, fit: "fill", kernel: "nearest" })
    .raw()
    .toBuffer()
  const image = sharp(seen, { raw: { width, height, channels: 4 } })
  if (fromCamera) image.rotate(270).withExif({ IFD3: GPS }).withMetadata({ orientation: 6 })
  return image.toFormat(format).toBuffer()
}

/** A scrolling capture from a phone, long enough to be cut into pages. */
export function drawTallScreenshot(height = 7000): Promise<Buffer> {
  return drawPhoto({ width: 1170, height, bands: ["red", "green", "blue"], format: "png" })
}

/** Writes the bytes into an existing folder, with no telling extension, and gives a file:// URI. */
export async function fileUriOf(bytes: Uint8Array | string, folder: string): Promise<string> {
  const path = join(folder, `${randomUUID()}.img`)
  await writeFile(path, bytes)
  return pathToFileURL(path).href
}

export async function photoUri(folder: string, options?: PhotoOptions): Promise<string> {
  return fileUriOf(await drawPhoto(options), folder)
}

/** The nearest named colour at each of `count` even steps down the middle of an image. */
export async function bandsOf(bytes: Uint8Array, count: number): Promise<Colour[]> {
  const { data, info } = await sharp(bytes).raw().toBuffer({ resolveWithObject: true })
  return Array.from({ length: count }, (_, band) => {
    const row = Math.floor(((band + 0.5) / count) * info.height)
    const at = (row * info.width + Math.floor(info.width / 2)) * info.channels
    const distance = (name: Colour): number =>
      Math.hypot(...COLOURS[name].map((value, channel) => value - (data[at + channel] ?? 0)))
    return (Object.keys(COLOURS) as Colour[]).reduce((a, b) => (distance(a) <= distance(b) ? a : b))
  })
}
