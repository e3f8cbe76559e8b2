import * as fc from "fast-check"

import { findLink } from "./findLink.ts"
import { isWebLink } from "./webLink.ts"

// In each text, ⟦ and ⟧ mark the link and are taken out before the search.
const MARKED = {
  "what apps share": [
    "⟦https://www.instagram.com/reel/Cx9_aB-3kQ_/?igsh=MWx0ZQ==⟧",
    "喫茶ひだまり\n⟦https://maps.app.goo.gl/Ab3dE?g_st=ic⟧",
    "そば処 みなと\n03-0000-0000\n東京都港区1-2-3\n⟦https://tabelog.com/tokyo/A1307/A130701/13000000/⟧",
    "【送料無料】土鍋<br>8号\n[楽天] #Rakutenichiba\n⟦https://item.rakuten.co.jp/shop/nabe8/?scid=share⟧",
    "Watch this ⟦https://vm.tiktok.com/ZMabc/⟧ Get the app: https://www.tiktok.com/tiktoklite",
    "⟦https://www.google.com/maps/@35.01,135.76,17z⟧",
    "⟦https://www.google.com/maps/place/清水寺/@34.99,135.78,17z/data=!3m1!4b1⟧",
    "⟦https://www.amazon.co.jp/象印-ZOJIRUSHI-水筒480mlのボトル/dp/B000000001?th=1⟧",
    "⟦https://www.amazon.co.jp/嫌われる勇気-自己啓発の源流を読む/dp/4478025819⟧",
    "⟦https://youtu.be/abc_-⟧",
    "⟦Https://Example.com/Mug⟧",
    "⟦http://localhost:8080/a⟧",
    "⟦http://[::1]:8080/a⟧",
    "⟦https://user:secret@example.com/a⟧",
    "⟦https://example.com/a?f[]=1&f[]=2&g={x}&h=a|b⟧",
    "⟦https://example.com/#!/item/1⟧",
    "⟦https://example.com/quote/^N225⟧",
    "⟦https://example.com/compare/v1...v2⟧",
    "⟦https://example.com/what's-new⟧",
  ],
  "punctuation and markup": [
    "See ⟦https://example.com/a⟧.",
    "really? ⟦https://example.com/a⟧?!",
    "⟦https://example.com/a⟧...",
    "⟦https://example.com⟧...and more",
    "⟦https://example.com⟧, then",
    "⟦https://example.com⟧: good",
    "⟦https://example.com⟧'s mug",
    "the mug (⟦https://example.com/mug⟧)",
    "(see ⟦https://example.com/mug⟧), then",
    "⟦https://example.com/mug⟧(the blue one)",
    "⟦https://example.com/mug⟧[1]",
    "⟦https://en.wikipedia.org/wiki/Tea_(meal)⟧",
    "(⟦https://en.wikipedia.org/wiki/Tea_(meal)⟧).",
    "⟦https://en.wikipedia.org/wiki/Apple_Inc.⟧",
    "⟦https://en.wikipedia.org/wiki/Tea⟧.",
    "⟦https://en.wikipedia.org/wiki/War_(1914–1918)⟧",
    "[mug](⟦https://example.com/mug⟧)",
    '[mug](⟦https://example.com/mug⟧ "blue")',
    "[⟦https://example.com/a⟧](https://example.com/b)",
    "**⟦https://example.com/a⟧**now",
    "_⟦https://example.com/a⟧_",
    "~~⟦https://example.com/a⟧~~",
    "⟦https://example.com/~ann/⟧",
    "`⟦https://example.com/a⟧`",
    "'⟦https://example.com/a⟧',",
    "<⟦https://example.com/a⟧|mug>",
    '<a href="⟦https://example.com/a⟧">mug</a>',
    "⟦https://example.com/a⟧<br>next",
    "⟦https://example.com/a⟧—good",
    "⟦https://example.com/a⟧(^_^)",
    "⟦https://example.com/a⟧(´・ω・`)",
  ],
  "Japanese prose after a link": [
    "抹茶パフェ URL:⟦https://example.com/京都⟧。",
    "これ見て⟦https://example.com/p/12⟧を買いたい",
    "「⟦https://example.com/a⟧」が気になる",
    "⟦https://example.com/a⟧\u3000あとで",
    "⟦https://example.com/p/12⟧東京のカフェ",
    "⟦https://example.com/p/12⟧オススメ",
    "⟦https://example.com/p/12⟧で1/2の値段",
    "⟦https://example.com/p/12⟧は10/3まで",
    "⟦https://example.com/p/12⟧かわいい#雑貨",
    "⟦https://example.com/p/12⟧いいよね?",
    "⟦https://example.com/p/12⟧ｗｗｗ",
    "⟦https://example.com/p/12⟧〜",
    "⟦https://example.com/p/12⟧・次",
    "⟦https://example.com/p/12⟧(公式)",
    "⟦https://example.com/p/12⟧(公式サイト)です",
    "⟦https://example.com/p/12⟧,これ",
    "⟦https://example.com/p/12⟧?どう思う",
    "⟦https://example.com/a.html⟧をご覧ください",
    "⟦https://example.com/⟧で買った",
    "⟦https://example.com/⟧です",
    "⟦https://example.com/⟧にあります",
    "⟦https://example.com/⟧からどうぞ",
    "⟦https://example.com/mug/⟧がほしい",
    "⟦https://example.com/mug/⟧これ見て",
    "⟦https://example.com/mug/⟧の件",
    "⟦https://example.com/mug/⟧はどう？",
    "⟦https://example.com/mug/⟧かわいい",
    "⟦https://example.com/mug/⟧行きたい",
    "⟦https://example.com/p?id=7⟧が安い",
    "⟦https://example.com/京都⟧を見て",
    "⟦https://example.com/京都⟧に行きたい",
    "⟦https://example.com/京都⟧がおすすめ",
    "⟦https://example.com/京都⟧です",
    "⟦https://example.com/京都/⟧を見て",
    "⟦https://example.com/%E4%BA%AC%E9%83%BD⟧おすすめ",
    "⟦https://example.com/?q=抹茶⟧で検索",
    "⟦https://example.com/?q=matcha⟧で検索",
    "⟦https://example.com/?q=matcha⟧おいしそう",
    "⟦https://ja.wikipedia.org/wiki/京都市⟧を参照",
    "⟦https://ja.wikipedia.org/wiki/抹茶⟧を調べた",
    "⟦https://ja.wikipedia.org/wiki/東京タワー⟧を見に行く",
    "⟦https://example.com/mug/⟧なんだけど",
    "⟦https://example.com/mug/⟧はこちら",
    "⟦https://ja.wikipedia.org/wiki/茶_(植物)⟧が詳しい",
    "⟦https://en.wikipedia.org/wiki/Tea_(meal)⟧を読む",
    "⟦https://www.instagram.com/p/Cx9aB3/⟧素敵なお店",
    "⟦https://www.instagram.com/p/Cx9aB3/?igsh=MQ==⟧可愛い",
    "⟦https://youtu.be/abc_-⟧を見て",
    "⟦https://example.com/p/12⟧에서 샀어요",
  ],
  "Japanese inside a link": [
    "⟦https://example.com/京都/カフェ⟧",
    "⟦https://example.com/tags/おにぎり⟧",
    "⟦https://example.com/tags/はてな⟧",
    "⟦https://example.com/tags/おすすめ⟧",
    "⟦https://example.com/area/自由が丘⟧",
    "⟦https://example.com/item/Tシャツ⟧",
    "⟦https://example.com/item/12345/土鍋⟧",
    "⟦https://example.com/2024年の旅⟧",
    "⟦https://example.com/2024/05/京都のカフェ10選⟧",
    "⟦https://example.com/blog/パンを作る/⟧",
    "⟦https://example.com/blog/iphoneの使い方/⟧",
    "⟦https://example.com/files/令和6年度案内(改訂).pdf⟧",
    "⟦https://example.com/search?q=京都+カフェ&page=2⟧",
    "⟦https://example.com/search?q=iPhoneケース⟧",
    "⟦https://example.com/search?色=青⟧",
    "⟦https://example.com/a#概要⟧",
    "⟦https://example.com/𠮷野家⟧",
    "⟦https://example.com/ｶﾌｪ⟧",
    "⟦https://ja.wikipedia.org/wiki/千と千尋の神隠し⟧",
    "⟦https://ja.wikipedia.org/wiki/となりのトトロ⟧",
    "⟦https://ja.wikipedia.org/wiki/耳をすませば⟧",
    "⟦https://ja.wikipedia.org/wiki/時をかける少女⟧",
    "⟦https://ja.wikipedia.org/wiki/吾輩は猫である⟧",
    "⟦https://ja.wikipedia.org/wiki/この世界の片隅に⟧",
    "⟦https://ja.wikipedia.org/wiki/Appleの歴史⟧",
    "⟦https://ja.wikipedia.org/wiki/レオナルド・ダ・ヴィンチ⟧",
    "⟦https://ja.wikipedia.org/wiki/Category:猫⟧",
    "⟦https://ja.wikipedia.org/wiki/茶_(植物)⟧",
    "⟦https://fr.wikipedia.org/wiki/Thé⟧",
    "⟦https://ru.wikipedia.org/wiki/Чай⟧",
  ],
  "hosts": [
    "⟦https://example.com⟧を見て",
    "⟦https://example.co.jp⟧で買った",
    "⟦https://linen.boutique⟧が好き",
    "⟦https://example.com⟧.これ",
    "⟦https://example.com⟧。次",
    "⟦https://example.com⟧とexample.org",
    "⟦https://example.com⟧・https://example.org",
    "⟦https://linen.boutique⟧で3.5割引",
    "⟦http://localhost:3000⟧で",
    "⟦http://192.168.0.1⟧に",
    "⟦https://日本語.jp/案内⟧",
    "⟦https://www.お名前.com⟧で検索",
    "⟦https://例え.テスト⟧を開く",
    "⟦https://はじめよう.みんな/a⟧",
    "⟦https://www.münchen.de/⟧",
    "⟦https://пример.рф⟧",
    "https://で始まる ⟦https://example.com⟧",
    "https://⟦https://example.com/a⟧",
  ],
  "links side by side": [
    "⟦https://example.com/a⟧https://example.org/b",
    "⟦https://example.com/a/⟧https://example.org/b",
    "⟦https://example.com⟧https://example.org",
    "⟦https://example.com/a⟧,https://example.org/b",
    "⟦https://example.com/a⟧とhttps://example.org/b",
    "⟦https://example.com/a?igsh=MQ==⟧https://example.org/b",
    "⟦https://example.com/out?to=https://example.org/b⟧",
    "⟦https://web.archive.org/web/20200101000000/https://example.org/b⟧",
  ],
}

