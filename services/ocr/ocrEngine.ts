/** Reads Japanese and English on the device. */
export interface OcrEngine {
  /** Takes what `FileStore.uri` gives. Empty for a picture without text; rejects on failure. */
  read(imageUri: string): Promise<string>
}
