import type { Notifier } from "./notifier"

/** A closed browser tab cannot be woken without a push server. */
export const deviceNotifier: Notifier = {
  available: false,
  askPermission: async () => undefined,
  isPermitted: async () => false,
  replaceSchedule: async () => undefined,
  onOpen: () => () => undefined,
}
