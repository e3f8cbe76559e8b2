import { cpSync, mkdtempSync, readFileSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { daysAfter } from "@/domain/age"
import { blankItem, picturesOf } from "@/domain/item"
import { readSettings } from "@/services/db/settingsTable"
import { takeInShares } from "@/services/inbox/intake"
import { searchItems } from "@/services/search/searchItems"
import { tidyAtLaunch } from "@/services/tidyAtLaunch"
import { bandsOf } from "./photos"
import { librariesFor, numberedId } from "./sampleArchive"
import { contentsOf, importZip } from "./testArchives"
import { allItems, openTestLibrary } from "./testLibrary"

// These files stand for what users have stored. When a test here fails, change the app, not them.
const V1 = join(__dirname, "fixtures/v1")
const NOW = Date.parse("2027-01-06T03:00:00Z")
const OWN_TAG = numberedId(1)

const openEmpty = librariesFor(afterEach)

async function launchWith(...paths: string[]) {
  const root = mkdtempSync(join(tmpdir(), "saved-"))
  for (const path of paths) cpSync(join(V1, path), join(root, path), { recursive: true })
  const opened = await openTestLibrary({ root, now: NOW })
  onTestFinished(opened.dispose)
  await tidyAtLaunch(opened.library)
  return opened
}

const savedAt = (number) => Date.parse("2027-01-01T00:00:00Z") + number * 1000
const saved = (number, fields) => ({
  ...blankItem(numberedId(number * 100), savedAt(number)),
  ...fields,
})
const note = (number, fields) => saved(number, { text: `Note ${number}`, ...fields })
const resurface = (fields) => ({ resurface: { ...note(0).resurface, ...fields } })
const ANY = expect.any(String)
const PICTURE = { filePath: ANY, thumbnailPath: ANY, width: 64, height: 48 }
const UNREAD_IMAGE = { ...PICTURE, id: ANY, ocrState: "none", ocrText: null }

const LIBRARY = {
  strayFiles: [],
  tags: [
    [OWN_TAG, "本", "book"],
    ["want-to-go", null, "location"],
    ["want-to-eat", "Cafés", "cafe"],
    ["want-to-give", null, "gift"],
    ["want-to-buy", null, "cart"],
    ["want-to-read", null, "book"],
    ["want-to-watch", null, "film"],
  ].map(([id, name, icon], order) => ({ id, name, icon, order, builtIn: id !== OWN_TAG })),
  items: [
    saved(1, {
      url: "https://example.com/京都?a=1",
      text: "Go early",
      sharedTitle: "Kyoto",
      fetchedTitle: "京都のカフェ",
      siteName: "Example",
      title: "Weekend",
      memo: "抹茶 🍵\n'quoted'",
      previewState: "ok",
      previewImage: PICTURE,
      tagIds: ["want-to-go"],
      doneMarks: [{ tagId: "want-to-go", doneAt: savedAt(1) }],
    }),
    saved(2, {
      images: [{ ...UNREAD_IMAGE, ocrState: "done", ocrText: "Matcha set" }, UNREAD_IMAGE],
      tagIds: [OWN_TAG, "want-to-give"],
      gift: { recipientNickname: "Mom", budgetMemo: "about 3000" },
      ...resurface({ snoozedUntil: daysAfter(savedAt(2), 30) }),
    }),
    note(3, { deletedAt: savedAt(3) }),
    note(4, resurface({ excluded: true })),
    ...[5, 6, 7].map((number) => note(number, resurface({ lastShownAt: NOW }))),
    ...[8, 9, 10, 11].map((number) => note(number)),
    note(12, { heldAt: savedAt(12) }),
  ],
}

/** The colour of each picture and of its thumbnail. */
async function coloursIn({ library }) {
  const pictures = (await allItems(library)).flatMap(picturesOf)
  const paths = pictures.flatMap(({ filePath, thumbnailPath }) => [filePath, thumbnailPath])
  const colours = paths.map(async (path) => bandsOf(await library.files.readBytes(path), 1))
  return (await Promise.all(colours)).join()
}

test("a version 1 database opens with everything in it", async () => {
  const opened = await launchWith("saved.db", "files")
  expect(await contentsOf(opened)).toEqual(LIBRARY)
  expect(await coloursIn(opened)).toBe("green,green,red,red,blue,blue")
  expect(await opened.library.db.read(readSettings)).toEqual({
    linkPreview: false,
    weeklyReview: true,
    reviewWeekday: 7,
    reviewTime: "21:30",
    proOwned: false,
    searchIndexVersion: expect.any(Number),
    lastExportAt: NOW,
  })
  const { entries } = await searchItems(opened.library, { query: "かふぇ" })
  expect(entries.map(({ id }) => id)).toEqual([numberedId(100)])
})

test("a version 1 database ends up with the schema of a new one", async () => {
  const schemaOf = ({ library }) =>
    library.db.read((sql) => sql.all("SELECT name, sql FROM sqlite_schema ORDER BY name"))
  expect(await schemaOf(await launchWith("saved.db"))).toEqual(await schemaOf(await openEmpty()))
})

test("a version 1 envelope is taken in whole", async () => {
  const opened = await launchWith("shares")
  await takeInShares(opened.library)
  expect(await allItems(opened.library)).toEqual([
    {
      ...blankItem(numberedId(1300), NOW),
      url: "https://example.com/tea",
      text: "お茶",
      sharedTitle: "Tea",
      previewState: "pending",
      images: [UNREAD_IMAGE],
    },
  ])
  expect(await coloursIn(opened)).toBe("yellow,yellow")
})

test("a version 1 archive gives the library that it was made from, byte for byte", async () => {
  const fresh = await openEmpty()
  const outcome = await importZip(fresh, readFileSync(join(V1, "export.zip")))
  expect(outcome).toEqual({
    status: "imported",
    added: 11,
    skipped: 0,
    waiting: 1,
    missingImages: 0,
  })
  expect(await contentsOf(fresh)).toEqual(LIBRARY)
  expect(await contentsOf(fresh)).toEqual(await contentsOf(await launchWith("saved.db", "files")))
})
