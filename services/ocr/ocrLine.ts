import type { ImageAsset } from "@/domain/item"
import { readSettings } from "../db/settingsTable"
import type { SqlWriter } from "../db/sqlConnection"
import { changeItems } from "../db/writeItems"

/** The first read that never ends may be the user closing the app. The second is the image. */
const MAX_UNFINISHED_READS = 2

export interface UnreadImage {
  itemId: string
  id: string
  filePath: string
  unfinishedReads: number
}

// 'queued' sorts after 'none', so Re-read does not wait for a backlog.
const FIRST_IN_LINE = `
  SELECT itemId, id, filePath,
    (SELECT count(*) FROM ocr_attempts WHERE imageId = images.id) AS unfinishedReads
  FROM (SELECT * FROM ocr_line ORDER BY ocrState DESC, listedAt DESC, itemId, position LIMIT 1)
  JOIN images USING (itemId, position)`

export function forgetAttempts(sql: SqlWriter, image: UnreadImage): Promise<void> {
  return sql.run("DELETE FROM ocr_attempts WHERE imageId = ?", [image.id])
}

/** Changes the item as it is stored now. Null marks a failure and keeps any earlier text. */
export async function recordText(
  sql: SqlWriter,
  image: UnreadImage,
  ocrText: string | null,
): Promise<void> {
  const outcome: Partial<ImageAsset> =
    ocrText === null ? { ocrState: "failed" } : { ocrState: "done", ocrText }
  await changeItems(sql, [image.itemId], (item) => ({
    ...item,
    images: item.images.map((each) => (each.id === image.id ? { ...each, ...outcome } : each)),
  }))
  await forgetAttempts(sql, image)
}

/** Notes the attempt before it starts, since an engine that crashes takes the app with it. */
export async function takeNextImage(sql: SqlWriter): Promise<UnreadImage | null> {
  if (!(await readSettings(sql)).proOwned) return null
  const [image] = await sql.all<UnreadImage>(FIRST_IN_LINE)
  if (!image) return null
  if (image.unfinishedReads >= MAX_UNFINISHED_READS) {
    await recordText(sql, image, null)
    return takeNextImage(sql)
  }
  await sql.run("INSERT INTO ocr_attempts VALUES (?)", [image.id])
  return image
}

export async function queueAgain(sql: SqlWriter, itemId: string): Promise<void> {
  if (!(await readSettings(sql)).proOwned) return
  await changeItems(sql, [itemId], (item) => ({
    ...item,
    images: item.images.map((image) => ({ ...image, ocrState: "queued" })),
  }))
}
