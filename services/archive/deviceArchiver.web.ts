import { getDocumentAsync } from "expo-document-picker"
import type { Archiver } from "./archiver"
import { fflateZipper } from "./fflateZipper"

// A browser does not say when a download has let go of its address.
const DOWNLOAD_START_MS = 60_000

export const deviceArchiver: Archiver = {
  ...fflateZipper,

  async freeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate()
    return quota - usage
  },

  async handOver(files, zipPath) {
    const bytes = (await files.readBytes(zipPath)) as Uint8Array<ArrayBuffer>
    const link = document.createElement("a")
    link.href = URL.createObjectURL(new Blob([bytes], { type: "application/zip" }))
    link.download = zipPath.slice(zipPath.lastIndexOf("/") + 1)
    link.click()
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS)
    return "released"
  },

  async pick() {
    const [file] = (await getDocumentAsync({ base64: false })).assets ?? []
    if (!file) return null
    return { uri: file.uri, size: file.size ?? 0, release: () => URL.revokeObjectURL(file.uri) }
  },
}
