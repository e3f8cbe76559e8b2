import { storableText } from "@/domain/characters"
import type { Item } from "@/domain/item"
import { readItem } from "../db/readItems"
import { readSettings, writeSettings } from "../db/settingsTable"
import type { SqlWriter } from "../db/sqlConnection"
import { selectValues } from "../db/statements"
import { changeItems } from "../db/writeItems"
import type { Library } from "../library"
import { fetchPreview } from "./fetchPreview"
import { fetchPreviewImage } from "./fetchPreviewImage"
import type { PageFetch } from "./pageFetchPort"
import { storePreviewImage } from "./storePreviewImage"

const FETCHES_AT_A_TIME = 4

export interface PreviewQueue {
  /** Starts on every link that waits for its preview, newest first. Resolves when all were tried. */
  fetchWaiting(): Promise<void>
  /** Ends queued and running fetches. Their links go on waiting. */
  stop(): void
  refresh(itemId: string): Promise<void>
  /** Turning off stops queued and running fetches. Turning on fetches nothing by itself. */
  setEnabled(enabled: boolean): Promise<void>
}

const PENDING = "SELECT id FROM items WHERE previewState = 'pending'"

async function markPendingOff(sql: SqlWriter): Promise<void> {
  const ids = await selectValues<string>(sql, PENDING)
  await changeItems(sql, ids, (item) => ({ ...item, previewState: "off" }))
}

/** An import can bring pending links into a library whose previews are off. */
async function waitingIds(sql: SqlWriter): Promise<string[]> {
  if (!(await readSettings(sql)).linkPreview) await markPendingOff(sql)
  return selectValues<string>(sql, `${PENDING} AND deletedAt IS NULL ORDER BY listedAt`)
}

async function loadPreview(
  library: Library,
  fetch: PageFetch,
  id: string,
  signal: AbortSignal,
): Promise<void> {
  const update = (change: (item: Item) => Partial<Item>): Promise<void> =>
    library.db.write((sql) =>
      changeItems(sql, signal.aborted ? [] : [id], (item) => ({ ...item, ...change(item) })),
    )

  const item = await library.db.read((sql) => readItem(sql, id))
  if (!item?.url || item.previewState !== "pending" || item.deletedAt || signal.aborted) return
  const preview = await fetchPreview(item.url, fetch, signal)
  if (preview.state === "pending") return
  if (preview.state === "failed") return update(() => ({ previewState: "failed" }))

  // The title shows without waiting for the image. A restart in between fetches both again.
  await update(({ fetchedTitle, siteName }) => ({
    fetchedTitle: preview.title ? storableText(preview.title) : fetchedTitle,
    siteName: preview.siteName ? storableText(preview.siteName) : siteName,
    previewState: preview.imageUrl ? "pending" : "ok",
  }))
  if (!preview.imageUrl || signal.aborted) return
  const bytes = await fetchPreviewImage(preview.imageUrl, fetch, signal)
  if (bytes && !signal.aborted) await storePreviewImage(library, id, bytes)
  await update(() => ({ previewState: "ok" }))
}

/** The fetches since the queue was last stopped. */
interface Round {
  stop: AbortController
  waiting: string[]
  running: Set<string>
  workers: Set<Promise<void>>
}

function newRound(): Round {
  return { stop: new AbortController(), waiting: [], running: new Set(), workers: new Set() }
}

export function createPreviewQueue(library: Library, fetch: PageFetch): PreviewQueue {
  let current = newRound()

  async function work(round: Round): Promise<void> {
    const { signal } = round.stop
    for (let id = round.waiting.pop(); id && !signal.aborted; id = round.waiting.pop()) {
      if (round.running.has(id)) continue
      round.running.add(id)
      // A preview that cannot be stored stays pending, like one that could not be fetched.
      await loadPreview(library, fetch, id, signal).catch(() => undefined)
      round.running.delete(id)
    }
  }

  async function fetchWaiting(): Promise<void> {
    const round = current
    const { workers } = round
    round.waiting = await library.db.write(waitingIds)
    for (let free = FETCHES_AT_A_TIME - workers.size; free > 0; free--) {
      const worker: Promise<void> = work(round).finally(() => workers.delete(worker))
      workers.add(worker)
    }
    await Promise.all(workers)
  }

  function stop(): void {
    current.stop.abort()
    current = newRound()
  }

  return {
    fetchWaiting,
    stop,
    async refresh(itemId) {
      await library.db.write((sql) =>
        changeItems(sql, [itemId], (item) => ({ ...item, previewState: "pending" })),
      )
      await fetchWaiting()
    },
    setEnabled(enabled) {
      if (!enabled) stop()
      return library.db.write(async (sql) => {
        await writeSettings(sql, { linkPreview: enabled })
        if (!enabled) await markPendingOff(sql)
      })
    },
  }
}
