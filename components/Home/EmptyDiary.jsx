import { router } from "expo-router";
import Button from "../common/Button";
import MessageSheet from "../common/MessageSheet";
import { openEditor } from "../common/navigation";

export default function EmptyDiary() {
  return (
    <MessageSheet
      icon="feather"
      title="What would you like your future self to know about today?"
      action={{ label: "Write the first page", onPress: () => openEditor() }}
    >
      <Button
        label="Bring a diary"
        variant="text"
        className="mt-3"
        onPress={() => router.navigate("/settings/import")}
      />
    </MessageSheet>
  );
}
