// Loading this package renews a push token only after getExpoPushTokenAsync has stored a
// registration. The app never calls that, so nothing is registered and no one is contacted.
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  getNotificationChannelAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  type NotificationTriggerInput,
} from "expo-notifications"
import { Platform } from "react-native"
import type { Reminder } from "@/domain/reviewPlan"
import type { Notifier, ReviewWording } from "./notifier"

const channelId = "weekly-review"
const hasChannels = Platform.OS === "android"

/** Creates or renames it. What the user chose for it in system settings stays. */
async function nameChannel({ channelName: name }: ReviewWording): Promise<void> {
  if (!hasChannels) return
  await setNotificationChannelAsync(channelId, { name, importance: AndroidImportance.DEFAULT })
}

async function isChannelBlocked(): Promise<boolean> {
  const channel = hasChannels ? await getNotificationChannelAsync(channelId) : null
  return channel?.importance === AndroidImportance.NONE
}

function triggerOf(reminder: Reminder): NotificationTriggerInput {
  if (!reminder.repeats) {
    return { type: SchedulableTriggerInputTypes.DATE, channelId, date: reminder.at }
  }
  const { weekday, hour, minute } = reminder
  return { type: SchedulableTriggerInputTypes.WEEKLY, channelId, weekday, hour, minute }
}

export const deviceNotifier: Notifier = {
  available: true,
  async askPermission(wording) {
    // Android asks only for an app that has a channel.
    await nameChannel(wording)
    await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })
  },
  async isPermitted() {
    // On Android `granted` stays true when the app's notifications are switched off as a whole.
    const { status } = await getPermissionsAsync()
    return status === "granted" && !(await isChannelBlocked())
  },
  async replaceSchedule(reminders, wording) {
    await cancelAllScheduledNotificationsAsync()
    if (reminders.length > 0) await nameChannel(wording)
    for (const [index, reminder] of reminders.entries()) {
      await scheduleNotificationAsync({
        identifier: `${channelId}-${index}`,
        content: { body: wording.body, sound: true },
        trigger: triggerOf(reminder),
      })
    }
  },
  onOpen(listener) {
    const subscription = addNotificationResponseReceivedListener(() => listener())
    return () => subscription.remove()
  },
}
