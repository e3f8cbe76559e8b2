import { useTranslation } from "react-i18next"
import { useRoutes } from "./routes"
import { useConfirm } from "./useConfirm"

/** Says that the free version is full, and leads to Pro. */
export function useUpgradePrompt(): () => void {
  const { t } = useTranslation()
  const confirm = useConfirm()
  const routes = useRoutes()
  return () =>
    confirm({
      message: t("share.full"),
      action: t("pro.get"),
      destroys: false,
      onConfirm: () => routes.navigate("Pro"),
    })
}
