import type { ReactElement, ReactNode } from "react"
import { View, type TextStyle, type ViewStyle } from "react-native"
import { useLook, type Painted } from "@/theme/look"
import { radius, spacing } from "@/theme/measures"
import { Icon, type IconName } from "./Icon"
import { Text } from "./Text"

interface PlaceholderProps {
  icon: IconName
  title?: string
  message: string
  /** One action. */
  children?: ReactNode
}

/** Stands where a list or a screen has nothing to show: a small fan of cards and one sentence. */
export function Placeholder({ icon, title, message, children }: PlaceholderProps): ReactElement {
  const { colors, paint } = useLook()
  return (
    <View style={$placeholder}>
      <View style={$fan}>
        <View style={[$leaf, $left, { backgroundColor: colors.covers[1] }]} />
        <View style={[$leaf, $right, { backgroundColor: colors.covers[3] }]} />
        <View style={[$leaf, paint($front)]}>
          <Icon name={icon} size={40} />
        </View>
      </View>
      {title && (
        <Text variant="subheading" role="heading" style={$centred}>
          {title}
        </Text>
      )}
      <Text ink="textDim" style={$centred}>
        {message}
      </Text>
      {children}
    </View>
  )
}

const $placeholder: ViewStyle = {
  alignItems: "center",
  gap: spacing.md,
  paddingVertical: spacing.xxl,
}

const $fan: ViewStyle = { width: 88, height: 112, marginBottom: spacing.sm }

const $leaf: ViewStyle = { position: "absolute", inset: 0, borderRadius: radius.card }

const $left: ViewStyle = {
  transform: [{ translateX: -34 }, { translateY: 8 }, { rotate: "-14deg" }],
}

const $right: ViewStyle = {
  transform: [{ translateX: 34 }, { translateY: 8 }, { rotate: "14deg" }],
}

const $front: Painted<ViewStyle> = (colors) => ({
  alignItems: "center",
  justifyContent: "center",
  borderWidth: 1,
  borderColor: colors.line,
  backgroundColor: colors.card,
})

const $centred: TextStyle = { textAlign: "center" }
