import type { Locator } from "playwright-core"
import type { App } from "./openApp"
import { inView } from "./user"

type List = "item-row" | "see-again-card" | "tag-row"

export function entries({ page }: App, list: List): Locator {
  return inView(page.getByTestId(list))
}

export function row(app: App, text: string): Locator {
  return entries(app, "item-row").filter({ hasText: text })
}

export function card(app: App, text: string): Locator {
  return entries(app, "see-again-card").filter({ hasText: text })
}

/** In the order on screen: a recycling list keeps another in the document. */
export function textsOf(app: App, list: List): Promise<string[]> {
  return entries(app, list).evaluateAll((elements: HTMLElement[]) =>
    elements
      .map((element) => ({ text: element.innerText, box: element.getBoundingClientRect() }))
      .sort((a, b) => a.box.top - b.box.top || a.box.left - b.box.left)
      .map(({ text }) => text),
  )
}

/** Each entry is given by a piece of its text, or by several. */
type Pieces = (string | string[])[]

async function expectEntries(app: App, list: List, expected: Pieces): Promise<void> {
  const holdingAll = (pieces: string[]) =>
    new RegExp(pieces.map((piece) => `(?=.*${RegExp.escape(piece)})`).join(""), "s")
  await expect
    .poll(() => textsOf(app, list))
    .toEqual(expected.map((pieces) => expect.stringMatching(holdingAll([pieces].flat()))))
}

export const expectRows = (app: App, rows: Pieces) => expectEntries(app, "item-row", rows)
export const expectCards = (app: App, cards: Pieces) => expectEntries(app, "see-again-card", cards)
export const expectTags = (app: App, tags: Pieces) => expectEntries(app, "tag-row", tags)
