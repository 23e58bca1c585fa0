// iOS silently drops the rest.
const MAX_PENDING_COUNT = 64;

/** Reads `flags.deniesNotifications`, and `flags.needsNotificationPrompt`, which a request clears. */
export function createFakeNotifications(flags) {
  const isAllowed = () => !flags.needsNotificationPrompt && !flags.deniesNotifications;
  let schedule = [];
  let listener = null;
  let lastTap = null;

  // Like the library's last response, a tap waits until there is a subscriber.
  function deliverLastTap() {
    if (!listener || !lastTap) return;
    const { entryId } = lastTap;
    lastTap = null;
    listener(entryId);
  }

  return {
    hasPermission: async () => isAllowed(),
    async requestPermission() {
      flags.needsNotificationPrompt = false;
    },
    async replaceSchedule(nextSchedule) {
      schedule = isAllowed() ? nextSchedule.slice(0, MAX_PENDING_COUNT) : [];
    },
    subscribeToOpen(onOpen) {
      listener = onOpen;
      deliverLastTap();
      return () => {
        listener = null;
      };
    },
    getSchedule: () => schedule,
    openNotification(entryId = null) {
      lastTap = { entryId };
      deliverLastTap();
    }
  };
}
