import InfoRow from "../common/InfoRow";
import InlineMessage from "../common/InlineMessage";
import SettingsSection from "../common/SettingsSection";
import Sheet from "../Paper/Sheet";
import { SOURCES } from "./sources";
import UndoSection from "./UndoSection";

const INVITATION = {
  icon: "book-open-page-variant",
  tint: "sky",
  title: "Bring your earlier years in",
  message:
    "Export them from your other diary, then choose the file. You'll see what it holds before anything changes."
};

/** The first step. `failure` is the `{ title, message }` of a file that was refused. */
export default function FileChoice({ failure, onChoose, onUndo }) {
  const content = failure ? { icon: "file-alert", tint: "coral", ...failure } : INVITATION;
  return (
    <>
      <Sheet texture="laid">
        <InlineMessage
          {...content}
          action={{ label: "Choose a file", onPress: onChoose }}
          className="py-7"
        />
      </Sheet>
      <UndoSection onUndo={onUndo} />
      <SettingsSection title="What you can bring">
        {Object.values(SOURCES).map(({ name, icon, fileHint }) => (
          <InfoRow key={name} icon={icon} title={name} text={fileHint} />
        ))}
      </SettingsSection>
    </>
  );
}
