import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Button } from "@/components/Button"
import { BackHeader } from "@/components/Headers"
import { ItemList } from "@/components/items/ItemList"
import { ItemRow } from "@/components/items/ItemRow"
import { Placeholder } from "@/components/Placeholder"
import { Screen } from "@/components/Screen"
import { daysLeftInTrash } from "@/domain/age"
import type { ItemSummary } from "@/domain/itemSummary"
import { useShelf } from "@/hooks/queries/usePagedItems"
import { useConfirm } from "@/hooks/useConfirm"
import { useRunningApp } from "@/hooks/useRunningApp"
import { useTrashActions } from "@/hooks/useTrashActions"
import { shownTitle } from "@/i18n/wording"
import { deleteForever, emptyTrash } from "@/services/items/trash"
import { attempt } from "@/stores/toastStore"

export function TrashScreen(): ReactElement {
  const { t } = useTranslation()
  const { library } = useRunningApp()
  const { restore } = useTrashActions()
  const confirm = useConfirm()
  const pages = useShelf("trash")

  function askToPurge(message: string, action: string, purge: () => Promise<void>): void {
    confirm({ message, action, destroys: true, onConfirm: () => attempt(purge()) })
  }

  function renderRow(item: ItemSummary): ReactElement {
    const title = shownTitle(t, item)
    const count = daysLeftInTrash(item.deletedAt ?? 0, library.now())
    return (
      <ItemRow item={item} note={t("trash.daysLeft", { count })}>
        <Button
          kind="quiet"
          icon="arrow-undo-outline"
          label={t("trash.restore")}
          aria-label={t("trash.restoreItem", { title })}
          onPress={() => attempt(restore(item.id))}
        />
        <Button
          kind="quiet"
          destroys
          icon="trash-outline"
          label={t("trash.deleteNow")}
          aria-label={t("trash.deleteNowItem", { title })}
          onPress={() =>
            askToPurge(t("trash.deleteQuestion"), t("trash.deleteNow"), () =>
              deleteForever(library, item.id),
            )
          }
        />
      </ItemRow>
    )
  }

  const emptyButton = (
    <Button
      kind="quiet"
      destroys
      label={t("trash.empty")}
      onPress={() =>
        askToPurge(t("trash.emptyQuestion"), t("trash.emptyConfirm"), () => emptyTrash(library))
      }
    />
  )
  return (
    <Screen
      fixed
      header={
        <BackHeader title={t("trash.title")}>{!!pages.entries?.length && emptyButton}</BackHeader>
      }
    >
      <ItemList
        pages={pages}
        renderRow={renderRow}
        empty={<Placeholder icon="trash-outline" message={t("trash.nothing")} />}
      />
    </Screen>
  )
}
