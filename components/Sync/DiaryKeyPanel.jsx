import { View } from "react-native";
import { TYPEFACES } from "../../constants/typefaces";
import { useRuntime } from "../../contexts/RuntimeContext";
import { useWindowLayout } from "../../contexts/useWindowLayout";
import { splitIntoGroups } from "../../utils/base32";
import { splitIntoChunks } from "../../utils/collections";
import AppText from "../common/AppText";
import Button from "../common/Button";
import InlineMessage from "../common/InlineMessage";
import { useWriteErrorHandler } from "../common/useWriteErrorHandler";

// One typeface for every user, in which no two characters of a key look alike.
const KEY_STYLE = { ...TYPEFACES.serif.semibold, letterSpacing: 0.5, lineHeight: 32 };

/** Shows `diaryKey` and offers to save it. `children` are the buttons beneath. */
export default function DiaryKeyPanel({ diaryKey, title = "Your diary key", message, children }) {
  const handleWriteError = useWriteErrorHandler("shareDiaryKey");
  const { appLock, sharing } = useRuntime();
  const { isNarrow, fontScale } = useWindowLayout();
  const groupsPerLine = isNarrow || fontScale > 1 ? 2 : 4;
  const groups = splitIntoGroups(diaryKey);
  const lines = splitIntoChunks(groups, groupsPerLine).map((line) => line.join("  "));

  // Shared as text, so that the key is never in a file of the app's.
  function shareKey() {
    const content = { title: "Dear Morrow diary key", text: groups.join("-") };
    appLock.runWithSystemUi(() => sharing.shareText(content)).catch(handleWriteError);
  }

  return (
    <View className="gap-4 pb-5 pt-7">
      <InlineMessage icon="key-variant" tint="gold" title={title} message={message} />
      <View className="gap-3 px-5">
        <View className="rounded-photo bg-well px-1 py-3">
          <AppText
            selectable
            testID="diary-key"
            variant="heading"
            className="text-center"
            style={KEY_STYLE}
          >
            {lines.join("\n")}
          </AppText>
        </View>
        <Button label="Save or copy the key" variant="text" onPress={shareKey} />
        {children}
      </View>
    </View>
  );
}
