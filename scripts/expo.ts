import { spawn, type SpawnOptions } from "node:child_process"
import { once } from "node:events"
import { join, resolve } from "node:path"

export const PROJECT_ROOT = resolve(import.meta.dirname, "..")

/** For commands that need neither the network nor anyone at the keyboard. */
export const OFFLINE_ENV = { EXPO_OFFLINE: "1", EXPO_UNSTABLE_HEADLESS: "1" }

interface ExpoOptions {
  env?: Record<string, string>
  stdio?: SpawnOptions["stdio"]
}

/** Runs the Expo CLI with telemetry off, and rejects when it fails. */
export async function runExpo(
  args: string[],
  { env, stdio = "inherit" }: ExpoOptions = {},
): Promise<void> {
  const cli = spawn(process.execPath, [join(PROJECT_ROOT, "node_modules/expo/bin/cli"), ...args], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, ...env, EXPO_NO_TELEMETRY: "1" },
    stdio,
  })
  const [code] = await once(cli, "exit")
  if (code !== 0) throw new Error(`"expo ${args.join(" ")}" failed`)
}

if (process.argv[1] === import.meta.filename) {
  runExpo(process.argv.slice(2)).catch(() => (process.exitCode = 1))
}
