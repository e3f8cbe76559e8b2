import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import type { TextStyle } from "react-native"
import { MAX_BUDGET_LENGTH, MAX_NICKNAME_LENGTH } from "@/config/limits"
import { firstCharacters, fitsLength } from "@/domain/characters"
import type { GiftInfo, Item } from "@/domain/item"
import { defaultTitleOf } from "@/domain/title"
import { useSelfSavingText } from "@/hooks/useSelfSavingText"
import { typeStyles } from "@/theme/typography"
import { Field } from "../Field"

/** Follows a title that is still being fetched, until the user types. */
export function TitleField({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation()
  const { typed, onChangeText } = useSelfSavingText(item.id, "title")
  const fallback = defaultTitleOf(item)
  return (
    <Field
      label={t("item.title")}
      value={typed ?? item.title ?? fallback ?? ""}
      placeholder={fallback ?? t("common.untitled")}
      onChangeText={onChangeText}
      multiline
      submitBehavior="blurAndSubmit"
      returnKeyType="done"
      style={typeStyles.subheading.style}
    />
  )
}

export function MemoField({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation()
  const { typed, onChangeText } = useSelfSavingText(item.id, "memo")
  return (
    <Field
      label={t("item.memo")}
      value={typed ?? item.memo}
      placeholder={t("item.memoHint")}
      onChangeText={onChangeText}
      multiline
      style={$memo}
    />
  )
}

const GIFT_FIELDS = {
  recipientNickname: { label: "item.nickname", limit: MAX_NICKNAME_LENGTH },
  budgetMemo: { label: "item.budget", limit: MAX_BUDGET_LENGTH },
} as const

export function GiftField({ item, field }: { item: Item; field: keyof GiftInfo }): ReactElement {
  const { t } = useTranslation()
  const { typed, onChangeText } = useSelfSavingText(item.id, field)
  const { label, limit } = GIFT_FIELDS[field]
  const value = typed ?? item.gift?.[field] ?? ""
  const fits = fitsLength(value, limit)
  return (
    <Field
      label={t(label)}
      value={value}
      error={fits ? null : t("item.tooLong", { limit })}
      onChangeText={onChangeText}
      // Cut on leaving, not while typing: kana are longer than the kanji that they become.
      onBlur={() => fits || onChangeText(firstCharacters(value, limit))}
      autoComplete="off"
      returnKeyType="done"
    />
  )
}

const $memo: TextStyle = { minHeight: 84 }
