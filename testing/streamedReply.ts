export interface StreamedReply {
  response: Response
  /** How much of the body the reader has asked for. */
  bytesRead(): number
}

/** A response whose body comes only when asked for, in chunks of the given sizes in turn. */
export function streamedReply(
  body: Uint8Array,
  chunkSizes: number[],
  init?: ResponseInit,
): StreamedReply {
  let sent = 0
  let chunks = 0
  const stream = new ReadableStream<Uint8Array>(
    {
      pull(controller) {
        if (sent === body.length) return controller.close()
        const chunk = body.subarray(sent, sent + (chunkSizes[chunks++ % chunkSizes.length] ?? 1))
        sent += chunk.length
        controller.enqueue(chunk)
      },
    },
    { highWaterMark: 0 },
  )
  return { response: new Response(stream, init), bytesRead: () => sent }
}
