import { readdirSync } from "node:fs"
import { join } from "node:path"
import { editItem, TYPED_FIELDS } from "@/services/items/editItem"
import { deleteForever, moveToTrash } from "@/services/items/trash"
import { titleOf } from "@/domain/title"
import { libraryForTest, putItems, storedItem } from "@/testing/libraryForTest"
import { startLoopbackSite } from "@/testing/loopbackSite"
import { drawPhoto } from "@/testing/photos"
import { allItems, share } from "@/testing/testLibrary"
import { createPreviewQueue } from "./previewQueue"

const PAGE = `<title>喫茶ひだまり</title><meta property="og:image" content="/cover">`

async function setUp() {
  const { library, root } = await libraryForTest()
  const site = await startLoopbackSite()
  onTestFinished(site.close)
  site.serve("/cover", { headers: { "content-type": "image/jpeg" }, body: await drawPhoto() })
  const unanswered = []
  return {
    library,
    site,
    queue: createPreviewQueue(library, fetch),
    shareLink: (path, route) => share(library, { urls: [site.serve(path, route)] }),
    stall: (_request, response) => unanswered.push(response),
    unanswered,
    answerAll: () => unanswered.splice(0).forEach((response) => response.end(PAGE)),
    storedFiles: () =>
      readdirSync(root, { recursive: true, withFileTypes: true })
        .filter((entry) => entry.isFile() && entry.parentPath.startsWith(join(root, "files")))
        .map((entry) => entry.name)
        .sort(),
  }
}

const fileNames = ({ previewImage }) =>
  [previewImage.filePath, previewImage.thumbnailPath].map((path) => path.split("/").at(-1)).sort()

test("a link gets its title and a stored picture, and a refresh replaces the picture", async () => {
  const { library, queue, shareLink, storedFiles } = await setUp()
  const id = await shareLink("/cafe", PAGE)
  await queue.fetchWaiting()
  const first = await storedItem(library, id)
  expect(first).toMatchObject({ fetchedTitle: "喫茶ひだまり", previewState: "ok" })
  expect(storedFiles()).toEqual(fileNames(first))

  await queue.refresh(id)
  const second = await storedItem(library, id)
  expect(second.previewImage).not.toEqual(first.previewImage)
  expect(storedFiles()).toEqual(fileNames(second))
})

test("a broken picture does not cost the title, nor a failed refresh", async () => {
  const { library, site, queue, shareLink, storedFiles } = await setUp()
  site.serve("/cover", { headers: { "content-type": "image/jpeg" }, body: "not a picture" })
  const id = await shareLink("/cafe", PAGE)
  await queue.fetchWaiting()
  expect(await storedItem(library, id)).toMatchObject({ previewState: "ok", previewImage: null })
  expect(storedFiles()).toEqual([])

  site.serve("/cafe", { status: 500 })
  await queue.refresh(id)
  expect(await storedItem(library, id)).toMatchObject({
    fetchedTitle: "喫茶ひだまり",
    previewState: "failed",
  })
})

test("a site that cannot be reached stays pending until the next try", async () => {
  const { library, site, queue, shareLink } = await setUp()
  const id = await shareLink("/cafe", (request) => request.socket.destroy())
  await queue.fetchWaiting()
  expect((await storedItem(library, id)).previewState).toBe("pending")

  site.serve("/cafe", PAGE)
  await queue.fetchWaiting()
  expect((await storedItem(library, id)).previewState).toBe("ok")
})

test("four fetch at a time, newest first, and turning previews off stops them all", async () => {
  const { library, site, queue, stall, unanswered, answerAll } = await setUp()
  const links = [1, 2, 3, 4, 5, 6].map((n) => ({
    url: site.serve(`/${n}`, stall),
    createdAt: n,
    previewState: "pending",
  }))
  await putItems(library, ...links)
  const fetching = Promise.all([queue.fetchWaiting(), queue.fetchWaiting()])
  await expect.poll(() => unanswered.length).toBe(4)

  await queue.setEnabled(false)
  await fetching
  answerAll()
  await queue.setEnabled(true)
  await queue.fetchWaiting()
  expect(site.requests.map(({ path }) => path).sort()).toEqual(["/3", "/4", "/5", "/6"])
  for (const item of await allItems(library)) {
    expect(item).toMatchObject({ previewState: "off", fetchedTitle: null })
  }
})

test("with previews off, neither a share, an import nor a refresh makes a request", async () => {
  const { library, site, queue, shareLink } = await setUp()
  await queue.setEnabled(false)
  const id = await shareLink("/cafe", PAGE)
  await putItems(library, { url: site.url("/cafe?2"), previewState: "pending" })
  await queue.fetchWaiting()
  await queue.refresh(id)
  expect(site.requests).toEqual([])
  expect((await allItems(library)).map((item) => item.previewState)).toEqual(["off", "off"])
})

test("a stopped fetch is made again, and does not count as failed", async () => {
  const { library, site, queue, shareLink, stall, unanswered } = await setUp()
  const id = await shareLink("/cafe", stall)
  void queue.fetchWaiting()
  await expect.poll(() => unanswered.length).toBe(1)
  queue.stop()
  site.serve("/cafe", PAGE)
  await queue.fetchWaiting()
  expect((await storedItem(library, id)).previewState).toBe("ok")
})

test("a late fetch keeps an edit, and leaves no file of an item that is gone", async () => {
  const { library, queue, shareLink, stall, unanswered, answerAll, storedFiles } = await setUp()
  const edited = await shareLink("/edited", stall)
  const deleted = await shareLink("/deleted", stall)
  const fetching = queue.fetchWaiting()
  await expect.poll(() => unanswered.length).toBe(2)
  await editItem(library, edited, (item) => TYPED_FIELDS.title(item, "Mine"))
  await moveToTrash(library, deleted)
  await deleteForever(library, deleted)
  answerAll()
  await fetching

  const items = await allItems(library)
  expect(items.map(titleOf)).toEqual(["Mine"])
  expect(storedFiles()).toEqual(fileNames(items[0]))
})
