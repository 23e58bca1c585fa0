import MessageSheet from "../common/MessageSheet";
import { openEditor } from "../common/navigation";

export default function EmptyDiary() {
  return (
    <MessageSheet
      icon="feather"
      title="What would you like your future self to know about today?"
      action={{ label: "Write the first page", onPress: () => openEditor() }}
    />
  );
}
