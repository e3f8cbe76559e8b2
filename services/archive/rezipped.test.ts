import { strToU8 } from "fflate"
import { librariesFor, sampleItems } from "@/testing/sampleArchive"
import { contentsOf, exportZip, importZip, rezipped, withManifest } from "@/testing/testArchives"

const open = librariesFor(afterEach)
const JUNK = strToU8("\0\x05\x16\x07")
const FOLDER = new Uint8Array()

const renaming =
  (rename, extras = {}) =>
  (zip) =>
    rezipped(zip, (contents) => ({
      ...extras,
      ...Object.fromEntries(Object.entries(contents).map(([name, bytes]) => [rename(name), bytes])),
    }))

const rewriting = (rewrite) => (zip) =>
  rezipped(zip, (contents) => ({
    ...contents,
    "manifest.json": strToU8(rewrite(Buffer.from(contents["manifest.json"]).toString())),
  }))

test.each(
  Object.entries({
    "by the Finder": renaming((name) => `Saved 2/${name}`, {
      "Saved 2/": FOLDER,
      "Saved 2/images/": FOLDER,
      "Saved 2/.DS_Store": JUNK,
      "Saved 2/images/.DS_Store": JUNK,
      "__MACOSX/Saved 2/._manifest.json": JUNK,
    }),
    "with backslashes": renaming((name) => `バックアップ/${name}`.replaceAll("/", "\\"), {
      "バックアップ\\images\\": FOLDER,
      "バックアップ\\images\\Thumbs.db": JUNK,
    }),
    "by Japanese Windows, which writes names in Shift_JIS": (zip) => {
      const newFolder = Buffer.from("905682b582a283748348838b835f815b", "hex").toString("latin1")
      const standIn = "?".repeat(newFolder.length)
      const wrapped = Buffer.from(renaming((name) => `${standIn}/${name}`)(zip))
      return Buffer.from(wrapped.toString("latin1").replaceAll(standIn, newFolder), "latin1")
    },
    "inside two folders": renaming((name) => `100% mine/#1 copy?/${name}`),
    "by tar": renaming((name) => `./${name}`, { "./": FOLDER }),
    "by Dropbox": renaming((name) => name, { "/": FOLDER }),
    "with names in capitals": renaming((name) => name.toUpperCase()),
    "beside another app's files": renaming((name) => name, { "other/manifest.json": JUNK }),
    "with a byte order mark, indented, and Windows line ends": rewriting(
      (json) => `\uFEFF${JSON.stringify(JSON.parse(json), null, 2).replaceAll("\n", "\r\n")}\r\n`,
    ),
    "with fields that we do not know": (zip) =>
      withManifest(zip, (manifest) => {
        manifest.proOwned = true
        for (const part of [manifest.items[0], manifest.items[0].images[0]]) part["a) --"] = 1
      }),
    "with an id in capitals, and text that SQLite would cut": (zip) =>
      withManifest(zip, ({ items: [item] }) => {
        item.id = item.id.toUpperCase()
        item.memo = `\0${item.memo}\uD83D`
      }),
  }),
)("an archive zipped again %s gives the same library", async (_, change) => {
  const [old, fresh] = [await open(sampleItems()), await open()]
  const outcome = await importZip(fresh, change((await exportZip(old)).zip))

  expect(outcome).toEqual({
    status: "imported",
    added: 3,
    skipped: 0,
    waiting: 0,
    missingImages: 0,
  })
  expect(await contentsOf(fresh)).toEqual(await contentsOf(old))
})
