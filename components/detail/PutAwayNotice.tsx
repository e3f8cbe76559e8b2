import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import type { Instant, Item } from "@/domain/item"
import { broughtBack } from "@/domain/resurfacing"
import { useRunningApp } from "@/hooks/useRunningApp"
import { shownDate } from "@/i18n/wording"
import { editItem } from "@/services/items/editItem"
import { attempt } from "@/stores/toastStore"
import { Button } from "../Button"
import { Notice } from "../Notice"

/** Says that an item is snoozed or removed from "see again", and brings it back. */
export function PutAwayNotice({ item, now }: { item: Item; now: Instant }): ReactElement | null {
  const { t } = useTranslation()
  const { library } = useRunningApp()
  const { excluded, snoozedUntil } = item.resurface
  const until = snoozedUntil ?? now
  if (!excluded && until <= now) return null

  return (
    <Notice
      icon={excluded ? "eye-off-outline" : "moon-outline"}
      message={
        excluded
          ? t("seeAgain.isRemoved")
          : t("seeAgain.snoozedUntil", { date: shownDate(t, until) })
      }
    >
      <Button
        kind="quiet"
        label={t("seeAgain.bringBack")}
        onPress={() => attempt(editItem(library, item.id, broughtBack))}
      />
    </Notice>
  )
}
