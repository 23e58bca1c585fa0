import { View } from "react-native";
import { useObservable } from "../../contexts/RuntimeContext";
import { formatNumber } from "../../utils/text";
import AppText from "./AppText";
import Button from "./Button";
import Popup from "./Popup";
import ProgressBar from "./ProgressBar";

export default function ProgressDialog({ title, progressState, onCancel }) {
  const { progress } = useObservable(progressState);
  return (
    <Popup label={title}>
      <View className="gap-3 px-6 pb-5 pt-7">
        <AppText role="heading" variant="lead" className="text-center">
          {title}
        </AppText>
        <ProgressBar label={title} progress={progress} />
        <AppText variant="secondary" className="text-center">
          {progress
            ? `${formatNumber(progress.completedCount + 1)} of ${formatNumber(progress.totalCount)}`
            : "Just a moment"}
        </AppText>
        <Button label="Cancel" variant="secondary" onPress={onCancel} />
      </View>
    </Popup>
  );
}
