import { everyFault, openFaultyLibrary } from "@/testing/faults"
import { librariesFor, numberedItem, sampleItems } from "@/testing/sampleArchive"
import { contentsOf, exportZip, importZip, storeItems } from "@/testing/testArchives"
import { openTestLibrary } from "@/testing/testLibrary"
import { writeTags } from "../db/tagTable"
import { tidyAtLaunch } from "../tidyAtLaunch"

const open = librariesFor(afterEach)

/** Runs `job` once without a fault, and then with each fault at each of its steps. */
async function withEveryFault(items, job, check) {
  async function run(fault) {
    const faulty = await openFaultyLibrary()
    await storeItems(faulty.library, items)
    const before = await contentsOf(faulty)
    faulty.arm(fault)
    const result = await job(faulty).catch(() => "failed")
    const stepCount = faulty.steps().length
    await faulty.stop()
    const relaunched = await openTestLibrary({ root: faulty.root })
    // Only a crash may leave anything for the next launch to tidy.
    if (fault?.kind === "crash") await tidyAtLaunch(relaunched.library)
    return { before, result, stepCount, relaunched, after: await contentsOf(relaunched) }
  }
  const clean = await run(null)
  await clean.relaunched.dispose()
  expect(clean.stepCount).toBeGreaterThan(10)
  for (const fault of everyFault(clean.stepCount)) {
    const faulted = await run(fault)
    await check({ ...faulted, fault, clean }).finally(faulted.relaunched.dispose)
  }
}

test("an import stopped at any step adds everything or nothing, and can be run again", async () => {
  const old = await open(sampleItems().slice(1))
  const tag = { id: "own", name: "Books", icon: "book", order: 6, builtIn: false }
  await old.library.db.write((sql) => writeTags(sql, [tag]))
  const { zip } = await exportZip(old)

  await withEveryFault(
    [sampleItems()[0]],
    (faulty) => importZip(faulty, zip),
    async ({ before, result, after, relaunched, fault, clean }) => {
      const isCommitted = fault.kind === "crash" ? after.items.length > 1 : result !== "failed"
      expect(after, JSON.stringify(fault)).toEqual(isCommitted ? clean.after : before)
      if (result !== "failed") expect([result, isCommitted]).toEqual([clean.result, true])
      await importZip(relaunched, zip)
      expect(await contentsOf(relaunched)).toEqual(clean.after)
    },
  )
})

test("an export stopped at any step changes nothing and hands over no partial file", () =>
  withEveryFault(
    [sampleItems()[1], numberedItem(3)],
    exportZip,
    async ({ before, result, after }) => {
      expect(after).toEqual(before)
      if (result === "failed") return
      const fresh = await open()
      await importZip(fresh, result.zip)
      expect(await contentsOf(fresh)).toEqual(before)
    },
  ))
