import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View, type TextStyle, type ViewStyle } from "react-native"
import Animated, { FadeOut, LinearTransition, ReduceMotion } from "react-native-reanimated"
import type { ShownSet } from "@/hooks/queries/useTodaysSet"
import { spacing } from "@/theme/measures"
import { Icon } from "../Icon"
import { useContentWidth } from "../Screen"
import { Strip } from "../Strip"
import { Text } from "../Text"
import { SeeAgainCard } from "./SeeAgainCard"

const LEAVING = FadeOut.duration(180).reduceMotion(ReduceMotion.System)
const CLOSING_UP = LinearTransition.duration(220).reduceMotion(ReduceMotion.System)

export function SeeAgainStrip({ set }: { set: ShownSet }): ReactElement {
  const { t } = useTranslation()
  const column = useContentWidth()
  // Narrower than the column, so that the next card shows that there is more.
  const width = set.cards.length > 1 ? Math.min(column - spacing.lg, 264) : column

  if (set.cards.length === 0) {
    return (
      <View style={$quietLine}>
        {set.finished ? (
          <Icon name="checkmark-circle" size={18} ink="done" />
        ) : (
          <Icon name="time-outline" size={18} />
        )}
        <Text variant="small" ink="textDim" style={$quietWords}>
          {t(set.finished ? "seeAgain.finished" : "seeAgain.notYet")}
        </Text>
      </View>
    )
  }
  return (
    <View style={$section}>
      <View>
        <Text variant="subheading" role="heading" aria-level={2}>
          {t("seeAgain.title")}
        </Text>
        <Text variant="caption" ink="textDim">
          {t("seeAgain.explain")}
        </Text>
      </View>
      <Strip gap={spacing.sm} snapToInterval={width + spacing.sm} decelerationRate="fast">
        {set.cards.map((card) => (
          <Animated.View key={card.id} exiting={LEAVING} layout={CLOSING_UP} style={{ width }}>
            <SeeAgainCard card={card} />
          </Animated.View>
        ))}
      </Strip>
    </View>
  )
}

const $section: ViewStyle = { gap: spacing.sm }

const $quietLine: ViewStyle = { flexDirection: "row", alignItems: "center", gap: spacing.xs }

const $quietWords: TextStyle = { flex: 1 }