describe.each(Object.entries(MARKED))("%s", (_, texts) => {
  test.each(texts)("%j", (marked) => {
    expect(findLink(marked.replace(/[⟦⟧]/g, ""))).toBe(/⟦(.*)⟧/.exec(marked)[1])
  })
})

const WRAPPERS = [
  ..."() （） [] ［］ {} ｛｝ <> ＜＞ 「」 ｢｣ 『』 【】 〈〉 《》 〔〕 “” ‘’ «» \"\" '' ＂＂ 〝〟".split(
    " ",
  ),
].map((pair) => [...pair])
const NEIGHBOURS = [
  ..."😍 ❤️ 👍🏽 🇯🇵 1️⃣ ℹ️ ✨ ★ ♪ → ※ … ！ ？ 、 。 ， ． ｡ ； ： ｜ ① ™".split(" "),
  ..."\u200b\u200c\u200d\u200e\u202c\u2060\u2069\ufeff\u00ad\u00a0\u3164\ufffc\u2028\0\t\r",
]

describe.each(["https://example.com", "https://linen.boutique/apron", "https://example.com/京都"])(
  "around %s",
  (link) => {
    test.each(WRAPPERS)("%s and %s", (open, close) => {
      expect(findLink(`見て${open}${link}${close}です`)).toBe(link)
    })
    test.each(NEIGHBOURS)("%j", (sign) => {
      expect(findLink(`want${sign}${link}${sign}now`)).toBe(link)
    })
  },
)

