import InfoRow from "../../components/common/InfoRow";
import ScrollScreen from "../../components/common/ScrollScreen";
import SettingsRow from "../../components/common/SettingsRow";
import SettingsSection from "../../components/common/SettingsSection";
import { useSettingsWriter } from "../../components/common/useSettingsWriter";
import CrisisLineSheet from "../../components/Support/CrisisLineSheet";
import { useSetting } from "../../contexts/RuntimeContext";

export default function SupportScreen() {
  const writeSettings = useSettingsWriter();
  const showsSupportNote = useSetting("showsSupportNote");

  return (
    <ScrollScreen title="Someone to talk to">
      <CrisisLineSheet />
      <SettingsSection>
        <InfoRow
          icon="lifebuoy"
          title="If you may be in danger"
          text="Call your local emergency number now, or go to the nearest hospital."
        />
        <InfoRow
          icon="account-heart-outline"
          title="Someone you trust"
          text="One message is enough: “I'm having a hard time. Can you call me?”"
        />
      </SettingsSection>
      <SettingsSection footnote="The note appears when a page you have just saved speaks of suicide or self-harm. It comes from a short list of phrases on this device, so it can be wrong or miss things. Nothing is recorded.">
        <SettingsRow
          icon="hand-heart-outline"
          label="A note on hard nights"
          isOn={showsSupportNote}
          onToggle={(value) => writeSettings({ showsSupportNote: value })}
        />
      </SettingsSection>
    </ScrollScreen>
  );
}
