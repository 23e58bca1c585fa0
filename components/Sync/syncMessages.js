export const PHASE_LABELS = {
  off: "Off",
  syncing: "Syncing…",
  upToDate: "Up to date",
  paused: "Sync paused"
};

const MOVED_MESSAGE = "Your cloud is no longer at its address. Disconnect, then connect again.";

export const PAUSE_MESSAGES = {
  unreachable: "Your cloud can't be reached.",
  busy: "Your cloud is busy or having trouble. Sync will try again soon.",
  unauthorized: "Your cloud no longer accepts the password. Disconnect, then connect again.",
  forbidden: "Your cloud doesn't allow saving there any more.",
  tooLarge: "Your cloud turned a file away as too large. Raise its upload limit to 10 MB or more.",
  storageFull: "Your cloud is full.",
  notFound: MOVED_MESSAGE,
  redirected: MOVED_MESSAGE,
  unexpectedResponse: "Your cloud gave an answer that couldn't be understood.",
  newerFormat: "Another device has a newer Dear Morrow. Please update the app on this one.",
  deviceError: "This device couldn't keep the changes. It may be short of space."
};
