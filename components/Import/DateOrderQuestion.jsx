import { View } from "react-native";
import { useDates } from "../../contexts/DateContext";
import Button from "../common/Button";
import InlineMessage from "../common/InlineMessage";
import Sheet from "../Paper/Sheet";

export default function DateOrderQuestion({ date, onAnswer, onCancel }) {
  const { formatFullDate } = useDates();
  return (
    <Sheet texture="laid">
      <InlineMessage
        icon="calendar-question"
        tint="gold"
        title={`Which day is ${date.text}?`}
        message="The day and the month could be either way round. Your answer holds for every date like it."
        className="pt-7"
      />
      <View className="w-full max-w-[400px] gap-2 self-center px-6 pb-4 pt-4">
        {["dayFirst", "monthFirst"].map((dateOrder) => (
          <Button
            key={dateOrder}
            label={formatFullDate(date[dateOrder])}
            variant="secondary"
            onPress={() => onAnswer(dateOrder)}
          />
        ))}
        <Button label="Cancel" variant="text" onPress={onCancel} />
      </View>
    </Sheet>
  );
}
