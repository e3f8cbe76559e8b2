import { QueryClientProvider } from "@tanstack/react-query"
import { useFonts } from "expo-font"
import { hide as hideSplash } from "expo-splash-screen"
import { StatusBar } from "expo-status-bar"
import { useEffect, type ReactElement } from "react"
import type { ViewStyle } from "react-native"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { KeyboardProvider } from "react-native-keyboard-controller"
import { SafeAreaProvider } from "react-native-safe-area-context"
import { CrashGuard } from "@/components/CrashGuard"
import { iconFontFiles } from "@/components/Icon"
import { QuestionSheet } from "@/components/QuestionSheet"
import { ToastHost } from "@/components/ToastHost"
import { TroubleScreen } from "@/components/TroubleScreen"
import { useLiveQueryClient } from "@/hooks/queries/useLiveQueryClient"
import { useLaunch } from "@/hooks/useLaunch"
import { RunningAppContext } from "@/hooks/useRunningApp"
import type { RunningApp } from "@/services/startApp"
import { useLook, type Painted } from "@/theme/look"
import { fontFiles } from "@/theme/typography"
import { Navigator } from "./Navigator"

function Running({ app }: { app: RunningApp }): ReactElement {
  return (
    <RunningAppContext value={app}>
      <QueryClientProvider client={useLiveQueryClient(app)}>
        <Navigator />
        <QuestionSheet />
      </QueryClientProvider>
    </RunningAppContext>
  )
}

function Launcher(): ReactElement | null {
  const launch = useLaunch()
  // Without its fonts the app still works, in the system's.
  const [hasFonts, fontError] = useFonts({ ...fontFiles, ...iconFontFiles })
  const isReady = launch.status !== "starting" && (hasFonts || fontError !== null)
  useEffect(() => {
    if (isReady) hideSplash()
  }, [isReady])

  if (!isReady) return null
  return (
    <>
      <CrashGuard>
        {launch.status === "running" ? (
          <Running app={launch.app} />
        ) : (
          <TroubleScreen trouble={launch.trouble} onRetry={launch.retry} />
        )}
      </CrashGuard>
      <ToastHost />
    </>
  )
}

export function App(): ReactElement {
  const { paint } = useLook()
  return (
    <GestureHandlerRootView style={paint($root)}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="auto" />
          <Launcher />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

const $root: Painted<ViewStyle> = (colors) => ({ flex: 1, backgroundColor: colors.page })
