const MB = 1024 * 1024

export const FREE_ITEM_LIMIT = 10
export const TRASH_DAYS = 30

export const MAX_SHARE_PHOTOS = 100
export const MAX_PHOTO_BYTES = 100 * MB
/** Counted in Unicode code points, over a share's links, texts and title together. */
export const MAX_SHARE_CHARACTERS = 200_000

export const MAX_IMAGE_SIDE = 2048

export const MAX_PAGE_BYTES = 2 * MB
export const PREVIEW_TIMEOUT_MS = 8000
export const MAX_PREVIEW_IMAGE_BYTES = 10 * MB

export const MAX_MANIFEST_BYTES = 200 * MB

/** These four count characters as people see them. */
export const MAX_NICKNAME_LENGTH = 30
export const MAX_BUDGET_LENGTH = 60
export const MAX_TAG_NAME_LENGTH = 30
export const TITLE_FROM_TEXT_LENGTH = 40
