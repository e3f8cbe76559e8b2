export async function discardPickedCopies(uris: string[]): Promise<void> {
  uris.forEach((uri) => URL.revokeObjectURL(uri))
}
