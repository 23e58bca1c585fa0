import { PRESET_PEN_PALS } from "./penPals";

export const FONT_KINDS = ["serif", "rounded", "system", "custom"];

export const DEFAULT_SETTINGS = {
  lettersEnabled: true,
  activePenPalId: PRESET_PEN_PALS[0].id,
  theme: "cream",
  paper: "ruled",
  fontKind: "serif",
  customFontFile: null,
  lockEnabled: false,
  lastBackupAt: null
};

export const SYNCED_SETTING_NAMES = ["lettersEnabled", "activePenPalId"];

export const BACKUP_SETTING_NAMES = [
  ...SYNCED_SETTING_NAMES,
  "theme",
  "paper",
  "fontKind",
  "customFontFile"
];
