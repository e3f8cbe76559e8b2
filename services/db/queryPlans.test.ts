import { snoozed } from "@/domain/resurfacing"
import { libraryForTest, unsynced } from "@/testing/libraryForTest"
import { seedLibrary } from "@/testing/seedLibrary"
import { share } from "@/testing/testLibrary"
import { editItem } from "../items/editItem"
import { countHeld } from "../items/freeLimit"
import { listItems } from "../items/listItems"
import { deleteForever, moveToTrash, restoreFromTrash } from "../items/trash"
import { firstDueAt, loadTodaysSet, markTodaysSetShown } from "../resurfacing/todaysSet"
import { searchItems } from "../search/searchItems"
import { tidyAtLaunch } from "../tidyAtLaunch"

// Tables that stay small, the lists that a query is handed, and indexes read in order up to a limit.
const BOUNDED =
  /^SCAN (settings|todays_set|loose_files|CONSTANT|\d+.ROW|\d+ CONSTANT|\w+ VIRTUAL|words)|INDEX (items_active|resurfacing_line)/

/** The steps of SQLite's plans for `job` that could take longer in a larger library. */
async function growingSteps(job) {
  let steps = null
  function wrapConnection(real) {
    const explained = (run) => async (sql, params) => {
      const plan = steps ? await real.all(`EXPLAIN QUERY PLAN ${sql}`, params) : []
      for (const { detail } of plan) {
        const sortsAll = detail.includes("TEMP B-TREE FOR ORDER BY") && sql.includes("LIMIT")
        if (sortsAll || (detail.startsWith("SCAN") && !BOUNDED.test(detail))) steps.add(detail)
      }
      return run(sql, params)
    }
    return { ...unsynced(real), all: explained(real.all), run: explained(real.run) }
  }
  const { library } = await libraryForTest({ wrapConnection })
  await tidyAtLaunch(library)
  const [{ id }] = await seedLibrary(library, { count: 50, seed: 1 })
  steps = new Set()
  await job(library, id)
  return [...steps]
}

const after = { at: Date.parse("2026-06-01"), id: "" }
const tagId = "want-to-go"

test.each(
  Object.entries({
    "launch": tidyAtLaunch,
    "a share": (library) => share(library, { urls: ["https://example.com/"] }),
    "today's set": (library) => loadTodaysSet(library).then(() => markTodaysSetShown(library)),
    "the review's date": ({ db }) => db.read(firstDueAt),
    "the waiting count": ({ db }) => db.read(countHeld),
    "Home": (library) => listItems(library, { shelf: "active" }),
    "a later page": (library) => listItems(library, { shelf: "active", after }),
    "a tag's page": (library) => listItems(library, { shelf: "active", tagId, after }),
    "the trash": (library) => listItems(library, { shelf: "trash" }),
    "a search within a tag": (library) => searchItems(library, { query: "猫", tagId, after }),
    "an edit": (library, id) => editItem(library, id, snoozed),
    async "deleting"(library, id) {
      await moveToTrash(library, id)
      await restoreFromTrash(library, id)
      await deleteForever(library, id)
    },
  }),
)("%s neither scans nor sorts the library", async (_, job) => {
  expect(await growingSteps(job)).toEqual([])
})

test("a search scans the keys in list order, with nothing to sort", async () => {
  const steps = await growingSteps((library) => searchItems(library, { query: "京都 かf" }))
  expect(steps).toEqual(["SCAN search_keys"])
})
