import { spawnSync } from "node:child_process"

/** Runs a program from PATH and returns what it printed. Throws with its complaint if it fails. */
export function runTool([program = "", ...args]: string[], input = ""): string {
  const run = spawnSync(program, args, { input, encoding: "utf8" })
  if (run.error && "code" in run.error && run.error.code === "ENOENT") {
    throw new Error(`${program} is not on PATH. On Debian, run .ci/install-compilers as root.`)
  }
  if (run.status !== 0) throw new Error(`${program} failed:\n${run.stdout}${run.stderr}`)
  return run.stdout
}
