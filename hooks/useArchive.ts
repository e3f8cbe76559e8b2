import type { TFunction } from "i18next"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import type { ArchiveProgress } from "@/services/archive/archiver"
import { exportLibrary, type ExportOutcome } from "@/services/archive/exportLibrary"
import { importLibrary, type ImportOutcome } from "@/services/archive/importLibrary"
import { useRunningApp } from "./useRunningApp"
import { useSingleRun } from "./useSingleRun"

export interface ArchiveResult {
  message: string
  isError: boolean
}

export interface ArchiveJobs {
  isBusy: boolean
  progress: { label: string; fraction: number } | null
  result: ArchiveResult | null
  startExport(): void
  startImport(): void
}

type Outcome = ExportOutcome | ImportOutcome

function resultOf(t: TFunction, outcome: Outcome): ArchiveResult | null {
  if (outcome.status === "cancelled") return null
  if (outcome.status === "refused") {
    return { message: t(`archive.refused.${outcome.cause}`), isError: true }
  }
  const done =
    outcome.status === "exported"
      ? t("archive.exported", { count: outcome.items })
      : t("archive.imported", { ...outcome })
  const count = outcome.missingImages
  const message = count > 0 ? `${done} ${t("archive.missingImages", { count })}` : done
  return { message, isError: false }
}

export function useArchive(): ArchiveJobs {
  const { t } = useTranslation()
  const { library, device, takeIn } = useRunningApp()
  const { isBusy, run } = useSingleRun()
  const [progress, setProgress] = useState<ArchiveJobs["progress"]>(null)
  const [result, setResult] = useState<ArchiveResult | null>(null)

  function start(label: string, job: typeof exportLibrary | typeof importLibrary): void {
    const onProgress = ({ fraction }: ArchiveProgress): void => setProgress({ label, fraction })
    run(async () => {
      setResult(null)
      try {
        setResult(resultOf(t, await job(library, device.archiver, onProgress)))
      } catch {
        setResult({ message: t("archive.failed"), isError: true })
      }
      setProgress(null)
      // Links that came in with the job still need their previews.
      await takeIn()
    })
  }

  return {
    isBusy,
    progress,
    result,
    startExport: () => start(t("archive.exporting"), exportLibrary),
    startImport: () => start(t("archive.importing"), importLibrary),
  }
}
