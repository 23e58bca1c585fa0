import { router } from "expo-router";
import ScrollScreen from "../../../components/common/ScrollScreen";
import LettersSection from "../../../components/Settings/LettersSection";
import LookSection from "../../../components/Settings/LookSection";
import SafetySection from "../../../components/Settings/SafetySection";
import SettingsRow from "../../../components/Settings/SettingsRow";
import SettingsSection from "../../../components/Settings/SettingsSection";

export default function SettingsScreen() {
  return (
    <ScrollScreen title="Settings">
      <LookSection />
      <LettersSection />
      <SafetySection />
      <SettingsSection>
        <SettingsRow
          icon="information-outline"
          label="About Dear Morrow"
          onPress={() => router.navigate("/settings/about")}
        />
      </SettingsSection>
    </ScrollScreen>
  );
}
