import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View, type TextStyle, type ViewStyle } from "react-native"
import { GestureDetector, usePanGesture } from "react-native-gesture-handler"
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"
import type { Tag } from "@/domain/tags"
import { tagName } from "@/i18n/wording"
import { spacing, TAP_SIZE } from "@/theme/measures"
import { Card } from "../Card"
import { Icon } from "../Icon"
import { IconButton } from "../IconButton"
import { Tappable } from "../Tappable"
import { Text } from "../Text"

interface MovableTagRowProps {
  tag: Tag
  isFirst: boolean
  isLast: boolean
  onEdit(): void
  /** Negative is up. */
  onMove(places: number): void
}

/** Moves by its handle, or by two buttons that a screen reader can use. */
export function MovableTagRow(props: MovableTagRowProps): ReactElement {
  const { tag, isFirst, isLast, onEdit, onMove } = props
  const { t } = useTranslation()
  const name = tagName(t, tag)
  const offset = useSharedValue(0)
  const height = useSharedValue(1)

  function drop(places: number): void {
    offset.set(0)
    onMove(places)
  }

  const drag = usePanGesture({
    minDistance: 2,
    onUpdate: ({ translationY }) => {
      "worklet"
      offset.set(translationY)
    },
    onDeactivate: () => {
      "worklet"
      scheduleOnRN(drop, Math.round(offset.get() / height.get()))
    },
  })
  const $dragged = useAnimatedStyle(() => ({
    zIndex: offset.get() === 0 ? 0 : 1,
    transform: [{ translateY: offset.get() }],
  }))

  return (
    <Animated.View
      style={[$slot, $dragged]}
      onLayout={({ nativeEvent }) => height.set(nativeEvent.layout.height)}
    >
      <Card testID="tag-row" style={$row}>
        <GestureDetector gesture={drag}>
          <View testID="tag-handle" collapsable={false} style={$handle}>
            <Icon name="reorder-two-outline" ink="textDim" />
          </View>
        </GestureDetector>
        <Tappable aria-label={t("tags.editNamed", { name })} onPress={onEdit} style={$named}>
          <Icon name={`${tag.icon}-outline`} size={20} />
          <Text variant="label" style={$name}>
            {name}
          </Text>
        </Tappable>
        <IconButton
          icon="chevron-up"
          ink="textDim"
          label={t("tags.moveUp", { name })}
          disabled={isFirst}
          onPress={() => onMove(-1)}
        />
        <IconButton
          icon="chevron-down"
          ink="textDim"
          label={t("tags.moveDown", { name })}
          disabled={isLast}
          onPress={() => onMove(1)}
        />
      </Card>
    </Animated.View>
  )
}

const $slot: ViewStyle = { paddingBottom: spacing.xs }

const $row: ViewStyle = { flexDirection: "row", minHeight: 58 }

const $handle: ViewStyle = { width: TAP_SIZE, alignItems: "center", justifyContent: "center" }

const $named: ViewStyle = { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.xs }

const $name: TextStyle = { flex: 1 }
