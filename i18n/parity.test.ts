import { createInstance } from "i18next"
import * as limits from "@/config/limits"
import { en } from "./en"
import { ja } from "./ja"

const flatten = (tree, prefix = "") =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  )
const english = Object.fromEntries(flatten(en))
const japanese = Object.fromEntries(flatten(ja))
const slots = (text) => (text.match(/{{.*?}}/g) ?? []).sort()

test("Japanese has every English key but the singulars, with the same slots", () => {
  const keys = Object.keys(english).filter((key) => !key.endsWith("_one"))
  expect(Object.keys(japanese).sort()).toEqual(keys.sort())
  for (const key of keys) expect(slots(japanese[key]), key).toEqual(slots(english[key]))
})

test("every English plural has its singular", () => {
  const stems = (suffix) =>
    Object.keys(english).flatMap((key) => (key.endsWith(suffix) ? key.replace(suffix, "") : []))
  expect(stems("_one")).toEqual(stems("_other"))
})

test("no Japanese sentence was left in English", () => {
  const untranslated = Object.entries(japanese).filter(([, text]) =>
    /^[ -~]+$/.test(text.replace(/{{.*?}}/g, "")),
  )
  expect(untranslated.map(([key]) => key)).toEqual(["common.appName", "pro.title"])
})

test.each([
  ["share.tooManyPhotos", limits.MAX_SHARE_PHOTOS],
  ["share.photoTooLarge", limits.MAX_PHOTO_BYTES / 2 ** 20],
  ["share.textTooLong", limits.MAX_SHARE_CHARACTERS],
  ["share.full", limits.FREE_ITEM_LIMIT],
  ["pro.unlimitedHint", limits.FREE_ITEM_LIMIT],
  ["tags.nameTooLong", limits.MAX_TAG_NAME_LENGTH],
  ["trash.hint", limits.TRASH_DAYS],
  ["trash.nothing", limits.TRASH_DAYS],
  ["archive.refused.manifestTooLarge", limits.MAX_MANIFEST_BYTES / 2 ** 20],
])("%s names the limit that is in force", (key, limit) => {
  for (const wording of [english, japanese]) {
    expect(wording[key].match(/\d[\d,]*/)[0]).toBe(limit.toLocaleString("en"))
  }
})

describe("in use", () => {
  const i18n = createInstance()
  const resources = { en: { translation: en }, ja: { translation: ja } }
  beforeAll(() => i18n.init({ resources, interpolation: { escapeValue: false } }))

  test.each([
    ["seeAgain.days", 4, "Saved 4 days ago", "4日前に保存"],
    ["seeAgain.weeks", 1, "Saved 1 week ago", "1週間前に保存"],
    ["seeAgain.months", 1, "Saved 1 month ago", "1か月前に保存"],
    ["seeAgain.months", 14, "Saved 14 months ago", "14か月前に保存"],
    ["trash.daysLeft", 1, "1 day left", "残り1日"],
  ])("%s for %i", (key, count, inEnglish, inJapanese) => {
    expect(i18n.t(key, { count, lng: "en" })).toBe(inEnglish)
    expect(i18n.t(key, { count, lng: "ja" })).toBe(inJapanese)
  })

  test.each(["$t(common.back)", "{{name}}", "$& <b>"])("a user's %s stays text", (name) => {
    expect(i18n.t("seeAgain.giftFor", { name, lng: "en" })).toBe(`Gift for ${name}`)
  })
})
