import { Image, type ImageStyle } from "expo-image"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View, type TextStyle, type ViewStyle } from "react-native"
import type { ItemSummary } from "@/domain/itemSummary"
import { siteOf } from "@/domain/title"
import { useLook } from "@/theme/look"
import { spacing } from "@/theme/measures"
import { Icon } from "../Icon"
import { Text } from "../Text"

/** The picture, or for a save without one, where it is from on a colour of its own. */
export function CardCover({ item }: { item: ItemSummary }): ReactElement {
  const { t } = useTranslation()
  const { colors } = useLook()
  const backgroundColor = colors.covers[parseInt(item.id.slice(-2), 16) % colors.covers.length]
  const site = siteOf(item)

  if (item.thumbnailUri) {
    return (
      <Image
        source={item.thumbnailUri}
        cachePolicy="memory"
        accessibilityLabel=""
        style={[$picture, { backgroundColor }]}
      />
    )
  }
  return (
    <View aria-hidden style={[$cover, { backgroundColor }]}>
      <View style={$mark}>
        <Icon name={site ? "globe-outline" : "reader-outline"} size={112} ink="text" />
      </View>
      <Text variant="subheading" numberOfLines={2} style={$words}>
        {site ?? t("seeAgain.note")}
      </Text>
    </View>
  )
}

const HEIGHT = 116

const $picture: ImageStyle = { height: HEIGHT }

const $cover: ViewStyle = {
  minHeight: HEIGHT,
  justifyContent: "flex-end",
  overflow: "hidden",
  padding: spacing.md,
}

const $mark: ViewStyle = {
  position: "absolute",
  top: -spacing.md,
  right: -spacing.md,
  opacity: 0.09,
  transform: [{ rotate: "12deg" }],
}

const $words: TextStyle = { paddingEnd: spacing.md }
