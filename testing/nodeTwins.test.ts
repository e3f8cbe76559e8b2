import { mkdtempSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { testSqlConnection } from "@/services/db/sqlConnection.contract"
import { testFileStore } from "@/services/files/fileStore.contract"
import { testImageCodec } from "@/services/images/imageCodec.contract"
import { createNodeFiles } from "./nodeFiles"
import { connectToNodeSqlite } from "./nodeSqlite"
import { fileUriOf } from "./photos"
import { sharpCodec } from "./sharpCodec"

let root: string

beforeEach(() => {
  root = mkdtempSync(join(tmpdir(), "saved-"))
})
afterEach(() => rmSync(root, { recursive: true }))

describe("files on Node", () => testFileStore(async () => createNodeFiles(root)))

describe("images with sharp", () =>
  testImageCodec(() => ({ codec: sharpCodec, uriOf: (bytes) => fileUriOf(bytes, root) })))

describe("node:sqlite", () =>
  testSqlConnection(async () => connectToNodeSqlite(join(root, "saved.db"))))
