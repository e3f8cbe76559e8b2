/** Sites that draw themselves with scripts send their metadata to agents that say they are bots. */
export const PREVIEW_USER_AGENT = "Mozilla/5.0 (compatible; SavedBot/1.0; link preview)"
