import type { ReactElement } from "react"
import { ScrollView, type ScrollViewProps, type ViewStyle } from "react-native"
import { spacing } from "@/theme/measures"

/** Scrolls sideways from edge to edge, inside a column that is inset. */
export function Strip({ gap, ...rest }: ScrollViewProps & { gap: number }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={$strip}
      contentContainerStyle={{ gap, paddingHorizontal: spacing.lg }}
      {...rest}
    />
  )
}

const $strip: ViewStyle = { flexGrow: 0, marginHorizontal: -spacing.lg }
