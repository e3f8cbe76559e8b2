// The native side of expo/fetch, answering from a table. Import this before the app.

interface Reply {
  type: string
  body: Uint8Array
}

export const web = {
  replies: new Map<string, Reply>(),
  requested: [] as string[],
}

export function resetWeb(): void {
  web.replies.clear()
  web.requested = []
}

/** Any other address behaves as it does offline. */
export function serve(url: string, body: string | Uint8Array, type = "text/html"): void {
  web.replies.set(url, { type, body: Uint8Array.from(Buffer.from(body)) })
}

const replyTo = new WeakMap<object, Reply & { url: string }>()
const { NativeRequest, NativeResponse } = globalThis.expo.modules.ExpoFetchModule

// Changed in place, since the preset may have handed these classes to expo/fetch already.
Object.defineProperties(NativeResponse.prototype, {
  status: { get: () => 200 },
  url: {
    get() {
      return replyTo.get(this)?.url
    },
  },
  _rawHeaders: {
    get() {
      return [["content-type", replyTo.get(this)?.type]]
    },
  },
  startStreaming: {
    async value() {
      return replyTo.get(this)?.body
    },
  },
})

globalThis.expo.modules.ExpoFetchModule.NativeRequest = class extends NativeRequest {
  response: object

  constructor(response: object) {
    super()
    this.response = response
  }

  async start(url: string) {
    web.requested.push(url)
    const reply = web.replies.get(url)
    if (!reply) throw new Error("The Internet connection appears to be offline.")
    replyTo.set(this.response, { ...reply, url })
  }
}
