import { join } from "node:path"
import { daysAfter } from "@/domain/age"
import { everyFault, openFaultyLibrary } from "@/testing/faults"
import { filesUnder, libraryForTest, unsynced } from "@/testing/libraryForTest"
import { fileUriOf } from "@/testing/photos"
import { listInbox, readEnvelope, removeAbandonedStaging, writeEnvelope } from "./inboxFolders"

test("an envelope whose writing stops at any step is whole or absent, and leaves no litter", async () => {
  async function writeWith(fault) {
    const faulty = await openFaultyLibrary({ wrapConnection: unsynced })
    const photo = await fileUriOf("pixels", faulty.root)
    faulty.arm(fault)
    const words = { urls: [], texts: ["note"], title: null }
    const id = await writeEnvelope(faulty.library, words, [photo]).catch(() => null)
    await faulty.stop()

    const { library, shareRoot } = await libraryForTest({
      root: faulty.root,
      now: daysAfter(Date.now(), 2),
    })
    await removeAbandonedStaging(library)
    const folders = await listInbox(library.shareFiles)
    if (id) expect(folders).toEqual([id])
    expect(filesUnder(shareRoot)).toEqual(
      folders.flatMap((folder) =>
        ["0.img", "share.json"].map((name) => join("inbox", folder, name)),
      ),
    )
    for (const folder of folders) {
      expect(await readEnvelope(library.shareFiles, folder)).toMatchObject(words)
      expect(await library.shareFiles.readText(`inbox/${folder}/0.img`)).toBe("pixels")
    }
    return faulty.steps()
  }
  const steps = await writeWith(null)
  expect(steps).toHaveLength(3)
  for (const fault of everyFault(steps.length)) await writeWith(fault)
})
