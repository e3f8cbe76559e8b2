import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs"
import { use, type ReactElement, type ReactNode } from "react"
import { useWindowDimensions, View, type ViewStyle } from "react-native"
import { KeyboardAwareScrollView } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { useLook, type Painted } from "@/theme/look"
import { MAX_PAGE_WIDTH, spacing } from "@/theme/measures"

export interface ScreenProps {
  /** Stays in place above the content. */
  header?: ReactNode
  /** For a screen whose list does its own scrolling. */
  fixed?: boolean
  children?: ReactNode
}

/** How far content must end above the screen's edge to clear the tab bar or the home bar. */
export function useBottomClearance(): number {
  const { bottom } = useSafeAreaInsets()
  return use(BottomTabBarHeightContext) ?? bottom
}

/** The width between the insets of a screen. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, MAX_PAGE_WIDTH) - 2 * spacing.lg
}

export function Screen({ header, fixed, children }: ScreenProps): ReactElement {
  const { paint } = useLook()
  const { top } = useSafeAreaInsets()
  const clearance = useBottomClearance()
  return (
    <View style={[paint($screen), { paddingTop: top }]}>
      <View style={$column}>
        {header}
        {fixed ? (
          children
        ) : (
          <KeyboardAwareScrollView
            bottomOffset={spacing.xxl}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="interactive"
          >
            <View style={[$content, { paddingBottom: clearance + spacing.xl }]}>{children}</View>
          </KeyboardAwareScrollView>
        )}
      </View>
    </View>
  )
}

const $screen: Painted<ViewStyle> = (colors) => ({ flex: 1, backgroundColor: colors.page })

const $column: ViewStyle = { flex: 1, width: "100%", maxWidth: MAX_PAGE_WIDTH, alignSelf: "center" }

const $content: ViewStyle = { gap: spacing.lg, paddingHorizontal: spacing.lg }
