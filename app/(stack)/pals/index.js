import { router } from "expo-router";
import InfoRow from "../../../components/common/InfoRow";
import InlineMessage from "../../../components/common/InlineMessage";
import ScrollScreen from "../../../components/common/ScrollScreen";
import SettingsRow from "../../../components/common/SettingsRow";
import SettingsSection from "../../../components/common/SettingsSection";
import Sheet from "../../../components/Paper/Sheet";
import PenPalChooser from "../../../components/PenPal/PenPalChooser";
import SenderSections from "../../../components/PenPal/SenderSections";
import { useAreLettersSupported } from "../../../contexts/useLetters";

export default function PenPalsScreen() {
  return (
    <ScrollScreen title="Pen Pals">
      {useAreLettersSupported() ? (
        <PenPalChooser />
      ) : (
        <Sheet texture="laid">
          <InlineMessage
            icon="email-off-outline"
            tint="sky"
            title="This device can't write letters."
            message="Letters need an iPhone or iPad with Apple Intelligence switched on, running version 26 or later. Everything else works here, and letters written on your other devices can still be read."
            className="py-8"
          />
        </Sheet>
      )}
      <SenderSections />
      <SettingsSection title="Good to know">
        <InfoRow
          icon="drama-masks"
          title="Pals are characters"
          text="Their letters are written by the language model on your device, and can be mistaken. Nobody reads your diary."
        />
        <InfoRow
          icon="lifebuoy"
          title="When it can't wait"
          text="A pal can't help in a crisis. Please turn to a person you trust, or call a local crisis line."
        />
        <SettingsRow
          icon="phone-outline"
          label="Find someone to talk to"
          onPress={() => router.navigate("/support")}
        />
      </SettingsSection>
    </ScrollScreen>
  );
}
