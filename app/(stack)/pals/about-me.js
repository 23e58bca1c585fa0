import { useState } from "react";
import AppText from "../../../components/common/AppText";
import Button from "../../../components/common/Button";
import { goBack } from "../../../components/common/navigation";
import ScrollScreen from "../../../components/common/ScrollScreen";
import TextField from "../../../components/common/TextField";
import { useDiscardGuard } from "../../../components/common/useDiscardGuard";
import { useWriteErrorHandler } from "../../../components/common/useWriteErrorHandler";
import { MAX_ABOUT_ME_LENGTH } from "../../../constants/limits";
import { useRuntime, useSetting } from "../../../contexts/RuntimeContext";
import { countCharacters, describeExcess } from "../../../utils/text";

export default function AboutMeScreen() {
  const handleWriteError = useWriteErrorHandler("saveAboutMe");
  const { store } = useRuntime();
  const storedText = useSetting("aboutMe");
  const [editedText, setEditedText] = useState(null);
  const text = editedText ?? storedText;
  const error = describeExcess("This", text.trim(), MAX_ABOUT_ME_LENGTH);
  const guard = useDiscardGuard({ hasChanges: text.trim() !== storedText });

  function handleSave() {
    if (error) return;
    store
      .updateSettings({ aboutMe: text.trim() })
      .then(() => guard.exitScreen(goBack), handleWriteError);
  }

  return (
    <ScrollScreen title="About you">
      <TextField
        label="What your pal should know"
        placeholder="I'm Ada. I live with Sam and an old dog, and I work nights."
        value={text}
        counter={`${countCharacters(text)} / ${MAX_ABOUT_ME_LENGTH}`}
        error={error}
        multiline
        textAlignVertical="top"
        style={{ minHeight: 200 }}
        onChangeText={setEditedText}
      />
      <AppText variant="secondary" className="px-2 pb-1">
        Your name, the people in your life, anything you would rather not explain twice. Every pal
        reads this before writing.
      </AppText>
      <Button label="Save" onPress={handleSave} />
      {guard.dialog}
    </ScrollScreen>
  );
}
