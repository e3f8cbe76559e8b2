import * as fc from "fast-check"
import { storableText } from "@/domain/characters"
import { OCR_STATES, PREVIEW_STATES } from "@/domain/item"
import { BUILT_IN_TAG_IDS, TAG_ICONS } from "@/domain/tags"
import { photoUri } from "@/testing/photos"
import { librariesFor } from "@/testing/sampleArchive"
import { seedLibrary } from "@/testing/seedLibrary"
import { contentsOf, exportZip, importZip, pictureIn, storeItems } from "@/testing/testArchives"
import { share } from "@/testing/testLibrary"
import { writeTags } from "../db/tagTable"
import { countHeld, setProOwned } from "../items/freeLimit"

const open = librariesFor(afterEach)

const NOW = Date.parse("2027-01-06T03:00:00Z")
const DAY = 86_400_000
const TAG_IDS = [...BUILT_IN_TAG_IDS, "own-1", "own-2"]

const text = fc.string({ unit: "binary", maxLength: 12 }).map(storableText)
const instant = fc.integer({ min: -DAY, max: NOW + 400 * DAY })
const maybe = (arbitrary) => fc.option(arbitrary, { freq: 2 })

const anyItem = fc
  .record({
    id: fc.uuid(),
    url: maybe(fc.oneof(fc.webUrl(), fc.constant("HTTP://例え.jp/カフェ?q=100%"))),
    siteName: maybe(text),
    fetchedTitle: maybe(text),
    sharedTitle: maybe(text),
    title: maybe(text),
    text: maybe(text),
    memo: text,
    previewState: fc.constantFrom(...PREVIEW_STATES),
    previewImage: fc.boolean(),
    images: fc.array(
      fc.record({ id: fc.uuid(), ocrText: maybe(text), ocrState: fc.constantFrom(...OCR_STATES) }),
      { maxLength: 2 },
    ),
    tagIds: fc.subarray(TAG_IDS),
    doneMarks: fc.array(instant, { maxLength: 2 }),
    gift: maybe(fc.record({ recipientNickname: text, budgetMemo: text })),
    resurface: fc.record({
      lastShownAt: maybe(instant),
      snoozedUntil: maybe(instant),
      excluded: fc.boolean(),
    }),
    createdAt: instant,
    updatedAt: instant,
    listedAt: instant,
    deletedAt: fc.oneof(
      fc.constant(null),
      fc.constant(null),
      fc.integer({ min: NOW - 30 * DAY + 1, max: NOW }),
    ),
  })
  .map((item) => ({
    ...item,
    heldAt: null,
    previewImage: item.previewImage ? pictureIn(item.id, "cover") : null,
    images: item.images.map((image, index) => ({ ...image, ...pictureIn(item.id, `${index}`) })),
    doneMarks: item.doneMarks
      .slice(0, item.tagIds.length)
      .map((doneAt, index) => ({ tagId: item.tagIds[index], doneAt })),
  }))

const anyItems = fc.uniqueArray(anyItem, { selector: ({ id }) => id, maxLength: 24, size: "max" })

const anyTags = fc
  .tuple(
    fc.shuffledSubarray(TAG_IDS, { minLength: TAG_IDS.length }),
    fc.tuple(...TAG_IDS.map(() => fc.tuple(fc.boolean(), fc.constantFrom(...TAG_ICONS)))),
  )
  .map(([ids, looks]) =>
    ids.map((id, index) => {
      const [isRenamed, icon] = looks[index]
      const builtIn = !id.startsWith("own")
      return {
        id,
        name: isRenamed || !builtIn ? `タグ ${id}` : null,
        icon,
        order: index * 2,
        builtIn,
      }
    }),
  )

test("any library comes back equal once Pro is restored, and a second import changes nothing", () =>
  fc.assert(
    fc.asyncProperty(anyItems, anyTags, fc.boolean(), async (items, tags, isProFirst) => {
      const old = await open()
      await old.library.db.write((sql) => writeTags(sql, tags))
      await storeItems(old.library, items)
      const { outcome, zip } = await exportZip(old)
      expect(outcome).toEqual({ status: "exported", items: items.length, missingImages: 0 })

      const fresh = await open()
      await setProOwned(fresh.library, isProFirst)
      const active = items.filter((item) => item.deletedAt === null).length
      const waiting = isProFirst ? 0 : Math.max(0, active - 10)
      const counts = { status: "imported", missingImages: 0 }
      expect(await importZip(fresh, zip)).toEqual({
        ...counts,
        added: items.length - waiting,
        skipped: 0,
        waiting,
      })

      const once = await contentsOf(fresh)
      expect(await importZip(fresh, zip)).toEqual({
        ...counts,
        added: 0,
        skipped: items.length,
        waiting: 0,
      })
      expect(await contentsOf(fresh)).toEqual(once)

      await setProOwned(fresh.library, true)
      expect(await contentsOf(fresh)).toEqual(await contentsOf(old))
    }),
    { seed: 20270106, numRuns: 25 },
  ))

test("whatever shares become, waiting ones included, comes back equal without Pro", async () => {
  const old = await open()
  await share(old.library, { texts: ["二枚"] }, [
    await photoUri(old.root),
    await photoUri(old.root),
  ])
  const odd = fc.tuple(
    fc.constantFrom(
      "",
      "見て https://example.com/",
      "ｈｔｔｐｓ：／／example.com/",
      "www.example.com/",
    ),
    fc.string({ unit: fc.constantFrom(..."aあ%\\\"'\0\n\u2028\uFEFF」 ", "\uD83D"), maxLength: 9 }),
  )
  for (const [index, [start, rest]] of (await fc.sample(odd, { seed: 6, numRuns: 40 })).entries()) {
    await share(old.library, { texts: [`${start}${index}${rest}`], title: rest })
  }
  const waiting = await old.library.db.read(countHeld)
  expect(waiting).toBeGreaterThan(20)

  const fresh = await open()
  expect(await importZip(fresh, (await exportZip(old)).zip)).toMatchObject({ added: 10, waiting })
  expect(await contentsOf(fresh)).toEqual(await contentsOf(old))
})

test("a library of a thousand items comes back equal, with steadily rising progress", async () => {
  const [old, fresh] = [await open(), await open()]
  await seedLibrary(old.library, { count: 1000, seed: 1 })
  await setProOwned(fresh.library, true)
  const seen = []
  await importZip(fresh, (await exportZip(old)).zip, {}, ({ fraction }) => seen.push(fraction))

  expect(await contentsOf(fresh)).toEqual(await contentsOf(old))
  expect(seen).toEqual([...new Set(seen)].sort((a, b) => a - b))
  expect([seen[0], seen.at(-1)]).toEqual([0, 1])
  expect(seen.length).toBeGreaterThan(20)
})
