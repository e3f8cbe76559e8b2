import { fileURLToPath } from "node:url"
import { expectRows } from "./support/lists"
import { addPhotos, getPro, goBack, openItem, search } from "./support/steps"
import { control, newUser, see, tap, words, type User } from "./support/user"

const screenshot = (name: string) =>
  fileURLToPath(new URL(`../services/ocr/fixtures/${name}.png`, import.meta.url))

const textWasRead = (user: User) => words(user, /京都のカフェ/).waitFor({ timeout: 90_000 })

test("check 11: with Pro a screenshot is found by its text, offline", async () => {
  const user = await newUser()
  await getPro(user)
  await addPhotos(user, screenshot("kyoto-light"))
  await textWasRead(user)
  await goBack(user)

  await user.context.setOffline(true)
  for (const query of ["kyoto", "京都のかふぇ"]) {
    await search(user, "osaka")
    await see(user, "No matches")
    await search(user, query)
    await expectRows(user, [["1 photo", "Matched in text in pictures"]])
  }
  const origins = new Set(user.requests.map((request) => new URL(request.url()).origin))
  expect([...origins]).toEqual([user.origin])
})

test("the free version reads nothing, and buying Pro reads the older pictures", async () => {
  const user = await newUser()
  await addPhotos(user, screenshot("kyoto-dark"))
  expect(await control(user, "Re-read").count()).toBe(0)
  await user.visit("/")
  await search(user, "kyoto")
  await see(user, "No matches")
  expect(user.requests.filter((request) => request.url().includes("/ocr/"))).toEqual([])

  await getPro(user)
  await openItem(user, "1 photo")
  await textWasRead(user)
  await tap(user, "Re-read")
  await see(user, "Reading…")
  await words(user, "Reading…").waitFor({ state: "hidden", timeout: 90_000 })
  await see(user, /Kyoto/)
})
