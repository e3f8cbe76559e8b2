import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View, type TextStyle, type ViewStyle } from "react-native"
import type { Item } from "@/domain/item"
import { siteOf } from "@/domain/title"
import { useSettings } from "@/hooks/queries/useLibraryFacts"
import { useRunningApp } from "@/hooks/useRunningApp"
import { useSingleRun } from "@/hooks/useSingleRun"
import { showToast } from "@/stores/toastStore"
import { spacing } from "@/theme/measures"
import { Button } from "../Button"
import { IconButton } from "../IconButton"
import { Text } from "../Text"

export function LinkSection({ item, url }: { item: Item; url: string }): ReactElement {
  const { t } = useTranslation()
  const { device, previews } = useRunningApp()
  const { isBusy, run } = useSingleRun()
  const canFetch = useSettings()?.linkPreview
  const { previewState } = item

  function status(): string | null {
    if (previewState === "pending") return t(`item.preview.${isBusy ? "loading" : "pending"}`)
    if (previewState === "failed") return t("item.preview.failed")
    return previewState === "off" && canFetch === false ? t("item.preview.off") : null
  }

  return (
    <View style={$section}>
      <View style={$address}>
        <View style={$words}>
          <Text variant="smallLabel" numberOfLines={2}>
            {siteOf(item)}
          </Text>
          <Text variant="caption" ink="textDim" numberOfLines={2} selectable>
            {url}
          </Text>
        </View>
        {canFetch && (
          <IconButton
            icon="refresh-outline"
            ink="accent"
            label={t("item.refreshPreview")}
            disabled={isBusy}
            onPress={() => run(() => previews.refresh(item.id))}
          />
        )}
      </View>
      {status() && (
        <Text variant="small" ink="textDim" aria-live="polite">
          {status()}
        </Text>
      )}
      <Button
        icon="open-outline"
        label={t("item.openLink")}
        onPress={() => device.openLink(url).catch(() => showToast(t("item.cannotOpenLink")))}
      />
    </View>
  )
}

const $section: ViewStyle = { gap: spacing.xs }

const $address: ViewStyle = { flexDirection: "row", alignItems: "center", minHeight: 44 }

const $words: TextStyle = { flex: 1 }
