export type ImportRefusal =
  | "damagedZip"
  | "notOurs"
  | "newerVersion"
  | "damagedManifest"
  | "unsafePath"
  | "badLink"
  | "manifestTooLarge"
  | "noSpace"

/** Carries a refusal from wherever it is found up to the import's outcome. */
export class ImportRefused extends Error {
  readonly refusal: ImportRefusal

  constructor(refusal: ImportRefusal) {
    super(`Import refused: ${refusal}`)
    this.refusal = refusal
  }
}

export function refuse(refusal: ImportRefusal): never {
  throw new ImportRefused(refusal)
}
