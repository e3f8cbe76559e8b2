import { refusalOf, type Envelope } from "@/domain/envelope"
import { folderOf, type ImageAsset } from "@/domain/item"
import { inBatches } from "../db/statements"
import { unmarkLoose, withLooseFiles } from "../files/looseFiles"
import type { Library } from "../library"
import { alreadyTaken, fileShares } from "./fileShares"
import { idOfFolder, inboxPath, listInbox, readEnvelope, setAside } from "./inboxFolders"
import { storeSharedPhoto } from "./sharedPhoto"

export interface IntakeProgress {
  photosDone: number
  photosInAll: number
}

export interface IntakeReport {
  /** Photos that could not be read, in shares that were otherwise saved. */
  photosLeftOut: number
  /** Shares that could not be stored, as on a full disk. They stay in the inbox. */
  stalled: number
}

interface Delivery {
  folder: string
  envelope: Envelope
}

// Enough to hide the wait for each file, and few enough for a phone's limit on open ones.
const FILES_AT_A_TIME = 32
const SHARES_A_COMMIT = 100

async function removeFolders({ shareFiles }: Library, folders: string[]): Promise<void> {
  for (const batch of inBatches(folders, FILES_AT_A_TIME)) {
    // One that stays is known by its receipt next time.
    await Promise.allSettled(batch.map((folder) => shareFiles.remove(inboxPath(folder))))
  }
}

/** The envelopes still to take in, oldest first. Repeats are removed, damaged ones set aside. */
async function openInbox(library: Library): Promise<Delivery[]> {
  const folders = await listInbox(library.shareFiles)
  if (folders.length === 0) return []
  const envelopes: (Envelope | null)[] = []
  for (const batch of inBatches(folders, FILES_AT_A_TIME)) {
    const reads = batch.map((folder) => readEnvelope(library.shareFiles, folder).catch(() => null))
    envelopes.push(...(await Promise.all(reads)))
  }
  const ids = folders.map((folder, index) => envelopes[index]?.id ?? idOfFolder(folder))
  const taken = await library.db.read((sql) => alreadyTaken(sql, ids))

  const deliveries = new Map<string, Delivery>()
  const repeats: string[] = []
  for (const [index, folder] of folders.entries()) {
    const envelope = envelopes[index]
    if (taken.has(ids[index] ?? "")) repeats.push(folder)
    else if (!envelope) await setAside(library, folder).catch(() => undefined)
    // A second copy waits until the first has its receipt.
    else if (!deliveries.has(envelope.id)) deliveries.set(envelope.id, { folder, envelope })
  }
  await removeFolders(library, repeats)
  return [...deliveries.values()].sort((a, b) => a.envelope.receivedAt - b.envelope.receivedAt)
}

/** Runs of shares without photos go in one commit; a share with photos goes alone. */
function inCommits(deliveries: Delivery[]): Delivery[][] {
  const commits: Delivery[][] = []
  const hasPhotos = (delivery?: Delivery): boolean => delivery?.envelope.images.length !== 0
  for (const delivery of deliveries) {
    const open = commits.at(-1)
    if (open && !hasPhotos(open[0]) && !hasPhotos(delivery) && open.length < SHARES_A_COMMIT) {
      open.push(delivery)
    } else commits.push([delivery])
  }
  return commits
}

/** Returns how many photos were left out, or null when nothing at all could be read. */
function takeInPhotos(
  library: Library,
  { folder, envelope }: Delivery,
  onPhoto: () => void,
): Promise<number | null> {
  const itemFolder = folderOf(envelope.id)
  return withLooseFiles(library, [itemFolder], async () => {
    await library.files.remove(itemFolder)
    const images: ImageAsset[] = []
    let leftOut = 0
    for (const name of envelope.images) {
      const pages = await storeSharedPhoto(library, inboxPath(folder, name), itemFolder)
      if (pages.length === 0) leftOut++
      for (const page of pages) {
        images.push({ ...page, id: library.newId(), ocrText: null, ocrState: "none" })
      }
      onPhoto()
    }
    if (refusalOf(envelope, Math.min(images.length, 1)) === "empty") return null
    await library.db.write(async (sql) => {
      await fileShares(sql, [{ envelope, images }])
      await unmarkLoose(sql, [itemFolder])
    })
    return leftOut
  })
}

/** Returns how many photos were left out. An envelope is removed only after its commit. */
async function takeIn(library: Library, commit: Delivery[], onPhoto: () => void): Promise<number> {
  const [first] = commit
  let leftOut: number | null = 0
  if (first && first.envelope.images.length > 0) {
    leftOut = await takeInPhotos(library, first, onPhoto)
    if (leftOut === null) await setAside(library, first.folder)
  } else {
    const arrivals = commit.map(({ envelope }) => ({ envelope, images: [] }))
    await library.db.write((sql) => fileShares(sql, arrivals))
  }
  if (leftOut === null) return 0
  await removeFolders(
    library,
    commit.map(({ folder }) => folder),
  )
  return leftOut
}

/** Turns every envelope in the inbox into an item, once each. One that fails holds up no other. */
export function takeInShares(
  library: Library,
  onProgress?: (progress: IntakeProgress) => void,
): Promise<IntakeReport> {
  return library.inTurn(async () => {
    const deliveries = await openInbox(library)
    const report: IntakeReport = { photosLeftOut: 0, stalled: 0 }
    const photosInAll = deliveries.reduce((sum, { envelope }) => sum + envelope.images.length, 0)
    let photosDone = 0
    if (photosInAll > 0) onProgress?.({ photosDone, photosInAll })
    const onPhoto = (): void => {
      photosDone++
      onProgress?.({ photosDone, photosInAll })
    }
    async function attempt(commit: Delivery[]): Promise<void> {
      try {
        report.photosLeftOut += await takeIn(library, commit, onPhoto)
      } catch {
        if (commit.length === 1) report.stalled++
        else for (const delivery of commit) await attempt([delivery])
      }
    }
    for (const commit of inCommits(deliveries)) await attempt(commit)
    return report
  })
}
