import { useTranslation } from "react-i18next"
import { moveToTrash, restoreFromTrash } from "@/services/items/trash"
import { showToast } from "@/stores/toastStore"
import { useRunningApp } from "./useRunningApp"
import { useUpgradePrompt } from "./useUpgradePrompt"

export interface TrashActions {
  trash(id: string): Promise<void>
  restore(id: string): Promise<void>
}

export function useTrashActions(): TrashActions {
  const { t } = useTranslation()
  const { library, previews } = useRunningApp()
  const promptUpgrade = useUpgradePrompt()

  return {
    async trash(id) {
      await moveToTrash(library, id)
      showToast(t("item.deleted"))
    },
    async restore(id) {
      if ((await restoreFromTrash(library, id)) === "full") return promptUpgrade()
      showToast(t("trash.restored"))
      await previews.fetchWaiting()
    },
  }
}
