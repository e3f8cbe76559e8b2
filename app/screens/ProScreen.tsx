import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { BackHeader } from "@/components/Headers"
import { Notice } from "@/components/Notice"
import { PurchaseButtons } from "@/components/pro/PurchaseButtons"
import { Row, RowGroup } from "@/components/Row"
import { Screen } from "@/components/Screen"
import { Text } from "@/components/Text"
import { useSettings } from "@/hooks/queries/useLibraryFacts"
import { useRunningApp } from "@/hooks/useRunningApp"

export function ProScreen(): ReactElement {
  const { t } = useTranslation()
  const { device } = useRunningApp()
  const hasPro = useSettings()?.proOwned
  return (
    <Screen header={<BackHeader title={t("pro.title")} />}>
      <Text ink="textDim">{t("pro.pitch")}</Text>
      <RowGroup>
        <Row icon="infinite-outline" title={t("pro.unlimited")} hint={t("pro.unlimitedHint")} />
        <Row icon="scan-outline" title={t("pro.reading")} hint={t("pro.readingHint")} />
        <Row icon="pricetags-outline" title={t("pro.tags")} hint={t("pro.tagsHint")} />
      </RowGroup>
      {hasPro && <Notice announces icon="checkmark-circle" message={t("pro.results.owned")} />}
      {hasPro === false && <PurchaseButtons />}
      {device.billing.isTest && <Notice icon="flask-outline" message={t("pro.testPurchase")} />}
    </Screen>
  )
}
