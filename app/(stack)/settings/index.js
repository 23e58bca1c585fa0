import { router } from "expo-router";
import ScrollScreen from "../../../components/common/ScrollScreen";
import LockRows from "../../../components/Lock/LockRows";
import LettersSection from "../../../components/Settings/LettersSection";
import LookSection from "../../../components/Settings/LookSection";
import SettingsRow from "../../../components/Settings/SettingsRow";
import SettingsSection from "../../../components/Settings/SettingsSection";
import { useTrashedEntries } from "../../../contexts/useTrashedEntries";
import { formatNumber } from "../../../utils/text";

export default function SettingsScreen() {
  const trashedCount = useTrashedEntries().length;
  return (
    <ScrollScreen title="Settings">
      <LookSection />
      <LettersSection />
      <SettingsSection title="Keeping it safe">
        <LockRows />
        <SettingsRow
          icon="trash-can-outline"
          label="Recently deleted"
          detail={trashedCount > 0 && formatNumber(trashedCount)}
          onPress={() => router.navigate("/settings/trash")}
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
