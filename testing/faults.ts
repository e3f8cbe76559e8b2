import type { SqlConnection } from "@/services/db/sqlConnection"
import type { FileStore } from "@/services/files/fileStore"
import { openTestLibrary, type TestLibrary, type TestLibraryOptions } from "./testLibrary"

export interface Fault {
  /**
   * After a crash every operation fails and has no effect, clean-up included. On a full disk, writes
   * and commits fail, while reading, renaming and removing go on working.
   */
  kind: "crash" | "fullDisk"
  /** "during" leaves half a written file, or a folder that lacks one of its files. */
  when: "before" | "during" | "after"
  /** Which file operation or commit, counted from 1 since `arm`. */
  step: number
}

export interface FaultyLibrary extends TestLibrary {
  /** Restarts the count of steps. Null lifts a fault, as when the user has made room. */
  arm(fault: Fault | null): void
  /** The file operations and commits since `arm`, such as "remove inbox/<id>" and "commit". */
  steps(): string[]
  hasFired(): boolean
  /** Ends the process: waits for running operations and closes the database. `root` stays. */
  stop(): Promise<void>
}

/** Each fault at each step of a job that takes `stepCount` steps when nothing goes wrong. */
export function everyFault(stepCount: number): Fault[] {
  return (["crash", "fullDisk"] as const).flatMap((kind) =>
    (["before", "during", "after"] as const).flatMap((when) =>
      Array.from({ length: stepCount }, (_, index) => ({ kind, when, step: index + 1 })),
    ),
  )
}

interface Operation<Result> {
  name: string
  run(): Promise<Result>
  needsSpace?: boolean
  runHalf?(): Promise<unknown>
}

/** A test library with faults between the app and its files and database. Nothing is armed yet. */
export async function openFaultyLibrary(options: TestLibraryOptions = {}): Promise<FaultyLibrary> {
  let armed: Fault | null = null
  let fired: Fault["kind"] | null = null
  let steps: string[] = []
  const running = new Set<Promise<unknown>>()

  function refuseIfFired(needsSpace = false): void {
    if (fired === "crash") throw new Error("The process has crashed")
    if (fired === "fullDisk" && needsSpace) throw new Error("ENOSPC: no space left on device")
  }

  async function attempt<Result>(operation: Operation<Result>): Promise<Result> {
    refuseIfFired(operation.needsSpace)
    const fault = steps.push(operation.name) === armed?.step ? armed : null
    if (fault && fault.when !== "after") {
      fired = fault.kind
      const isStopped = fault.kind === "crash" || operation.needsSpace
      if (isStopped && fault.when === "during") await operation.runHalf?.()
      refuseIfFired(operation.needsSpace)
    }
    const result = await operation.run().finally(() => (fired ??= fault?.kind ?? null))
    refuseIfFired()
    return result
  }

  function step<Result>(operation: Operation<Result>): Promise<Result> {
    const result = attempt(operation)
    running.add(result)
    return result.finally(() => running.delete(result))
  }

  function wrapFiles(files: FileStore): FileStore {
    const writeHalf = (path: string, content: string | Uint8Array): Promise<void> =>
      files.write(path, content.slice(0, Math.floor(content.length / 2)))
    return {
      uri: files.uri,
      list: (path) => step({ name: `list ${path}`, run: () => files.list(path) }),
      stat: (path) => step({ name: `stat ${path}`, run: () => files.stat(path) }),
      readText: (path) => step({ name: `read ${path}`, run: () => files.readText(path) }),
      readBytes: (path) => step({ name: `read ${path}`, run: () => files.readBytes(path) }),
      move: (from, to) => step({ name: `move ${from}`, run: () => files.move(from, to) }),
      write: (path, content) =>
        step({
          name: `write ${path}`,
          needsSpace: true,
          run: () => files.write(path, content),
          runHalf: () => writeHalf(path, content),
        }),
      copyIn: (uri, path) =>
        step({
          name: `copy ${path}`,
          needsSpace: true,
          run: () => files.copyIn(uri, path),
          async runHalf() {
            await files.copyIn(uri, path)
            await writeHalf(path, await files.readBytes(path))
          },
        }),
      remove: (path) =>
        step({
          name: `remove ${path}`,
          run: () => files.remove(path),
          async runHalf() {
            const last = (await files.list(path)).sort().at(-1)
            if (last) await files.remove(`${path}/${last}`)
          },
        }),
    }
  }

  function wrapConnection(real: SqlConnection): SqlConnection {
    const connection = options.wrapConnection?.(real) ?? real
    let hasWritten = false
    return {
      close: () => connection.close(),
      async all(sql, params) {
        refuseIfFired()
        return connection.all(sql, params)
      },
      async run(sql, params) {
        refuseIfFired()
        hasWritten = true
        return connection.run(sql, params)
      },
      async exec(sql) {
        refuseIfFired()
        if (sql.startsWith("BEGIN")) hasWritten = false
        const run = (): Promise<void> => connection.exec(sql)
        return sql === "COMMIT" ? step({ name: "commit", needsSpace: hasWritten, run }) : run()
      },
    }
  }

  const opened = await openTestLibrary({ ...options, wrapConnection })
  const { library } = opened
  library.files = wrapFiles(library.files)
  library.shareFiles = wrapFiles(library.shareFiles)
  return {
    ...opened,
    arm(fault) {
      armed = fault
      fired = null
      steps = []
    },
    steps: () => [...steps],
    hasFired: () => fired !== null,
    async stop() {
      fired = "crash"
      await Promise.allSettled(running)
      await library.db.close()
    },
  }
}
