import { fileURLToPath } from "node:url"
import { defineConfig } from "vitest/config"

const BROWSER = ["e2e/**/*.test.ts", "**/*.browser.test.ts"]
const NATIVE = ["**/*.compiled.test.ts"]
const BUNDLES = ["**/*.bundle.test.ts"]
// Jest runs these, under Expo's iOS and Android presets.
const PHONE = ["**/*.phone.test.ts"]

export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL(".", import.meta.url)) } },
  test: {
    globals: true,
    testTimeout: 120_000,
    hookTimeout: 600_000,
    projects: [
      {
        extends: true,
        test: {
          name: "unit",
          include: ["**/*.test.ts"],
          exclude: ["node_modules", ".cache", ...BROWSER, ...NATIVE, ...BUNDLES, ...PHONE],
        },
      },
      {
        extends: true,
        test: {
          name: "browser",
          include: BROWSER,
          globalSetup: "e2e/support/globalSetup.ts",
          // Each worker drives a Chromium of several processes.
          maxWorkers: 2,
          // Projects that differ in their worker count may not run at the same time.
          sequence: { groupOrder: 1 },
          expect: { poll: { timeout: 20_000 } },
        },
      },
      { extends: true, test: { name: "native", include: NATIVE } },
      { extends: true, test: { name: "bundles", include: BUNDLES } },
    ],
  },
})
