import { labelCodec } from "@/testing/labelCodec"
import { libraryForTest } from "@/testing/libraryForTest"
import { storeSharedPhoto } from "./sharedPhoto"

const PATH = "inbox/share/0.jpg"
let library

const store = (overrides) => storeSharedPhoto({ ...library, ...overrides }, PATH, "images/item")

/** Decoding starts, and nothing after it ever runs. */
const crashWhileDecoding = () =>
  new Promise((crashed) => store({ codec: { decode: () => new Promise(() => crashed()) } }))

beforeEach(async () => {
  library = { ...(await libraryForTest()).library, codec: labelCodec }
  await library.shareFiles.write(PATH, "photo")
})

test.each([
  [2, 1],
  [3, 0],
])("a photo that has ended the app %d times gives %d pictures", async (crashes, pictures) => {
  for (let launch = 0; launch < crashes; launch++) await crashWhileDecoding()
  expect(await store()).toHaveLength(pictures)
})

test("a disk that stays full for many tries does not cost the photo", async () => {
  const files = { ...library.files, write: () => Promise.reject(new Error("ENOSPC")) }
  for (let tries = 0; tries < 5; tries++) await expect(store({ files })).rejects.toThrow("ENOSPC")
  expect(await store()).toHaveLength(1)
})
