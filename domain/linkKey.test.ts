import * as fc from "fast-check"

import { linkKey } from "./linkKey.ts"

// Each line is two links. One without a scheme is https.
const pairs = (lines: string) =>
  lines
    .trim()
    .split("\n")
    .map((line) => line.trim().split(" "))
    .map((links) => links.map((link) => (/^http/i.test(link) ? link : `https://${link}`)))

test.each(
  pairs(`
    example.com/p?id=7&utm_source=x example.com/p?id=7
    http://www.Example.com/mug/ example.com/mug
    HTTPS://EXAMPLE.COM.:443 example.com/?#
    example.com/a/../b example.com/b
    example.com/京都 example.com/%E4%BA%AC%E9%83%BD
    example.com/%e4%ba%ac example.com/%E4%BA%AC
    example.com/カ\u3099ス example.com/ガス
    example.com/%7Ea%28b%29 example.com/~a(b)
    日本語.jp xn--wgv71a119e.jp
    example.com/?a=1&b=2 example.com/?b=2&a=1
    example.com/?q=blue+mug example.com/?q=blue%20mug
    example.com/a?fbclid=1&gclid=2&srsltid=3&openExternalBrowser=1 example.com/a
    example.com/a#:~:text=mug example.com/a
    example.com/a#utm_source=x example.com/a
    www.instagram.com/p/Abc/?igsh=MQ== www.instagram.com/p/Abc/?igsh=Zg==
    instagram.com/reel/Abc/ instagram.com/someone/p/Abc/
    x.com/a/status/1?t=k9&s=19 x.com/a/status/1
    mobile.twitter.com/A/status/1 x.com/i/web/status/1
    x.com/a?s=21 twitter.com/a
    youtu.be/Abc123?si=one youtu.be/Abc123?si=two
    youtu.be/Abc123 m.youtube.com/watch?feature=share&v=Abc123
    youtube.com/shorts/Abc123?si=x www.youtube.com/watch?v=Abc123
    youtu.be/Abc123?t=90 youtube.com/watch?v=Abc123&t=1m30s
    tiktok.com/@a/video/12?_t=8&_r=1&u_code=x www.tiktok.com/@a/video/12
    amazon.co.jp/土鍋/dp/B000000001/ref=sr_1_1?qid=1&th=1 www.amazon.co.jp/gp/product/B000000001
    item.rakuten.co.jp/shop/nabe8/?scid=share item.rakuten.co.jp/shop/nabe8/
    open.spotify.com/intl-ja/album/Abc?si=1 open.spotify.com/album/Abc
    maps.app.goo.gl/Ab3dE?g_st=ic maps.app.goo.gl/Ab3dE
    ja.m.wikipedia.org/wiki/Green%20tea?wprov=sfti1 ja.wikipedia.org/wiki/Green_tea
    old.reddit.com/r/tea/comments/abc/my_pot/?share_id=1 reddit.com/r/tea/comments/abc
    jp.pinterest.com/pin/12/ www.pinterest.jp/pin/12/sent/?invite_code=x
    threads.net/@a/post/Abc?xmt=1 threads.com/@a/post/Abc
    s.tabelog.com/tokyo/1/ tabelog.com/tokyo/1/
  `),
)("%s is %s", (a, b) => {
  expect(linkKey(a)).toBe(linkKey(b))
})

test.each(
  pairs(`
    example.com/p?id=7 example.com/p?id=8
    example.com/?s=mug example.com/?s=pan
    example.com/?t=1 example.com/?t=2
    example.com/?si=1 example.com/?si=2
    example.com/?scid=1 example.com/?scid=2
    github.com/a/b?ref=main github.com/a/b?ref=next
    example.com/#/item/1 example.com/#/item/2
    example.com/a#one example.com/a#two
    pin.it/aBc pin.it/abc
    example.com:8080/a example.com/a
    m.example.com/a example.com/a
    shop.example.com example.com
    ann@example.com/a bob@example.com/a
    example.com/a%2Fb example.com/a/b
    example.com/a%3Fb example.com/a?b
    example.com/%2541 example.com/%41
    example.com/?q=a%26b=1 example.com/?q=a&b=1
    example.com/?q=c%2B%2B example.com/?q=c++
    example.com/?q=%8B%9E example.com/?q=%93%73
    example.com/?q=%C5%DA%C6%E9 example.com/?q=%C5%DA%C6%EA
    example.com/ＡＢＣ example.com/ABC
    example.com/?via=a&via=b example.com/?via=b&via=a
    youtu.be/Abc123?t=60 youtu.be/Abc123?t=900
    youtu.be/Abc123 youtu.be/abc123
    youtube.com/playlist?list=A youtube.com/playlist?list=B
    youtube.com/embed/videoseries?list=A youtube.com/embed/videoseries?list=B
    notyoutube.com/watch?v=A&si=1 notyoutube.com/watch?v=A&si=2
    x.com.example.com/a?s=1 x.com.example.com/a?s=2
    x.com/search?q=mug x.com/search?q=pan
    x.com/a/status/1/photo/1 x.com/a/status/1/photo/2
    instagram.com/p/Abc/?img_index=1 instagram.com/p/Abc/?img_index=2
    instagram.com/share/p/Abc instagram.com/p/Abc
    facebook.com/photo?fbid=1 facebook.com/photo?fbid=2
    amazon.co.jp/dp/B000000001 amazon.com/dp/B000000001
    amazon.co.jp/s?k=mug amazon.co.jp/s?k=pan
    item.rakuten.co.jp/shop/a/?variantId=1 item.rakuten.co.jp/shop/a/?variantId=2
    reddit.com/r/tea/comments/abc/pot/c1 reddit.com/r/tea/comments/abc/pot/c2
    google.com/maps?cid=1 google.com/maps?cid=2
    ja.wikipedia.org/wiki/Tea en.wikipedia.org/wiki/Tea
  `),
)("%s is not %s", (a, b) => {
  expect(linkKey(a)).not.toBe(linkKey(b))
})

test("different values of an unknown parameter never share a key", () => {
  const value = fc.string({ unit: fc.constantFrom(..."aA1 %+&=#?/;京"), maxLength: 4 })
  const keyOf = (text: string) => linkKey(`https://example.com/?id=${encodeURIComponent(text)}`)
  fc.assert(
    fc.property(value, value, (a, b) => (keyOf(a) === keyOf(b)) === (a === b)),
    { seed: 1, numRuns: 3000 },
  )
})

test("a pile of marks is kept whole", () => {
  const pile = "\u0301\u0316".repeat(100_000)
  expect(linkKey(`https://example.com/x${pile}`)).toHaveLength(`example.com/x${pile}`.length)
})

test("any text has a key", () => {
  const start = fc.constantFrom("", "https://", "https://example.com/", "https://youtu.be/%")
  fc.assert(
    fc.property(start, fc.string({ unit: "binary" }), (a, b) => typeof linkKey(a + b) === "string"),
    { seed: 1, numRuns: 1000 },
  )
})
