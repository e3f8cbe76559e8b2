import { RELAY_PATH } from "@/config/previewRelay"
import { newSite, pathsAskedOf } from "./support/sites"
import { tour, TOUR_CONTENT } from "./support/tour"
import { newUser } from "./support/user"

test("a full tour asks only for the shared page and its image, and logs no content", async () => {
  const [user, site] = await Promise.all([newUser(), newSite()])
  const lines: string[] = []
  user.context.on("console", (line) => lines.push(line.text()))
  await tour(user, site)

  expect(pathsAskedOf(site)).toEqual(["/inn", "/cover.jpg"])
  for (const { headers } of site.requests) {
    expect([headers.cookie, headers.referer]).toEqual([undefined, undefined])
  }

  const requests = user.requests.map((request) => ({
    address: new URL(request.url()),
    body: request.postData(),
  }))
  const sent = requests.filter(({ address }) => address.protocol !== "data:")
  expect(new Set(sent.map(({ address }) => address.origin))).toEqual(new Set([user.origin]))
  expect(
    sent.filter(({ body }) => body !== null).map(({ address, body }) => [address.pathname, body]),
  ).toEqual(["/inn", "/cover.jpg"].map((path) => [RELAY_PATH, site.url(path)]))

  // /share stands for the share sheet, so its address is the share itself.
  const addresses = sent
    .filter(({ address }) => address.pathname !== "/share")
    .map(({ address }) => decodeURIComponent(address.href))
  const holdsContent = (text: string) => TOUR_CONTENT.test(text) || text.includes(site.url("/"))
  expect([...addresses, ...lines].filter(holdsContent)).toEqual([])
})
