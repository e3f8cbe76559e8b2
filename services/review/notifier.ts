import type { Reminder } from "@/domain/reviewPlan"

/** Fixed words. Nothing of any item ever reaches the notifier. */
export interface ReviewWording {
  body: string
  /** What Android's settings call these notifications. */
  channelName: string
}

/** The system's local notifications. */
export interface Notifier {
  /** False in the browser preview. */
  readonly available: boolean
  /** Shows the system's question, unless the user has answered it for good. */
  askPermission(wording: ReviewWording): Promise<void>
  isPermitted(): Promise<boolean>
  /** Cancels everything that is scheduled, then schedules `reminders`. */
  replaceSchedule(reminders: readonly Reminder[], wording: ReviewWording): Promise<void>
  /** Called on a tap on the notification. Returns the way to stop listening. */
  onOpen(listener: () => void): () => void
}
