import type { Instant } from "@/domain/item"

export interface FileEntry {
  name: string
  size: number
  modifiedAt: Instant
}

/**
 * Files under one root. Paths are relative and use "/". Writers create missing parents, and a folder
 * that loses its last file may vanish.
 */
export interface FileStore {
  /** Names of a folder's files and subfolders; none for a folder that is absent. */
  list(folder: string): Promise<string[]>
  /** Null when the path is absent. A folder's size is 0. */
  stat(path: string): Promise<FileEntry | null>
  readText(path: string): Promise<string>
  readBytes(path: string): Promise<Uint8Array>
  /** Replaces a file that exists. */
  write(path: string, content: string | Uint8Array): Promise<void>
  /** Copies from a URI that a picker, a codec or `uri` gave. Replaces a file that exists. */
  copyIn(sourceUri: string, path: string): Promise<void>
  /** Renames a file or folder in one step. Rejects when `to` exists. */
  move(from: string, to: string): Promise<void>
  /** Removes a file or a whole folder. An absent path is no error. */
  remove(path: string): Promise<void>
  /** An address that image views, the codec and the text reader can open. The file must exist. */
  uri(path: string): Promise<string>
}

export interface DeviceFiles {
  files: FileStore
  /** The folder that the share receivers write to. */
  shareFiles: FileStore
}
