import type { Envelope } from "@/domain/envelope"
import { blankItem, type ImageAsset, type Item, type PreviewState } from "@/domain/item"
import { linkKey } from "@/domain/linkKey"
import { understandShare, withRepeatedShare, type ShareContent } from "@/domain/understandShare"
import { readItems } from "../db/readItems"
import { readSettings } from "../db/settingsTable"
import type { SqlReader, SqlWriter } from "../db/sqlConnection"
import { insertRows, JSON_LIST, selectValues } from "../db/statements"
import { writeItems } from "../db/writeItems"
import { admitHeld } from "../items/freeLimit"

export interface Arrival {
  envelope: Envelope
  images: ImageAsset[]
}

/** Those of `ids` that were taken in before, here or on the phone that an import came from. */
export async function alreadyTaken(sql: SqlReader, ids: readonly string[]): Promise<Set<string>> {
  const taken = await selectValues<string>(
    sql,
    `SELECT value FROM json_each(?) AS asked
     WHERE EXISTS (SELECT 1 FROM taken_envelopes WHERE id = asked.value)
        OR EXISTS (SELECT 1 FROM items WHERE id = asked.value)`,
    [JSON.stringify(ids)],
  )
  return new Set(taken)
}

/** The item that an envelope became, or that it joined. */
export async function itemIdOfEnvelope(sql: SqlReader, id: string): Promise<string | undefined> {
  return (
    await selectValues<string>(sql, "SELECT itemId FROM taken_envelopes WHERE id = ?", [id])
  )[0]
}

/** Where several items have one link, the active and newest comes last and wins. */
async function readItemsByLink(sql: SqlReader, keys: string[]): Promise<Map<string, Item>> {
  const ids = await selectValues<string>(
    sql,
    `SELECT id FROM items WHERE linkKey IN ${JSON_LIST} AND deletedAt IS NULL`,
    [JSON.stringify(keys)],
  )
  const items = await readItems(sql, ids)
  items.sort(
    (a, b) => Number(a.heldAt === null) - Number(b.heldAt === null) || a.listedAt - b.listedAt,
  )
  return new Map(items.map((item) => [linkKey(item.url ?? ""), item]))
}

function repeated(item: Item, content: ShareContent, at: number, fresh: PreviewState): Item {
  return {
    ...withRepeatedShare(item, content),
    previewState: item.previewState === "ok" ? "ok" : fresh,
    listedAt: Math.max(item.listedAt, at),
    updatedAt: Math.max(item.updatedAt, at),
  }
}

/** Turns envelopes into items, with a receipt for each, so that none is taken in twice. */
export async function fileShares(sql: SqlWriter, arrivals: readonly Arrival[]): Promise<void> {
  const shares = arrivals.map((arrival) => {
    const content = understandShare(arrival.envelope)
    return { ...arrival, content, key: content.url === null ? "" : linkKey(content.url) }
  })
  let slots = await admitHeld(sql)
  const fresh: PreviewState = (await readSettings(sql)).linkPreview ? "pending" : "off"
  const byLink = await readItemsByLink(sql, shares.map(({ key }) => key).filter(Boolean))
  const changed = new Map<string, Item>()

  const receipts = shares.map(({ envelope: { id, receivedAt }, images, content, key }) => {
    const known = images.length === 0 ? byLink.get(key) : undefined
    const item: Item = known
      ? repeated(known, content, receivedAt, fresh)
      : {
          ...blankItem(id, receivedAt),
          ...content,
          images,
          previewState: key ? fresh : "none",
          heldAt: slots-- > 0 ? null : receivedAt,
        }
    if (key) byLink.set(key, item)
    changed.set(item.id, item)
    return { id, itemId: item.id }
  })
  await writeItems(sql, [...changed.values()])
  await insertRows(sql, "taken_envelopes", receipts)
}
