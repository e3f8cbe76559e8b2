import { maxTime } from "date-fns/constants"
import { refuse } from "./archiveRefusal"
import { storableText } from "./characters"

// Not yup: over a large manifest it holds up the screen four times as long, and its strict mode
// keeps unknown keys.

/** Returns a clean copy of a value from a manifest, or refuses the import. */
export type Field<Value> = (value: unknown) => Value

export function damaged(): never {
  return refuse("damagedManifest")
}

export const text: Field<string> = (value) =>
  typeof value === "string" ? storableText(value) : damaged()

export const flag: Field<boolean> = (value) => (typeof value === "boolean" ? value : damaged())

/** Bounded so that any of them is also a valid date. */
export const integer: Field<number> = (value) =>
  typeof value === "number" && Number.isInteger(value) && Math.abs(value) <= maxTime
    ? value
    : damaged()

export function matching(pattern: RegExp): Field<string> {
  return (value) => (typeof value === "string" && pattern.test(value) ? value : damaged())
}

export function oneOf<Value>(choices: readonly Value[]): Field<Value> {
  return (value) => choices.find((choice) => choice === value) ?? damaged()
}

export function orNull<Value>(field: Field<Value>): Field<Value | null> {
  return (value) => (value === null ? null : field(value))
}

export function listOf<Value>(field: Field<Value>): Field<Value[]> {
  return (value) => (Array.isArray(value) ? value.map((entry) => field(entry)) : damaged())
}

/** Drops unknown keys, which would otherwise become column names. */
export function record<Shape>(fields: { [Key in keyof Shape]: Field<Shape[Key]> }): Field<Shape> {
  const keys = Object.keys(fields) as (keyof Shape)[]
  return (value) => {
    if (typeof value !== "object" || value === null) damaged()
    const copy = {} as Shape
    for (const key of keys) copy[key] = fields[key]((value as Shape)[key])
    return copy
  }
}
