// Published as ES modules or untranspiled source, which Jest cannot load as they are.
const TRANSFORMED = [
  "(@?react-native|@?expo|@react-navigation|standard-navigation)[^/]*",
  "@exodus/bytes",
  "@shopify/flash-list",
  "dom(elementtype|handler|utils|-serializer)",
  "encoding-sniffer",
  "entities",
  "htmlparser2",
]

const phoneProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ["**/*.phone.test.ts?(x)"],
  modulePathIgnorePatterns: ["<rootDir>/.cache", "<rootDir>/dist"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  setupFilesAfterEnv: ["<rootDir>/testing/phone/setup.ts"],
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED.join("|")})/)`,
    // These two are part of the transformer itself.
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
})

module.exports = {
  projects: [phoneProject("ios"), phoneProject("android")],
  testTimeout: 120_000,
}
