import { openDatabase } from "./database"
import type { SqlConnection } from "./sqlConnection"
import { JSON_LIST } from "./statements"

/** `connect` opens the same database throughout one test, and an empty one in the next. */
export function testSqlConnection(connect: () => Promise<SqlConnection>): void {
  let sql: SqlConnection
  const notes = () => sql.all("SELECT body, at FROM notes ORDER BY rowid")

  beforeEach(async () => {
    sql = await connect()
    await sql.exec("CREATE TABLE notes (body TEXT UNIQUE, at INTEGER) STRICT; SELECT 1")
  })
  afterEach(() => sql.close())

  test("text, nulls and instants come back as they were bound", async () => {
    const rows = [
      { body: "カフェ 👩‍👩‍👧 '); DROP TABLE notes; -- ?1 %_\r\n", at: 1_799_204_400_123 },
      { body: "猫".repeat(200_000), at: -(2 ** 31) - 1 },
      { body: "007", at: Number.MAX_SAFE_INTEGER },
      { body: "", at: 0 },
      { body: null, at: null },
    ]
    for (const { body, at } of rows) await sql.run("INSERT INTO notes VALUES (?, ?)", [body, at])
    expect(await notes()).toEqual(rows)
  })

  test("a bound number serves as a limit, in a comparison and as a fraction", async () => {
    await sql.run("INSERT INTO notes (at) SELECT value FROM json_each(?)", ["[1, 2, 3, 4]"])
    expect(
      await sql.all("SELECT at, ?1 AS half FROM notes WHERE at >= ?2 LIMIT ?2", [0.5, 2]),
    ).toEqual([
      { at: 2, half: 0.5 },
      { at: 3, half: 0.5 },
    ])
    expect(await sql.all(`SELECT at FROM notes WHERE at IN ${JSON_LIST}`, ["[9]"])).toEqual([])
  })

  test("a write that gives rows back runs once", async () => {
    expect(await sql.all("INSERT INTO notes (at) VALUES (1), (2) RETURNING at")).toHaveLength(2)
    expect(await notes()).toHaveLength(2)
  })

  test("a statement that fails rejects, and its transaction can be rolled back", async () => {
    await sql.exec("BEGIN IMMEDIATE")
    await sql.run("INSERT INTO notes (body) VALUES ('once')")
    await expect(sql.run("INSERT INTO notes (body) VALUES ('once')")).rejects.toThrow()
    await expect(sql.all("SELECT * FROM absent")).rejects.toThrow("no such table")
    await sql.exec("ROLLBACK")
    expect(await notes()).toEqual([])
  })

  test("the app's schema opens with its settings in force, and a commit outlasts it", async () => {
    const db = await openDatabase(sql)
    await db.write((writer) => writer.run("INSERT INTO notes VALUES ('kept', 1)"))
    expect(await sql.all("PRAGMA foreign_keys")).toEqual([{ foreign_keys: 1 }])
    expect(await sql.all("PRAGMA secure_delete")).toEqual([{ secure_delete: 1 }])
    await db.close()

    sql = await connect()
    await openDatabase(sql)
    expect(await notes()).toEqual([{ body: "kept", at: 1 }])
  })
}
