import { createContext, use } from "react"
import type { RunningApp } from "@/services/startApp"

export const RunningAppContext = createContext<RunningApp | null>(null)

export function useRunningApp(): RunningApp {
  const app = use(RunningAppContext)
  if (!app) throw new Error("A screen was shown before the app had started")
  return app
}
