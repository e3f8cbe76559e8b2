import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useRoutes } from "@/hooks/routes"
import { useAdd } from "@/hooks/useAdd"
import { Notice } from "../Notice"
import { Row, RowGroup } from "../Row"
import { Sheet } from "../Sheet"
import { PhotoProgress } from "./PhotoProgress"

export function AddSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation()
  const routes = useRoutes()
  const { isBusy, problem, pickPhotos, pasteLink } = useAdd((id) => {
    onClose()
    routes.navigate("Item", { id })
  })
  return (
    <Sheet title={t("add.title")} onClose={onClose}>
      <RowGroup>
        <Row
          icon="images-outline"
          title={t("add.photos")}
          hint={t("add.photosHint")}
          disabled={isBusy}
          onPress={pickPhotos}
        />
        <Row
          icon="link-outline"
          title={t("add.link")}
          hint={t("add.linkHint")}
          disabled={isBusy}
          onPress={pasteLink}
        />
      </RowGroup>
      <PhotoProgress />
      {problem && <Notice isError announces message={problem} />}
    </Sheet>
  )
}
