import type { Cut, Size } from "@/domain/imagePlan"

/** From 0 to 1. High enough to keep the small print of a screenshot readable. */
export const JPEG_QUALITY = 0.85

/** Upright pixels in memory. */
export interface DecodedImage extends Size {
  /** Transparency comes out white, and none of the source's metadata is carried over. */
  toJpeg(cut: Cut): Promise<Uint8Array>
  release(): void
}

export interface ImageCodec {
  /** Scales down to fit `bounds`, never up. Null when the file is no image that can be read. */
  decode(uri: string, bounds: Size): Promise<DecodedImage | null>
}
