import type { ReactElement } from "react"
import { View, type TextStyle, type ViewProps, type ViewStyle } from "react-native"
import { useLook, type Painted } from "@/theme/look"
import { radius, spacing } from "@/theme/measures"
import { Icon, type IconName } from "./Icon"
import { Tappable } from "./Tappable"
import { Text } from "./Text"

interface ChipProps {
  label: string
  icon?: IconName
  /** Shows only the icon; the label is for screen readers. */
  iconOnly?: boolean
  role: "checkbox" | "radio"
  isChosen: boolean
  onPress(): void
}

export function Chip({ label, icon, iconOnly, role, isChosen, onPress }: ChipProps): ReactElement {
  const { paint } = useLook()
  return (
    <Tappable
      role={role}
      aria-label={label}
      aria-checked={isChosen}
      onPress={onPress}
      style={[paint($chip), isChosen && paint($chosen)]}
    >
      {icon && <Icon name={icon} size={iconOnly ? 22 : 16} ink={isChosen ? "onAccent" : "rose"} />}
      {!iconOnly && (
        <Text variant="smallLabel" ink={isChosen ? "onAccent" : "text"} style={$label}>
          {label}
        </Text>
      )}
    </Tappable>
  )
}

export function ChipWrap({ style, ...rest }: ViewProps): ReactElement {
  return <View style={[$wrap, style]} {...rest} />
}

const $chip: Painted<ViewStyle> = (colors) => ({
  flexDirection: "row",
  alignItems: "center",
  justifyContent: "center",
  gap: 6,
  maxWidth: "100%",
  paddingHorizontal: 14,
  borderRadius: radius.round,
  borderWidth: 1,
  borderColor: colors.line,
  backgroundColor: colors.card,
})

const $chosen: Painted<ViewStyle> = (colors) => ({
  borderColor: colors.accent,
  backgroundColor: colors.accent,
})

const $label: TextStyle = { flexShrink: 1 }

const $wrap: ViewStyle = { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs }
