import { useRuntime } from "../../contexts/RuntimeContext";
import { useLetter, useOffersReply } from "../../contexts/useLetters";
import { setWantsReply } from "../../features/letters/letterActions";
import { useWriteErrorHandler } from "../common/useWriteErrorHandler";

/** The ActionMenu item that requests or cancels a reply, or null when neither is possible. */
export function useReplyAction(entryId) {
  const handleWriteError = useWriteErrorHandler("setWantsReply");
  const { store } = useRuntime();
  const letter = useLetter(entryId);
  if (!useOffersReply(letter)) return null;
  return {
    icon: letter ? "email-off-outline" : "email-plus-outline",
    label: letter ? "Cancel the reply" : "Request a reply",
    onPress: () => setWantsReply(store, entryId, !letter).catch(handleWriteError)
  };
}
