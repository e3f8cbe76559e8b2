import { randomUUID } from "node:crypto"
import { copyFileSync, cpSync, readdirSync } from "node:fs"
import { join, resolve } from "node:path"
import { runTool } from "./runTool"

export type Part =
  | { kind: "link" | "text" | "title"; value: string }
  | { kind: "photo"; value: string; mediaType: string }
  | { kind: "video" | "otherFile" | "unreadable" }

export interface ShareOptions {
  id?: string
  receivedAt?: number
  languages?: string[]
  /** A command that the receiver runs under. */
  under?: string[]
}

export interface Toast {
  message: string
  milliseconds: number
}

const MODULE = resolve(import.meta.dirname, "../../modules/share-inbox")

/** Each compiles a receiver's platform-free core into `folder`, and returns its command. */
export const COMPILERS = {
  Swift(folder: string): string[] {
    cpSync(join(MODULE, "extension/core"), folder, { recursive: true })
    copyFileSync(join(import.meta.dirname, "main.swift"), join(folder, "main.swift"))
    const sources = readdirSync(folder).map((name) => join(folder, name))
    const program = join(folder, "receiver")
    runTool(["swiftc", "-swift-version", "5", "-warnings-as-errors", ...sources, "-o", program])
    return [program]
  },
  Kotlin(folder: string): string[] {
    const core = join(MODULE, "android/src/main/java/expo/modules/shareinbox/core")
    const jar = join(folder, "receiver.jar")
    // The language version that React Native's Gradle build uses.
    const settings = ["-language-version", "2.2", "-Werror"]
    runTool(["kotlinc", ...settings, core, join(import.meta.dirname, "Main.kt"), "-d", jar])
    return ["kotlin", "-classpath", jar, "MainKt"]
  },
}

/**
 * The arguments are the shares folder, the id, the time and the languages. Each line of input is
 * one part: its kind, its value in Base64 and its media type, with tabs between.
 */
export function runReceiver(
  command: string[],
  shareRoot: string,
  parts: Part[],
  { id = randomUUID(), receivedAt = Date.now(), languages = ["en-US"], under = [] }: ShareOptions,
): Toast {
  const lines = parts.map((part) => {
    const value = Buffer.from("value" in part ? part.value : "").toString("base64")
    return `${part.kind}\t${value}\t${"mediaType" in part ? part.mediaType : ""}\n`
  })
  const args = [shareRoot, id, String(receivedAt), languages.join(",")]
  const output = runTool([...under, ...command, ...args], lines.join(""))
  const [milliseconds, ...message] = output.trimEnd().split("\n")
  return { message: message.join("\n"), milliseconds: Number(milliseconds) }
}
