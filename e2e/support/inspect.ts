import axe from "axe-core"
import type { Page } from "playwright-core"

/** Resolves once nothing on the page has changed or moved for several frames. */
export function stillness(page: Page): Promise<void> {
  return page.evaluate(async () => {
    for (let still = 0, before = ""; still < 6;) {
      await new Promise(requestAnimationFrame)
      const now = document.body.innerHTML
      const moves = document.getAnimations().some(({ playState }) => playState === "running")
      still = now === before && !moves ? still + 1 : 0
      before = now
    }
  })
}

export async function seriousAxeProblems(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => "axe" in window))) await page.evaluate(axe.source)
  const { violations } = await page.evaluate<axe.AxeResults>(
    'axe.run({ preload: false, resultTypes: ["violations"] })',
  )
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`))
}

const ROLES = ["button", "link", "tab", "checkbox", "radio", "switch", "textbox"] as const

export async function unfitControls(page: Page): Promise<string[]> {
  const problems: string[] = []
  for (const role of ROLES) {
    const all = page.getByRole(role)
    const unnamed = (await all.count()) - (await page.getByRole(role, { name: /\p{L}/u }).count())
    if (unnamed > 0) problems.push(`${unnamed} of role ${role} without a label`)
    const small = await all.evaluateAll((controls: HTMLElement[]) =>
      controls
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
        .map((each) => `under 44 by 44: ${each.ariaLabel ?? each.innerText}`),
    )
    problems.push(...small)
  }
  return problems
}

/** Text that leaves the screen or its box. Only text that matches `content` may end in an ellipsis. */
export function cutOffText(page: Page, content: RegExp): Promise<string[]> {
  return page.evaluate((mayShorten) => {
    function problemOf(node: Node): string | null {
      const holder = node.parentElement
      const own = getComputedStyle(holder)
      if (holder instanceof HTMLTextAreaElement) {
        const fits = holder.scrollHeight <= holder.clientHeight + 1
        return fits && holder.getBoundingClientRect().right <= innerWidth
          ? null
          : "cut in its field"
      }
      if (own.textOverflow === "ellipsis" || own.webkitLineClamp !== "none") {
        const isShortened =
          holder.scrollWidth > holder.clientWidth + 1 ||
          holder.scrollHeight > holder.clientHeight + parseFloat(own.fontSize) / 2
        return isShortened && !mayShorten.test(holder.textContent) ? "shortened" : null
      }
      const range = document.createRange()
      range.selectNodeContents(node)
      const { left, right } = range.getBoundingClientRect()
      const { top, bottom } = holder.getBoundingClientRect()
      let scrollsDown = false
      for (let outer = holder; outer; outer = outer.parentElement) {
        const { overflowX, overflowY } = getComputedStyle(outer)
        const box = outer.getBoundingClientRect()
        // A strip that scrolls only sideways is meant to.
        if (overflowX === "auto" && overflowY === "hidden") return null
        scrollsDown ||= overflowY === "auto" || overflowY === "scroll"
        if (overflowX === "visible") continue
        if (left < box.left - 1 || right > box.right + 1) return "cut at the side"
        if (!scrollsDown && (top < box.top - 1 || bottom > box.bottom + 1)) return "cut in height"
      }
      return null
    }

    const problems =
      document.documentElement.scrollWidth > innerWidth ? ["the page is too wide"] : []
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT)
    for (let node = texts.nextNode(); node; node = texts.nextNode()) {
      // Icons are glyphs that are neither letters nor digits.
      if (!/[\p{L}\p{N}]/u.test(node.textContent) || !node.parentElement.checkVisibility()) continue
      const problem = problemOf(node)
      if (problem) problems.push(`${problem}: ${node.textContent}`)
    }
    return problems
  }, content)
}
