import { create } from "zustand"
import type { IntakeProgress } from "@/services/inbox/intake"
import type { InboxReport } from "@/services/startApp"

interface InboxState extends InboxReport {
  progress: IntakeProgress | null
}

export const useInboxStore = create<InboxState>(() => ({
  progress: null,
  photosLeftOut: 0,
  stalled: 0,
  setAside: 0,
}))

export function showIntakeProgress(progress: IntakeProgress): void {
  useInboxStore.setState({ progress })
}

/** Photos that were left out stay reported until the user dismisses the notice. */
export function showInboxReport(report: InboxReport): void {
  useInboxStore.setState(({ photosLeftOut }) => ({
    ...report,
    progress: null,
    photosLeftOut: photosLeftOut + report.photosLeftOut,
  }))
}

export function dismissPhotosLeftOut(): void {
  useInboxStore.setState({ photosLeftOut: 0 })
}
