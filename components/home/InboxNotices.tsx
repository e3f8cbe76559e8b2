import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useHeldCount } from "@/hooks/queries/useLibraryFacts"
import { useRoutes } from "@/hooks/routes"
import { useConfirm } from "@/hooks/useConfirm"
import { useRunningApp } from "@/hooks/useRunningApp"
import { useSingleRun } from "@/hooks/useSingleRun"
import { discardSetAside, returnSetAside } from "@/services/inbox/inboxFolders"
import { dismissPhotosLeftOut, useInboxStore } from "@/stores/inboxStore"
import { Button } from "../Button"
import { Notice } from "../Notice"
import { Row, RowGroup } from "../Row"
import { PhotoProgress } from "./PhotoProgress"

/** Everything that became of a share other than a new row in the list. */
export function InboxNotices(): ReactElement {
  const { t } = useTranslation()
  const { library, takeIn } = useRunningApp()
  const routes = useRoutes()
  const confirm = useConfirm()
  const { run } = useSingleRun()
  const held = useHeldCount() ?? 0
  const leftOut = useInboxStore((state) => state.photosLeftOut)
  const stalled = useInboxStore((state) => state.stalled)
  const setAside = useInboxStore((state) => state.setAside)

  const retry = (): void => run(() => library.inTurn(() => returnSetAside(library)).then(takeIn))
  const askToDiscard = (): void =>
    confirm({
      message: t("inbox.discardQuestion"),
      action: t("inbox.discard"),
      destroys: true,
      onConfirm: () => run(() => discardSetAside(library).then(takeIn)),
    })

  return (
    <>
      <PhotoProgress />
      {held > 0 && (
        <RowGroup>
          <Row
            icon="hourglass-outline"
            title={t("inbox.waiting", { count: held })}
            onPress={() => routes.navigate("Waiting")}
          />
        </RowGroup>
      )}
      {leftOut > 0 && (
        <Notice isError announces message={t("inbox.leftOut", { count: leftOut })}>
          <Button kind="quiet" label={t("common.dismiss")} onPress={dismissPhotosLeftOut} />
        </Notice>
      )}
      {stalled > 0 && (
        <Notice isError announces message={t("inbox.stalled")}>
          <Button kind="quiet" label={t("common.tryAgain")} onPress={retry} />
        </Notice>
      )}
      {setAside > 0 && (
        <Notice isError announces message={t("inbox.setAside", { count: setAside })}>
          <Button kind="quiet" label={t("common.tryAgain")} onPress={retry} />
          <Button kind="quiet" destroys label={t("inbox.discard")} onPress={askToDiscard} />
        </Notice>
      )}
    </>
  )
}
