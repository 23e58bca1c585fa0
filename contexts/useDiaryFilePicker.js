import { router, useLocalSearchParams } from "expo-router";
import { useEffect, useEffectEvent, useRef } from "react";
import { PICKED_FILE_PATH, receivePickedFile } from "../features/import/pickedFile";
import { useRuntime } from "./RuntimeContext";

/**
 * The picker of the two settings screens that read a diary, `screenName` "backup" or "import".
 * Returns a function that resolves to `{ uri, name }`, or to null when the user cancels or the file
 * is forwarded to the other screen. That screen's `onFileForwarded` is called, and its next pick
 * resolves to the same file.
 */
export function useDiaryFilePicker(screenName, onFileForwarded) {
  const { files, appLock, documentPicker } = useRuntime();
  // Only the name is a route parameter: a link must not be able to point the app at a file.
  const { pickedName } = useLocalSearchParams();
  const forwardedNameRef = useRef(pickedName);
  const handleForwardedFile = useEffectEvent(onFileForwarded);

  useEffect(() => {
    if (forwardedNameRef.current) handleForwardedFile();
  }, []);

  async function pickFileName() {
    const document = await appLock.runWithSystemUi(documentPicker.pickDocument);
    if (!document) return null;
    const format = await receivePickedFile({ files }, document);
    const readerName = format === "backup" ? "backup" : "import";
    if (format === null || readerName === screenName) return document.name;
    router.replace({ pathname: `/settings/${readerName}`, params: { pickedName: document.name } });
    return null;
  }

  return async function pickDiaryFile() {
    const forwardedName = forwardedNameRef.current;
    forwardedNameRef.current = null;
    const name = forwardedName ?? (await pickFileName());
    const uri = name && (await files.resolveUri(PICKED_FILE_PATH));
    return uri ? { uri, name } : null;
  };
}
