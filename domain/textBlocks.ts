import { firstCharacters } from "./characters"

const BLOCK_LENGTH = 2000

/** Cuts at a line, else a sentence or a word: one huge paragraph takes minutes to lay out. */
export function textBlocks(text: string): string[] {
  const blocks: string[] = []
  for (let rest = text; rest !== "";) {
    const most = firstCharacters(rest, BLOCK_LENGTH)
    const breaks = most === rest ? [] : ["\n", "。", " "].map((mark) => most.lastIndexOf(mark) + 1)
    const end = breaks.find((at) => at > BLOCK_LENGTH / 2) ?? most.length
    blocks.push(rest.slice(0, end))
    rest = rest.slice(end)
  }
  return blocks
}
