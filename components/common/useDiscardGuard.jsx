import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useState } from "react";
import { Keyboard } from "react-native";
import Dialog from "./Dialog";
import { useWriteErrorHandler } from "./useWriteErrorHandler";

/**
 * Asks "Discard?" when a button, Android Back or the iOS swipe leaves a screen that `hasChanges`.
 * Returns the `dialog` to render and `exitScreen(navigate)`, which leaves without asking.
 */
export function useDiscardGuard({ hasChanges, onDiscard }) {
  const handleWriteError = useWriteErrorHandler("discardChanges");
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const [exit, setExit] = useState(null);
  const exitScreen = (navigate) => setExit((currentExit) => currentExit ?? { navigate });

  usePreventRemove(hasChanges && !exit, ({ data }) => setBlockedAction(data.action));

  // Navigation waits for the render in which usePreventRemove has stopped blocking it.
  useEffect(() => {
    if (!exit) return;
    Keyboard.dismiss();
    exit.navigate();
  }, [exit]);

  async function discardAndExit() {
    await onDiscard?.();
    exitScreen(() => navigation.dispatch(blockedAction));
  }

  const dialog = blockedAction && (
    <Dialog
      title="Discard?"
      message="Your changes haven't been saved."
      cancelLabel="Keep writing"
      confirmLabel="Discard"
      isDestructive
      onConfirm={() => discardAndExit().catch(handleWriteError)}
      onClose={() => setBlockedAction(null)}
    />
  );
  return { dialog, exitScreen };
}
