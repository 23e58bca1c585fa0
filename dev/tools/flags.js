const STORAGE_KEY = "dev/flags";

/** The switches that the stand-ins read. They persist, so a reload acts as a relaunch. */
export const flags = JSON.parse(localStorage.getItem(STORAGE_KEY)) ?? {};

export function setFlags(changes) {
  Object.assign(flags, changes);
  localStorage.setItem(STORAGE_KEY, JSON.stringify(flags));
}

export function clearFlags() {
  Object.keys(flags).forEach((name) => delete flags[name]);
}
