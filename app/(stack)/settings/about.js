import Constants from "expo-constants";
import { router } from "expo-router";
import { View } from "react-native";
import AppText from "../../../components/common/AppText";
import InfoRow from "../../../components/common/InfoRow";
import ScrollScreen from "../../../components/common/ScrollScreen";
import SettingsRow from "../../../components/common/SettingsRow";
import SettingsSection from "../../../components/common/SettingsSection";
import Stamp from "../../../components/common/Stamp";
import Wordmark from "../../../components/common/Wordmark";

const PRIVACY_STATEMENTS = [
  {
    icon: "cellphone-lock",
    title: "Your diary stays with you",
    text: "Pages and photos live on this device. They leave it only when you share them, or sealed for your own cloud if you set up sync."
  },
  {
    icon: "eye-off-outline",
    title: "Nobody reads it",
    text: "There is no account and no server of ours, so we couldn't read a word if we tried."
  },
  {
    icon: "hand-heart-outline",
    title: "No ads, no tracking",
    text: "Dear Morrow counts nothing and reports nothing, to us or to anyone."
  }
];

const OPEN_FONT_LICENSE = "SIL Open Font License 1.1.";
const APACHE_LICENSE = "Apache License 2.0.";

const FONT_CREDITS = [
  { title: "Literata", text: `© 2017 The Literata Project Authors. ${OPEN_FONT_LICENSE}` },
  { title: "Nunito", text: `© 2014 The Nunito Project Authors. ${OPEN_FONT_LICENSE}` },
  { title: "Caveat", text: `© 2014 The Caveat Project Authors. ${OPEN_FONT_LICENSE}` },
  { title: "Homemade Apple", text: `© 2010 Font Diner, Inc. ${APACHE_LICENSE}` },
  { title: "Material Design Icons", text: `By Pictogrammers. ${APACHE_LICENSE}` }
];

export default function AboutScreen() {
  return (
    <ScrollScreen title="About">
      <View className="items-center py-4">
        <Stamp icon="weather-sunset" tint="apricot" width={56} rotation={-5} />
        <Wordmark fontSize={28} />
        <AppText variant="secondary">Version {Constants.expoConfig?.version}</AppText>
      </View>
      <SettingsSection title="Our promise">
        {PRIVACY_STATEMENTS.map((statement) => (
          <InfoRow key={statement.title} {...statement} />
        ))}
      </SettingsSection>
      <SettingsSection>
        <SettingsRow
          icon="clipboard-text-outline"
          label="Problem report"
          onPress={() => router.navigate("/settings/report")}
        />
      </SettingsSection>
      <SettingsSection
        title="The lettering"
        footnote="The full licences are at openfontlicense.org and apache.org/licenses."
      >
        {FONT_CREDITS.map((credit) => (
          <InfoRow key={credit.title} icon="format-font" {...credit} />
        ))}
      </SettingsSection>
    </ScrollScreen>
  );
}
