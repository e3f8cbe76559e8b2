// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules"
import { getLocales } from "expo-localization"
import { createInstance } from "i18next"
import { initReactI18next } from "react-i18next"
import { en } from "./en"
import { ja } from "./ja"

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en }
  }
}

const resources = { en: { translation: en }, ja: { translation: ja } }

function deviceLanguage(): string {
  const known = getLocales().find(({ languageCode }) => (languageCode ?? "") in resources)
  return known?.languageCode ?? "en"
}

export const i18n = createInstance()

void i18n.use(initReactI18next).init({
  resources,
  lng: deviceLanguage(),
  fallbackLng: "en",
  initAsync: false,
  // React shows values as text already.
  interpolation: { escapeValue: false },
})

/** Android changes the language under a running app. */
export function followDeviceLanguage(): void {
  if (i18n.language !== deviceLanguage()) void i18n.changeLanguage(deviceLanguage())
}
