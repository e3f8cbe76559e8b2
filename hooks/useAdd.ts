import { useState } from "react"
import { useTranslation } from "react-i18next"
import { addPastedLink, addPhotos, type AddOutcome } from "@/services/add/addFromApp"
import { showToast } from "@/stores/toastStore"
import { useRunningApp } from "./useRunningApp"
import { useSingleRun } from "./useSingleRun"

export interface AddActions {
  isBusy: boolean
  problem: string | null
  pickPhotos(): void
  pasteLink(): void
}

export function useAdd(onAdded: (itemId: string) => void): AddActions {
  const { t } = useTranslation()
  const { library, device, takeIn } = useRunningApp()
  const { isBusy, run } = useSingleRun()
  const [problem, setProblem] = useState<string | null>(null)

  function start(add: () => Promise<AddOutcome | null>): void {
    run(async () => {
      setProblem(null)
      const outcome = await add().catch((): AddOutcome => ({
        status: "refused",
        cause: "notStored",
      }))
      if (outcome?.status === "refused") setProblem(t(`share.${outcome.cause}`))
      if (outcome?.status !== "added") return
      if (outcome.photosLeftOut > 0) showToast(t("inbox.leftOut", { count: outcome.photosLeftOut }))
      onAdded(outcome.itemId)
    })
  }

  async function addPicked(): Promise<AddOutcome | null> {
    const photos = await device.pickPhotos()
    try {
      return photos.length > 0 ? await addPhotos(library, takeIn, photos) : null
    } finally {
      await Promise.allSettled(photos.map(({ uri }) => device.releasePhoto(uri)))
    }
  }

  async function addPasted(): Promise<AddOutcome> {
    // A refused paste reads as an empty clipboard, and the message names both causes.
    return addPastedLink(library, takeIn, await device.readClipboard().catch(() => ""))
  }

  return { isBusy, problem, pickPhotos: () => start(addPicked), pasteLink: () => start(addPasted) }
}
