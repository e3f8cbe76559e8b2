import { utimesSync } from "node:fs"
import { join } from "node:path"
import { daysAfter } from "@/domain/age"
import { SEARCH_INDEX_VERSION } from "@/domain/search"
import { openFaultyLibrary } from "@/testing/faults"
import { filesUnder, libraryForTest, putItems } from "@/testing/libraryForTest"
import { allItems } from "@/testing/testLibrary"
import { readSettings, writeSettings } from "./db/settingsTable"
import { listItems } from "./items/listItems"
import { searchItems } from "./search/searchItems"
import { tidyAtLaunch } from "./tidyAtLaunch"

test("keys of another version are rebuilt once, and the items stay as they are", async () => {
  const { library } = await libraryForTest()
  await putItems(library, { title: "カフェ" })
  const before = await allItems(library)
  await library.db.write(async (sql) => {
    await sql.run("UPDATE search_keys SET keys = 'カフェ'")
    await writeSettings(sql, { searchIndexVersion: SEARCH_INDEX_VERSION - 1 })
  })
  const found = async () => (await searchItems(library, { query: "かふぇ" })).entries.length
  expect(await found()).toBe(0)

  const onChange = vi.fn()
  library.db.onChange(onChange)
  await tidyAtLaunch(library)
  await tidyAtLaunch(library)
  expect(await found()).toBe(1)
  expect(await allItems(library)).toEqual(before)
  expect(onChange).toHaveBeenCalledOnce()
})

test("abandoned staging folders go, and one that is still being written stays", async () => {
  const { library, shareRoot, clock } = await libraryForTest()
  const daysOld = {
    "abandoned/0.jpg": 2,
    "abandoned": 2,
    "growing/0.jpg": 0,
    "growing": 2,
    // A copy can keep the date of its source.
    "fresh/0.jpg": 400,
    "fresh": 0,
    "from-before-the-clock-went-back/0.jpg": -3,
    "from-before-the-clock-went-back": -3,
  }
  for (const [path, days] of Object.entries(daysOld)) {
    if (path.endsWith(".jpg")) await library.shareFiles.write(`staging/${path}`, "pixels")
    const date = new Date(daysAfter(clock.now, -days))
    utimesSync(join(shareRoot, "staging", path), date, date)
  }
  await tidyAtLaunch(library)
  expect((await library.shareFiles.list("staging")).sort()).toEqual([
    "fresh",
    "from-before-the-clock-went-back",
    "growing",
  ])
})

test("on a full disk it still clears scratch files, and the library opens", async () => {
  const faulty = await openFaultyLibrary()
  onTestFinished(faulty.dispose)
  const { library, root } = faulty
  await putItems(library, { text: "kept" }, { deletedAt: 0 })
  await library.files.write("scratch/export.zip", "large")
  faulty.arm({ kind: "fullDisk", when: "before", step: 1 })
  await tidyAtLaunch(library)
  expect(filesUnder(join(root, "files"))).toEqual([])
  expect((await listItems(library, { shelf: "active" })).entries).toMatchObject([{ text: "kept" }])
  expect((await library.db.read(readSettings)).searchIndexVersion).toBe(0)
})
