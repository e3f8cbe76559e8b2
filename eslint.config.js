const { defineConfig } = require("eslint/config")
const expo = require("eslint-config-expo/flat")

const TESTS = ["**/*.test.{ts,tsx}", "**/*.contract.ts", "e2e/**", "testing/phone/**"]

// Top to bottom: a folder may import only from the rows below its own.
const LAYERS = [["app"], ["components"], ["hooks", "stores"], ["services"], ["domain"]]
const SHIPPED = [...LAYERS.flat(), "config", "i18n", "theme", "modules"]
const TOOLING = ["testing", "e2e", "bench", "scripts", "plugins"]
const inside = (folders) => folders.map((folder) => `${folder}/**/*.{ts,tsx}`)
const paths = (folders) => folders.map((folder) => `./${folder}`)

const zones = [
  ...LAYERS.slice(1).map((layer, above) => ({
    target: paths(layer),
    from: paths(LAYERS.slice(0, above + 1).flat()),
  })),
  { target: paths(["domain"]), from: paths(["modules", "theme", "i18n"]) },
  {
    target: paths(["modules", "config", "theme", "i18n"]),
    from: paths(LAYERS.slice(0, -1).flat()),
  },
  { target: paths(SHIPPED), from: paths(TOOLING) },
]

const missing = { message: "Hermes, the phone's JavaScript engine, lacks this." }
const notInHermes = [
  ...["toSorted", "transferToFixedLength"].map((property) => ({ property, ...missing })),
  ...["isWellFormed", "toWellFormed"].map((property) => ({ property, ...missing })),
  ...[
    "union",
    "intersection",
    "difference",
    "isSubsetOf",
    "isSupersetOf",
    "isDisjointFrom",
    "symmetricDifference",
  ].map((property) => ({
    property,
    ...missing,
  })),
  ...["Segmenter", "RelativeTimeFormat", "ListFormat", "DisplayNames", "Locale"].map(
    (property) => ({ object: "Intl", property, ...missing }),
  ),
  { object: "Array", property: "fromAsync", ...missing },
  { object: "Object", property: "groupBy", ...missing },
  { object: "Map", property: "groupBy", ...missing },
  { object: "RegExp", property: "escape", ...missing },
]

const forbidImports = (group, message) => ["error", { patterns: [{ group, message }] }]

module.exports = defineConfig([
  { ignores: ["dist", "ios", "android", ".expo", ".cache"] },
  expo,
  { files: ["*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    files: inside(SHIPPED),
    ignores: TESTS,
    rules: {
      "import/no-restricted-paths": ["error", { zones }],
      // What a user saved must never reach a log.
      "no-console": "error",
      "no-restricted-properties": ["error", ...notInHermes],
      "no-restricted-globals": [
        "error",
        ...["Buffer", "Iterator", "TextDecoder", "WebAssembly"].map((name) => ({
          name,
          ...missing,
        })),
      ],
    },
  },
  {
    files: inside(["services"]),
    ignores: TESTS,
    rules: { "no-restricted-imports": forbidImports(["react"], "Services hold no React.") },
  },
  {
    files: inside(["domain"]),
    ignores: TESTS,
    rules: {
      "no-restricted-imports": forbidImports(["react*", "expo*", "@expo/*"], "Rules stay pure."),
      "no-restricted-syntax": [
        "error",
        ...[
          "CallExpression[callee.object.name='Date'][callee.property.name='now']",
          "NewExpression[callee.name='Date'][arguments.length=0]",
        ].map((selector) => ({ selector, message: "Take the time as an argument." })),
      ],
    },
  },
])
