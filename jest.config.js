const phoneProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ["**/*.phone.test.ts?(x)"],
  modulePathIgnorePatterns: ["<rootDir>/.cache", "<rootDir>/dist"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
})

module.exports = { projects: [phoneProject("ios"), phoneProject("android")] }
