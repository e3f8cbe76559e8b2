import { impactAsync, ImpactFeedbackStyle } from "expo-haptics"
import type { TFunction } from "i18next"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"
import { broughtBack, excluded, snoozed } from "@/domain/resurfacing"
import { isGift, type Tag } from "@/domain/tags"
import { useTags } from "@/hooks/queries/useLibraryFacts"
import type { DueCard } from "@/hooks/queries/useTodaysSet"
import { useRoutes } from "@/hooks/routes"
import { useRunningApp } from "@/hooks/useRunningApp"
import { shownTitle, tagName } from "@/i18n/wording"
import { editItem, type ItemEdit } from "@/services/items/editItem"
import { attempt, showToast } from "@/stores/toastStore"
import { useLook, type Painted } from "@/theme/look"
import { spacing } from "@/theme/measures"
import { Button } from "../Button"
import { Card } from "../Card"
import { Tappable } from "../Tappable"
import { Text } from "../Text"
import { CardCover } from "./CardCover"

function intentOf(t: TFunction, card: DueCard, tags: Tag[]): string | null {
  if (isGift(card) && card.recipientNickname) {
    return t("seeAgain.giftFor", { name: card.recipientNickname })
  }
  const tag = tags.find(({ id }) => card.tagIds.includes(id))
  return tag ? tagName(t, tag) : null
}

export function SeeAgainCard({ card }: { card: DueCard }): ReactElement {
  const { t } = useTranslation()
  const { paint } = useLook()
  const { library } = useRunningApp()
  const routes = useRoutes()
  const title = shownTitle(t, card)
  const intent = intentOf(t, card, useTags() ?? [])

  function putAway(edit: ItemEdit, message: string): void {
    impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined)
    const undo = (): Promise<void> => editItem(library, card.id, broughtBack)
    attempt(editItem(library, card.id, edit).then(() => showToast(message, undo)))
  }

  return (
    <Card testID="see-again-card" style={$filling}>
      <Tappable style={$filling} onPress={() => routes.navigate("Item", { id: card.id })}>
        <CardCover item={card} />
        <View style={$words}>
          <Text variant="label" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="small" ink="accent">
            {t(`seeAgain.${card.age.unit}`, { count: card.age.count })}
          </Text>
          {intent && (
            <Text variant="caption" ink="textDim" numberOfLines={2}>
              {intent}
            </Text>
          )}
        </View>
      </Tappable>
      <View style={paint($actions)}>
        <Button
          kind="quiet"
          icon="moon-outline"
          label={t("seeAgain.snooze")}
          aria-label={t("seeAgain.snoozeItem", { title })}
          onPress={() => putAway(snoozed, t("seeAgain.snoozed"))}
          style={$filling}
        />
        <Button
          kind="quiet"
          icon="eye-off-outline"
          label={t("seeAgain.remove")}
          aria-label={t("seeAgain.removeItem", { title })}
          onPress={() => putAway(excluded, t("seeAgain.removed"))}
          style={$filling}
        />
      </View>
    </Card>
  )
}

const $filling: ViewStyle = { flexGrow: 1 }

const $words: ViewStyle = {
  gap: spacing.xxxs,
  paddingHorizontal: spacing.md,
  paddingVertical: spacing.sm,
}

const $actions: Painted<ViewStyle> = (colors) => ({
  flexDirection: "row",
  flexWrap: "wrap",
  borderTopWidth: 1,
  borderTopColor: colors.line,
})
