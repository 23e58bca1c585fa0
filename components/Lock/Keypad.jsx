import { useWindowDimensions, View } from "react-native";
import { SHADOWS } from "../../constants/themes";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";

const DIGIT_ROWS = ["123", "456", "789"];
const FULL_SIZE_MIN_WINDOW_HEIGHT = 700;

/** `extraKey` is an optional `{ icon, label, onPress }` for the bottom left corner. */
export default function Keypad({ isDisabled = false, extraKey, onDigit, onDelete }) {
  const keySize = useWindowDimensions().height >= FULL_SIZE_MIN_WINDOW_HEIGHT ? 76 : 62;
  const keyStyle = { width: keySize, height: keySize };

  const renderDigit = (digit) => (
    <Touchable
      key={digit}
      allowsRepeat
      disabled={isDisabled}
      className={`items-center justify-center rounded-full border border-line bg-sheet ${isDisabled ? "opacity-40" : ""}`}
      style={{ ...keyStyle, boxShadow: SHADOWS.sheet }}
      onPress={() => onDigit(digit)}
    >
      <AppText variant="coverTitle" face="regular" allowFontScaling={false}>
        {digit}
      </AppText>
    </Touchable>
  );

  const renderIconKey = ({ icon, label, color, onPress }) => (
    <Touchable
      allowsRepeat
      aria-label={label}
      className="items-center justify-center"
      style={keyStyle}
      onPress={onPress}
    >
      <Icon name={icon} size={28} color={color} />
    </Touchable>
  );

  return (
    <View className="gap-4">
      {DIGIT_ROWS.map((row) => (
        <View key={row} className="flex-row gap-6">
          {[...row].map(renderDigit)}
        </View>
      ))}
      <View className="flex-row gap-6">
        {extraKey ? renderIconKey({ ...extraKey, color: "accent" }) : <View style={keyStyle} />}
        {renderDigit("0")}
        {renderIconKey({ icon: "backspace-outline", label: "Delete digit", onPress: onDelete })}
      </View>
    </View>
  );
}
