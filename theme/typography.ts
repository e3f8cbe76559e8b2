import { PlaypenSans_400Regular } from "@expo-google-fonts/playpen-sans/400Regular"
import { SpaceGrotesk_500Medium } from "@expo-google-fonts/space-grotesk/500Medium"
import { SpaceGrotesk_700Bold } from "@expo-google-fonts/space-grotesk/700Bold"
import { Platform, type TextStyle } from "react-native"

export const fontFiles = { PlaypenSans_400Regular, SpaceGrotesk_500Medium, SpaceGrotesk_700Bold }

export interface TypeStyle {
  style: TextStyle
  /** How far the user's text size may enlarge it. 0 is no limit. */
  maxScale: number
}

function typeStyle(
  font: keyof typeof fontFiles,
  size: number,
  line: number,
  maxScale = 0,
): TypeStyle {
  if (Platform.OS !== "web") {
    return { style: { fontFamily: font, fontSize: size, lineHeight: line }, maxScale }
  }
  // A phone scales text and finds Japanese glyphs by itself; a browser has to be told.
  const scaled = (px: number): string =>
    maxScale ? `min(${px / 16}rem, ${px * maxScale}px)` : `${px / 16}rem`
  const style: object = {
    fontFamily: `${font}, sans-serif`,
    fontSize: scaled(size),
    lineHeight: scaled(line),
  }
  return { style, maxScale }
}

export const typeStyles = {
  heading: typeStyle("SpaceGrotesk_700Bold", 36, 44, 1.3),
  subheading: typeStyle("SpaceGrotesk_500Medium", 20, 28, 1.6),
  label: typeStyle("SpaceGrotesk_500Medium", 16, 22),
  smallLabel: typeStyle("SpaceGrotesk_500Medium", 14, 20),
  body: typeStyle("PlaypenSans_400Regular", 16, 24),
  small: typeStyle("PlaypenSans_400Regular", 14, 21),
  caption: typeStyle("PlaypenSans_400Regular", 12, 18),
  tab: typeStyle("PlaypenSans_400Regular", 12, 18, 1.3),
}
