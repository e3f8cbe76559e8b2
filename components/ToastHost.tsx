import { useEffect, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { AccessibilityInfo, Platform, View, type TextStyle, type ViewStyle } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { useKeyboardHeight } from "@/hooks/useKeyboardHeight"
import { attempt, hideToast, useToastStore, type Toast } from "@/stores/toastStore"
import { useLook, type Painted } from "@/theme/look"
import { MAX_PAGE_WIDTH, radius, spacing } from "@/theme/measures"
import { Tappable } from "./Tappable"
import { Text } from "./Text"

/** Long enough to read it, or to reach Undo. */
function shownMs({ message, undo }: Toast): number {
  return undo ? 8000 : 2500 + 60 * message.length
}

function useToastLife(toast: Toast | null): void {
  useEffect(() => {
    if (!toast) return
    // Android and browsers read the live region; iOS has none.
    if (Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(toast.message)
    const timer = setTimeout(hideToast, shownMs(toast))
    return () => clearTimeout(timer)
  }, [toast])
}

export function ToastHost(): ReactElement {
  const { t } = useTranslation()
  const { paint } = useLook()
  const bottom = Math.max(
    useSafeAreaInsets().bottom + ABOVE_ADD_BUTTON,
    useKeyboardHeight() + spacing.md,
  )
  const toast = useToastStore((state) => state.toast)
  useToastLife(toast)

  function undo(): void {
    hideToast()
    if (toast?.undo) attempt(toast.undo())
  }

  return (
    <View aria-live="polite" style={[$host, { bottom }]}>
      {toast && (
        <View testID="toast" style={[paint($toast), !toast.undo && $untouchable]}>
          <Text variant="small" ink="onAccent" style={$message}>
            {toast.message}
          </Text>
          {toast.undo && (
            <Tappable onPress={undo} style={$undo}>
              <Text variant="label" ink="onAccent">
                {t("common.undo")}
              </Text>
            </Tappable>
          )}
        </View>
      )}
    </View>
  )
}

const ABOVE_ADD_BUTTON = 156

const $host: ViewStyle = {
  position: "absolute",
  left: spacing.lg,
  right: spacing.lg,
  alignItems: "center",
  pointerEvents: "box-none",
}

const $toast: Painted<ViewStyle> = (colors) => ({
  flexDirection: "row",
  alignItems: "center",
  maxWidth: "100%",
  borderRadius: radius.card,
  backgroundColor: colors.text,
  boxShadow: `0 8px 20px ${colors.shadow}`,
})

const $untouchable: ViewStyle = { pointerEvents: "none" }

const $message: TextStyle = {
  flexShrink: 1,
  maxWidth: MAX_PAGE_WIDTH,
  paddingHorizontal: spacing.md,
  paddingVertical: spacing.sm,
}

const $undo: ViewStyle = { justifyContent: "center", paddingEnd: spacing.md }
