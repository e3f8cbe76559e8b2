import type { ReactElement } from "react"
import type { ViewStyle } from "react-native"
import { Icon, type IconName } from "./Icon"
import { Tappable, type TappableProps } from "./Tappable"
import type { Ink } from "./Text"

interface IconButtonProps extends TappableProps {
  icon: IconName
  label: string
  ink?: Ink
  size?: number
}

export function IconButton(props: IconButtonProps): ReactElement {
  const { icon, label, ink = "text", size, style, ...rest } = props
  return (
    <Tappable aria-label={label} style={[$button, style]} {...rest}>
      <Icon name={icon} ink={ink} size={size} />
    </Tappable>
  )
}

const $button: ViewStyle = { alignItems: "center", justifyContent: "center" }
