import * as v from "valibot";
import { MAX_ABOUT_ME_LENGTH } from "../../constants/limits";
import { PAPER_NAMES } from "../../constants/papers";
import { FONT_KINDS, TEXT_SCALES } from "../../constants/settings";
import { THEME_NAMES } from "../../constants/themes";
import { defineRecord, defineText, timestamp, uuid } from "./fieldSchemas";

// File names become paths, so they must not hold a separator or a dot segment.
const fontFileName = v.pipe(v.string(), v.regex(/^[0-9a-f-]{36}\.(ttf|otf)$/));
const localTime = v.pipe(v.string(), v.regex(/^([01]\d|2[0-3]):[0-5]\d$/));

function defineSetting(name, value) {
  return defineRecord({ id: v.literal(name), value });
}

export const SETTING_SCHEMA = v.variant("id", [
  defineSetting("lettersEnabled", v.boolean()),
  defineSetting("activePenPalId", uuid),
  defineSetting("aboutMe", defineText(MAX_ABOUT_ME_LENGTH)),
  defineSetting("theme", v.picklist(THEME_NAMES)),
  defineSetting("followsDarkMode", v.boolean()),
  defineSetting("paper", v.picklist(PAPER_NAMES)),
  defineSetting("fontKind", v.picklist(FONT_KINDS)),
  defineSetting("customFontFile", v.nullable(fontFileName)),
  defineSetting("textScale", v.picklist(TEXT_SCALES)),
  defineSetting("showsPastPages", v.boolean()),
  defineSetting("showsSupportNote", v.boolean()),
  defineSetting("reminderTime", v.nullable(localTime)),
  defineSetting("lockEnabled", v.boolean()),
  defineSetting("lastBackupAt", v.nullable(timestamp))
]);
