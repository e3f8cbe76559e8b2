import { mkdtemp, rm } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"
import type { TestProject } from "vitest/node"
import { buildPreview } from "@/scripts/preview/buildPreview"
import { startPreviewServer } from "@/scripts/preview/previewServer"
import { chromiumOptions } from "@/testing/chromium"

declare module "vitest" {
  interface ProvidedContext {
    previewOrigin: string
  }
}

/** Builds and serves the app once, for a run that includes tests under e2e/. */
export default async function setup(project: TestProject) {
  // Without a browser, say so before a minute of building.
  chromiumOptions()
  const e2eFolder = `${project.config.root}/e2e/`
  if (!project.vitest.state.getPaths().some((path) => path.startsWith(e2eFolder))) return

  const folder = await mkdtemp(join(tmpdir(), "saved-preview-"))
  await buildPreview(folder)
  const server = await startPreviewServer(folder, 0)
  project.provide("previewOrigin", server.origin)
  return async () => {
    await server.close()
    await rm(folder, { recursive: true })
  }
}
