import type { ReactElement } from "react"
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native"
import { useLook } from "@/theme/look"
import { typeStyles } from "@/theme/typography"

export type Ink = "text" | "textDim" | "accent" | "onAccent" | "done" | "error"

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeStyles
  ink?: Ink
}

export function Text({ variant = "body", ink = "text", style, ...rest }: TextProps): ReactElement {
  const { colors } = useLook()
  const type = typeStyles[variant]
  return (
    <NativeText
      maxFontSizeMultiplier={type.maxScale}
      style={[type.style, { color: colors[ink] }, style]}
      {...rest}
    />
  )
}
