import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from "@react-navigation/bottom-tabs"
import { use, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Platform, View, type ViewStyle } from "react-native"
import type { TabRoutes } from "@/hooks/routes"
import { useLook, type Painted } from "@/theme/look"
import { MAX_PAGE_WIDTH, spacing } from "@/theme/measures"
import { Icon } from "./Icon"
import { Tappable } from "./Tappable"
import { Text } from "./Text"

const ICONS = { Home: "bookmark", Search: "search", Settings: "settings" } as const

const IS_FLAT = Platform.OS === "android"

/** A floating pill on iOS and in the browser, and a flat bar on Android. */
export function BottomTabs({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation()
  const { paint } = useLook()
  const reportHeight = use(BottomTabBarHeightCallbackContext)
  const paddingBottom = IS_FLAT ? insets.bottom : Math.max(insets.bottom, spacing.sm)

  function open(key: string, name: string): void {
    // A list hears this, and scrolls to its top when its own tab is tapped again.
    navigation.emit({ type: "tabPress", target: key, canPreventDefault: true })
    navigation.navigate(name)
  }

  return (
    <View
      style={[$dock, IS_FLAT && paint($flat), { paddingBottom }]}
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
    >
      <View role="tablist" style={[$tabs, !IS_FLAT && paint($pill)]}>
        {state.routes.map(({ key, name }, index) => {
          const tab = name as keyof TabRoutes
          const isOpen = index === state.index
          const ink = isOpen ? "accent" : "textDim"
          return (
            <Tappable
              key={key}
              role="tab"
              aria-label={t(`tabs.${tab}`)}
              aria-selected={isOpen}
              onPress={() => open(key, name)}
              style={$tab}
            >
              <Icon name={isOpen ? ICONS[tab] : `${ICONS[tab]}-outline`} ink={ink} />
              <Text variant="tab" ink={ink}>
                {t(`tabs.${tab}`)}
              </Text>
            </Tappable>
          )
        })}
      </View>
    </View>
  )
}

const $dock: ViewStyle = {
  position: "absolute",
  left: 0,
  right: 0,
  bottom: 0,
  alignItems: "center",
  paddingHorizontal: spacing.lg,
  pointerEvents: "box-none",
}

const $flat: Painted<ViewStyle> = (colors) => ({
  borderTopWidth: 1,
  borderTopColor: colors.line,
  backgroundColor: colors.page,
  pointerEvents: "auto",
})

const $tabs: ViewStyle = {
  flexDirection: "row",
  width: "100%",
  maxWidth: MAX_PAGE_WIDTH - 2 * spacing.lg,
}

const $pill: Painted<ViewStyle> = (colors) => ({
  borderRadius: 26,
  borderCurve: "continuous",
  borderWidth: 1,
  borderColor: colors.line,
  backgroundColor: colors.card,
  boxShadow: `0 8px 20px ${colors.shadow}`,
})

const $tab: ViewStyle = {
  flex: 1,
  alignItems: "center",
  justifyContent: "center",
  paddingTop: 10,
  paddingBottom: spacing.xs,
}
