import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useWindowDimensions, View, type ViewStyle } from "react-native"
import Animated, { FadeOut, LinearTransition, ReduceMotion } from "react-native-reanimated"
import type { ShownSet } from "@/hooks/queries/useTodaysSet"
import { MAX_PAGE_WIDTH, spacing } from "@/theme/measures"
import { Notice } from "../Notice"
import { Strip } from "../Strip"
import { Text } from "../Text"
import { SeeAgainCard } from "./SeeAgainCard"

const LEAVING = FadeOut.duration(180).reduceMotion(ReduceMotion.System)
const CLOSING_UP = LinearTransition.duration(220).reduceMotion(ReduceMotion.System)

export function SeeAgainStrip({ set }: { set: ShownSet }): ReactElement {
  const { t } = useTranslation()
  const column = Math.min(useWindowDimensions().width, MAX_PAGE_WIDTH) - 2 * spacing.lg
  // Narrower than the column, so that the next card shows that there is more.
  const width = set.cards.length > 1 ? Math.min(column - spacing.lg, 264) : column

  if (set.cards.length === 0) {
    return set.finished ? (
      <Notice icon="checkmark-done-outline" message={t("seeAgain.finished")} />
    ) : (
      <Notice icon="time-outline" message={t("seeAgain.notYet")} />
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
