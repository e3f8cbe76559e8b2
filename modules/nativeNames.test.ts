import { globSync, readFileSync } from "node:fs"
import { join } from "node:path"

const read = (...path) => readFileSync(join(import.meta.dirname, ...path), "utf8")
const namesIn = (source, pattern) => [...source.matchAll(pattern)].map((found) => found[1]).sort()

// No compiler checks these strings, and a slip would show only on a phone.
describe.each([
  ["store-billing", "swift"],
  ["store-billing", "kt"],
  ["text-reader", "swift"],
  ["text-reader", "kt"],
])("%s in .%s", (module, extension) => {
  const declared = read(module, "index.ts")
  const native = globSync(`${module}/**/*Module.${extension}`, { cwd: import.meta.dirname })
    .map((file) => read(file))
    .join()

  test("has the name, functions and events that TypeScript asks for", () => {
    expect(namesIn(native, /\bName\("(\w+)"/g)).toEqual(namesIn(declared, />\("(\w+)"\)/g))
    const functions = namesIn(declared, /(\w+)\(.*\): Promise/g)
    expect(functions).not.toEqual([])
    expect(namesIn(native, /AsyncFunction\S*\("(\w+)"/g)).toEqual(functions)
    expect(namesIn(native, /"(on[A-Z]\w+)"/g)).toEqual(namesIn(declared, /"(on[A-Z]\w+)"/g))
  })
})
