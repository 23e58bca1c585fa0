import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useState } from "react";
import { Keyboard, View } from "react-native";
import AppText from "./AppText";
import Button from "./Button";
import Popup from "./Popup";
import { useWriteErrorHandler } from "./useWriteErrorHandler";

/** "Discard?", with the choice that loses work as its quietest button. */
function DiscardDialog({ cancelLabel, isBusy, onFinishLater, onDiscard, onClose }) {
  return (
    <Popup label="Discard?" onClose={onClose}>
      <View className="gap-2 px-6 pb-3 pt-7">
        <AppText role="heading" variant="title" className="text-center">
          Discard?
        </AppText>
        <AppText color="inkSoft" className="pb-3 text-center">
          {onFinishLater
            ? "This page isn't saved yet. It can wait for you on Index."
            : "Your changes haven't been saved."}
        </AppText>
        {onFinishLater && <Button label="Finish later" isBusy={isBusy} onPress={onFinishLater} />}
        <Button
          label={cancelLabel}
          variant={onFinishLater ? "secondary" : "primary"}
          onPress={onClose}
        />
        <Button label="Discard" variant="dangerText" onPress={onDiscard} />
      </View>
    </Popup>
  );
}

/**
 * Asks "Discard?" when a button, Android Back or the iOS swipe leaves a screen that `hasChanges`.
 * `onFinishLater` adds that choice, and resolves to whether the changes were kept. It cannot be
 * chosen while `isBusy`.
 * Returns the `dialog` to render and `exitScreen(navigate)`, which leaves without asking.
 */
export function useDiscardGuard({
  hasChanges,
  isBusy = false,
  cancelLabel = "Keep writing",
  onDiscard,
  onFinishLater
}) {
  const handleWriteError = useWriteErrorHandler("leaveScreen");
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

  const closeDialog = () => setBlockedAction(null);
  const resumeBlockedAction = () => exitScreen(() => navigation.dispatch(blockedAction));

  async function discardAndExit() {
    closeDialog();
    await onDiscard?.();
    resumeBlockedAction();
  }

  async function keepAndExit() {
    closeDialog();
    if (await onFinishLater()) resumeBlockedAction();
  }

  const dialog = blockedAction && (
    <DiscardDialog
      cancelLabel={cancelLabel}
      isBusy={isBusy}
      onFinishLater={onFinishLater && (() => keepAndExit().catch(handleWriteError))}
      onDiscard={() => discardAndExit().catch(handleWriteError)}
      onClose={closeDialog}
    />
  );
  return { dialog, exitScreen };
}
