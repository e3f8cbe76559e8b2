// Japanese puts no space after a link, and links may hold Japanese. These rules tell the two apart.

/** Kana, kanji, hangul and full-width letters, as the inside of a character class. */
export const UNSPACED =
  "\\u3005-\\u3007\\u3041-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7a3\\uf900-\\ufaff\\uff10-\\uffdc\\ud840-\\ud8bf"

const STARTS_UNSPACED = new RegExp(`[${UNSPACED}]`)
/** A path segment, a query's name or value, or a fragment. */
const PART = /[^/?&=#]+/g
/** What follows a part when the link plainly goes on. A slash before digits may be a date. */
const LINK_GOES_ON = /^(?:\/(?:[a-z@%?#]|\d{5}|$)|[?&#][\w.%[\]-]{1,40}=)/i
const FILE_NAME = /\.(?:html?|php|aspx?|pdf|jpe?g|png|gif|webp|xlsx?|docx?|zip)$/i
const ENCODED_UNICODE = /%[c-f][\da-f]%[89ab][\da-f]/i
const SEARCH_FIELD = /[?&](?:q|s|k|p|query|keywords?|word|search(?:_query)?|text)=$/i
const AFTER_ID = /\/(?:\d{5,}|(?=[\w-]*[A-Z])(?=[\w-]*[a-z])[\w-]{5,})\/$/
const AFTER_COUNT = /(?:^|[/=#_+-])\d{1,4}$/
const COUNTER = /^[年月日号回位選巻話章代歳人個]/

const REMARK =
  "見[てたるまれ]|み[てた]|観[てたる]|読[んみむめ]|買[いうっお]|行[きくっこ]|いきた|いって|食べ|作[りっろ]|使[いっ]|" +
  "開[いきく]|気にな|欲し|ほし|好き|良[いさか]|いい|よさ|おすすめ|オススメ|お勧め|どう|いかが|ご覧|ご確認|参照|参考|" +
  "確認|チェック|クリック|タップ|アクセス|予約|注文|購入|検索|保存|シェア|あ[りるっ]|載|お願い|すご|やば|素敵|かわい|可愛|" +
  "美味し|おいし|面白|おもしろ|便利|最高|詳し|して|した"
/** The end of a sentence, wherever it starts. */
const SENTENCE_END = new RegExp(
  `(?!である)(?:[をがにではもへ]|[にで][はも]|から|より)(?:${REMARK})|です|でした|だよ|だね|だって|だった|[っな]て(?:${REMARK})|とか(?:${REMARK}|$)|という|について|ｗｗ`,
)
/** Outside an article's name, these are grammar too. が also joins names, as in 自由が丘. */
const LOOSE_PARTICLE =
  /を|(?<=[^ぁ-ゖ])(?:[がはにでへも]$|から$|より$|など$|って|が[ぁ-ゖ]|の(?:件|ページ|記事|リンク|サイト|こと|やつ|ほう))/
const OBJECT_OF_VERB = /を(?:.{0,12}(?:た|て|たい|ます|ください|下さい|行く))?$/
/** A part that opens like this is all prose, whereas はてな and となりのトトロ are names. */
const PROSE_OPENING =
  /^(?:を|(?:[がはにでとのもへや]|から|より|まで|など|とか)(?![ぁ-ゖー])|って|なん[だで]|だ[とけか]|は[こそあ][れちの]|[こそあ]れ|この|ここ(?!ろ)|こちら|あとで|後で|見て|みて|[のと][おごこそあ]|[ｗ笑]+$)/
const WHOLE_REMARK = new RegExp(`^(?:${REMARK})[ぁ-ゖー〜!]*$`)
const TAG_FOLDER = /\/(?:(?:hash)?tags?|search|categor(?:y|ies)|keywords?)\/$/

/** Wikis name a page by its title, whatever words and signs are in it. */
export function isArticleName(link: string): boolean {
  return /^[^?]*\/wiki\/|^[^/]*\/\/dic\./.test(link)
}

/**
 * Where prose starts in `run`, a link that may run on into a sentence; its length if nowhere.
 * `pathStart` is the end of the host.
 */
export function proseStart(run: string, pathStart: number): number {
  const isArticle = isArticleName(run)
  const encodedAt = run.search(ENCODED_UNICODE)
  for (const { 0: part, index } of run.slice(pathStart).matchAll(PART)) {
    const offset = part.search(STARTS_UNSPACED)
    if (offset < 0) continue
    const start = pathStart + index + offset
    const end = pathStart + index + part.length
    const words = part.slice(offset)
    const after = run.slice(end, end + 48)
    if (!words.startsWith("を") && (LINK_GOES_ON.test(after) || FILE_NAME.test(part))) continue

    // An app that encodes a link encodes all of it.
    if (encodedAt >= 0 && encodedAt < start) return start
    const before = run.slice(Math.max(pathStart, start - 48), start)
    const isFreeText =
      isArticle || SEARCH_FIELD.test(run.slice(Math.max(0, start - offset - 16), start - offset))
    if (!joinsLink(before, words, after, isFreeText)) return start
    if (offset === 0 && after !== "") continue
    const remarkAt = remarkStart(words, isArticle)
    if (remarkAt >= 0) return start + remarkAt
  }
  return run.length
}

function joinsLink(before: string, words: string, after: string, isFreeText: boolean): boolean {
  if (PROSE_OPENING.test(words)) {
    // As in /wiki/Appleの歴史 and /wiki/この世界の片隅に.
    return isFreeText && /^(?:の|[こそあ][のれこ])./.test(words) && !/^の[件記ペリサ]/.test(words)
  }
  if (after.startsWith("=")) return true
  if (/(?:\?|==)$/.test(before)) return false
  if (isFreeText) return !/[a-z\d)]$/i.test(before) || /^[^ぁ-ゖ]/.test(words)
  if (before.endsWith("/") && WHOLE_REMARK.test(words)) return TAG_FOLDER.test(before)
  if (AFTER_ID.test(before)) return !/[ぁ-ゖ]/.test(words)
  if (/(?:[/=#_+@-]|_\()$/.test(before)) return true
  return (AFTER_COUNT.test(before) && COUNTER.test(words)) || isLetterWord(before, words)
}

/** Such as Tシャツ. */
function isLetterWord(before: string, words: string): boolean {
  return /[/=#][A-Z]$/.test(before) && /^[ァ-ヺ]/.test(words)
}

function remarkStart(words: string, isArticle: boolean): number {
  // Names hold を and end in particles too: 時をかける少女, 君の名は.
  const signs = [SENTENCE_END, isArticle ? OBJECT_OF_VERB : LOOSE_PARTICLE, /[,!;]|(?<!_)\(/]
  const starts = signs.map((sign) => words.search(sign)).filter((start) => start >= 0)
  return starts.length > 0 ? Math.min(...starts) : -1
}
