import { millisecondsInDay } from "date-fns/constants"
import { openApp } from "./support/openApp"

test("the built app starts under the content policy, with no error and no other host", async () => {
  const app = await openApp({ path: "/share?text=Kept+after+a+restart" })
  onTestFinished(app.close)
  await app.page.getByText("Kept after a restart").first().waitFor()
  await app.restart()
  await app.page.getByText("Kept after a restart").first().waitFor()
  expect(app.errors).toEqual([])
  expect(new Set(app.requests.map((request) => new URL(request.url()).origin))).toEqual(
    new Set([app.origin]),
  )
})

test("the tests' clock moves by days, and stays moved", async () => {
  const start = new Date("2027-01-06T03:00:00Z")
  const app = await openApp({ now: start })
  onTestFinished(app.close)
  const daysPassed = async () => {
    const readings = await app.page.evaluate(() => [Date.now(), new Date().getTime()])
    return readings.map((now) => Math.floor((now - start.getTime()) / millisecondsInDay))
  }
  await app.moveClock(4)
  expect(await daysPassed()).toEqual([4, 4])
  await app.moveClock(30)
  await app.page.reload()
  expect(await daysPassed()).toEqual([34, 34])
  await app.restart()
  expect(await daysPassed()).toEqual([34, 34])
})
