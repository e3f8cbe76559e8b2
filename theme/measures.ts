export const spacing = {
  xxxs: 2,
  xxs: 4,
  xs: 8,
  sm: 12,
  md: 16,
  lg: 24,
  xl: 32,
  xxl: 48,
  xxxl: 64,
} as const

export const radius = { thumbnail: 8, control: 12, card: 16, round: 999 } as const

/** The least size of anything that can be tapped. */
export const TAP_SIZE = 44

/** Keeps a phone's proportions in a wide browser window or on a tablet. */
export const MAX_PAGE_WIDTH = 560
