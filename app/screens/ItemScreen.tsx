import type { NativeStackScreenProps } from "@react-navigation/native-stack"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Button } from "@/components/Button"
import { LinkSection } from "@/components/detail/LinkSection"
import { LongText } from "@/components/detail/LongText"
import { PicturePager } from "@/components/detail/PicturePager"
import { PutAwayNotice } from "@/components/detail/PutAwayNotice"
import { ReadTextSection } from "@/components/detail/ReadTextSection"
import { GiftField, MemoField, TitleField } from "@/components/detail/SelfSavingFields"
import { TagSection } from "@/components/detail/TagSection"
import { BackHeader } from "@/components/Headers"
import { Placeholder } from "@/components/Placeholder"
import { Screen } from "@/components/Screen"
import { Section } from "@/components/Section"
import { isGift } from "@/domain/tags"
import { useItemDetail, type ItemDetail } from "@/hooks/queries/useItemDetail"
import type { StackRoutes } from "@/hooks/routes"
import { useSingleRun } from "@/hooks/useSingleRun"
import { useTrashActions } from "@/hooks/useTrashActions"
import { shownDate } from "@/i18n/wording"

export function ItemScreen(props: NativeStackScreenProps<StackRoutes, "Item">): ReactElement {
  const { t } = useTranslation()
  const { trash } = useTrashActions()
  const { run } = useSingleRun()
  const stored = useItemDetail(props.route.params.id)
  // A deleted item stays in view while its screen slides away.
  const [leaving, setLeaving] = useState<ItemDetail | null>(null)
  const detail = stored ?? leaving

  if (!detail) {
    return (
      <Screen header={<BackHeader title="" />}>
        {stored === null && <Placeholder icon="bookmark-outline" message={t("item.gone")} />}
      </Screen>
    )
  }

  const { item, pictures, readAt } = detail
  function deleteItem(): void {
    setLeaving(detail)
    run(() => trash(item.id).then(() => props.navigation.goBack()))
  }

  return (
    <Screen
      header={<BackHeader title={t("item.savedOn", { date: shownDate(t, item.createdAt) })} />}
    >
      {pictures.length > 0 && <PicturePager pictures={pictures} />}
      <TitleField item={item} />
      {item.text !== null && (
        <Section title={t("item.sharedText")}>
          <LongText text={item.text} />
        </Section>
      )}
      {item.url !== null && <LinkSection item={item} url={item.url} />}
      <PutAwayNotice item={item} now={readAt} />
      <MemoField item={item} />
      <TagSection item={item} />
      {isGift(item) && (
        <>
          <GiftField item={item} field="recipientNickname" />
          <GiftField item={item} field="budgetMemo" />
        </>
      )}
      <ReadTextSection item={item} />
      <Button
        kind="outlined"
        destroys
        icon="trash-outline"
        label={t("item.delete")}
        onPress={deleteItem}
      />
    </Screen>
  )
}
