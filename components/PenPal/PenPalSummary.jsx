import { View } from "react-native";
import { TONES } from "../../constants/penPals";
import { getPenPalStamp } from "../../features/letters/penPals";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Stamp from "../common/Stamp";

/** The content of a pal's row: stamp, name, trait and a line about them. */
export default function PenPalSummary({ penPal, isActive }) {
  const description = penPal.tagline ?? penPal.character;
  return (
    <>
      <View>
        <Stamp {...getPenPalStamp(penPal.id)} />
        {isActive && (
          <View className="absolute -bottom-1.5 -right-2 rounded-full bg-sheet">
            <Icon name="check-circle" size={22} color="accent" />
          </View>
        )}
      </View>
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <AppText variant="heading" className="shrink">
            {penPal.name}
          </AppText>
          <AppText variant="handwriting">{penPal.trait ?? TONES[penPal.tone].label}</AppText>
        </View>
        {description !== "" && (
          <AppText variant="secondary" numberOfLines={penPal.isPreset ? undefined : 2}>
            {description}
          </AppText>
        )}
      </View>
    </>
  );
}
