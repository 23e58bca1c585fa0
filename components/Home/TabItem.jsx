import { FIXED_CELL_FONT_SCALE } from "../../constants/layout";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";

export default function TabItem({ icon, label, isSelected = false, ...props }) {
  const color = isSelected ? "accent" : "inkSoft";
  return (
    <Touchable
      aria-label={label}
      className="min-h-14 grow items-center justify-center gap-0.5"
      {...props}
    >
      <Icon name={icon} color={color} />
      <AppText
        variant="label"
        face={isSelected ? "semibold" : "regular"}
        color={color}
        maxFontSizeMultiplier={FIXED_CELL_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}
