import type { Locator } from "playwright-core"
import { bandsOf, drawPhoto, type Colour, type PhotoOptions } from "@/testing/photos"
import { control, type User } from "./user"

export function asFile(buffer: Buffer, name = "photo.jpg", mimeType = "image/jpeg") {
  return { name, mimeType, buffer }
}

export async function photo(bands: Colour[], options?: PhotoOptions) {
  return asFile(await drawPhoto({ width: 640, height: 480, bands, ...options }))
}

export function picture(user: User, position: number, count: number): Locator {
  return control(user, user.t("item.picture", { position, count }))
}

/** The file behind the image inside `holder`. */
export async function imageBytes(holder: Locator): Promise<Buffer> {
  const bytes = await holder.locator("img").evaluate(async (image: HTMLImageElement) => {
    await image.decode()
    return [...(await (await fetch(image.src)).bytes())]
  })
  return Buffer.from(bytes)
}

/** What the screen shows of the image inside `holder`, from the top down. */
export async function expectColours(holder: Locator, colours: Colour[]): Promise<void> {
  await expect
    .poll(async () => bandsOf(await holder.locator("img").screenshot(), colours.length))
    .toEqual(colours)
}
