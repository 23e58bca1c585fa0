import { useIsStoreComplete } from "../../contexts/RuntimeContext";
import LoadingIndicator from "../common/LoadingIndicator";
import MessageSheet from "../common/MessageSheet";
import { goBack } from "../common/navigation";

/** Stands in for an entry that is not loaded yet or no longer exists. */
export default function MissingEntry() {
  if (!useIsStoreComplete()) return <LoadingIndicator />;
  return (
    <MessageSheet
      icon="file-search-outline"
      tint="stone"
      title="This page is no longer here."
      message="If it was deleted lately, it is in Settings, under Recently deleted."
      action={{ label: "Go back", onPress: goBack }}
    />
  );
}
