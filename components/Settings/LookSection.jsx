import { View } from "react-native";
import { PAPERS } from "../../constants/papers";
import { THEMES } from "../../constants/themes";
import { useDates } from "../../contexts/DateContext";
import EntryPage from "../Entry/EntryPage";
import PaperTexture from "../Paper/PaperTexture";
import Ruling from "../Paper/Ruling";
import DarkModeRow from "./DarkModeRow";
import SettingsSection from "./SettingsSection";
import SwatchPicker from "./SwatchPicker";
import TextSizePicker from "./TextSizePicker";
import TypefacePicker from "./TypefacePicker";

const SAMPLE_ENTRY = {
  title: "",
  body: "Dear future me, this is how your pages will look.",
  mood: null
};
const NO_PHOTOS = [];

function renderThemeSwatch({ colors }) {
  return (
    <View
      className="h-10 w-10 items-center justify-center rounded-full border"
      style={{ backgroundColor: colors.page, borderColor: colors.line }}
    >
      <View className="h-4 w-4 rounded-full" style={{ backgroundColor: colors.accent }} />
    </View>
  );
}

function renderPaperSwatch({ ruling, texture }) {
  return (
    <View className="h-[52px] w-10 overflow-hidden rounded-[10px] border border-line bg-sheet">
      <PaperTexture texture={texture} />
      {ruling && <Ruling ruling={ruling} linePitch={14} ruleOffset={11.5} lineCount={4} />}
    </View>
  );
}

export default function LookSection() {
  const { todayKey } = useDates();
  return (
    <>
      <EntryPage entry={{ ...SAMPLE_ENTRY, entryDate: todayKey }} photos={NO_PHOTOS} />
      <SettingsSection title="Look">
        <View className="gap-3 pb-1 pt-3.5">
          <SwatchPicker
            label="Theme"
            settingName="theme"
            options={THEMES}
            renderSwatch={renderThemeSwatch}
          />
          <DarkModeRow />
          <SwatchPicker
            label="Paper"
            settingName="paper"
            options={PAPERS}
            ringRadius={14}
            renderSwatch={renderPaperSwatch}
          />
          <TextSizePicker />
          <TypefacePicker />
        </View>
      </SettingsSection>
    </>
  );
}
