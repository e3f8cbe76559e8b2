import type { ReactElement } from "react"
import type { TextStyle, ViewStyle } from "react-native"
import { useLook, type Painted } from "@/theme/look"
import { radius, spacing } from "@/theme/measures"
import { Icon, type IconName } from "./Icon"
import { Tappable, type TappableProps } from "./Tappable"
import { Text, type Ink } from "./Text"

export interface ButtonProps extends TappableProps {
  label: string
  icon?: IconName
  kind?: "filled" | "outlined" | "quiet"
  destroys?: boolean
}

export function Button(props: ButtonProps): ReactElement {
  const { label, icon, kind = "filled", destroys, style, ...rest } = props
  const { paint } = useLook()
  const ink: Ink = kind === "filled" ? "onAccent" : destroys ? "error" : "accent"
  return (
    <Tappable style={[$button, paint($kinds[kind]), style]} {...rest}>
      {icon && <Icon name={icon} size={18} ink={ink} />}
      <Text variant={kind === "quiet" ? "smallLabel" : "label"} ink={ink} style={$label}>
        {label}
      </Text>
    </Tappable>
  )
}

const $button: ViewStyle = {
  flexDirection: "row",
  alignItems: "center",
  justifyContent: "center",
  gap: spacing.xs,
  borderRadius: radius.control,
}

const $large: ViewStyle = {
  minHeight: 52,
  paddingHorizontal: spacing.lg,
  paddingVertical: spacing.xs,
}

const $kinds: Record<NonNullable<ButtonProps["kind"]>, Painted<ViewStyle>> = {
  filled: (colors) => ({ ...$large, backgroundColor: colors.accent }),
  outlined: (colors) => ({
    ...$large,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.line,
  }),
  quiet: () => ({ paddingHorizontal: spacing.xs }),
}

const $label: TextStyle = { flexShrink: 1, textAlign: "center" }
