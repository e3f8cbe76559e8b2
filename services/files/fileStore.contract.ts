import type { FileStore } from "./fileStore"

const DAY_MS = 24 * 60 * 60 * 1000

/** `open` gives an empty store. */
export function testFileStore(open: () => Promise<FileStore>): void {
  let files: FileStore
  const namesIn = async (folder: string) => (await files.list(folder)).sort()

  beforeEach(async () => {
    files = await open()
  })

  test("text and bytes come back as written, under parents that were missing", async () => {
    const text = 'カフェ 👩‍👩‍👧\r\n\0 "%20"'
    await files.write("a/b/note.json", text)
    await files.write("a/bytes", Uint8Array.of(9, 0, 255, 128, 9).subarray(1, 4))
    await files.write("a/empty", new Uint8Array())
    expect(await files.readText("a/b/note.json")).toBe(text)
    expect([...(await files.readBytes("a/bytes"))]).toEqual([0, 255, 128])
    expect(await files.readText("a/empty")).toBe("")
  })

  test("a shorter write replaces the whole file", async () => {
    await files.write("a/note", "a long first text")
    await files.write("a/note", "short")
    expect(await files.readText("a/note")).toBe("short")
  })

  test("a list names each file and subfolder once, and no neighbour's", async () => {
    const paths = ["a/x", "a/sub/1", "a/sub/deep/2", "a/sub-2/3", "a/sub0", "a/sub.jpg", "ab/y"]
    for (const path of [...paths, "a-b", "a0/z"]) await files.write(path, "")
    expect(await namesIn("a")).toEqual(["sub", "sub-2", "sub.jpg", "sub0", "x"])
    expect(await files.list("absent")).toEqual([])
    expect(await files.list("a/x")).toEqual([])
  })

  test.each(["写真 1.jpg", "100%25.jpg", "a#b?c", "[x] & {y}", ".hidden"])(
    "the name %s stays as it is",
    async (name) => {
      await files.write(`from/${name}/${name}`, "kept")
      await files.move(`from/${name}`, `to/${name}`)
      await files.copyIn(await files.uri(`to/${name}/${name}`), `copy/${name}`)
      expect(await files.list("to")).toEqual([name])
      expect(await files.stat(`copy/${name}`)).toMatchObject({ name, size: 4 })
    },
  )

  test("stat counts bytes, gives a folder no size, and tells the time in milliseconds", async () => {
    await files.write("a/b/note", "猫")
    const entries = [await files.stat("a/b/note"), await files.stat("a/b")]
    expect(entries).toMatchObject([
      { name: "note", size: 3 },
      { name: "b", size: 0 },
    ])
    for (const entry of entries) {
      expect(Math.abs(entry!.modifiedAt - Date.now())).toBeLessThan(DAY_MS)
    }
    expect(await files.stat("a/b/no")).toBeNull()
    expect(await files.stat("a/b/note/below")).toBeNull()
  })

  test("reading, moving or copying what is absent rejects", async () => {
    await files.write("a/gone", "x")
    const uri = await files.uri("a/gone")
    await files.remove("a/gone")
    await expect(files.readText("a/gone")).rejects.toThrow()
    await expect(files.readBytes("a/gone")).rejects.toThrow()
    await expect(files.move("a/gone", "a/new")).rejects.toThrow()
    await expect(files.copyIn(uri, "a/new")).rejects.toThrow()
    expect(await files.stat("a/new")).toBeNull()
  })

  test("a copy replaces its target and outlives its source", async () => {
    await files.write("a/source", "new")
    await files.write("b/target", "the old text")
    await files.copyIn(await files.uri("a/source"), "b/target")
    await files.remove("a")
    expect(await files.readText("b/target")).toBe("new")
  })

  test("an address is steady, and asked for again it follows a rewrite", async () => {
    await files.write("a/picture", "first")
    const [one, other] = await Promise.all([files.uri("a/picture"), files.uri("a/picture")])
    expect(one).toBe(other)
    await files.write("a/picture", "second")
    await files.copyIn(await files.uri("a/picture"), "a/copy")
    expect(await files.readText("a/copy")).toBe("second")
  })

  test("a folder moves whole, and leaves its neighbours", async () => {
    for (const path of ["staging/1/a", "staging/1/deep/b", "staging/10/c"]) {
      await files.write(path, path)
    }
    await files.move("staging/1", "inbox/2")
    await files.move("inbox/2/a", "other/renamed")
    expect(await files.list("staging")).toEqual(["10"])
    expect(await files.list("inbox/2")).toEqual(["deep"])
    expect(await files.readText("inbox/2/deep/b")).toBe("staging/1/deep/b")
    expect(await files.readText("other/renamed")).toBe("staging/1/a")
  })

  test("a move onto a name in use rejects and changes nothing", async () => {
    await files.write("one/file", "1")
    await files.write("two/file", "2")
    await expect(files.move("one", "two")).rejects.toThrow()
    await expect(files.move("one/file", "two/file")).rejects.toThrow()
    expect(await files.list("two")).toEqual(["file"])
    expect([await files.readText("one/file"), await files.readText("two/file")]).toEqual(["1", "2"])
  })

  test("remove takes a file or a whole folder, and nothing that only starts alike", async () => {
    for (const path of ["a/1/x", "a/1/deep/y", "a/1.jpg", "a/10/z", "a/2"]) {
      await files.write(path, "")
    }
    for (const path of ["a/1", "a/2", "a/absent", "absent/too"]) await files.remove(path)
    expect(await namesIn("a")).toEqual(["1.jpg", "10"])
  })

  test("writes at the same time into one new folder all land", async () => {
    const names = Array.from({ length: 32 }, (_, index) => `file-${index}`)
    await Promise.all(names.map((name) => files.write(`new/folder/${name}`, name)))
    expect(await namesIn("new/folder")).toEqual(names.sort())
  })
}
