import { useTranslation } from "react-i18next"
import { ActionSheetIOS, Keyboard, Platform } from "react-native"
import { showQuestion, type Question } from "@/stores/questionStore"
import { useLook } from "@/theme/look"

/** Asks in the system's action sheet on iOS, and in the app's own sheet elsewhere. */
export function useConfirm(): (question: Question) => void {
  const { t } = useTranslation()
  const { colors } = useLook()

  return (question) => {
    Keyboard.dismiss()
    if (Platform.OS !== "ios") return showQuestion(question)
    ActionSheetIOS.showActionSheetWithOptions(
      {
        title: question.message,
        options: [question.action, t("common.cancel")],
        cancelButtonIndex: 1,
        destructiveButtonIndex: question.destroys ? 0 : undefined,
        tintColor: colors.accent,
      },
      (choice) => {
        if (choice === 0) question.onConfirm()
      },
    )
  }
}
