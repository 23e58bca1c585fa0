import { createEmitter } from "../../utils/observable";

/** Reads `flags.deniesNotifications` on each request. */
export function createFakeNotifications(flags) {
  const openEvents = createEmitter();
  let schedule = [];
  return {
    requestPermission: async () => !flags.deniesNotifications,
    async replaceSchedule(nextSchedule) {
      schedule = nextSchedule;
    },
    subscribeToOpen: openEvents.subscribe,
    getSchedule: () => schedule,
    openNotification: openEvents.emitEvent
  };
}
