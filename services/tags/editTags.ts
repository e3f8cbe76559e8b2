import { MAX_TAG_NAME_LENGTH } from "@/config/limits"
import { fitsLength, singleLine, storableText } from "@/domain/characters"
import { foldForSearch } from "@/domain/foldForSearch"
import { withTag, type Tag, type TagIcon } from "@/domain/tags"
import { readSettings } from "../db/settingsTable"
import type { SqlWriter } from "../db/sqlConnection"
import { selectValues } from "../db/statements"
import { readTags, writeTags } from "../db/tagTable"
import { changeItems } from "../db/writeItems"
import type { Library } from "../library"

export type TagOutcome = "saved" | "needsPro" | "nameMissing" | "nameTooLong" | "nameTaken"

export interface TagDraft {
  /** Null makes a new tag. */
  id: string | null
  name: string
  icon: TagIcon
}

function withPro(
  { db }: Library,
  edit: (sql: SqlWriter, tags: Tag[]) => Promise<TagOutcome | void>,
): Promise<TagOutcome> {
  return db.write(async (sql) => {
    if (!(await readSettings(sql)).proOwned) return "needsPro"
    return (await edit(sql, await readTags(sql))) ?? "saved"
  })
}

/** `shownName` gives a tag's name on screen, which for a built-in depends on the language. */
export function saveTag(
  library: Library,
  draft: TagDraft,
  shownName: (tag: Tag) => string,
): Promise<TagOutcome> {
  const name = singleLine(storableText(draft.name))
  return withPro(library, async (sql, tags) => {
    if (foldForSearch(name).trim() === "") return "nameMissing"
    if (!fitsLength(name, MAX_TAG_NAME_LENGTH)) return "nameTooLong"
    const old = tags.find((tag) => tag.id === draft.id)
    // An untouched built-in name goes on following the language.
    if (old && shownName(old) === name) return writeTags(sql, [{ ...old, icon: draft.icon }])
    const isSameName = (tag: Tag): boolean => foldForSearch(shownName(tag)) === foldForSearch(name)
    if (tags.some((tag) => tag !== old && isSameName(tag))) return "nameTaken"
    const order = (tags.at(-1)?.order ?? 0) + 1
    const base = old ?? { id: library.newId(), order, builtIn: false }
    return writeTags(sql, [{ ...base, name, icon: draft.icon }])
  })
}

export function moveTag(library: Library, id: string, toIndex: number): Promise<TagOutcome> {
  return withPro(library, (sql, tags) => {
    const others = tags.filter((tag) => tag.id !== id)
    others.splice(Math.max(0, toIndex), 0, ...tags.filter((tag) => tag.id === id))
    return writeTags(
      sql,
      others.map((tag, order) => ({ ...tag, order })),
    )
  })
}

/** Built-ins stay. */
export function deleteTag(library: Library, id: string): Promise<TagOutcome> {
  return withPro(library, async (sql, tags) => {
    if (!tags.some((tag) => tag.id === id && !tag.builtIn)) return
    const tagged = await selectValues<string>(sql, "SELECT itemId FROM item_tags WHERE tagId = ?", [
      id,
    ])
    await changeItems(sql, tagged, (item) => withTag(item, id, false))
    await sql.run("DELETE FROM tags WHERE id = ?", [id])
  })
}
