import { createHash } from "node:crypto"
import { readdir, readFile, stat, writeFile } from "node:fs/promises"
import { join } from "node:path"
import { OFFLINE_ENV, PROJECT_ROOT, runExpo } from "../expo"

const NOT_SOURCE = /^(\.|(node_modules|dist|ios|android)$)/
const STAMP = ".sources"

async function describeFiles(path: string): Promise<string[]> {
  const found = await stat(path)
  if (!found.isDirectory()) return [`${path} ${found.size} ${found.mtimeMs}`]
  const names = (await readdir(path)).filter((name) => !NOT_SOURCE.test(name)).sort()
  return (await Promise.all(names.map((name) => describeFiles(join(path, name))))).flat()
}

/** Replaces `folder` with the web build, unless it holds one of the same sources already. */
export async function buildPreview(folder: string): Promise<void> {
  const sources = await describeFiles(PROJECT_ROOT)
  const stamp = createHash("sha256").update(sources.join("\n")).digest("hex")
  if ((await readFile(join(folder, STAMP), "utf8").catch(() => null)) === stamp) return
  await runExpo(["export", "--platform", "web", "--output-dir", folder], {
    // A test runner sets NODE_ENV to its own value, and headless mode warns that it skips the setup.
    env: { ...OFFLINE_ENV, NODE_ENV: "production", EXPO_NO_WEB_SETUP: "0" },
    stdio: ["ignore", "ignore", "inherit"],
  })
  await writeFile(join(folder, STAMP), stamp)
}
