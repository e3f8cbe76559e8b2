import type { Instant } from "@/domain/item"
import type { Database } from "./db/database"
import type { FileStore } from "./files/fileStore"
import type { ImageCodec } from "./images/imageCodec"
import type { SerialQueue } from "./serialQueue"

/** Emptied at every launch. Any service may keep temporary files under it. */
export const SCRATCH_FOLDER = "scratch"

/** The user's saves, and the means that every service has to work on them. */
export interface Library {
  db: Database
  /** The app's own files: `images/` and `scratch/`. */
  files: FileStore
  /** The folder shared with the receivers: `staging/`, `inbox/` and `set-aside/`. */
  shareFiles: FileStore
  codec: ImageCodec
  /** Intake, purge, export and import each need items' folders to themselves. Never nest it. */
  inTurn: SerialQueue
  now(): Instant
  newId(): string
}
