import { useState } from "react";
import { View } from "react-native";
import Button from "../common/Button";
import InlineMessage from "../common/InlineMessage";
import TextField from "../common/TextField";
import LockoutCountdown from "./LockoutCountdown";

/** `onSubmit(code)` resolves to whether the recovery code was correct. */
export default function RecoveryForm({ lockoutSeconds, biometricAction, onSubmit, onCancel }) {
  const [code, setCode] = useState("");
  const [isRejected, setIsRejected] = useState(false);
  // During a lockout even the right code is refused, so that refusal is not shown.
  if (lockoutSeconds > 0 && isRejected) setIsRejected(false);
  const submitCode = async () => setIsRejected(!(await onSubmit(code)));

  return (
    <View className="gap-3">
      <InlineMessage
        title="Let's make sure it's you."
        message="Enter the recovery code you wrote down, then choose a new passcode. Nothing is erased."
      />
      <TextField
        label="Recovery code"
        placeholder="XXXX-XXXX-XXXX"
        value={code}
        error={isRejected && "That isn't the code."}
        autoCapitalize="characters"
        autoCorrect={false}
        onChangeText={setCode}
        onSubmitEditing={submitCode}
      />
      {lockoutSeconds > 0 ? (
        <LockoutCountdown seconds={lockoutSeconds} />
      ) : (
        <Button label="Continue" disabled={code.trim() === ""} onPress={submitCode} />
      )}
      {biometricAction && (
        <Button
          label={biometricAction.label}
          variant="secondary"
          onPress={biometricAction.onPress}
        />
      )}
      <Button label="Back to the passcode" variant="text" onPress={onCancel} />
    </View>
  );
}
