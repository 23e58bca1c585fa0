import { View } from "react-native";
import { PAPERS } from "../../constants/papers";
import { THEMES } from "../../constants/themes";
import { useAppearance } from "../../contexts/AppearanceContext";
import SettingsSection from "../common/SettingsSection";
import PageLayout from "../Page/PageLayout";
import PageText from "../Page/PageText";
import PaperSwatch from "../Paper/PaperSwatch";
import Sheet from "../Paper/Sheet";
import DarkModeRow from "./DarkModeRow";
import SwatchPicker from "./SwatchPicker";
import TextSizePicker from "./TextSizePicker";
import TypefacePicker from "./TypefacePicker";

// Its height fits the largest text, so choosing a size does not move the controls beneath it.
function SamplePage() {
  const { paper } = useAppearance();
  return (
    <Sheet texture={paper.texture} className="min-h-[182px]">
      <PageLayout>
        <PageText text={"This is how your pages will\u00A0look."} />
      </PageLayout>
    </Sheet>
  );
}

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

function renderPaperSwatch(paper) {
  return (
    <View className="h-[52px] w-10 overflow-hidden rounded-[10px] border border-line bg-sheet">
      <PaperSwatch paper={paper} />
    </View>
  );
}

export default function LookSection() {
  return (
    <>
      <SamplePage />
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
