import { useState } from "react";
import { View } from "react-native";
import { TYPEFACES } from "../../constants/typefaces";
import { useObservable, useRuntime, useSetting } from "../../contexts/RuntimeContext";
import { getRecoveryAdvice } from "../../features/errors/failures";
import Button from "../common/Button";
import SegmentedControl from "../common/SegmentedControl";
import { showErrorToast } from "../common/toast";
import { useSettingsWriter } from "../common/useSettingsWriter";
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

// Lets both buttons share a row at 320 wide.
const COMPACT_BUTTON = { paddingHorizontal: 6 };

/** Each built-in name is set in its typeface. An imported font may have no letters to set one in. */
function listOptions(selectedKind, hasImportedFont) {
  const builtInOptions = Object.entries(TYPEFACES).map(([value, typeface]) => ({
    value,
    label: typeface.label,
    textStyle: value === selectedKind ? typeface.semibold : typeface.regular
  }));
  return hasImportedFont
    ? [...builtInOptions, { value: "custom", label: "Yours" }]
    : builtInOptions;
}

export default function TypefacePicker() {
  const handleWriteError = useWriteErrorHandler("changeTypeface");
  const writeSettings = useSettingsWriter();
  const { appLock, customFont, documentPicker, errorReporter } = useRuntime();
  const { loadedFont } = useObservable(customFont);
  const fontKind = useSetting("fontKind");
  const [isImporting, setIsImporting] = useState(false);
  const selectedKind = fontKind === "custom" && !loadedFont ? "serif" : fontKind;

  async function importFont() {
    try {
      const document = await appLock.runWithSystemUi(documentPicker.pickDocument);
      setIsImporting(true);
      if (document) await customFont.importFont(document);
    } catch (error) {
      const rejectionMessage = REJECTION_MESSAGES[error.reason];
      if (!rejectionMessage) errorReporter.reportError("importFont", error);
      showErrorToast("This font couldn't be loaded", rejectionMessage ?? getRecoveryAdvice(error));
    }
    setIsImporting(false);
  }

  return (
    <View>
      <SegmentedControl
        label="Typeface"
        options={listOptions(selectedKind, Boolean(loadedFont))}
        value={selectedKind}
        onChange={(value) => writeSettings({ fontKind: value })}
      />
      <View className="flex-row flex-wrap justify-evenly pt-1">
        <Button
          label={loadedFont ? "Replace font…" : "Import a font…"}
          variant="text"
          style={COMPACT_BUTTON}
          isBusy={isImporting}
          onPress={importFont}
        />
        {loadedFont && (
          <Button
            label="Remove font"
            variant="dangerText"
            style={COMPACT_BUTTON}
            onPress={() => customFont.removeFont().catch(handleWriteError)}
          />
        )}
      </View>
    </View>
  );
}
