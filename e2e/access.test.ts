import { cutOffText, seriousAxeProblems, stillness, unfitControls } from "./support/inspect"
import { newSite } from "./support/sites"
import { tour, TOUR_CONTENT } from "./support/tour"
import { newUser, type User } from "./support/user"

/** Each problem once, with the first screen that has it. */
async function problemsOnTour(user: User, inspect: () => Promise<string[]>): Promise<string[]> {
  const screens = new Map<string, string>()
  await tour(user, await newSite(), async (screen) => {
    await stillness(user.page)
    for (const problem of await inspect()) screens.set(problem, screens.get(problem) ?? screen)
  })
  return [...screens].map(([problem, screen]) => `${screen}: ${problem}`)
}

test.each(["light", "dark"] as const)(
  "in %s, axe finds nothing serious, and every control is labelled and 44 by 44",
  async (colorScheme) => {
    const user = await newUser({ colorScheme })
    const problems = await problemsOnTour(user, async () => [
      ...(await seriousAxeProblems(user.page)),
      ...(await unfitControls(user.page)),
    ])
    expect(problems).toEqual([])
  },
)

test.each(["en-US", "ja-JP"])(
  "at 320 px with text at twice its size, nothing is cut off in %s",
  async (locale) => {
    const user = await newUser({ locale, viewport: { width: 320, height: 640 } })
    await user.context.addInitScript(() =>
      addEventListener(
        "DOMContentLoaded",
        () => (document.documentElement.style.fontSize = "200%"),
      ),
    )
    await user.page.reload()
    await user.page.getByRole("tablist").waitFor()
    expect(await problemsOnTour(user, () => cutOffText(user.page, TOUR_CONTENT))).toEqual([])
  },
)
