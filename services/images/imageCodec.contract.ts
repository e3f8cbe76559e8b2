import sharp from "sharp"
import { STORED_BOUNDS, wholeImage, type Cut } from "@/domain/imagePlan"
import { bandsOf, drawPhoto, type PhotoOptions } from "@/testing/photos"
import type { ImageCodec } from "./imageCodec"

export interface CodecUnderTest {
  codec: ImageCodec
  uriOf(bytes: Uint8Array): Promise<string>
}

export function testImageCodec(get: () => CodecUnderTest): void {
  async function decode(bytes: Uint8Array, bounds = STORED_BOUNDS) {
    const { codec, uriOf } = get()
    return codec.decode(await uriOf(bytes), bounds)
  }

  async function toJpegs(photo: PhotoOptions, cuts?: Cut[]) {
    const image = (await decode(await drawPhoto(photo)))!
    const jpegs: Uint8Array[] = []
    for (const cut of cuts ?? [wholeImage(image)]) jpegs.push(await image.toJpeg(cut))
    image.release()
    return jpegs
  }

  test.each(["jpeg", "png", "webp", "gif"] as const)("%s becomes a JPEG", async (format) => {
    const [jpeg] = await toJpegs({ format, width: 60, height: 40 })
    expect(await sharp(jpeg).metadata()).toMatchObject({ format: "jpeg", width: 60, height: 40 })
    expect(await bandsOf(jpeg, 2)).toEqual(["red", "blue"])
  })

  test.each([
    [400, 200, 100, 50],
    [200, 900, 40, 180],
    [30, 20, 30, 20],
    [1000, 1, 100, 1],
  ])("%i by %i decodes within 100 by 180 as %i by %i", async (width, height, ...fitted) => {
    const image = (await decode(await drawPhoto({ width, height }), { width: 100, height: 180 }))!
    expect([image.width, image.height]).toEqual(fitted)
    image.release()
  })

  test("a camera's photo comes out upright and without its position", async () => {
    const photo = { width: 1800, height: 2400, fromCamera: true }
    const source = await sharp(await drawPhoto(photo)).metadata()
    expect(source).toMatchObject({ width: 2400, orientation: 6, exif: expect.anything() })

    const [jpeg] = await toJpegs(photo)
    const { width, height, exif, xmp } = await sharp(jpeg).metadata()
    expect({ width, height, exif, xmp }).toEqual({ width: 1536, height: 2048 })
    expect(await bandsOf(jpeg, 2)).toEqual(["red", "blue"])
  })

  test("transparency comes out white", async () => {
    const [jpeg] = await toJpegs({ format: "png", bands: ["clear", "black", "clear"] })
    expect(await bandsOf(jpeg, 3)).toEqual(["white", "black", "white"])
  })

  test("one image gives several cuts, each at its own size", async () => {
    const [bottom, top] = await toJpegs(
      { width: 100, height: 400, bands: ["red", "green", "blue", "yellow"] },
      [
        { top: 200, height: 200, scaledTo: { width: 25, height: 50 } },
        { top: 0, height: 200, scaledTo: { width: 100, height: 200 } },
      ],
    )
    expect(await sharp(bottom).metadata()).toMatchObject({ width: 25, height: 50 })
    expect(await bandsOf(bottom, 2)).toEqual(["blue", "yellow"])
    expect(await bandsOf(top, 2)).toEqual(["red", "green"])
  })

  test.each([
    ["an empty file", ""],
    ["a web page", "<!doctype html><title>Sign in</title>"],
    ["a drawing in SVG", '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
    ["a bare JPEG signature", "\xff\xd8\xff\xe0"],
  ])("%s is no image", async (_name, content) => {
    expect(await decode(Buffer.from(content, "latin1"))).toBeNull()
  })
}
