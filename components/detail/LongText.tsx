import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import type { TextStyle, ViewStyle } from "react-native"
import { firstCharacters } from "@/domain/characters"
import { textBlocks } from "@/domain/textBlocks"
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
  const blocks = isFolded ? [`${opening}…`] : textBlocks(text)
  return (
    <Card style={$card}>
      {blocks.map((block, index) => (
        <Text key={index} selectable style={blocks.length > 1 && $article}>
          {block.replace(/\n$/, "")}
        </Text>
      ))}
      {isFolded && (
        <Button kind="quiet" label={t("common.showAll")} onPress={() => setOpen(true)} />
      )}
    </Card>
  )
}

const $card: ViewStyle = { padding: spacing.md }

// The handwritten font picks each letter by its neighbours, which is far too slow for pages of text.
const $article: TextStyle = { fontFamily: "System" }
