import { strToU8, zipSync } from "fflate"
import { MAX_MANIFEST_BYTES } from "@/config/limits"
import { librariesFor, numberedId, numberedItem, sampleItems } from "@/testing/sampleArchive"
import { contentsOf, exportZip, importZip, rezipped, withManifest } from "@/testing/testArchives"

const open = librariesFor(afterEach)
const IMAGE = `images/${numberedId(1)}-1.jpg`
const X = strToU8("x")

let zip: Uint8Array
beforeAll(async () => {
  zip = (await exportZip(await open(sampleItems()))).zip
})

const adding = (name, bytes = X) => rezipped(zip, (contents) => ({ ...contents, [name]: bytes }))
const edited = (edit) => withManifest(zip, edit)
const withItem = (change) => edited(({ items }) => Object.assign(items[1], change))
const withPath = (filePath) => edited(({ items }) => (items[0].images[0].filePath = filePath))

function withBitFlipped(name) {
  const copy = Buffer.from(zip)
  copy[copy.indexOf(`${name}`, copy.indexOf("PK\x03\x04")) + name.length + 5] ^= 1
  return copy
}

function withManifestSize(size) {
  const copy = Buffer.from(edited(() => {}))
  const header = copy.lastIndexOf("manifest.json") - 46
  copy.writeUInt16LE(0, header + 10)
  copy.writeUInt32LE(size, header + 24)
  return copy
}

const CASES = {
  damagedZip: {
    "an empty file": () => new Uint8Array(),
    "a text file": () => strToU8("This is no zip, though it is long enough to be one."),
    "half a zip": () => zip.slice(0, zip.length / 2),
    "a zip without its last byte": () => zip.slice(0, -1),
    "a flipped bit in an image": () => withBitFlipped(IMAGE),
    "a flipped bit in the manifest": () => withBitFlipped("manifest.json"),
    "a manifest of another size than listed": () => withManifestSize(10),
    "two images whose names differ only in case": () => adding(IMAGE.toUpperCase()),
  },
  notOurs: {
    "an empty zip": () => zipSync({}),
    "a zip of photos": () => zipSync({ "images/1.jpg": X }),
    "another app's manifest": () => zipSync({ "manifest.json": strToU8('{"version":"2.0"}') }),
    "a manifest that is null": () => adding("manifest.json", strToU8("null")),
    "two exports side by side": () => rezipped(zip, (contents) => ({ a: contents, b: contents })),
  },
  newerVersion: {
    "version 2, whatever it holds": () =>
      edited((all) => Object.assign(all, { version: 2, items: 0 })),
  },
  damagedManifest: {
    "cut JSON": () => adding("manifest.json", strToU8('{"format":"saved-library","ver')),
    "text that is not UTF-8": () =>
      rezipped(withItem({ memo: "é" }), (contents) => ({
        "manifest.json": Buffer.from(Buffer.from(contents["manifest.json"]).toString(), "latin1"),
      })),
    "version 0": () => edited((all) => (all.version = 0)),
    "a lost field": () => withItem({ memo: undefined }),
    "a date as text": () => withItem({ createdAt: "2026-12-01" }),
    "a date out of range": () => withItem({ createdAt: 9e15 }),
    "an unknown state": () => withItem({ previewState: "great" }),
    "an id that is a path": () => withItem({ id: "../scratch" }),
    "an id used twice": () => withItem({ id: numberedId(1).toUpperCase() }),
    "an item both trashed and waiting": () => withItem({ deletedAt: 1, heldAt: 1 }),
    "an unknown tag": () => withItem({ tagIds: ["want-to-go", "gone"] }),
    "a tag attached twice": () => withItem({ tagIds: ["want-to-go", "want-to-go"] }),
    "a done mark without its tag": () => withItem({ tagIds: [] }),
    "a tag listed twice": () => edited(({ tags }) => tags.push(tags[0])),
    "a seventh built-in tag": () => edited(({ tags }) => tags.push({ ...tags[0], id: "new" })),
    "one file for two pictures": () => withPath(`images/${numberedId(1)}-2.jpg`),
    "a picture outside images/": () => withPath("manifest.json"),
  },
  unsafePath: {
    "an entry above the folder": () => adding("images/../../x"),
    "an entry above it, with backslashes": () => adding("..\\x"),
    "an absolute entry": () => adding("/x"),
    "an entry on a drive": () => adding("C:\\x"),
    "an image path above the folder": () => withPath("../saved.db"),
    "an absolute image path": () => withPath("/images/x.jpg"),
  },
  badLink: {
    "a script": () => withItem({ url: "javascript:void(0)//https://example.com" }),
    "a file": () => withItem({ url: "file:///x" }),
    "an empty link": () => withItem({ url: "" }),
  },
  manifestTooLarge: {
    "one byte past the limit": () => withManifestSize(MAX_MANIFEST_BYTES + 1),
  },
}

async function expectRefusal(file, cause, changes = {}) {
  const here = await open([numberedItem(9)])
  const before = await contentsOf(here)
  expect(await importZip(here, file, changes)).toEqual({ status: "refused", cause })
  expect(await contentsOf(here)).toEqual(before)
}

describe.each(Object.entries(CASES))("%s", (cause, cases) => {
  test.each(Object.entries(cases))("%s", (_, make) => expectRefusal(make(), cause))
})

describe("noSpace", () => {
  const MB = 1024 * 1024

  test("no room for a copy of the file", () =>
    expectRefusal(zip, "noSpace", { freeBytes: async () => zip.length }))

  test("a small zip that unpacks to more than is free", () =>
    expectRefusal(adding(IMAGE, new Uint8Array(8 * MB)), "noSpace", {
      freeBytes: async () => 25 * MB,
    }))

  test("a disk that fills while unzipping is not called damage", async () => {
    let free = Infinity
    async function unzip() {
      free = 0
      return "damaged"
    }
    await expectRefusal(zip, "noSpace", { unzip, freeBytes: async () => free })
  })
})
