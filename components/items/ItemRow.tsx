import { Image, type ImageStyle } from "expo-image"
import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"
import { captionOf } from "@/domain/caption"
import type { ItemSummary } from "@/domain/itemSummary"
import { siteOf } from "@/domain/title"
import { shownDate, shownTitle } from "@/i18n/wording"
import { radius, spacing } from "@/theme/measures"
import { Card } from "../Card"
import { TagBadges } from "../tags/TagBadges"
import { Tappable } from "../Tappable"
import { Text } from "../Text"

interface ItemRowProps {
  item: ItemSummary
  /** One line that says why the row is in this list. */
  note?: string
  onPress?(): void
  /** Buttons under the row. */
  children?: ReactNode
}

export function ItemRow({ item, note, onPress, children }: ItemRowProps): ReactElement {
  const { t } = useTranslation()
  const title = shownTitle(t, item)
  const site = siteOf(item)
  const caption = captionOf(item)
  const facts = [
    site !== title && site,
    item.imageCount > 0 && t("item.photos", { count: item.imageCount }),
    shownDate(t, item.createdAt),
  ]

  const content = (
    <>
      <View style={$words}>
        <Text variant="caption" ink="textDim" numberOfLines={3}>
          {facts.filter(Boolean).join(" · ")}
        </Text>
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        {caption && (
          <Text variant="small" ink="textDim" numberOfLines={2}>
            {caption}
          </Text>
        )}
        {item.tagIds.length > 0 && <TagBadges item={item} />}
        {note && (
          <Text variant="caption" ink="accent">
            {note}
          </Text>
        )}
      </View>
      {item.thumbnailUri && (
        <Image
          source={item.thumbnailUri}
          recyclingKey={item.id}
          cachePolicy="memory"
          accessibilityLabel=""
          style={$thumbnail}
        />
      )}
    </>
  )

  return (
    <Card testID="item-row" style={$card}>
      {onPress ? (
        <Tappable onPress={onPress} style={$row}>
          {content}
        </Tappable>
      ) : (
        <View style={$row}>{content}</View>
      )}
      {children && <View style={$actions}>{children}</View>}
    </Card>
  )
}

const $card: ViewStyle = { marginBottom: spacing.sm }

const $row: ViewStyle = { flexDirection: "row", gap: spacing.sm, padding: spacing.md }

const $words: ViewStyle = { flex: 1, gap: spacing.xxs }

const $thumbnail: ImageStyle = { width: 72, height: 72, borderRadius: radius.thumbnail }

const $actions: ViewStyle = {
  flexDirection: "row",
  flexWrap: "wrap",
  gap: spacing.xs,
  marginTop: -spacing.sm,
  paddingHorizontal: spacing.xs,
  paddingBottom: spacing.xxs,
}
