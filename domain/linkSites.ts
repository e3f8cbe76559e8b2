/** What is known of one site's addresses. A form is listed only if it surely names the same thing. */
export interface SiteRule {
  /** Matched against the whole host, without "www.". */
  hosts: RegExp
  /** The one name for all of `hosts`. */
  host?: string
  /** Parameters that only track here, and may select something elsewhere. */
  tracking?: RegExp
  /** Addresses of one thing, whose first group is its id. Their whole query is tracking. */
  item?: RegExp
  /** Rewrites a path, which has no final slash, to its usual form. */
  paths?: [form: RegExp, usual: string][]
}

const COUNTRY = "(?:com|com?\\.[a-z]{2}|[a-z]{2})"
const inAnyCountry = (name: string): RegExp => new RegExp(`^${name}\\.${COUNTRY}$`)

export const SITE_RULES: SiteRule[] = [
  {
    hosts: /^(?:(?:m\.)?youtube\.com|youtube-nocookie\.com)$/,
    host: "youtube.com",
    tracking: /^(?:si|is|feature|pp|app|ab_channel|embeds_\w+|source_ve_path)$/,
    paths: [[/^\/(?:shorts|live|embed)\/([\w-]+)$/, "/watch?v=$1"]],
  },
  {
    hosts: /^youtu\.be$/,
    host: "youtube.com",
    tracking: /^(?:si|is|feature)$/,
    paths: [[/^\/([\w-]+)$/, "/watch?v=$1"]],
  },
  { hosts: /^music\.youtube\.com$/, tracking: /^(?:si|feature)$/ },
  {
    hosts: /^(?:mobile\.|m\.)?(?:x|twitter)\.com$/,
    host: "x.com",
    tracking: /^(?:s|t|ref_src|ref_url|mx)$/,
    item: /^\/(?:\w+|i\/web)\/status(?:es)?\/(\d+)$/,
  },
  {
    hosts: /^(?:m\.)?instagram\.com$/,
    host: "instagram.com",
    tracking: /^(?:hl|ig_rid|ig_mid)$/,
    // Under /share the code is a short link's, not a post's.
    paths: [[/^(?!\/share\/)(?:\/[\w.]+)?\/(?:p|reels?|tv)\/([\w-]+)$/, "/p/$1"]],
  },
  { hosts: /^threads\.(?:net|com)$/, host: "threads.com", tracking: /^(?:xmt|slof|hl)$/ },
  {
    hosts: /^(?:m\.)?tiktok\.com$/,
    host: "tiktok.com",
    tracking: /^(?:_t|_r|is_from_webapp|sender_device|lang)$/,
    item: /^\/@[\w.]*\/(?:video|photo)\/(\d+)$/,
  },
  {
    hosts: /^(?:m\.|web\.|mbasic\.)?facebook\.com$/,
    host: "facebook.com",
    tracking: /^(?:ref|fref|rdid|share_url|sfnsn|_rdr|_rdc|__tn__|__cft__.*)$/,
  },
  {
    hosts: /^(?:old\.|new\.|m\.|np\.)?reddit\.com$/,
    host: "reddit.com",
    tracking: /^(?:share_id|rdt|ref|ref_source)$/,
    item: /^(?:\/r\/\w+)?\/comments\/(\w+)(?:\/[^/]+)?$/,
  },
  {
    hosts: inAnyCountry("(?:[a-z]{2}\\.)?pinterest"),
    host: "pinterest.com",
    item: /^\/pin\/(?:[^/]*--)?(\d+)(?:\/sent)?$/,
  },
  {
    hosts: inAnyCountry("amazon"),
    tracking: /^(?:ref_?|tag|linkCode|linkId|qid|sr|crid|sprefix|p[df]_rd_\w+|__mk_\w+)$/,
    item: /^(?:\/-\/\w+)?(?:\/[^/]+)?\/(?:dp|gp\/product|gp\/aw\/d|exec\/obidos\/ASIN)\/([A-Z\d]{10})(?:\/ref=.*|\/[\d-]+)?$/,
  },
  { hosts: /^amzn\.(?:asia|eu|to)$|^a\.co$/, tracking: /^ref_?$/ },
  {
    hosts: /(?:^|\.)rakuten\.co\.jp$/,
    tracking: /^(?:scid|sc2id|s-id|l-id|l2-id|iasid|rafcid|icm_\w+)$/,
  },
  { hosts: /^jp\.mercari\.com$/, tracking: /^(?:afid|source_location)$/ },
  { hosts: /\.yahoo\.co\.jp$/, tracking: /^(?:sc_e|sc_i|fr)$/ },
  { hosts: /^news\.yahoo\.co\.jp$/, tracking: /^(?:source|dv|mid|ctg|bt)$/ },
  { hosts: /^(?:s\.)?tabelog\.com$/, host: "tabelog.com", tracking: /^lid$/ },
  { hosts: /^note\.com$/, tracking: /^(?:sub_rt|ref|from)$/ },
  {
    hosts: /^open\.spotify\.com$/,
    tracking: /^(?:si|pi|nd|dlsi|context)$/,
    paths: [[/^\/intl-[a-z-]+(?=\/)/i, ""]],
  },
  { hosts: /^(?:on\.|m\.)?soundcloud\.com$/, tracking: /^(?:si|ref)$/ },
  { hosts: /^(?:maps\.app\.)?goo\.gl$/, tracking: /^g_st$/ },
  {
    hosts: inAnyCountry("(?:maps\\.|docs\\.|drive\\.)?google"),
    tracking: /^(?:g_st|g_ep|entry|usp|ved|ei|oq|sxsrf|sca_esv|gs_lp|gs_lcrp|sourceid|rlz)$/,
  },
  { hosts: /\.wikipedia\.org$/, tracking: /^wprov$/, paths: [[/ /g, "_"]] },
  { hosts: /(?:^|\.)linkedin\.com$/, tracking: /^(?:trk|trackingId|lipi|rcm)$/ },
  { hosts: /(?:^|\.)medium\.com$/, tracking: /^source$/ },
  { hosts: /\.substack\.com$/, tracking: /^(?:r|triedRedirect|showWelcomeOnShare)$/ },
  { hosts: /^nytimes\.com$/, tracking: /^(?:smid|smtyp|referringSource)$/ },
  { hosts: /^netflix\.com$/, tracking: /^(?:s|trkid|trackId|source)$/ },
  { hosts: /^etsy\.com$/, tracking: /^(?:ref|click_key|click_sum|ga_\w+)$/ },
  { hosts: inAnyCountry("ebay"), tracking: /^(?:_trk\w+|mk[cre]\w+|ssspo|sssrc|ssuid|campid)$/ },
  { hosts: /(?:^|\.)(?:aliexpress|taobao)\.com$/, tracking: /^spm$/ },
]
