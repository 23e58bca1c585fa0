import { View } from "react-native";
import { TYPEFACES } from "../../constants/typefaces";
import { useObservable, useRuntime } from "../../contexts/RuntimeContext";
import AppText from "../common/AppText";
import Button from "../common/Button";
import InlineMessage from "../common/InlineMessage";
import Popup from "../common/Popup";

// An imported typeface could make the code ambiguous.
const CODE_STYLE = { ...TYPEFACES.serif.semibold, letterSpacing: 1.5 };

/** Shows a new recovery code until it is acknowledged. Only its button closes it. */
export default function RecoveryCodeDialog() {
  const { appLock } = useRuntime();
  const recoveryCode = useObservable(appLock, (state) => state.recoveryCode);
  if (!recoveryCode) return null;
  return (
    <Popup label="Your recovery code">
      <View className="gap-4 pb-5 pt-8">
        <InlineMessage
          icon="key-variant"
          tint="gold"
          title="Your recovery code"
          message="Write it down and keep it away from this device. If you forget your passcode, it lets you choose a new one. It is shown only now."
        />
        <View className="mx-5 rounded-photo bg-well px-2 py-4">
          <AppText selectable variant="title" className="text-center" style={CODE_STYLE}>
            {recoveryCode}
          </AppText>
        </View>
        <Button
          label="I've written it down"
          className="mx-5"
          onPress={appLock.acknowledgeRecoveryCode}
        />
      </View>
    </Popup>
  );
}
