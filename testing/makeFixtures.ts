import { cpSync, existsSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import type { SharedWords } from "@/domain/envelope"
import { excluded, snoozed } from "@/domain/resurfacing"
import { withDone, withTag } from "@/domain/tags"
import { writeSettings } from "@/services/db/settingsTable"
import { writeEnvelope } from "@/services/inbox/inboxFolders"
import { editItem, TYPED_FIELDS, type ItemEdit } from "@/services/items/editItem"
import { setProOwned } from "@/services/items/freeLimit"
import { moveToTrash } from "@/services/items/trash"
import { storePreviewImage } from "@/services/preview/storePreviewImage"
import { loadTodaysSet, markTodaysSetShown } from "@/services/resurfacing/todaysSet"
import { moveTag, saveTag } from "@/services/tags/editTags"
import { tidyAtLaunch } from "@/services/tidyAtLaunch"
import { drawPhoto, photoUri } from "./photos"
import { numberedId } from "./sampleArchive"
import { exportZip } from "./testArchives"
import { openTestLibrary, share } from "./testLibrary"

/** Uses the app as a person would, and keeps its database, images, export and one unread share. */
async function makeFixtures(folder: string): Promise<void> {
  const made = await openTestLibrary({ now: Date.parse("2027-01-01T00:00:00Z") })
  const { library, clock, root } = made
  let lastId = 0
  library.newId = () => numberedId(++lastId)

  /** The Nth save has the id numbered N00, and arrives N seconds after midnight. */
  function save(words: Partial<SharedWords>, photos: string[] = []): Promise<string> {
    lastId = Math.floor(lastId / 100) * 100 + 99
    clock.now += 1000
    return share(library, words, photos)
  }
  const edit = (id: string, ...edits: ItemEdit[]): Promise<void> =>
    editItem(library, id, (item, now) => edits.reduce((next, each) => each(next, now), item))

  await tidyAtLaunch(library)
  await setProOwned(library, true)
  const ownTag = numberedId(lastId + 1)
  await saveTag(library, { id: null, name: "本", icon: "book" }, ({ id }) => id)
  await saveTag(library, { id: "want-to-eat", name: "Cafés", icon: "cafe" }, ({ id }) => id)
  await moveTag(library, ownTag, 0)
  await setProOwned(library, false)

  const link = await save({ texts: ["Go early https://example.com/京都?a=1"], title: "Kyoto" })
  await storePreviewImage(library, link, await drawPhoto({ bands: ["green"] }))
  await edit(
    link,
    (item) => ({ ...item, fetchedTitle: "京都のカフェ", siteName: "Example", previewState: "ok" }),
    (item) => TYPED_FIELDS.memo(TYPED_FIELDS.title(item, "Weekend"), "抹茶 🍵\n'quoted'"),
    (item, now) => withDone(withTag(item, "want-to-go", true), "want-to-go", now),
  )
  const photo = (band: "red" | "blue" | "yellow"): Promise<string> =>
    photoUri(root, { bands: [band] })
  await edit(
    await save({}, [await photo("red"), await photo("blue")]),
    (item) => withTag(withTag(item, "want-to-give", true), ownTag, true),
    (item) => TYPED_FIELDS.budgetMemo(TYPED_FIELDS.recipientNickname(item, "Mom"), "about 3000"),
    (item) => ({
      ...item,
      images: item.images.map((image, index) =>
        index === 0 ? { ...image, ocrState: "done", ocrText: "Matcha set" } : image,
      ),
    }),
    snoozed,
  )
  await moveToTrash(library, await save({ texts: ["Note 3"] }))
  await edit(await save({ texts: ["Note 4"] }), excluded)
  // The last of these finds the ten slots taken.
  for (let number = 5; number <= 12; number++) await save({ texts: [`Note ${number}`] })

  clock.now = Date.parse("2027-01-06T03:00:00Z")
  await loadTodaysSet(library)
  await markTodaysSetShown(library)
  const review = { weeklyReview: true, reviewWeekday: 7, reviewTime: "21:30" }
  await library.db.write((sql) => writeSettings(sql, { ...review, linkPreview: false }))
  const { zip } = await exportZip(made)
  lastId = 1299
  const words = { urls: ["https://example.com/tea"], texts: ["お茶"], title: "Tea" }
  await writeEnvelope(library, words, [await photo("yellow")])

  await library.db.close()
  for (const path of ["saved.db", "files/images", "shares/inbox"]) {
    cpSync(join(root, path), join(folder, path), { recursive: true })
  }
  writeFileSync(join(folder, "export.zip"), zip)
  await made.dispose()
}

const [folder] = process.argv.slice(2)
if (!folder || existsSync(folder)) throw new Error("Name a new folder, such as testing/fixtures/v2")
void makeFixtures(folder)
