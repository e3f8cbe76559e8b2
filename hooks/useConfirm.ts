import { useActionSheet } from "@expo/react-native-action-sheet"
import { useTranslation } from "react-i18next"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { useLook } from "@/theme/look"
import { radius } from "@/theme/measures"
import { typeStyles } from "@/theme/typography"

export interface Question {
  message: string
  action: string
  destroys: boolean
  onConfirm(): void
}

/** Asks in the system's action sheet on iOS, and in one with the app's look elsewhere. */
export function useConfirm(): (question: Question) => void {
  const { t } = useTranslation()
  const { colors, isDark } = useLook()
  const { bottom } = useSafeAreaInsets()
  const { showActionSheetWithOptions } = useActionSheet()

  return ({ message, action, destroys, onConfirm }) =>
    showActionSheetWithOptions(
      {
        title: message,
        options: [action, t("common.cancel")],
        cancelButtonIndex: 1,
        destructiveButtonIndex: destroys ? 0 : undefined,
        useModal: true,
        userInterfaceStyle: isDark ? "dark" : "light",
        tintColor: colors.accent,
        destructiveColor: colors.error,
        textStyle: typeStyles.label.style,
        titleTextStyle: { ...typeStyles.body.style, color: colors.text },
        containerStyle: {
          backgroundColor: colors.card,
          paddingBottom: bottom,
          borderTopLeftRadius: radius.card,
          borderTopRightRadius: radius.card,
        },
      },
      (choice) => {
        if (choice === 0) onConfirm()
      },
    )
}