test.each([
  "",
  "ask about the blue teapot, 3.5 l",
  "javascript:alert(1)",
  "ftp://example.com/a",
  "example.com/a",
  "https://",
  "https://...",
  "https:// example.com",
  "https:///a",
  "https://で始まるアドレス",
  "https://example.com:99999/a",
])("%j has no link", (text) => {
  expect(findLink(text)).toBeNull()
})

test("whatever is found is a web link that stands in the text", () => {
  const piece = fc.constantFrom("https://", "a.jp", "/wiki", "😍", ..."/?#=&.:@%()[]_-' を京は・a1")
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 30 }), (pieces) => {
      const text = `https://${pieces.join("")}`
      const link = findLink(text)
      expect(link === null || (isWebLink(link) && text.includes(link))).toBe(true)
    }),
    { seed: 1, numRuns: 5000 },
  )
})

test.each(["https://", "https://%", "http://.."])(
  "a link is found after a flood of %s",
  (noise) => {
    expect(findLink(`${noise.repeat(20_000)} https://example.com/a`)).toBe("https://example.com/a")
  },
)

test.each([..."().!"])("a flood of %s after a link is left out", (sign) => {
  expect(findLink(`https://example.com/a${sign.repeat(200_000)}`)).toBe("https://example.com/a")
})
