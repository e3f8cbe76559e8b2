import type { AddressShareOutcome } from "./add/addressShare"
import { checkPro } from "./billing/pro"
import { openDatabase } from "./db/database"
import type { Device } from "./device"
import { countSetAside } from "./inbox/inboxFolders"
import { takeInShares, type IntakeProgress, type IntakeReport } from "./inbox/intake"
import { saveUnsavedTyping } from "./items/typing"
import type { Library } from "./library"
import { createOcrQueue } from "./ocr/ocrQueue"
import { createPreviewQueue, type PreviewQueue } from "./preview/previewQueue"
import { createWeeklyReview } from "./review/weeklyReview"
import { createSerialQueue } from "./serialQueue"
import { tidyAtLaunch } from "./tidyAtLaunch"

export interface InboxReport extends IntakeReport {
  setAside: number
}

/** What the services need from the screens' side, and what they have to tell it. */
export interface AppObserver {
  reviewWording(): { body: string; channelName: string }
  onAddressShare(outcome: AddressShareOutcome): void
  onIntakeProgress(progress: IntakeProgress): void
  onIntakeEnd(report: InboxReport): void
  onReviewBlocked(): void
}

export interface RunningApp {
  device: Device
  library: Library
  previews: PreviewQueue
  ocr: ReturnType<typeof createOcrQueue>
  review: ReturnType<typeof createWeeklyReview>
  /** Takes in the inbox, then starts on the previews without waiting for them. */
  takeIn(): Promise<IntakeReport>
  enterForeground(): void
  enterBackground(): void
}

/** For work that the next change, foreground or launch tries again anyway. */
function unattended(work: Promise<unknown>): void {
  work.catch(() => undefined)
}

async function openLibrary(device: Device, observer: AppObserver): Promise<Library> {
  const { codec, now, newId } = device
  const { files, shareFiles } = await device.openFiles()
  // Before the database, so that the share is safe even if that does not open.
  const shared = await device.receiveAddressShare({ shareFiles, now, newId })
  if (shared) observer.onAddressShare(shared)
  const db = await openDatabase(await device.connectToSqlite())
  return { db, files, shareFiles, codec, now, newId, inTurn: createSerialQueue() }
}

/** Resolves once Home can show: after new links are in, but not after new photos. */
export async function startApp(device: Device, observer: AppObserver): Promise<RunningApp> {
  const library = await openLibrary(device, observer)
  await Promise.allSettled([
    tidyAtLaunch(library),
    saveUnsavedTyping(library, device.typingJournal),
    device.discardPickedCopies([]),
  ])
  const previews = createPreviewQueue(library, device.fetch)
  const ocr = createOcrQueue(library, device.ocrEngine)
  const review = createWeeklyReview(library, device.notifier, observer.reviewWording)
  let isInForeground = true

  async function takeIn(onPhotos?: () => void): Promise<IntakeReport> {
    const report = await takeInShares(library, (progress) => {
      observer.onIntakeProgress(progress)
      onPhotos?.()
    }).catch((): IntakeReport => ({ photosLeftOut: 0, stalled: 1 }))
    observer.onIntakeEnd({ ...report, setAside: await countSetAside(library).catch(() => 0) })
    if (isInForeground) unattended(previews.fetchWaiting())
    return report
  }

  function followData(): void {
    if (isInForeground) ocr.wake()
    unattended(review.replan().then((plan) => plan === "planned" || observer.onReviewBlocked()))
  }

  function resume(): void {
    isInForeground = true
    followData()
    unattended(checkPro(library, device.billing))
  }

  await new Promise<unknown>((showHome) => void takeIn(() => showHome(null)).then(showHome))
  library.db.onChange(followData)
  device.billing.onChange(() => unattended(checkPro(library, device.billing)))
  resume()

  return {
    device,
    library,
    previews,
    ocr,
    review,
    takeIn: () => takeIn(),
    enterForeground() {
      resume()
      unattended(takeIn())
    },
    enterBackground() {
      isInForeground = false
      ocr.pause()
      // A fetch in a suspended app would wake up past its time limit, and count as failed.
      previews.stop()
    },
  }
}
