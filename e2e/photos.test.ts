import { mkdtemp, rm, truncate, writeFile } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"
import sharp from "sharp"
import { MAX_PHOTO_BYTES, MAX_SHARE_PHOTOS } from "@/config/limits"
import { expectRows } from "./support/lists"
import { asFile, expectColours, imageBytes, photo, picture } from "./support/pictures"
import { addPhotos, goBack, pickPhotos } from "./support/steps"
import { control, expectToast, newUser, see, tap, type User } from "./support/user"

const NOT_A_PHOTO = asFile(Buffer.from("not a photo"))

test("a camera's photo is stored upright, at 2048 px and without its location", async () => {
  const user = await newUser()
  await addPhotos(
    user,
    await photo(["red", "blue"], { width: 4032, height: 3024, fromCamera: true }),
  )
  await expectColours(picture(user, 1, 1), ["red", "blue"])
  const { width, height, exif } = await sharp(await imageBytes(picture(user, 1, 1))).metadata()
  expect({ width, height, exif }).toEqual({ width: 2048, height: 1536, exif: undefined })
})

async function swipeLeft({ page, context }: User, y: number): Promise<void> {
  const devTools = await context.newCDPSession(page)
  const touch = (type: "touchStart" | "touchMove" | "touchEnd", ...xs: number[]) =>
    devTools.send("Input.dispatchTouchEvent", { type, touchPoints: xs.map((x) => ({ x, y })) })
  await touch("touchStart", 340)
  for (let x = 320; x >= 60; x -= 20) await touch("touchMove", x)
  await touch("touchEnd")
}

test("pictures keep their order, and turn by a swipe or by the buttons", async () => {
  const user = await newUser()
  const colours = ["red", "green", "blue"] as const
  await addPhotos(user, await Promise.all(colours.map((colour) => photo([colour]))))
  const left = async (position: number) => (await picture(user, position, 3).boundingBox()).x
  await see(user, "1 / 3")
  const frame = await picture(user, 1, 3).boundingBox()
  async function expectShown(position: number): Promise<void> {
    await see(user, `${position} / 3`)
    await expect.poll(() => left(position)).toBeCloseTo(frame.x, 0)
    await expectColours(picture(user, position, 3), [colours[position - 1]])
  }

  await expectShown(1)
  expect(await control(user, "Previous picture").isDisabled()).toBe(true)
  await swipeLeft(user, frame.y + frame.height / 2)
  await expectShown(2)
  await tap(user, "Next picture")
  await expectShown(3)
  expect(await control(user, "Next picture").isDisabled()).toBe(true)
  await tap(user, "Previous picture")
  await expectShown(2)
})

test("one bad photo is named and does not cost the others", async () => {
  const user = await newUser()
  await addPhotos(user, [await photo(["red"]), NOT_A_PHOTO, await photo(["blue"])])
  await expectToast(user, "1 photo couldn't be read and was left out.")
  await expectColours(picture(user, 1, 2), ["red"])
  await expectColours(picture(user, 2, 2), ["blue"])
  await goBack(user)
  await expectRows(user, ["2 photos"])
})

test("a video, too many photos, too large a one and none readable are each named", async () => {
  const folder = await mkdtemp(join(tmpdir(), "saved-photos-"))
  onTestFinished(() => rm(folder, { recursive: true }))
  const small = await photo(["red"], { width: 8, height: 8 })
  const huge = join(folder, "huge.jpg")
  await writeFile(huge, small.buffer)
  await truncate(huge, MAX_PHOTO_BYTES + 1)

  const user = await newUser()
  await tap(user, "Add")
  for (const [files, message] of [
    [asFile(Buffer.from("a film"), "film.mp4", "video/mp4"), "Videos can't be saved"],
    [Array(MAX_SHARE_PHOTOS + 1).fill(small), "Up to 100 photos can be saved at a time."],
    [huge, "Photos over 100 MB can't be saved."],
    [NOT_A_PHOTO, "No photo could be read, so nothing was saved."],
  ]) {
    await pickPhotos(user, files)
    await see(user, message)
  }
  await user.page.reload()
  await see(user, user.t("home.empty"))
})
