import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useInboxStore } from "@/stores/inboxStore"
import { Progress } from "../Progress"

export function PhotoProgress(): ReactElement | null {
  const { t } = useTranslation()
  const progress = useInboxStore((state) => state.progress)
  if (!progress) return null
  const fraction = progress.photosDone / progress.photosInAll
  return <Progress label={t("inbox.progress", { ...progress })} fraction={fraction} />
}
