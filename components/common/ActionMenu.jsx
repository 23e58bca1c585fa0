import { View } from "react-native";
import { useWindowLayout } from "../../contexts/useWindowLayout";
import AppText from "./AppText";
import Button from "./Button";
import Icon from "./Icon";
import Popup from "./Popup";
import Touchable from "./Touchable";

/** A list of `actions`, each `{ icon, label, isDestructive, onPress }`. Falsy items are skipped. */
export default function ActionMenu({ label, actions, onClose }) {
  const { isTablet } = useWindowLayout();

  function selectAction(action) {
    onClose();
    action.onPress();
  }

  return (
    <Popup label={label} placement={isTablet ? "center" : "bottom"} onClose={onClose}>
      <View className="p-4">
        {actions.filter(Boolean).map((action) => (
          <Touchable
            key={action.label}
            className="min-h-[52px] flex-row items-center gap-4 px-3"
            onPress={() => selectAction(action)}
          >
            <Icon name={action.icon} color={action.isDestructive ? "danger" : "inkSoft"} />
            <AppText className="flex-1" color={action.isDestructive ? "danger" : "ink"}>
              {action.label}
            </AppText>
          </Touchable>
        ))}
        <Button label="Close" variant="secondary" className="mt-2" onPress={onClose} />
      </View>
    </Popup>
  );
}
