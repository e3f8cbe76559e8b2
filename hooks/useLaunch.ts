import { useEffect, useState } from "react"
import { i18n } from "@/i18n"
import { NewerDatabaseError } from "@/services/db/database"
import { DatabaseInUseError } from "@/services/db/databaseInUse"
import { device } from "@/services/device"
import { startApp, type AppObserver, type RunningApp } from "@/services/startApp"
import { showInboxReport, showIntakeProgress } from "@/stores/inboxStore"
import { setReviewBlocked } from "@/stores/reviewHintStore"
import { showToast } from "@/stores/toastStore"

export type LaunchTrouble = "cannotOpen" | "newer" | "inUse"

export type Launch =
  | { status: "starting" }
  | { status: "running"; app: RunningApp }
  | { status: "failed"; trouble: LaunchTrouble; retry(): void }

const observer: AppObserver = {
  reviewWording: () => ({ body: i18n.t("review.body"), channelName: i18n.t("review.title") }),
  onAddressShare: (outcome) => showToast(i18n.t(`share.${outcome}`)),
  onIntakeProgress: showIntakeProgress,
  onIntakeEnd: showInboxReport,
  onReviewBlocked: () => setReviewBlocked(true),
}

// Android can mount the screens anew in a process that lives on, and one queue must own the database.
let starting: Promise<RunningApp> | null = null

function troubleOf(error: unknown): LaunchTrouble {
  if (error instanceof NewerDatabaseError) return "newer"
  return error instanceof DatabaseInUseError ? "inUse" : "cannotOpen"
}

export function useLaunch(): Launch {
  const [launch, setLaunch] = useState<Launch>({ status: "starting" })
  const isStarting = launch.status === "starting"

  useEffect(() => {
    if (!isStarting) return
    const isRemount = starting !== null
    starting ??= startApp(device, observer)
    starting.then(
      (app) => {
        if (isRemount) app.enterForeground()
        setLaunch({ status: "running", app })
      },
      (error: unknown) => {
        starting = null
        const retry = (): void => setLaunch({ status: "starting" })
        setLaunch({ status: "failed", trouble: troubleOf(error), retry })
      },
    )
  }, [isStarting])

  return launch
}
