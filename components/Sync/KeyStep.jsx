import { useState } from "react";
import { useObservable, useRuntime } from "../../contexts/RuntimeContext";
import { useOwnerConfirmation } from "../Lock/useOwnerConfirmation";
import EnterKeySheet from "./EnterKeySheet";
import NewCopyDialog from "./NewCopyDialog";
import NewKeySheet from "./NewKeySheet";

const FIRST_KEY_INTRODUCTIONS = {
  newKeyNeeded: "This key seals your pages and photos before they are sent.",
  upgradeKeyNeeded:
    "Sync now seals your diary with this key. Your other devices will need the update and the key."
};

/** What the user must do about the diary key before sync can run. */
export default function KeyStep() {
  const { syncEngine, syncStore } = useRuntime();
  const confirmOwner = useOwnerConfirmation();
  const keyStep = useObservable(syncEngine, (state) => state.keyStep);
  const [isConfirming, setIsConfirming] = useState(false);
  const [startsNewCopy, setStartsNewCopy] = useState(false);

  if (keyStep in FIRST_KEY_INTRODUCTIONS) {
    return (
      <NewKeySheet
        introduction={FIRST_KEY_INTRODUCTIONS[keyStep]}
        startCopy={syncStore.diaryKey.startFirstCopy}
      />
    );
  }
  if (startsNewCopy) {
    return (
      <NewKeySheet
        title="Your new diary key"
        introduction="This key takes the place of the lost one."
        startCopy={syncStore.diaryKey.startNewCopy}
        onCancel={() => setStartsNewCopy(false)}
      />
    );
  }
  return (
    <>
      <EnterKeySheet keyStep={keyStep} onKeyLost={() => setIsConfirming(true)} />
      {isConfirming && (
        <NewCopyDialog
          onConfirm={() => confirmOwner("Start a new copy").then(setStartsNewCopy)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
