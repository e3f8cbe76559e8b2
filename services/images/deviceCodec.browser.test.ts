import { remote, serveAdapters } from "@/e2e/support/adapterPage"
import { openApp, type App } from "@/e2e/support/openApp"
import type { PreviewServer } from "@/scripts/preview/previewServer"
import type { DecodedImage, ImageCodec } from "./imageCodec"
import { testImageCodec } from "./imageCodec.contract"

declare const adapters: typeof import("./deviceCodec")

let server: PreviewServer
let app: App

const codec: ImageCodec = {
  async decode(...args) {
    const handle = await app.page.evaluateHandle((a) => adapters.deviceCodec.decode(...a), args)
    const size = await handle.evaluate((it) => it && { width: it.width, height: it.height })
    const { toJpeg, release } = remote<DecodedImage>(handle)
    return size && { ...size, toJpeg, release }
  },
}

const uriOf = (bytes: Uint8Array) =>
  app.page.evaluate((content) => URL.createObjectURL(new Blob([content])), Uint8Array.from(bytes))

beforeAll(async () => {
  server = await serveAdapters(["services/images/deviceCodec"])
  app = await openApp({ origin: server.origin })
})

afterAll(async () => {
  // Lets the last `release`, which nobody awaits, arrive.
  await app.page.evaluate("0")
  await Promise.all([app.close(), server.close()])
})

testImageCodec(() => ({ codec, uriOf }))
