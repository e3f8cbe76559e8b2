import * as fc from "fast-check"
import { daysAfter } from "@/domain/age"
import { isActive } from "@/domain/item"
import { libraryForTest, putItems, storedItem } from "@/testing/libraryForTest"
import { photoUri } from "@/testing/photos"
import { allItems, share } from "@/testing/testLibrary"
import { writeEnvelope } from "../inbox/inboxFolders"
import { takeInShares } from "../inbox/intake"
import { tidyAtLaunch } from "../tidyAtLaunch"
import { countHeld, setProOwned } from "./freeLimit"
import { deleteForever, emptyTrash, moveToTrash, restoreFromTrash } from "./trash"

test("a photo shared at the limit waits whole, and a delete lets it in", async () => {
  const { library, root } = await libraryForTest()
  const [first] = await putItems(library, ...Array(10).fill({ text: "saved" }))
  const id = await share(library, { texts: ["look"] }, [await photoUri(root)])
  const held = await storedItem(library, id)
  expect(held).toMatchObject({ text: "look", images: [{ width: 64 }], heldAt: library.now() })
  expect(await library.db.read(countHeld)).toBe(1)

  await moveToTrash(library, first)
  expect(await storedItem(library, id)).toEqual({ ...held, heldAt: null })
  expect(await restoreFromTrash(library, first)).toBe("full")
})

/** The rules of the limit, over plain lists of ids, each oldest first. */
class Shelves {
  active = []
  held = []
  trash = []
  pro = false
  links = new Map()
  deletedAt = new Map()

  hasRoom = () => this.pro || this.active.length < 10

  take(id) {
    for (const shelf of ["active", "held", "trash"])
      this[shelf] = this[shelf].filter((other) => other !== id)
  }

  drain() {
    while (this.held.length > 0 && this.hasRoom()) this.active.push(this.held.shift())
  }

  receive(id, link) {
    if (
      link !== null &&
      [...this.active, ...this.held].some((known) => this.links.get(known) === link)
    )
      return
    this.links.set(id, link)
    this.held.push(id)
    this.drain()
  }
}

const pick = (ids, choice) => ids[choice % ids.length]

const ACTIONS = {
  async share({ library, clock, shelves }, choice) {
    for (let index = 0; index <= choice % 6; index++) {
      const link = (choice + index) % 2 ? `https://example.com/${(choice + index) % 15}` : null
      clock.now++
      shelves.receive(
        await writeEnvelope(library, { urls: [], texts: [link ?? "note"], title: null }),
        link,
      )
    }
    await takeInShares(library)
  },
  async delete({ library, clock, shelves }, choice) {
    const id = pick([...shelves.active, ...shelves.held], choice)
    if (!id) return
    await moveToTrash(library, id)
    shelves.take(id)
    shelves.trash.push(id)
    shelves.deletedAt.set(id, clock.now)
  },
  async restore({ library, shelves }, choice) {
    const id = pick(shelves.trash, choice)
    if (!id) return
    expect(await restoreFromTrash(library, id)).toBe(shelves.hasRoom() ? "restored" : "full")
    if (!shelves.hasRoom()) return
    shelves.take(id)
    shelves.active.push(id)
  },
  async purge({ library, shelves }, choice) {
    const id = choice % 4 ? pick(shelves.trash, choice) : undefined
    await (id ? deleteForever(library, id) : emptyTrash(library))
    shelves.trash = shelves.trash.filter((other) => id && other !== id)
  },
  async launch({ library, clock, shelves }, choice) {
    clock.now = daysAfter(clock.now, choice % 25)
    await tidyAtLaunch(library)
    shelves.trash = shelves.trash.filter(
      (id) => daysAfter(shelves.deletedAt.get(id), 30) > clock.now,
    )
  },
  async buyOrRefund({ library, shelves }, choice) {
    shelves.pro = choice % 3 === 0
    await setProOwned(library, shelves.pro)
  },
}

test("a free user never gains an item past 10, and only what the user deleted vanishes", async () => {
  const names = fc.constantFrom("share", "share", "delete", "delete", ...Object.keys(ACTIONS))
  const steps = fc.array(fc.tuple(names, fc.nat()), { minLength: 40, maxLength: 60 })
  const reached = new Set()
  const property = fc.asyncProperty(steps, async (taken) => {
    const shelves = new Shelves()
    const context = { ...(await libraryForTest()), shelves }
    let activeBefore = []
    for (const [name, choice] of taken) {
      await ACTIONS[name](context, choice)
      shelves.drain()
      const items = await allItems(context.library)
      const idsOf = (isOnShelf) => items.filter(isOnShelf).map(({ id }) => id)
      const active = idsOf(isActive)
      if (!shelves.pro && active.length > 10)
        expect(activeBefore).toEqual(expect.arrayContaining(active))
      expect(active.toSorted()).toEqual(shelves.active.toSorted())
      expect(idsOf(({ heldAt }) => heldAt !== null)).toEqual(shelves.held)
      expect(idsOf(({ deletedAt }) => deletedAt !== null).sort()).toEqual(shelves.trash.toSorted())
      if (shelves.held.length > 0) reached.add(active.length > 10 ? "held after a refund" : "held")
      activeBefore = active
    }
    await context.dispose()
  })
  await fc.assert(property, { seed: 10, numRuns: 20 })
  expect([...reached].sort()).toEqual(["held", "held after a refund"])
})
