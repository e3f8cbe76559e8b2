import { useTranslation } from "react-i18next"
import {
  addPastedLink,
  addPhotos,
  type AddOutcome,
  type PickedPhoto,
} from "@/services/add/addFromApp"
import { showToast } from "@/stores/toastStore"
import { useRunningApp } from "./useRunningApp"
import { useSingleRun } from "./useSingleRun"

/** Hears why nothing was added, or null when the user cancelled. */
type OnNothingAdded = (problem: string | null) => void

export interface AddActions {
  isBusy: boolean
  pickPhotos(onNothingAdded: OnNothingAdded): void
  pasteLink(onNothingAdded: OnNothingAdded): void
}

export function useAdd(onAdded: (itemId: string) => void): AddActions {
  const { t } = useTranslation()
  const { library, device, takeIn } = useRunningApp()
  const { isBusy, run } = useSingleRun()

  function start(add: () => Promise<AddOutcome | null>, onNothingAdded: OnNothingAdded): void {
    run(async () => {
      const outcome = await add().catch((): AddOutcome => ({
        status: "refused",
        cause: "notStored",
      }))
      if (outcome?.status !== "added") return onNothingAdded(outcome && t(`share.${outcome.cause}`))
      if (outcome.photosLeftOut > 0) showToast(t("inbox.leftOut", { count: outcome.photosLeftOut }))
      onAdded(outcome.itemId)
    })
  }

  async function addPicked(): Promise<AddOutcome | null> {
    let photos: PickedPhoto[] = []
    try {
      photos = await device.pickPhotos()
      return photos.length > 0 ? await addPhotos(library, takeIn, photos) : null
    } finally {
      // What stays goes at the next launch.
      await device.discardPickedCopies(photos.map(({ uri }) => uri)).catch(() => undefined)
    }
  }

  async function addPasted(): Promise<AddOutcome> {
    // A refused paste reads as an empty clipboard, and the message names both causes.
    return addPastedLink(library, takeIn, await device.readClipboard().catch(() => ""))
  }

  return {
    isBusy,
    pickPhotos: (onNothingAdded) => start(addPicked, onNothingAdded),
    pasteLink: (onNothingAdded) => start(addPasted, onNothingAdded),
  }
}
