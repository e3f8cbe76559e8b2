import { execFile } from "node:child_process"
import { cp, mkdtemp, readFile, rm, symlink } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { promisify } from "node:util"
import { OFFLINE_ENV, PROJECT_ROOT } from "@/scripts/expo"

export type PhonePlatform = "ios" | "android"

export interface PrebuiltProject {
  /** A temporary copy of the project, with its generated `ios/` or `android/` folder. */
  root: string
  read(path: string): Promise<string>
  /** What Expo's autolinking prints for `resolve` or `react-native-config`, parsed. */
  autolinking(command: "resolve" | "react-native-config"): Promise<unknown>
  remove(): Promise<void>
}

const INPUTS = ["app.config.ts", "package.json", "assets", "config", "modules", "plugins"]
const OFFLINE = { ...OFFLINE_ENV, EXPO_NO_TELEMETRY: "1", CI: "1" }

/** Runs `expo prebuild` on a copy, because it rewrites package.json and leaves native folders. */
export async function prebuild(platform: PhonePlatform): Promise<PrebuiltProject> {
  const root = await mkdtemp(join(tmpdir(), "saved-prebuild-"))
  const remove = (): Promise<void> => rm(root, { recursive: true, force: true })
  const runExpo = async (program: string, args: string[]): Promise<string> => {
    const script = join(root, "node_modules/expo/bin", program)
    const options = { cwd: root, env: { ...process.env, ...OFFLINE } }
    return (await promisify(execFile)(process.execPath, [script, ...args], options)).stdout
  }

  try {
    for (const input of INPUTS) {
      await cp(join(PROJECT_ROOT, input), join(root, input), { recursive: true })
    }
    await symlink(join(PROJECT_ROOT, "node_modules"), join(root, "node_modules"), "junction")
    await runExpo("cli", ["prebuild", "--no-install", "--platform", platform])
  } catch (error) {
    await remove()
    throw error
  }

  return {
    root,
    read: (path) => readFile(join(root, path), "utf8"),
    autolinking: async (command) =>
      JSON.parse(await runExpo("autolinking", [command, "--platform", platform, "--json"])),
    remove,
  }
}
