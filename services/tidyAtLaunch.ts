import { SEARCH_INDEX_VERSION } from "@/domain/search"
import { readSettings, writeSettings } from "./db/settingsTable"
import { selectValues } from "./db/statements"
import { changeItems } from "./db/writeItems"
import { removeAllLoose } from "./files/looseFiles"
import { removeAbandonedStaging, returnSetAside } from "./inbox/inboxFolders"
import { purgeExpired } from "./items/trash"
import { SCRATCH_FOLDER, type Library } from "./library"

function rebuildStaleKeys({ db }: Library): Promise<void> {
  return db.write(async (sql) => {
    if ((await readSettings(sql)).searchIndexVersion === SEARCH_INDEX_VERSION) return
    await changeItems(sql, await selectValues<string>(sql, "SELECT id FROM items"), (item) => item)
    await writeSettings(sql, { searchIndexVersion: SEARCH_INDEX_VERSION })
  })
}

/**
 * Runs before anything else writes files. A chore that fails, as on a full disk, waits for the next
 * launch: it must not keep the user from the saves that they could delete to make room.
 */
export async function tidyAtLaunch(library: Library): Promise<void> {
  await Promise.allSettled([
    library.files.remove(SCRATCH_FOLDER),
    removeAllLoose(library).finally(() => purgeExpired(library)),
    rebuildStaleKeys(library),
    removeAbandonedStaging(library),
    // The cause may have passed, or an update may understand them.
    returnSetAside(library),
  ])
}
