import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import type { Instant } from "@/domain/item"
import { useArchive } from "@/hooks/useArchive"
import { shownDate } from "@/i18n/wording"
import { useInboxStore } from "@/stores/inboxStore"
import { Notice } from "../Notice"
import { Progress } from "../Progress"
import { Row, RowGroup } from "../Row"
import { Section } from "../Section"

export function ArchiveSection({ lastExportAt }: { lastExportAt: Instant | null }): ReactElement {
  const { t } = useTranslation()
  const { isBusy, progress, result, startExport, startImport } = useArchive()
  const hasStuckShares = useInboxStore(({ stalled, setAside }) => stalled + setAside > 0)
  const lastExport =
    lastExportAt === null
      ? t("archive.neverExported")
      : t("archive.lastExport", { date: shownDate(t, lastExportAt) })

  return (
    <Section title={t("settings.data")}>
      {progress && <Progress {...progress} />}
      {result && <Notice announces {...result} />}
      {hasStuckShares && <Notice isError message={t("archive.stuckShares")} />}
      <RowGroup>
        <Row
          icon="share-outline"
          title={t("archive.export")}
          hint={lastExport}
          disabled={isBusy}
          onPress={startExport}
        />
        <Row
          icon="download-outline"
          title={t("archive.import")}
          hint={t("archive.importHint")}
          disabled={isBusy}
          onPress={startImport}
        />
      </RowGroup>
      <Notice icon="warning-outline" message={t("settings.warning")} />
    </Section>
  )
}
