import type { ReactElement, ReactNode } from "react"
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native"
import { TAP_SIZE } from "@/theme/measures"

export interface TappableProps extends Omit<PressableProps, "style" | "children"> {
  style?: StyleProp<ViewStyle>
  children?: ReactNode
}

/** The base of every control: large enough for a thumb, and it shows that it was pressed. */
export function Tappable({ style, disabled, ...rest }: TappableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [$target, style, (pressed || disabled) && $faded]}
      {...rest}
    />
  )
}

const $target: ViewStyle = { minWidth: TAP_SIZE, minHeight: TAP_SIZE }

const $faded: ViewStyle = { opacity: 0.55 }
