import { useState } from "react";
import { Platform, View } from "react-native";
import { useRuntime } from "../../contexts/RuntimeContext";
import { DIARY_KEY_LENGTH } from "../../features/sync/diaryKey";
import Button from "../common/Button";
import InlineMessage from "../common/InlineMessage";
import TextField from "../common/TextField";
import Sheet from "../Paper/Sheet";
import { describeRequestError, useSyncRequest } from "./useSyncRequest";

const MESSAGES = {
  keyNeeded:
    "This cloud holds a sealed diary. A device that syncs with it shows the key in Settings, under Sync.",
  keyChanged:
    "Another device has given your cloud a different key, and shows it in Settings, under Sync. The pages here are safe."
};

const ERRORS_BY_REASON = {
  invalidKeyLength: `A key has ${DIARY_KEY_LENGTH} letters and numbers. Check for a typo or a missing group.`,
  invalidKeyChecksum: "There's a typo in this key. Check it group by group.",
  wrongKey: "This key is typed correctly, but it doesn't open the diary in this cloud."
};

export default function EnterKeySheet({ keyStep, onKeyLost }) {
  const { syncEngine, syncStore } = useRuntime();
  const [text, setText] = useState("");
  const { isBusy, error, runRequest } = useSyncRequest("enterDiaryKey");

  function handleContinue() {
    runRequest(() => syncStore.diaryKey.enterKey(text).then(syncEngine.resumeSync));
  }

  return (
    <Sheet texture="laid">
      <InlineMessage
        icon="key-variant"
        tint="gold"
        title="Enter your key"
        message={MESSAGES[keyStep]}
        className="pt-7"
      />
      <View className="gap-3 px-5 pb-3 pt-3">
        <TextField
          label="Diary key"
          value={text}
          error={error && (ERRORS_BY_REASON[error.reason] ?? describeRequestError(error))}
          multiline
          className="min-h-[76px]"
          textAlignVertical="top"
          submitBehavior="blurAndSubmit"
          // Android's keyboards neither learn nor suggest what is typed with this type.
          keyboardType={Platform.OS === "android" ? "visible-password" : "ascii-capable"}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          onChangeText={setText}
          onSubmitEditing={handleContinue}
        />
        <Button label="Continue" isBusy={isBusy} onPress={handleContinue} />
        <Button label="I've lost my key" variant="text" disabled={isBusy} onPress={onKeyLost} />
      </View>
    </Sheet>
  );
}
