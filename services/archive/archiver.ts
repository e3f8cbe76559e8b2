import type { ZipEntry } from "@/domain/archiveLayout"
import type { FileStore } from "../files/fileStore"

export interface ArchiveProgress {
  /** From 0 to 1 over the whole job. */
  fraction: number
}

/** Takes how much of one step is done, from 0 to 1. */
export type OnStep = (fraction: number) => void

export interface PickedFile {
  /** For `FileStore.copyIn`. It may be the user's own file, so it is only ever read. */
  uri: string
  size: number
  /** Removes the picker's copy, if it made one. */
  release(): void
}

/** Paths are relative to `files`. */
export interface Zipper {
  /** Packs what is inside `folder`. `zipPath` is new, and its folder exists. */
  zip(files: FileStore, folder: string, zipPath: string, onStep: OnStep): Promise<void>
  /** Null when the file is not a whole zip. */
  list(files: FileStore, zipPath: string): Promise<ZipEntry[] | null>
  /** Unpacks the entries and folders that `names` lists, and checks their checksums. */
  unzip(
    files: FileStore,
    zipPath: string,
    names: string[],
    folder: string,
    onStep: OnStep,
  ): Promise<"unpacked" | "damaged">
}

/** What export and import need from the platform. */
export interface Archiver extends Zipper {
  freeBytes(): Promise<number>
  /** "inUse" when another app may go on reading the file. */
  handOver(files: FileStore, zipPath: string): Promise<"released" | "inUse">
  /** Null when the user cancels. */
  pick(): Promise<PickedFile | null>
}
