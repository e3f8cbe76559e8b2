import { mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { formatEnvelope } from "@/domain/envelope"
import { everyFault, openFaultyLibrary } from "@/testing/faults"
import { labelCodec } from "@/testing/labelCodec"
import { filesUnder, pathsOwnedBy, unsynced } from "@/testing/libraryForTest"
import { seededRandom } from "@/testing/seededRandom"
import { allItems } from "@/testing/testLibrary"
import { selectValues } from "../db/statements"
import { eraseItems } from "../db/writeItems"
import { tidyAtLaunch } from "../tidyAtLaunch"
import { discardSetAside } from "./inboxFolders"
import { takeInShares } from "./intake"

/** One phone, whose app can crash and start again. */
class Phone {
  async start() {
    this.app = await openFaultyLibrary({ root: this.app?.root, wrapConnection: unsynced })
    this.app.library.codec = labelCodec
    this.hasLaunched = false
  }

  /** Writes straight into the inbox, as a receiver does. `damage` cuts the share.json short. */
  deliver({ id, receivedAt, text, link, photos, damage }, folder = join("inbox", id)) {
    const path = join(this.app.shareRoot, folder)
    const images = photos.map((_, index) => `${index}.jpg`)
    const json = formatEnvelope({
      id,
      receivedAt,
      urls: link ? [link] : [],
      texts: [text],
      title: null,
      images,
    })
    mkdirSync(path, { recursive: true })
    photos.forEach((label, index) => writeFileSync(join(path, images[index]), label))
    writeFileSync(join(path, "share.json"), damage ? json.slice(0, damage) : json)
  }

  /** Brings the app to the front, which after a crash is a launch. Returns the steps that it took. */
  async open(fault, intakes = 1) {
    const { app } = this
    app.arm(fault)
    if (!this.hasLaunched) await tidyAtLaunch(app.library)
    this.hasLaunched = true
    await Promise.allSettled(Array.from({ length: intakes }, () => takeInShares(app.library)))
    const outcome = { steps: app.steps(), hasFired: app.hasFired() }
    if (outcome.hasFired && fault.kind === "crash") await app.stop().then(() => this.start())
    else app.arm(null)
    return outcome
  }

  /** After an undisturbed launch, checks what became of the shares and empties the library. */
  async settle(shares) {
    const { library, root, shareRoot } = this.app
    await tidyAtLaunch(library)
    this.hasLaunched = true
    expect(filesUnder(join(root, "files"))).toEqual(pathsOwnedBy(await allItems(library)))
    // The second intake clears a copy that had to wait for the first one's receipt.
    await this.open(null, 2)
    const items = await allItems(library)
    const whole = shares.filter(({ damage }) => !damage)

    // A text is unique to its share, so each must be there exactly once, under its own link.
    const saved = items.flatMap(({ url, text }) => text.split("\n").map((line) => `${line} ${url}`))
    expect(saved.sort()).toEqual(whole.map(({ text, link }) => `${text} ${link}`).sort())
    const plainLinks = items
      .filter(({ url, images }) => url && images.length === 0)
      .map(({ url }) => url)
    expect(plainLinks).toEqual([...new Set(plainLinks)])

    const contentOf = (path) => readFileSync(join(root, "files", path), "utf8")
    for (const { id, photos } of whole.filter((share) => share.photos.length > 0)) {
      const { images } = items.find((item) => item.id === id)
      const labels = photos.filter((label) => label !== "garbage")
      expect(images.map(({ filePath }) => contentOf(filePath))).toEqual(labels)
      expect(images.map(({ thumbnailPath }) => contentOf(thumbnailPath))).toEqual(labels)
    }
    expect(filesUnder(join(root, "files"))).toEqual(pathsOwnedBy(items))
    expect(
      await library.db.read((sql) => selectValues(sql, "SELECT path FROM loose_files")),
    ).toEqual([])
    expect(readdirSync(join(shareRoot, "inbox"))).toEqual([])
    const setAside = (await library.shareFiles.list("set-aside")).map((name) => name.slice(0, 36))
    expect(setAside.sort()).toEqual(shares.flatMap(({ id, damage }) => (damage ? [id] : [])).sort())

    await library.db.write((sql) =>
      eraseItems(
        sql,
        items.map(({ id }) => id),
      ),
    )
    await Promise.all([library.files.remove("images"), discardSetAside(library)])
  }
}

async function startPhone() {
  const phone = new Phone()
  await phone.start()
  onTestFinished(() => phone.app.dispose())
  return phone
}

function makeShares(random, drafts) {
  return drafts.map(({ link = null, photoCount = 0, hasBadPhoto = false, damage = 0 }, index) => {
    const photos = Array.from({ length: photoCount }, (_, position) => `photo ${index}.${position}`)
    if (photoCount > 0 && hasBadPhoto) photos.unshift("garbage")
    return {
      id: random.uuid(),
      receivedAt: random.below(5),
      text: `share ${index}`,
      link,
      photos,
      damage,
    }
  })
}

test("intake stopped before, during or after any step loses, doubles and leaves nothing", async () => {
  const phone = await startPhone()
  const random = seededRandom(0)
  const link = "https://example.com/a"
  async function takeInWith(fault) {
    const shares = makeShares(random, [{ link }, { link }, { photoCount: 2 }, { damage: 40 }, {}])
    shares.forEach((share, receivedAt) => Object.assign(share, { receivedAt }))
    shares.slice(0, -1).forEach((share) => phone.deliver(share))
    // One that an earlier intake could not read, and that this launch gives another try.
    phone.deliver(shares.at(-1), `set-aside/${shares.at(-1).id}.earlier`)
    phone.hasLaunched = false
    const outcome = await phone.open(fault)
    await phone.settle(shares)
    return outcome
  }
  await phone.open(null)
  const { steps } = await takeInWith(null)
  expect(new Set(steps.map((step) => step.split(" ")[0]))).toEqual(
    new Set(["list", "read", "stat", "move", "write", "commit", "remove"]),
  )
  for (const fault of everyFault(steps.length)) {
    expect({ fault, ...(await takeInWith(fault)) }).toMatchObject({ fault, hasFired: true })
  }
})

async function seededRun(phone, seed) {
  const random = seededRandom(seed)
  const drafts = Array.from({ length: 1 + random.below(4) }, () => ({
    link: random.pick([
      null,
      "https://example.com/a",
      "https://example.com/a",
      "https://example.org/",
    ]),
    photoCount: random.pick([0, 0, 0, 1, 2]),
    hasBadPhoto: random.chance(0.2),
    damage: random.chance(0.1) ? 1 + random.below(100) : 0,
  }))
  const shares = makeShares(random, drafts)
  shares.forEach((share) => phone.deliver(share))
  let faultsFired = 0
  for (let round = random.below(2); round >= 0; round--) {
    const kind = random.pick(["crash", "fullDisk"])
    const when = random.pick(["before", "during", "after"])
    const step = 1 + random.below(2 + 4 * shares.length)
    faultsFired += Number((await phone.open({ kind, when, step }, 1 + random.below(2))).hasFired)
    const again = random.pick(shares)
    if (random.chance(0.3) && !again.damage) {
      phone.deliver(again, join("inbox", random.pick([again.id, again.id.toUpperCase()])))
    }
  }
  await phone.settle(shares).catch((cause) => {
    throw new Error(`Seed ${seed} failed`, { cause })
  })
  return faultsFired
}

test("1,000 seeded runs of crashes, full disks, two intakes at once, repeats and damage", async () => {
  const phones = await Promise.all(Array.from({ length: 4 }, startPhone))
  let faultsFired = 0
  const runs = phones.map(async (phone, index) => {
    for (let seed = 1 + index; seed <= 1000; seed += phones.length) {
      const fired = await seededRun(phone, seed)
      faultsFired += fired
    }
  })
  await Promise.all(runs)
  expect(faultsFired).toBeGreaterThan(1000)
})
