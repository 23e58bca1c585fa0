import { useEffect, useEffectEvent, useState } from "react";
import { useRuntime } from "../../contexts/RuntimeContext";
import Button from "../common/Button";
import ErrorText from "../common/ErrorText";
import InlineMessage from "../common/InlineMessage";
import Sheet from "../Paper/Sheet";
import DiaryKeyPanel from "./DiaryKeyPanel";
import { describeRequestError, useSyncRequest } from "./useSyncRequest";

const WARNING =
  "Your cloud copy cannot be opened without it, not even by us. Keep it somewhere safe, away from this device.";

/** Shows a new key. `startCopy(diaryKey)` runs only once the user says that they have kept it. */
export default function NewKeySheet({ title, introduction, startCopy, onCancel }) {
  const { syncEngine, syncStore } = useRuntime();
  const [diaryKey, setDiaryKey] = useState(null);
  const { isBusy, error, runRequest } = useSyncRequest("createDiaryKey");
  const errorMessage = error && describeRequestError(error);

  const proposeKey = () => runRequest(() => syncStore.diaryKey.proposeKey().then(setDiaryKey));
  const handleMount = useEffectEvent(proposeKey);
  useEffect(() => {
    handleMount();
  }, []);

  function handleKept() {
    runRequest(() => startCopy(diaryKey).then(syncEngine.resumeSync));
  }

  if (!diaryKey && !error) return null;
  return (
    <Sheet texture="laid">
      {diaryKey ? (
        <DiaryKeyPanel diaryKey={diaryKey} title={title} message={`${introduction} ${WARNING}`}>
          <ErrorText message={errorMessage} className="px-2" />
          <Button label="I've kept my key" isBusy={isBusy} onPress={handleKept} />
          {onCancel && (
            <Button label="Cancel" variant="secondary" disabled={isBusy} onPress={onCancel} />
          )}
        </DiaryKeyPanel>
      ) : (
        <InlineMessage
          icon="key-variant"
          tint="apricot"
          title="Your key couldn't be made"
          message={errorMessage}
          action={{ label: "Try again", onPress: proposeKey }}
          className="py-7"
        />
      )}
    </Sheet>
  );
}
