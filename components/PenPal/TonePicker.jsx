import { View } from "react-native";
import { TONES } from "../../constants/penPals";
import AppText from "../common/AppText";
import Touchable from "../common/Touchable";

export default function TonePicker({ tone, onChange }) {
  return (
    <View className="gap-1">
      <AppText aria-hidden variant="handwriting" className="pl-2">
        Tone
      </AppText>
      <View role="radiogroup" aria-label="Tone" className="flex-row flex-wrap gap-2.5">
        {Object.entries(TONES).map(([name, { label }]) => (
          <Touchable
            key={name}
            role="radio"
            aria-checked={name === tone}
            className={`min-h-14 min-w-[45%] flex-1 items-center justify-center rounded-photo border ${name === tone ? "border-accent bg-accentSoft" : "border-line bg-sheet"}`}
            onPress={() => onChange(name)}
          >
            <AppText face={name === tone ? "semibold" : "regular"}>{label}</AppText>
          </Touchable>
        ))}
      </View>
      <AppText face="italic" color="inkSoft" className="px-4 py-3 text-center">
        “{TONES[tone].sample}”
      </AppText>
    </View>
  );
}
