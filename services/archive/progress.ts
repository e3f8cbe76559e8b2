import { inBatches } from "../db/statements"
import type { ArchiveProgress, OnStep } from "./archiver"

/** Gives the reporter for a step that takes the job from `start` to `end` percent. */
export type Steps = (start: number, end: number) => OnStep

/** Reports whole percents and never goes back, whatever the zip libraries send. */
export function trackProgress(onProgress: (progress: ArchiveProgress) => void): Steps {
  let reported = -1
  return (start, end) => (fraction) => {
    const percent = Math.floor(start + (end - start) * fraction)
    if (percent > reported) {
      reported = percent
      onProgress({ fraction: percent / 100 })
    }
  }
}

// Enough to hide the wait for each file, and few enough for a phone's limit on open ones.
const AT_A_TIME = 16

/** Fails only once nothing is under way, so that cleaning up cannot race with a late write. */
export async function mapInSteps<Value, Result>(
  values: readonly Value[],
  onStep: OnStep,
  work: (value: Value) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = []
  for (const batch of inBatches(values, AT_A_TIME)) {
    for (const result of await Promise.allSettled(batch.map(work))) {
      if (result.status === "rejected") throw result.reason
      results.push(result.value)
    }
    onStep(results.length / values.length)
  }
  return results
}
