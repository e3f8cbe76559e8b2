import { QueryClient } from "@tanstack/react-query"
import { useEffect, useRef, useState } from "react"
import { followDeviceLanguage } from "@/i18n"
import { coalesced } from "@/services/coalesced"
import type { RunningApp } from "@/services/startApp"
import { useForeground } from "../useForeground"

function createClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The data is on the phone: never wait for a network, and never show an old copy first.
        networkMode: "always",
        staleTime: Infinity,
        gcTime: 0,
        retry: false,
        throwOnError: (_error, query) => query.state.data === undefined,
      },
    },
  })
}

/** A query client that reads again after every commit and every return to the foreground. */
export function useLiveQueryClient(app: RunningApp): QueryClient {
  const [client] = useState(createClient)
  const isInForeground = useForeground()
  const hasLeft = useRef(false)

  useEffect(
    () => app.library.db.onChange(coalesced(() => client.invalidateQueries())),
    [app, client],
  )

  useEffect(() => {
    if (!isInForeground) {
      hasLeft.current = true
      app.enterBackground()
    } else if (hasLeft.current) {
      followDeviceLanguage()
      app.enterForeground()
      void client.invalidateQueries()
    }
  }, [app, client, isInForeground])

  return client
}
