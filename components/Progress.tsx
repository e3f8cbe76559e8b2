import type { ReactElement } from "react"
import { View, type ViewStyle } from "react-native"
import { useLook, type Painted } from "@/theme/look"
import { radius, spacing } from "@/theme/measures"
import { Text } from "./Text"

export function Progress({ label, fraction }: { label: string; fraction: number }): ReactElement {
  const { paint } = useLook()
  const percent = Math.round(fraction * 100)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={$progress}
    >
      <Text variant="small" ink="textDim">
        {label}
      </Text>
      <View style={paint($track)}>
        <View style={[paint($fill), { width: `${percent}%` }]} />
      </View>
    </View>
  )
}

const $progress: ViewStyle = { gap: spacing.xxs }

const $track: Painted<ViewStyle> = (colors) => ({
  overflow: "hidden",
  borderRadius: radius.round,
  backgroundColor: colors.line,
})

const $fill: Painted<ViewStyle> = (colors) => ({ height: 6, backgroundColor: colors.rose })
