import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";

export default function AddPhotoTile({ icon, label, onPress }) {
  return (
    <Touchable
      aria-label={label}
      className="min-h-20 flex-1 items-center justify-center gap-1 rounded-card bg-well p-2"
      onPress={onPress}
    >
      <Icon name={icon} />
      <AppText variant="secondary" color="ink" className="text-center">
        {label}
      </AppText>
    </Touchable>
  );
}
