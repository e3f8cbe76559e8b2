import { copyFileSync, mkdtempSync, rmSync, writeFileSync } from "node:fs"
import { tmpdir } from "node:os"
import { basename, join } from "node:path"
import { prebuild } from "../prebuild"
import { runTool } from "./runTool"

const folder = mkdtempSync(join(tmpdir(), "saved-syntax-"))
afterAll(() => rmSync(folder, { recursive: true }))

const tracked = (pattern) => runTool(["git", "ls-files", "-z", pattern]).split("\0").slice(0, -1)

function parseSwift(file) {
  const copy = join(mkdtempSync(join(folder, "swift-")), basename(file))
  copyFileSync(file, copy)
  return runTool(["swiftc", "-frontend", "-parse", "-swift-version", "5", copy])
}

// With its style rules off, ktlint is Kotlin's parser alone. It needs one rule left on to run.
function parseKotlin(files) {
  const settings = join(folder, ".editorconfig")
  const rules = "ktlint_standard = disabled\nktlint_standard_no-trailing-spaces = enabled"
  writeFileSync(settings, `[*.kt]\n${rules}\n`)
  return runTool(["ktlint", "--log-level=error", `--editorconfig=${settings}`, ...files])
}

test.each(tracked("*.swift"))("%s parses", (file) => {
  expect(parseSwift(file)).toBe("")
})

test("the extension parses as the one file that Xcode compiles", async () => {
  const project = await prebuild("ios")
  try {
    expect(parseSwift(join(project.root, "ios/ShareExtension/ShareViewController.swift"))).toBe("")
  } finally {
    await project.remove()
  }
})

test("every Kotlin file parses", () => {
  const files = tracked("*.kt")
  expect(files).toContainEqual(expect.stringContaining("ShareActivity.kt"))
  expect(parseKotlin(files)).toBe("")
})

test("a syntax error fails both checks", () => {
  writeFileSync(join(folder, "Broken.swift"), "import UIKit\nfunc broken( {\n")
  writeFileSync(join(folder, "Broken.kt"), "import android.os.Bundle\nfun broken( {\n")
  expect(() => parseSwift(join(folder, "Broken.swift"))).toThrow(/error: expected/)
  expect(() => parseKotlin([join(folder, "Broken.kt")])).toThrow(/Not a valid Kotlin file/)
})

test("a missing compiler is named, with the way to install it", () => {
  expect(() => runTool(["no-such-compiler"])).toThrow(/no-such-compiler.*install-compilers/)
})
