import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { showQuestion, useQuestionStore } from "@/stores/questionStore"
import { Button } from "./Button"
import { Sheet } from "./Sheet"
import { Text } from "./Text"

export function QuestionSheet(): ReactElement | null {
  const { t } = useTranslation()
  const question = useQuestionStore((state) => state.question)
  if (!question) return null

  const { message, action, destroys, onConfirm } = question
  const close = (): void => showQuestion(null)
  return (
    <Sheet label={message} onClose={close}>
      <Text>{message}</Text>
      <Button
        kind={destroys ? "outlined" : "filled"}
        destroys={destroys}
        label={action}
        onPress={() => {
          close()
          onConfirm()
        }}
      />
      <Button kind="outlined" label={t("common.cancel")} onPress={close} />
    </Sheet>
  )
}
