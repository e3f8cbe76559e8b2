import Ionicons from "@expo/vector-icons/Ionicons"
import type { ReactElement } from "react"
import { useLook } from "@/theme/look"
import type { Ink } from "./Text"

export type IconName = keyof typeof Ionicons.glyphMap

export const iconFontFiles = Ionicons.font

export interface IconProps {
  name: IconName
  size?: number
  ink?: Ink | "rose"
}

/** Always decoration: the control around it carries the label. */
export function Icon({ name, size = 22, ink = "rose" }: IconProps): ReactElement {
  const { colors } = useLook()
  return <Ionicons name={name} size={size} color={colors[ink]} aria-hidden />
}
