import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import type { Item } from "@/domain/item"
import { useSettings } from "@/hooks/queries/useLibraryFacts"
import { useRunningApp } from "@/hooks/useRunningApp"
import { attempt } from "@/stores/toastStore"
import { Button } from "../Button"
import { Notice } from "../Notice"
import { Section } from "../Section"
import { Text } from "../Text"
import { LongText } from "./LongText"

/** Text that was read with Pro stays in view after Pro is lost. */
export function ReadTextSection({ item }: { item: Item }): ReactElement | null {
  const { t } = useTranslation()
  const { ocr } = useRunningApp()
  const hasPro = useSettings()?.proOwned
  const text = item.images.flatMap(({ ocrText }) => ocrText || []).join("\n\n")
  const failures = item.images.filter(({ ocrState }) => ocrState === "failed").length
  const isReading = item.images.some(({ ocrState }) => ocrState === "none" || ocrState === "queued")
  if (item.images.length === 0 || !(hasPro || text)) return null

  return (
    <Section title={t("item.readText")}>
      {text !== "" && <LongText text={text} />}
      {hasPro && (
        <>
          {(isReading || (!text && failures === 0)) && (
            <Text variant="small" ink="textDim">
              {t(isReading ? "item.reading" : "item.readNothing")}
            </Text>
          )}
          {failures > 0 && <Notice isError message={t("item.readFailed", { count: failures })} />}
          <Button
            kind="outlined"
            icon="scan-outline"
            label={t("item.reread")}
            disabled={isReading}
            onPress={() => attempt(ocr.reread(item.id))}
          />
        </>
      )}
    </Section>
  )
}
