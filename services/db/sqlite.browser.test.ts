import type { Page } from "playwright-core"
import { remote, serveAdapters } from "@/e2e/support/adapterPage"
import { openApp, type App } from "@/e2e/support/openApp"
import type { PreviewServer } from "@/scripts/preview/previewServer"
import type { SqlConnection } from "./sqlConnection"
import { testSqlConnection } from "./sqlConnection.contract"

let server: PreviewServer
let app: App

const connect = async (page: Page = app.page) =>
  remote<SqlConnection>(await page.evaluateHandle("adapters.connectToSqlite()"))

beforeAll(async () => {
  server = await serveAdapters(["services/db/sqlite", "services/db/databaseInUse"])
})
afterAll(() => server.close())

beforeEach(async () => {
  app = await openApp({ origin: server.origin })
})
afterEach(() => app.close())

describe("the contract", () => testSqlConnection(connect))

test("a second tab is refused without harm, and opens once the first has closed", async () => {
  const first = await connect()
  const tab = await app.context.newPage()
  await tab.goto(app.origin)
  const isInUse = "adapters.connectToSqlite().catch(e => e instanceof adapters.DatabaseInUseError)"
  expect(await tab.evaluate(isInUse)).toBe(true)

  await first.exec("CREATE TABLE notes AS SELECT 'kept' AS body")
  await app.page.close()
  expect(await (await connect(tab)).all("SELECT * FROM notes")).toEqual([{ body: "kept" }])
})

test("reloads, links and restarts all open it, without the writes that they cut off", async () => {
  await (await connect()).exec("CREATE TABLE notes AS SELECT 'kept' AS body")
  const unfinished = `PRAGMA cache_size = 1; BEGIN; DELETE FROM notes;
    WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < 200)
    INSERT INTO notes SELECT zeroblob(4000) FROM n`
  const leaves = [
    () => app.page.reload(),
    () => app.visit("/share?text=1"),
    () => app.page.goBack(),
    () => app.restart(),
  ]
  for (const leave of [...leaves, ...leaves]) {
    await leave()
    const sql = await connect()
    expect(await sql.all("SELECT * FROM notes")).toEqual([{ body: "kept" }])
    await sql.exec(unfinished)
  }
})

test("a reload in the middle of a long query opens it", async () => {
  const endless = "WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i FROM n) SELECT max(i) FROM n"
  await app.page.evaluate(`adapters.connectToSqlite().then(sql => void sql.exec("${endless}"))`)
  await app.page.reload()
  expect(await (await connect()).all("SELECT 1 AS one")).toEqual([{ one: 1 }])
})

test("a first launch that was cut short leaves a database that can be written", async () => {
  await app.page.evaluate(async () => {
    const root = await navigator.storage.getDirectory()
    const pool = await root.getDirectoryHandle("expo-sqlite", { create: true })
    await pool.getFileHandle("only-one", { create: true })
  })
  const sql = await connect()
  await sql.exec("CREATE TABLE notes AS SELECT 'kept' AS body")
  expect(await sql.all("SELECT * FROM notes")).toEqual([{ body: "kept" }])
})
