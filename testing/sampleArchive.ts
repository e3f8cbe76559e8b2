import { blankItem, type Item } from "@/domain/item"
import { pictureIn, storeItems } from "./testArchives"
import { openTestLibrary, type TestLibrary } from "./testLibrary"

const FIRST_SAVE = Date.parse("2026-12-01T00:00:00Z")

export function numberedId(number: number): string {
  return `abcdef00-0000-4000-8000-${String(number).padStart(12, "0")}`
}

/** A link that is the newer the higher its number. */
export function numberedItem(number: number, change: Partial<Item> = {}): Item {
  const item = blankItem(numberedId(number), FIRST_SAVE + number)
  return { ...item, url: `https://example.com/${number}`, ...change }
}

/** Two photos, a tagged link with a preview image, and a plain link. */
export function sampleItems(): Item[] {
  const images = ["a", "b"].map((name) => ({
    ...pictureIn(numberedId(1), name),
    id: name,
    ocrText: `京都 ${name}`,
    ocrState: "done" as const,
  }))
  return [
    numberedItem(1, { url: null, images, memo: "抹茶のパフェ 🍵" }),
    numberedItem(2, {
      previewImage: pictureIn(numberedId(2), "cover"),
      previewState: "ok",
      tagIds: ["want-to-go"],
      doneMarks: [{ tagId: "want-to-go", doneAt: FIRST_SAVE + 9 }],
    }),
    numberedItem(3),
  ]
}

/** Opens libraries for a test file, and removes them after each test. */
export function librariesFor(
  afterEach: (cleanUp: () => Promise<unknown>) => void,
): (items?: Item[]) => Promise<TestLibrary> {
  const opened: TestLibrary[] = []
  afterEach(() => Promise.all(opened.splice(0).map((each) => each.dispose())))
  return async (items = []) => {
    const made = await openTestLibrary()
    opened.push(made)
    await storeItems(made.library, items)
    return made
  }
}
