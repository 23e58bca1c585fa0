import { PRESET_PEN_PALS } from "./penPals";

export const FONT_KINDS = ["serif", "rounded", "system", "custom"];

/** The sizes of page text, as factors on top of the system's font scale. */
export const TEXT_SCALES = [0.9, 1, 1.15, 1.3, 1.5];

export const DEFAULT_SETTINGS = {
  lettersEnabled: true,
  activePenPalId: PRESET_PEN_PALS[0].id,
  aboutMe: "",
  theme: "cream",
  followsDarkMode: true,
  paper: "ruled",
  fontKind: "serif",
  customFontFile: null,
  textScale: 1,
  showsPastPages: true,
  showsSupportNote: true,
  reminderTime: null,
  lockEnabled: false,
  lastBackupAt: null
};

export const SYNCED_SETTING_NAMES = ["lettersEnabled", "activePenPalId", "aboutMe"];

export const BACKUP_SETTING_NAMES = [
  ...SYNCED_SETTING_NAMES,
  "theme",
  "followsDarkMode",
  "paper",
  "fontKind",
  "customFontFile",
  "textScale",
  "showsPastPages"
];
