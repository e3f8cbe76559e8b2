import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View, type TextStyle, type ViewStyle } from "react-native"
import type { ItemSummary } from "@/domain/itemSummary"
import { useTags } from "@/hooks/queries/useLibraryFacts"
import { doneWord, tagName } from "@/i18n/wording"
import { useLook } from "@/theme/look"
import { radius, spacing } from "@/theme/measures"
import { Icon } from "../Icon"
import { Text } from "../Text"

/** An item's tags, each turning into its done word once it is done. */
export function TagBadges({ item }: { item: ItemSummary }): ReactElement {
  const { t } = useTranslation()
  const { colors } = useLook()
  const tags = (useTags() ?? []).filter(({ id }) => item.tagIds.includes(id))
  return (
    <View style={$badges}>
      {tags.map((tag) => {
        const isDone = item.doneTagIds.includes(tag.id)
        const ink = isDone ? "done" : "accent"
        const backgroundColor = isDone ? colors.doneWash : colors.accentWash
        return (
          <View key={tag.id} style={[$badge, { backgroundColor }]}>
            <Icon name={isDone ? "checkmark-circle" : `${tag.icon}-outline`} size={13} ink={ink} />
            <Text variant="caption" ink={ink} style={$word}>
              {isDone ? doneWord(t, tag) : tagName(t, tag)}
            </Text>
          </View>
        )
      })}
    </View>
  )
}

const $badges: ViewStyle = {
  flexDirection: "row",
  flexWrap: "wrap",
  gap: spacing.xxs,
  marginTop: spacing.xxxs,
}

const $badge: ViewStyle = {
  flexDirection: "row",
  alignItems: "center",
  gap: spacing.xxs,
  maxWidth: "100%",
  paddingHorizontal: spacing.xs,
  paddingVertical: spacing.xxxs,
  borderRadius: radius.control,
}

const $word: TextStyle = { flexShrink: 1 }
