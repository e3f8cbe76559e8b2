// How sign-in, consent and robot-check pages name themselves, in titles and in addresses.

const anyOf = (...phrases: string[]): RegExp => new RegExp(`^(?:${phrases.join("|")})$`, "i")

const SIGN_IN = "(?:log|sign)[ -]?(?:in|on|up)"
const SIGN_IN_TITLE = anyOf(
  `(?:please |(?:member|user|account|customer|secure) )?${SIGN_IN}(?: required| page| first)?`,
  `(?:please |you must |you need to )?${SIGN_IN} ?(?:(?:to|or|and) |[/&]).{1,32}`,
  "[^ ]+ (?:login|sign[ -]in)",
  "(?:authentication|authorization) required|single sign-on|members? (?:only|area)|welcome back",
  "password (?:protected|required)|会員限定|パスワード(?:認証|入力|を入力.{0,8})",
  "[^ ]{0,12} ?(?:ログイン|サインイン)(?:画面|ページ|する|して.{1,12}|が必要です|[・/／または]+.{0,6}登録)?",
  "anmeld(?:en|ung)|(?:se )?connecter|connexion|iniciar? sesión|entrar|accedi|inloggen|вход|войти",
  "登[录錄入]|로그인",
)

const CHECK_TITLE = anyOf(
  "just a (?:moment|second)|one (?:more step|moment(?:, please)?)|please wait(?: .{1,30})?",
  "attention required|access (?:to this page has been )?(?:denied|blocked|restricted)",
  "(?:403 )?forbidden|request (?:rejected|blocked|unsuccessful)|too many requests",
  "you(?: have|['’]ve) been blocked|pardon our interruption|unusual (?:traffic|activity).*",
  "(?:security|browser|robot|bot|human|client|age|captcha) (?:check(?:point)?|verification|challenge)",
  "(?:re|h)?captcha|verification required|ddos[ -](?:guard|protection).*|checking (?:your|if the) .+",
  "(?:please )?(?:are|verify(?:ing)?|prove|confirm|making sure) (?:that )?you.{0,16}(?:human(?:ity)?|bot|person)",
  "(?:please )?(?:enable|turn on) (?:javascript|js|cookies).*|javascript is (?:required|disabled|not available)",
  "before you continue(?: to .+)?|(?:cookie|privacy) consent|we value your privacy|your privacy choices",
  "redirecting|(?:しばらく|少々)お待ち(?:ください|下さい)|アクセス(?:が|を)?(?:拒否|制限|ブロック).{0,10}",
  "(?:年齢|画像)(?:確認|認証)|セキュリティ(?:チェック|確認|検証)|ロボットでは(?:ない|ありません).{0,16}|.{1,16}に移動する前に",
  "un instant|un momento|nur einen moment|einen moment bitte|请稍候|安全验证|验证码",
)

const TITLE_SEPARATOR = /\s[-–—/]\s|[|｜•·:：【】[\]]|\s?[－―]\s?/

const GATE_HOST = /^(?:login|signin|auth|sso|accounts|consent|guce|captcha|validate)\.[^.]+\./
const GATE_SEGMENT = anyOf(
  "(?:wp-|service|user_?)?(?:log|sign)[-_]?(?:in|on)(?:_?(?:form|page|required))?",
  "authwall|(?:show|validate)?captcha|(?:cookie|collect|privacy)?[-_]?consent",
  "(?:cookie|privacy)[-_]?(?:wall|gate)|age[-_]?(?:check|gate|verification)",
)
/** Ordinary pages have these names too, so they count only with a return address. */
const DETOUR_SEGMENT = anyOf(
  "sign[-_]?up|auth(?:orize|enticate)?|oauth2?|sso|checkpoint|challenge|sorry|blocked",
)
/** Under these, a word such as "login" is a page's subject. */
const READING_FOLDER = anyOf(
  "wiki|docs?|blog|help|guides?|tags?|topics?|articles?|posts?|news|packages?|questions|r",
)
const RETURN_ADDRESS =
  /[?&](?:[\w.]*(?:return|redirect)[\w.]*|next|continue|dest(?:ination)?|service|back_?url|\.?done)=/i

export function isSignInTitle(title: string): boolean {
  return titleParts(title).some((part) => SIGN_IN_TITLE.test(part))
}

export function isGateTitle(title: string): boolean {
  return titleParts(title).some((part) => SIGN_IN_TITLE.test(part) || CHECK_TITLE.test(part))
}

export function isGateAddress(address: URL): boolean {
  return GATE_HOST.test(address.hostname) || hasSegment(address, GATE_SEGMENT)
}

/** A gate that names where to go afterwards, which is plain without reading the page. */
export function isDetour(address: URL): boolean {
  const isGate = isGateAddress(address) || hasSegment(address, DETOUR_SEGMENT)
  return isGate && RETURN_ADDRESS.test(address.search.slice(0, 2000))
}

/** "Sign in · Example" is the parts "Sign in" and "Example". A gate's title is short. */
function titleParts(title: string): string[] {
  if (title.length > 120) return []
  return title.split(TITLE_SEPARATOR).map((part) => part.replace(/[\s.…!?。！？]+$/, "").trim())
}

function hasSegment({ pathname }: URL, name: RegExp): boolean {
  const segments = pathname.split("/").map((segment) => segment.replace(/[.;].*/, ""))
  return (
    segments.some((segment) => name.test(segment)) &&
    !segments.some((segment) => READING_FOLDER.test(segment))
  )
}
