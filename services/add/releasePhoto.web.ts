export async function releasePhoto(uri: string): Promise<void> {
  URL.revokeObjectURL(uri)
}
