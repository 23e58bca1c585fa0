import { useState } from "react";
import { useRuntime } from "../../contexts/RuntimeContext";
import { getRecoveryAdvice } from "../../features/errors/failures";
import Button from "../common/Button";
import Popup from "../common/Popup";
import SettingsRow from "../common/SettingsRow";
import { showErrorToast } from "../common/toast";
import { useOwnerConfirmation } from "../Lock/useOwnerConfirmation";
import DiaryKeyPanel from "./DiaryKeyPanel";

export default function DiaryKeyRow() {
  const { errorReporter, syncStore } = useRuntime();
  const confirmOwner = useOwnerConfirmation();
  const [diaryKey, setDiaryKey] = useState(null);
  const hideKey = () => setDiaryKey(null);

  function handleReadError(error) {
    errorReporter.reportError("readDiaryKey", error);
    showErrorToast("Your key couldn't be read", getRecoveryAdvice(error));
  }

  async function showKey() {
    if (!(await confirmOwner("Show your diary key"))) return;
    await syncStore.diaryKey.readKey().then(setDiaryKey, handleReadError);
  }

  return (
    <>
      <SettingsRow icon="key-outline" label="Show my diary key" onPress={showKey} />
      {diaryKey && (
        <Popup label="Your diary key" onClose={hideKey}>
          <DiaryKeyPanel
            diaryKey={diaryKey}
            message="Each new device asks for it. Your cloud copy cannot be opened without it."
          >
            <Button label="Done" onPress={hideKey} />
          </DiaryKeyPanel>
        </Popup>
      )}
    </>
  );
}
