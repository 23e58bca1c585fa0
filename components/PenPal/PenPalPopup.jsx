import { View } from "react-native";
import AppText from "../common/AppText";
import IconAction from "../common/IconAction";
import Popup from "../common/Popup";
import PenPalChooser from "./PenPalChooser";

const TITLE = "Who writes back?";

/** The chooser over the Editor, so that choosing a pal does not leave the page. */
export default function PenPalPopup({ letter, onClose }) {
  return (
    <Popup label={TITLE} onClose={onClose}>
      <View className="gap-3 p-4 pt-2">
        <View className="-mb-1 -mr-2 flex-row items-center pl-2">
          <AppText role="heading" variant="heading" className="flex-1">
            {TITLE}
          </AppText>
          <IconAction icon="close" label="Close" onPress={onClose} />
        </View>
        <PenPalChooser letter={letter} onDone={onClose} />
      </View>
    </Popup>
  );
}
