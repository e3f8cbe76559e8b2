import { singleLine } from "./characters"
import { titleOf, type Titled } from "./title"

/** The line under a title. It goes on where a title that was taken from the same text ends. */
export function captionOf(item: Titled): string | null {
  const text = singleLine(item.text ?? "")
  const title = titleOf(item)
  if (text === "" || text === title) return null
  const isTitleFromText = title !== null && titleOf({ ...item, text: null }) === null
  return isTitleFromText ? `…${text.slice(title.length).trimStart()}` : text
}
