import { useState } from "react";
import { MAX_PASSCODE_LENGTH, MIN_PASSCODE_LENGTH } from "../../constants/limits";
import { useRuntime } from "../../contexts/RuntimeContext";
import PasscodeInput from "./PasscodeInput";

const CHOOSE_PROMPT = `Choose a passcode of ${MIN_PASSCODE_LENGTH} to ${MAX_PASSCODE_LENGTH} digits`;

/** Takes a new passcode twice, then turns the lock on with it and unlocks the diary. */
export default function PasscodeSetup({ onSaved }) {
  const { appLock, errorReporter } = useRuntime();
  const [firstPasscode, setFirstPasscode] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);

  function restartWithError(message) {
    setFirstPasscode(null);
    setErrorMessage(message);
  }

  function confirmPasscode(passcode) {
    if (passcode !== firstPasscode) {
      restartWithError("Those didn't match. Choose it again");
      return;
    }
    appLock.enableLock(passcode).then(onSaved, (error) => {
      errorReporter.reportError("enableLock", error);
      restartWithError("It couldn't be saved. Try again");
    });
  }

  if (firstPasscode) {
    return (
      <PasscodeInput
        prompt="Enter it once more"
        maxLength={firstPasscode.length}
        onSubmit={confirmPasscode}
      />
    );
  }
  return (
    <PasscodeInput
      prompt={errorMessage ?? CHOOSE_PROMPT}
      isError={errorMessage !== null}
      minLength={MIN_PASSCODE_LENGTH}
      maxLength={MAX_PASSCODE_LENGTH}
      onSubmit={setFirstPasscode}
    />
  );
}
