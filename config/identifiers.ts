/** The app's id in both stores. Change it here before the first build; the rest follows. */
export const BUNDLE_ID = "app.saved.mobile"

/** The iOS container that the app and its share extension both reach. */
export const APP_GROUP = `group.${BUNDLE_ID}`

/** The one non-consumable product, with the same id in both stores. */
export const PRO_PRODUCT_ID = `${BUNDLE_ID}.pro`
