import { useEffect, type ReactElement, type ReactNode } from "react"
import { AccessibilityInfo, View, type TextStyle, type ViewStyle } from "react-native"
import { useLook, type Painted } from "@/theme/look"
import { radius, spacing } from "@/theme/measures"
import { Icon, type IconName } from "./Icon"
import { Text } from "./Text"

interface NoticeProps {
  message: string
  icon?: IconName
  isError?: boolean
  /** It answers something that the user just did, so a screen reader says it at once. */
  announces?: boolean
  /** Buttons. */
  children?: ReactNode
}

export function Notice({ message, icon, isError, announces, children }: NoticeProps): ReactElement {
  const { paint } = useLook()
  useEffect(() => {
    if (announces) AccessibilityInfo.announceForAccessibility(message)
  }, [announces, message])

  return (
    <View style={[paint($notice), isError && paint($error)]}>
      <View style={$line}>
        <Icon
          name={icon ?? (isError ? "alert-circle-outline" : "information-circle-outline")}
          ink={isError ? "error" : "accent"}
        />
        <Text variant="small" role={announces ? "status" : undefined} style={$message}>
          {message}
        </Text>
      </View>
      {children && <View style={$actions}>{children}</View>}
    </View>
  )
}

const $notice: Painted<ViewStyle> = (colors) => ({
  borderRadius: radius.card,
  backgroundColor: colors.accentWash,
})

const $error: Painted<ViewStyle> = (colors) => ({ backgroundColor: colors.errorWash })

const $line: ViewStyle = {
  flexDirection: "row",
  alignItems: "center",
  gap: spacing.sm,
  paddingHorizontal: spacing.md,
  paddingVertical: spacing.sm,
}

const $message: TextStyle = { flex: 1 }

const $actions: ViewStyle = {
  flexDirection: "row",
  flexWrap: "wrap",
  justifyContent: "flex-end",
  marginTop: -spacing.sm,
  paddingHorizontal: spacing.xs,
}
