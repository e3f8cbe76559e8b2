import type { BuiltInTagId } from "@/domain/tags"
import type { Random } from "./seededRandom"

/** The words of one made-up save. Every host is one that is reserved for examples. */
export interface SampleSave {
  title: string
  siteName: string
  host: string
  caption: string
  memo: string
  intent: BuiltInTagId
  nickname: string
  budget: string
}

type Topic = [intent: BuiltInTagId, siteName: string, host: string, subjects: string]

interface Language {
  topics: Topic[]
  titles: string
  places: string
  qualities: string
  captions: string
  memos: string
  nicknames: string
  budgets: string
}

const JAPANESE: Language = {
  topics: [
    [
      "want-to-go",
      "たびノート",
      "tabi.example.com",
      "温泉宿|美術館|朝市|日本庭園|猫カフェ|古本屋|水族館",
    ],
    [
      "want-to-eat",
      "まちグルメ",
      "gourmet.example.com",
      "抹茶パフェ|味噌ラーメン|カフェ|おでん|ｶﾚｰ|そば処",
    ],
    [
      "want-to-give",
      "贈りもの帖",
      "okuri.example.net",
      "今治タオル|焼き菓子|ハンドクリーム|花束|万年筆",
    ],
    [
      "want-to-buy",
      "くらしの道具店",
      "dougu.example.net",
      "土鍋|マグカップ|ＬＥＤランタン|木のスツール|帆布バッグ",
    ],
    [
      "want-to-read",
      "読書の森",
      "dokusho.example.org",
      "短編集|旅のエッセイ|ミステリー|レシピ本|写真集",
    ],
    [
      "want-to-watch",
      "シネマ日和",
      "cinema.example.org",
      "ドキュメンタリー|アニメ映画|ライブ映像|時代劇",
    ],
  ],
  titles: "【保存版】@の#&10選|@で見つけた#&|#&（@）|2026年版 @の&まとめ|&好きに教えたい、@の#一軒",
  places: "京都|東京|大阪|札幌|福岡|金沢|鎌倉|那覇|仙台|神戸|長野|尾道|松本|高松|函館|奈良",
  qualities: "レトロな|静かな|話題の|小さな|とっておきの|昔ながらの|季節限定の|かわいい",
  captions:
    "これ気になる！|週末に行ってみたい☕️|予約は平日がおすすめらしい|#おでかけ #休日の過ごし方|駅から徒歩5分、10:00〜18:00|友だちに教えてもらった",
  memos: "春になったら|給料日のあとで|月曜は定休日|20%オフは今月まで|雨の日でも大丈夫|色はネイビー",
  nicknames: "お母さん|お父さん|ばあば|姉|先輩",
  budgets: "3000円くらい|5,000円まで|1万円前後",
}

const ENGLISH: Language = {
  topics: [
    [
      "want-to-go",
      "Slow Weekends",
      "weekends.example.com",
      "gardens|hot springs|galleries|night markets",
    ],
    [
      "want-to-eat",
      "The Corner Table",
      "table.example.com",
      "bakeries|ramen shops|cafés|dumplings|tacos",
    ],
    [
      "want-to-give",
      "Wrapped",
      "wrapped.example.net",
      "candles|tea sets|scarves|notebooks|chocolates",
    ],
    [
      "want-to-buy",
      "Good Things",
      "goods.example.net",
      "teapots|linen aprons|desk lamps|rain jackets",
    ],
    ["want-to-read", "Margins", "margins.example.org", "short stories|essays|cookbooks|mysteries"],
    [
      "want-to-watch",
      "Late Show Notes",
      "films.example.org",
      "documentaries|comedies|concert films",
    ],
  ],
  titles: "The best # & in @|12 # & from @|A guide to @’s # &|Why we love the # & of @",
  places: "Kyoto|Lisbon|Portland|Seoul|Melbourne|Taipei|Edinburgh|Oaxaca|Copenhagen|Hanoi",
  qualities: "quiet|handmade|old-fashioned|tiny|seasonal|underrated|cosy|new",
  captions:
    "Look at this!|We should try this next month 😍|Book ahead, it fills up|#weekend #wishlist|Open 10 to 6, five minutes from the station|A friend swears by it",
  memos: "Wait for spring|After payday|Closed on Mondays|20% off until June|The blue one, size M",
  nicknames: "Mom|Dad|Grandma|Sis|Coach",
  budgets: "about 3000|under $50|20 to 30",
}

/** Two in three are Japanese. */
export function sampleSave(random: Random): SampleSave {
  const language = random.chance(2 / 3) ? JAPANESE : ENGLISH
  const oneOf = (choices: string): string => random.pick(choices.split("|"))
  const [intent, siteName, host, subjects] = random.pick(language.topics)
  const title = oneOf(language.titles)
    .replace("@", oneOf(language.places))
    .replace("#", oneOf(language.qualities))
    .replace("&", oneOf(subjects))
  const lines = Array.from({ length: 1 + random.below(3) }, () => oneOf(language.captions))
  return {
    title,
    siteName,
    host,
    intent,
    caption: [...new Set(lines)].join("\n"),
    memo: oneOf(language.memos),
    nickname: oneOf(language.nicknames),
    budget: oneOf(language.budgets),
  }
}
