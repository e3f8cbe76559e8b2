import type { ReactElement } from "react"
import { View, type ViewStyle } from "react-native"
import { useLook, type Painted } from "@/theme/look"
import { radius } from "@/theme/measures"
import { Row, type RowProps } from "./Row"

interface SwitchRowProps extends Pick<RowProps, "icon" | "title" | "hint" | "disabled"> {
  isOn: boolean
  onChange(isOn: boolean): void
}

/** The whole row is the switch, since the track alone is too small for a thumb. */
export function SwitchRow({ isOn, onChange, ...row }: SwitchRowProps): ReactElement {
  const { paint } = useLook()
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[paint($track), isOn && paint($trackOn)]}>
          <View style={paint($knob)} />
        </View>
      }
    />
  )
}

const $track: Painted<ViewStyle> = (colors) => ({
  width: 48,
  padding: 3,
  borderRadius: radius.round,
  backgroundColor: colors.edge,
})

const $trackOn: Painted<ViewStyle> = (colors) => ({
  alignItems: "flex-end",
  backgroundColor: colors.accent,
})

const $knob: Painted<ViewStyle> = (colors) => ({
  width: 22,
  height: 22,
  borderRadius: radius.round,
  backgroundColor: colors.card,
})
