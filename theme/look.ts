import { useColorScheme } from "react-native"
import { darkColors, lightColors, type Colors } from "./colors"

/** A style that depends on light or dark. */
export type Painted<Style> = (colors: Colors) => Style

export interface Look {
  colors: Colors
  isDark: boolean
  paint<Style extends object>(style: Painted<Style>): Style
}

function createLook(colors: Colors, isDark: boolean): Look {
  // Worked out once a scheme, so that no component needs a memo for its styles.
  const painted = new WeakMap<Painted<object>, object>()
  function paint<Style extends object>(style: Painted<Style>): Style {
    if (!painted.has(style)) painted.set(style, style(colors))
    return painted.get(style) as Style
  }
  return { colors, isDark, paint }
}

const light = createLook(lightColors, false)
const dark = createLook(darkColors, true)

export function useLook(): Look {
  return useColorScheme() === "dark" ? dark : light
}
