import IconAction from "./IconAction";
import { goBack } from "./navigation";

export default function BackAction({ onPress = goBack }) {
  return <IconAction icon="chevron-left" label="Back" size={26} onPress={onPress} />;
}
