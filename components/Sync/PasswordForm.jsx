import { useState } from "react";
import { useRuntime } from "../../contexts/RuntimeContext";
import Button from "../common/Button";
import TextField from "../common/TextField";
import { describeRequestError, useSyncRequest } from "./useSyncRequest";

function describeError(error) {
  return error.reason === "unauthorized"
    ? "That password isn't right."
    : describeRequestError(error);
}

/** Replaces the password of the connected account, and keeps its address and diary key. */
export default function PasswordForm() {
  const { syncEngine, syncStore } = useRuntime();
  const [password, setPassword] = useState("");
  const { isBusy, error, runRequest } = useSyncRequest("changeSyncPassword");

  function handleSave() {
    runRequest(async (signal) => {
      await syncStore.account.changePassword(password, signal);
      await syncEngine.resumeSync();
    });
  }

  return (
    <>
      <TextField
        label="Password"
        value={password}
        error={error && describeError(error)}
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={setPassword}
        onSubmitEditing={handleSave}
      />
      <Button label="Save password" className="mb-2" isBusy={isBusy} onPress={handleSave} />
    </>
  );
}
