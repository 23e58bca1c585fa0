import { memo } from "react";
import { View } from "react-native";
import { FIXED_CELL_FONT_SCALE } from "../../constants/layout";
import { MOOD_LABELS } from "../../constants/moods";
import { useAppearance } from "../../contexts/AppearanceContext";
import { useDates } from "../../contexts/DateContext";
import { formatCount } from "../../utils/text";
import AppText from "../common/AppText";
import SelectionRing from "../common/SelectionRing";
import Touchable from "../common/Touchable";

function selectTextColor({ mood, isToday }) {
  if (mood) return "onTint";
  return isToday ? "accent" : undefined;
}

function DayCell({ dateKey, mood, entryCount = 0, isSelected, isDisabled, onSelect }) {
  const { colors, moodColors } = useAppearance();
  const { formatDayNumber, formatFullDate, todayKey } = useDates();
  const isToday = dateKey === todayKey;
  const isFaint = dateKey > todayKey && entryCount === 0;
  const labelParts = [
    formatFullDate(dateKey),
    isToday && "today",
    entryCount > 0 && formatCount(entryCount, "entry", "entries"),
    MOOD_LABELS[mood]
  ];

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={labelParts.filter(Boolean).join(", ")}
      disabled={isDisabled}
      className={`min-h-11 flex-1 items-center justify-center ${isDisabled ? "opacity-40" : ""}`}
      onPress={() => onSelect(dateKey)}
    >
      <SelectionRing isSelected={isSelected} className="aspect-square w-full max-w-20">
        <View
          testID={`day-${dateKey}`}
          className="flex-1 items-center justify-center rounded-full border"
          style={{
            backgroundColor: moodColors[mood] ?? "transparent",
            borderColor: entryCount > 0 && !mood ? colors.inkSoft : "transparent"
          }}
        >
          <AppText
            variant={isFaint ? "secondary" : "body"}
            face={isToday ? "semibold" : "regular"}
            color={selectTextColor({ mood, isToday })}
            maxFontSizeMultiplier={FIXED_CELL_FONT_SCALE}
          >
            {formatDayNumber(dateKey)}
          </AppText>
          {isToday && (
            <View
              className={`absolute bottom-[8%] h-1 w-1 rounded-full ${mood ? "bg-onTint" : "bg-accent"}`}
            />
          )}
        </View>
      </SelectionRing>
    </Touchable>
  );
}

export default memo(DayCell);
