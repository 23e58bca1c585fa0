import { useState } from "react";
import { View } from "react-native";
import { TYPEFACES } from "../../constants/typefaces";
import { useObservable, useRuntime, useSetting } from "../../contexts/RuntimeContext";
import Button from "../common/Button";
import SegmentedControl from "../common/SegmentedControl";
import { showErrorToast } from "../common/toast";
import { useWriteErrorHandler } from "../common/useWriteErrorHandler";

const REJECTION_MESSAGES = {
  wrongExtension: "Choose a file whose name ends in .ttf or .otf.",
  tooLarge: "It is larger than 10 MB.",
  empty: "The file is empty.",
  webFont: "It is a web font (.woff). Look for its .ttf or .otf version.",
  notAFont: "The file isn't a font, whatever its name says.",
  truncated: "The file is cut off. Try downloading it again.",
  corrupt: "The file is damaged."
};
const COPY_FAILED_MESSAGE = "The file couldn't be copied. Free some space, then try again.";

const BUILT_IN_OPTIONS = Object.entries(TYPEFACES).map(([value, typeface]) => ({
  value,
  label: typeface.label,
  textStyle: typeface.regular
}));

export default function TypefacePicker() {
  const handleWriteError = useWriteErrorHandler("changeTypeface");
  const { store, appLock, customFont, documentPicker } = useRuntime();
  const { loadedFont } = useObservable(customFont);
  const fontKind = useSetting("fontKind");
  const [isImporting, setIsImporting] = useState(false);
  const importedOptions = loadedFont
    ? [{ value: "custom", label: "Yours", textStyle: { fontFamily: loadedFont.fontFamily } }]
    : [];

  async function importFont() {
    try {
      const document = await appLock.runWithSystemUi(documentPicker.pickDocument);
      setIsImporting(true);
      if (document) await customFont.importFont(document);
    } catch (error) {
      const reason = REJECTION_MESSAGES[error.reason] ?? COPY_FAILED_MESSAGE;
      showErrorToast("This font couldn't be loaded", reason);
    }
    setIsImporting(false);
  }

  return (
    <View>
      <SegmentedControl
        label="Typeface"
        options={[...BUILT_IN_OPTIONS, ...importedOptions]}
        value={fontKind === "custom" && !loadedFont ? "serif" : fontKind}
        onChange={(value) => store.updateSettings({ fontKind: value }).catch(handleWriteError)}
      />
      <View className="flex-row flex-wrap justify-center pt-1">
        <Button
          label={loadedFont ? "Replace font…" : "Import a font…"}
          variant="text"
          isBusy={isImporting}
          onPress={importFont}
        />
        {loadedFont && (
          <Button
            label="Remove font"
            variant="dangerText"
            onPress={() => customFont.removeFont().catch(handleWriteError)}
          />
        )}
      </View>
    </View>
  );
}
