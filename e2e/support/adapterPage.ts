import { mkdtemp, rm, writeFile } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { build, type Plugin } from "esbuild"
import type { JSHandle } from "playwright-core"
import { PROJECT_ROOT } from "@/scripts/expo"
import { startPreviewServer, type PreviewServer } from "@/scripts/preview/previewServer"

// Of the Expo runtime and React, expo-sqlite's browser build uses next to nothing.
const STAND_INS: Record<string, string> = {
  "expo": `export class NativeModule {}
    export const registerWebModule = (Module) => new Module()
    export const requireNativeModule = null, UnavailabilityError = Error`,
  "expo/devtools": "",
  "expo-asset": "export const Asset = null",
  "react-native": 'export const Platform = { OS: "web" }',
}

const standIns: Plugin = {
  name: "stand-ins",
  setup(bundler) {
    bundler.onResolve({ filter: /^(expo|react-native)/ }, ({ path }) =>
      path in STAND_INS ? { path, namespace: "stand-in" } : undefined,
    )
    bundler.onLoad({ filter: /./, namespace: "stand-in" }, ({ path }) => ({
      contents: STAND_INS[path],
    }))
  },
}

// Metro rewrites the address of expo-sqlite's worker. Here the page does.
const WORKER_ADDRESS = `globalThis.Worker = class extends Worker {
  constructor() { super("/worker.js") }
}`

/**
 * Serves a blank page, under the preview's own server, whose global `adapters` holds the exports of
 * the given modules in their browser versions. It builds in a second, where the app takes a minute.
 */
export async function serveAdapters(modules: string[]): Promise<PreviewServer> {
  const folder = await mkdtemp(join(tmpdir(), "saved-adapters-"))
  const common = {
    absWorkingDir: PROJECT_ROOT,
    bundle: true,
    resolveExtensions: [".web.ts", ".web.js", ".ts", ".tsx", ".js"],
    define: { __DEV__: "false" },
    loader: { ".wasm": "file", ".js": "jsx" } as const,
    logLevel: "error" as const,
    plugins: [standIns],
  }
  await build({
    ...common,
    stdin: {
      contents: modules.map((path) => `export * from "./${path}"`).join("\n"),
      resolveDir: PROJECT_ROOT,
    },
    globalName: "adapters",
    banner: { js: WORKER_ADDRESS },
    outfile: join(folder, "page.js"),
  })
  await build({
    ...common,
    entryPoints: ["./node_modules/expo-sqlite/web/worker.ts"],
    outfile: join(folder, "worker.js"),
  })
  const page = '<!doctype html><link rel="icon" href="data:,"><script src="/page.js"></script>'
  await writeFile(join(folder, "index.html"), page)
  const server = await startPreviewServer(folder, 0)
  return {
    origin: server.origin,
    close: () => server.close().then(() => rm(folder, { recursive: true })),
  }
}

/** An object whose async methods are those of one that lives in the page. */
export function remote<Methods extends object>(handle: JSHandle): Methods {
  const call =
    (name: string) =>
    (...args: unknown[]) =>
      handle.evaluate((target, { name, args }) => target[name](...args), { name, args })
  // Were "then" a method too, `await` would take the object for a promise.
  return new Proxy({} as Methods, {
    get: (_, name: string) => (name === "then" ? undefined : call(name)),
  })
}
