import { nativeModules } from "./nativeModules"
import { isAndroid } from "./phoneState"

// The native side of expo-notifications. Import it before anything that loads that package.

const freshState = () => ({
  /** Every native call, as [name, ...arguments]. */
  calls: [] as unknown[][],
  scheduled: new Map<string, { content: object; trigger: object }>(),
  channels: new Map<string, { name: string; importance: number }>(),
  status: "undetermined",
  /** What the user says when the system asks. */
  answer: "granted",
})

export const notifications = freshState()

export function resetNotifications(): void {
  Object.assign(notifications, freshState())
}

const listeners = new Map<(event: unknown) => void, string>()

export function tapNotification(identifier: string): void {
  const request = { identifier, ...notifications.scheduled.get(identifier) }
  for (const [listener, eventName] of listeners) {
    if (eventName === "onDidReceiveNotificationResponse") listener({ notification: { request } })
  }
}

function recorded(functions: Record<string, (...args: never[]) => unknown>) {
  const entries = Object.entries(functions).map(([name, run]) => [
    name,
    async (...args: never[]) => {
      notifications.calls.push([name, ...args])
      return run(...args)
    },
  ])
  return () => ({
    ...Object.fromEntries(entries),
    addListener(eventName: string, listener: () => void) {
      listeners.set(listener, eventName)
      return { remove: () => listeners.delete(listener) }
    },
  })
}

// Android's `granted` is the runtime permission alone, which outlasts the app-wide switch.
const permission = () => ({
  status: notifications.status,
  granted: (isAndroid ? notifications.answer : notifications.status) === "granted",
})

Object.assign(nativeModules, {
  ExpoNotificationScheduler: recorded({
    cancelAllScheduledNotificationsAsync: () => notifications.scheduled.clear(),
    scheduleNotificationAsync(identifier: string, content: object, trigger: object) {
      notifications.scheduled.set(identifier, { content, trigger })
      return identifier
    },
  }),
  ExpoNotificationPermissionsModule: recorded({
    getPermissionsAsync: permission,
    requestPermissionsAsync() {
      const canAsk = !isAndroid || notifications.channels.size > 0
      if (canAsk && notifications.status === "undetermined") {
        notifications.status = notifications.answer
      }
      return permission()
    },
  }),
  ExpoNotificationChannelManager: recorded({
    getNotificationChannelAsync: (id: string) => notifications.channels.get(id) ?? null,
    // Once a channel exists, only the user can change its importance.
    setNotificationChannelAsync(
      id: string,
      { name, importance }: { name: string; importance: number },
    ) {
      notifications.channels.set(id, { importance, ...notifications.channels.get(id), name })
    },
  }),
  ExpoNotificationChannelGroupManager: recorded({}),
  ExpoNotificationsEmitter: recorded({}),
  // The preset has this module, and the package then skips what it does in a real build.
  ExpoGo() {
    throw new Error("Cannot find native module 'ExpoGo'")
  },
  ExpoPushTokenManager: recorded({ getDevicePushTokenAsync: () => "token" }),
  NotificationsServerRegistrationModule: recorded({
    getRegistrationInfoAsync: () => null,
    setRegistrationInfoAsync: () => undefined,
  }),
})
