import { formatCount, formatNumber } from "../../utils/text";

export const PHASE_LABELS = {
  off: "Off",
  needsKey: "Needs your key",
  syncing: "Syncing…",
  incomplete: "Not finished yet",
  upToDate: "Up to date",
  paused: "Sync paused"
};

const MOVED_MESSAGE = "Your cloud is no longer at its address. Disconnect, then connect again.";

export const PAUSE_MESSAGES = {
  unreachable: "Your cloud can't be reached.",
  busy: "Your cloud is busy or having trouble. Sync will try again soon.",
  damagedFile: "A file came back damaged from your cloud. Sync will try again soon.",
  unauthorized: "Your cloud no longer accepts the password. Enter the new one below.",
  unsupportedLogin: "Your cloud no longer allows Basic sign-in, which Dear Morrow needs.",
  forbidden: "Your cloud doesn't allow saving there.",
  tooLarge: "Your cloud turned a file away as too large. Raise its upload limit to 10 MB or more.",
  storageFull: "Your cloud is full.",
  notFound: MOVED_MESSAGE,
  redirected: MOVED_MESSAGE,
  unexpectedResponse: "Your cloud gave an answer that couldn't be understood.",
  newerFormat: "Another device has a newer Dear Morrow. Please update the app on this one.",
  upgradeUnfinished:
    "Your cloud isn't ready yet. Open Dear Morrow on the device that made the key.",
  deviceFull: "This device is out of space.",
  deviceError: "Something went wrong on this device. There is a report in Settings, under About."
};

const PROGRESS_SUBJECTS = {
  upgrade: "Sealing file",
  delete: "Removing photo",
  upload: "Sending photo",
  repair: "Repairing photo",
  download: "Fetching photo"
};

export function describeProgress(progress) {
  if (!progress) return "Looking for changes.";
  const { task, completedCount, totalCount } = progress;
  return `${PROGRESS_SUBJECTS[task]} ${formatNumber(completedCount + 1)} of ${formatNumber(totalCount)}.`;
}

export function describeUnsentEntries(entryCount) {
  if (entryCount === 0) return "Nothing is lost.";
  return `${formatCount(entryCount, "page is", "pages are")} waiting safely on this device.`;
}

export function describePendingCounts({ incomingPhotoCount, refusedPhotoCount, unreadableCount }) {
  const formatPhotos = (count) => formatCount(count, "photo is", "photos are");
  const sentences = [
    unreadableCount > 0 && "Some writing hasn't arrived whole.",
    incomingPhotoCount > 0 && `${formatPhotos(incomingPhotoCount)} still to come.`,
    unreadableCount + incomingPhotoCount > 0 && "Tap Sync now on your other device, then here.",
    refusedPhotoCount > 0 &&
      `${formatPhotos(refusedPhotoCount)} too large for your cloud. Raise its upload limit to 10 MB or more.`
  ];
  return sentences.filter(Boolean).join(" ");
}

/** `url` as a person would type it. */
export function formatAddress(url) {
  try {
    return decodeURI(url);
  } catch {
    // A lone percent sign is valid in a URL, but is not an escape.
    return url;
  }
}
