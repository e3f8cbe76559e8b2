import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import type { ViewStyle } from "react-native"
import { firstCharacters } from "@/domain/characters"
import { spacing } from "@/theme/measures"
import { Button } from "../Button"
import { Card } from "../Card"
import { Text } from "../Text"

const OPENING_LENGTH = 500

/** Read-only text, folded so that a whole article does not bury what follows. */
export function LongText({ text }: { text: string }): ReactElement {
  const { t } = useTranslation()
  const [isOpen, setOpen] = useState(false)
  const opening = firstCharacters(text, OPENING_LENGTH)
  const isFolded = !isOpen && opening !== text
  return (
    <Card style={$card}>
      <Text selectable>{isFolded ? `${opening}…` : text}</Text>
      {isFolded && (
        <Button kind="quiet" label={t("common.showAll")} onPress={() => setOpen(true)} />
      )}
    </Card>
  )
}

const $card: ViewStyle = { padding: spacing.md }
