import { startLoopbackSite } from "@/testing/loopbackSite"

import { fetchPreview } from "./fetchPreview.ts"

const og = (name, content) => `<meta property="og:${name}" content="${content}">`
const allTags = (title) => og("title", title) + og("site_name", "Shop") + og("image", "/a.jpg")
const page = (title, body = "", head = "") =>
  `<html><head><title>${title}</title>${head}</head><body>${body}</body></html>`
const LOGIN_FORM = "<form><label>Password</label><input type=PASSWORD></form>"
const CAPTCHA = '<div class="g-recaptcha"></div>'
const PROSE = `<p>${"A heavy mug keeps tea warm for longer. ".repeat(12)}</p>`
const MENU = "<a href=/>Kitchen</a>".repeat(2000)

let site
beforeAll(async () => {
  site = await startLoopbackSite()
})
afterAll(() => site.close())

function previewOf(html, { at = "/item/1", redirected = false } = {}) {
  const location = site.serve(at, html)
  const url = redirected ? site.serve("/short", { status: 302, headers: { location } }) : location
  return fetchPreview(url, fetch)
}

test.each([
  [
    "a redirect to a login page",
    page("Welcome", PROSE),
    { at: "/accounts/login/", redirected: true },
  ],
  [
    "a redirect to one with metadata",
    page("", "", allTags("Shop for less")),
    { at: "/login", redirected: true },
  ],
  ["a return address", page("Bevor Sie fortfahren", PROSE), { at: "/consent?continue=%2Fitem" }],
  ["a sign-in service", page("Shop ID", PROSE), { at: "/oauth2/authorize?redirect_uri=a" }],
  ["a login address and a password", page("Shop", LOGIN_FORM + PROSE), { at: "/wp-login.php" }],
  ["a password and nothing else", page("Staff portal", LOGIN_FORM)],
  ["a login title and a password", page("Sign in · Shop", LOGIN_FORM + PROSE)],
  ["a login title in the metadata", page("", MENU, allTags("Log in or sign up to view"))],
  [
    "metadata that names only the site",
    page("Shop", LOGIN_FORM, og("title", "Shop") + og("site_name", "Shop")),
  ],
  [
    "a login under the site's usual metadata",
    page("Sign in", LOGIN_FORM, allTags("Shop for less")),
  ],
  ["a captcha with metadata", page("", CAPTCHA, allTags("Security check"))],
  ["a Japanese login", page("ログイン｜みなと商店", LOGIN_FORM)],
  ["an age check", page("年齢認証 - みなと商店", "<a href=/>はい</a>")],
  [
    "a consent form",
    page("Before you continue to Shop", `${PROSE}<form action=/consent/save></form>`),
  ],
  ["a captcha and nothing else", page("Shop", CAPTCHA)],
  ["a captcha form", page("Shop", "<form action=/errors/validateCaptcha></form>")],
  ["a challenge script", page("", "", '<script src="/challenge.js"></script>')],
  ["a challenge heading", page("Shop", "<h1>Please verify you are a human</h1>")],
  ["a page that only forwards", page("Shop", "", '<meta http-equiv=refresh content="0; url=/b">')],
  ...[
    "Just a moment...",
    "Attention Required! | Shield",
    "Access Denied",
    "Are you a robot?",
    "Making sure you're not a bot!",
    "Shop - Prove your humanity",
    "しばらくお待ちください...",
  ].map((title) => [`the title ${title}`, page(title)]),
])("%s is a wall", async (_, html, where) => {
  expect(await previewOf(html, where)).toEqual({ state: "failed" })
})

test.each([
  ["metadata and a login form", "Mug", LOGIN_FORM, og("title", "Mug")],
  ["text and a login form", "Mug", LOGIN_FORM + PROSE],
  [
    "Japanese text and a login form",
    "土鍋",
    `${LOGIN_FORM}<p>${"土鍋でご飯を炊きます。".repeat(15)}`,
  ],
  ["a short article and a login form", "Mug", `${LOGIN_FORM}<article>Blue.</article>`],
  ["its own heading and a login form", "Blue mug - Shop", `${LOGIN_FORM}<h1>Blue mug</h1>`],
  ["a login form above a long menu", "Mug", LOGIN_FORM + MENU + PROSE],
  ["a contact form with a captcha", "Contact", `<form><textarea></textarea>${CAPTCHA}</form>`],
  ["a shell that loads a captcha script", "Mug", '<script src="/recaptcha/api.js"></script>'],
  ["talk of captchas", "How CAPTCHAs work", "<p>Prove you are human. Access denied."],
  ["advice on logging in", "How to log in to your router", ""],
  ["Japanese advice on logging in", "ログインできないときの対処法", ""],
  ["a poem's name", "Just a Moment", "", allTags("Just a Moment")],
  ["a film's name", "Login", "", allTags("Login") + og("type", "video.movie")],
  ["an essay's name", "Access Denied", PROSE],
  ["a timed reload", "Scores", "", '<meta http-equiv=refresh content="5">'],
  ["its subject in its address", "CAPTCHA - Wiki", MENU, "", { at: "/wiki/CAPTCHA" }],
  ["documentation's address", "Login - Manual", MENU, "", { at: "/docs/login", redirected: true }],
  [
    "a word that gates use too",
    "30 days of yoga",
    "",
    "",
    { at: "/challenge/yoga", redirected: true },
  ],
])("a page with %s is no wall", async (_, title, body, head, where) => {
  expect(await previewOf(page(title, body, head), where)).toMatchObject({ state: "ok", title })
})
