export type Interruption = "timeout" | "aborted"

/**
 * Runs `work` until it ends, the time is up or the caller aborts, even if it ignores its signal.
 * That signal fires in every case, which frees a connection that was left half read.
 */
export async function withDeadline<Result>(
  ms: number,
  callerSignal: AbortSignal | undefined,
  work: (signal: AbortSignal) => Promise<Result>,
): Promise<Result | Interruption> {
  if (callerSignal?.aborted) return "aborted"
  let interrupt: (cause: Interruption) => void
  const interrupted = new Promise<Interruption>((resolve) => (interrupt = resolve))
  const onAbort = (): void => interrupt("aborted")
  const timer = setTimeout(() => interrupt("timeout"), ms)
  callerSignal?.addEventListener("abort", onAbort)
  const controller = new AbortController()
  try {
    return await Promise.race([interrupted, work(controller.signal)])
  } finally {
    clearTimeout(timer)
    callerSignal?.removeEventListener("abort", onAbort)
    controller.abort()
  }
}
