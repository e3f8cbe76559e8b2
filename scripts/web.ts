import { join } from "node:path"
import { PROJECT_ROOT } from "./expo"
import { buildPreview } from "./preview/buildPreview"
import { startPreviewServer } from "./preview/previewServer"

const port = Number(process.env.PORT || 8081)
// A folder for each port, so that starting one preview does not empty that of another.
const folder = join(PROJECT_ROOT, "dist", `web-${port}`)

async function main(): Promise<void> {
  console.log("Building the browser preview. The first time takes about a minute.")
  await buildPreview(folder)
  const { origin } = await startPreviewServer(folder, port)
  console.log(`Saved is running at ${origin}`)
  console.log(`Share to it with ${origin}/share?url=https://example.com`)
}

main().catch((error: NodeJS.ErrnoException) => {
  const isTaken = error.code === "EADDRINUSE"
  console.error(isTaken ? `Port ${port} is in use. Set PORT to another.` : error.message)
  process.exitCode = 1
})
