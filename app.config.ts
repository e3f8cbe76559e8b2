import type { ExpoConfig } from "expo/config"

const config: ExpoConfig = {
  name: "Saved",
  slug: "saved",
  version: "1.0.0",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  web: { output: "single", favicon: "./assets/favicon.png" },
}

export default config
