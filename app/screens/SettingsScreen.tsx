import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { TabHeading } from "@/components/Headers"
import { Row, RowGroup } from "@/components/Row"
import { Screen } from "@/components/Screen"
import { Section } from "@/components/Section"
import { ArchiveSection } from "@/components/settings/ArchiveSection"
import { ReviewSection } from "@/components/settings/ReviewSection"
import { SwitchRow } from "@/components/SwitchRow"
import { useSettings } from "@/hooks/queries/useLibraryFacts"
import { useRoutes } from "@/hooks/routes"
import { useRunningApp } from "@/hooks/useRunningApp"
import { attempt } from "@/stores/toastStore"

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation()
  const { previews } = useRunningApp()
  const routes = useRoutes()
  const settings = useSettings()
  if (!settings) return <Screen />

  return (
    <Screen>
      <TabHeading title={t("tabs.Settings")} />
      <RowGroup>
        <Row
          icon="sparkles-outline"
          title={t("pro.title")}
          hint={t(settings.proOwned ? "pro.ownedHint" : "pro.hint")}
          onPress={() => routes.navigate("Pro")}
        />
      </RowGroup>
      <Section title={t("settings.saving")}>
        <RowGroup>
          <SwitchRow
            icon="link-outline"
            title={t("settings.linkPreview")}
            hint={t("settings.linkPreviewHint")}
            isOn={settings.linkPreview}
            onChange={(isOn) => attempt(previews.setEnabled(isOn))}
          />
          <Row
            icon="pricetags-outline"
            title={t("tags.title")}
            hint={t("settings.tagsHint")}
            onPress={() => routes.navigate("Tags")}
          />
          <Row
            icon="trash-outline"
            title={t("trash.title")}
            hint={t("trash.hint")}
            onPress={() => routes.navigate("Trash")}
          />
        </RowGroup>
      </Section>
      <ReviewSection settings={settings} />
      <ArchiveSection lastExportAt={settings.lastExportAt} />
    </Screen>
  )
}
