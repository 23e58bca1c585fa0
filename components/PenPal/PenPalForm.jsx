import { useState } from "react";
import { MAX_PEN_PAL_CHARACTER_LENGTH, MAX_PEN_PAL_NAME_LENGTH } from "../../constants/limits";
import { PRESET_PEN_PALS } from "../../constants/penPals";
import { useRuntime } from "../../contexts/RuntimeContext";
import { selectPenPal } from "../../features/letters/letterActions";
import { deletePenPal, savePenPal, validatePenPalFields } from "../../features/letters/penPals";
import { countCharacters } from "../../utils/text";
import Button from "../common/Button";
import Dialog from "../common/Dialog";
import { goBack } from "../common/navigation";
import ScrollScreen from "../common/ScrollScreen";
import TextField from "../common/TextField";
import { useWriteErrorHandler } from "../common/useWriteErrorHandler";
import { useDiscardGuard } from "../common/useDiscardGuard";
import TonePicker from "./TonePicker";

const BLANK_FIELDS = { name: "", character: "", tone: "warm" };

/** Edits `penPal`, or creates one when it is null. A new pal takes over the letter `letterId`. */
export default function PenPalForm({ penPal, letterId }) {
  const handleWriteError = useWriteErrorHandler("writePenPal");
  const { store, crypto } = useRuntime();
  const [fields, setFields] = useState(
    () => penPal ?? { ...BLANK_FIELDS, id: crypto.createUuid() }
  );
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const errors = validatePenPalFields(fields);
  const initialFields = penPal ?? BLANK_FIELDS;
  const guard = useDiscardGuard({
    hasChanges: Object.keys(BLANK_FIELDS).some((name) => fields[name] !== initialFields[name])
  });
  const closeForm = () => guard.exitScreen(goBack);

  async function storePenPal() {
    await savePenPal(store, fields);
    if (letterId) await selectPenPal(store, fields.id, letterId);
  }

  function handleSave() {
    setHasSubmitted(true);
    if (!errors.name && !errors.character) storePenPal().then(closeForm, handleWriteError);
  }

  return (
    <ScrollScreen title={penPal ? "Edit pal" : "New pal"}>
      <TextField
        label="Name"
        value={fields.name}
        counter={`${countCharacters(fields.name)} / ${MAX_PEN_PAL_NAME_LENGTH}`}
        error={hasSubmitted && errors.name}
        autoCapitalize="words"
        onChangeText={(name) => setFields({ ...fields, name })}
      />
      <TextField
        label="Character"
        placeholder="Who are they, and what do they notice?"
        value={fields.character}
        counter={`${countCharacters(fields.character)} / ${MAX_PEN_PAL_CHARACTER_LENGTH}`}
        error={errors.character}
        multiline
        textAlignVertical="top"
        style={{ minHeight: 120 }}
        onChangeText={(character) => setFields({ ...fields, character })}
      />
      <TonePicker tone={fields.tone} onChange={(tone) => setFields({ ...fields, tone })} />
      <Button label="Save" onPress={handleSave} />
      {penPal && (
        <Button
          label="Delete pal"
          variant="dangerText"
          onPress={() => setIsConfirmingDelete(true)}
        />
      )}
      {isConfirmingDelete && (
        <Dialog
          title={`Delete ${penPal.name}?`}
          message={`The letters they have written stay in your diary. Any letter still on its way will come from ${PRESET_PEN_PALS[0].name} instead.`}
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => deletePenPal(store, penPal.id).then(closeForm, handleWriteError)}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
      {guard.dialog}
    </ScrollScreen>
  );
}
