import { ActivityIndicator } from "react-native";
import { FIXED_CELL_FONT_SCALE } from "../../constants/layout";
import { useAppearance } from "../../contexts/AppearanceContext";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";

export default function AddPhotoTile({ icon, label, caption, isBusy = false, onPress }) {
  const { colors } = useAppearance();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      className="m-1 h-20 w-20 items-center justify-center gap-1 rounded-photo border border-dashed border-inkSoft"
      onPress={onPress}
    >
      {isBusy ? <ActivityIndicator aria-hidden color={colors.accent} /> : <Icon name={icon} />}
      <AppText
        variant="label"
        className="text-center"
        maxFontSizeMultiplier={FIXED_CELL_FONT_SCALE}
      >
        {caption}
      </AppText>
    </Touchable>
  );
}
