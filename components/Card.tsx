import type { ReactElement } from "react"
import { View, type ViewProps, type ViewStyle } from "react-native"
import { useLook, type Painted } from "@/theme/look"
import { radius } from "@/theme/measures"

export function Card({ style, ...rest }: ViewProps): ReactElement {
  const { paint } = useLook()
  return <View style={[paint($card), style]} {...rest} />
}

const $card: Painted<ViewStyle> = (colors) => ({
  backgroundColor: colors.card,
  borderWidth: 1,
  borderColor: colors.line,
  borderRadius: radius.card,
  borderCurve: "continuous",
  overflow: "hidden",
})
