import { expectRows } from "./support/lists"
import { damageDatabase, databaseDigests } from "./support/databaseFiles"
import { share, sharePath } from "./support/steps"
import { newUser, see, tap } from "./support/user"

test("a second tab says why it cannot start, and keeps what was shared to it", async () => {
  const user = await newUser()
  await share(user, { text: "From the first tab" })
  await expectRows(user, ["From the first tab"])

  const second = { ...user, page: await user.context.newPage() }
  await second.page.goto(user.origin + sharePath({ text: "From the second tab" }))
  await see(second, "Saved is open in another tab")
  await user.page.close()
  await tap(second, "Try again")
  await expectRows(second, ["From the second tab", "From the first tab"])
})

test("a damaged database gives a clear screen and is left exactly as it is", async () => {
  const user = await newUser()
  await share(user, { text: "Precious" })
  await expectRows(user, ["Precious"])
  await damageDatabase(user)
  const damaged = await databaseDigests(user)
  expect(damaged).toHaveLength(1)

  await user.visit("/")
  await see(user, "Your saves couldn't be opened")
  await tap(user, "Try again")
  await see(user, "Your saves couldn't be opened")
  expect(await databaseDigests(user)).toEqual(damaged)
})
