import { router } from "expo-router";
import ScrollScreen from "../../../components/common/ScrollScreen";
import SettingsRow from "../../../components/common/SettingsRow";
import SettingsSection from "../../../components/common/SettingsSection";
import LettersSection from "../../../components/Settings/LettersSection";
import LookSection from "../../../components/Settings/LookSection";
import PastPagesRow from "../../../components/Settings/PastPagesRow";
import ReminderRows from "../../../components/Settings/ReminderRows";
import SafetySection from "../../../components/Settings/SafetySection";

export default function SettingsScreen() {
  return (
    <ScrollScreen title="Settings">
      <LookSection />
      <LettersSection />
      <SettingsSection title="Each day">
        <PastPagesRow />
        <ReminderRows />
      </SettingsSection>
      <SafetySection />
      <SettingsSection title="In and out">
        <SettingsRow
          icon="import"
          label="Bring a diary"
          onPress={() => router.navigate("/settings/import")}
        />
        <SettingsRow
          icon="book-open-page-variant-outline"
          label="Make a book"
          onPress={() => router.navigate("/settings/book")}
        />
      </SettingsSection>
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
