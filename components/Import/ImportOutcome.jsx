import { router } from "expo-router";
import InlineMessage from "../common/InlineMessage";
import Sheet from "../Paper/Sheet";
import { describeCounts, describeSkippedPages } from "./importMessages";
import OmissionSection from "./OmissionSection";
import UndoSection from "./UndoSection";

function describeOutcome(outcome) {
  const skippedText = describeSkippedPages(outcome.counts);
  if (outcome.pageCount === 0)
    return { icon: "book-check", title: "Nothing new to bring", message: skippedText };
  const message = `${describeCounts(outcome)} added. ${skippedText}`.trim();
  return { icon: "book-heart", title: "Your pages have moved in", message };
}

export default function ImportOutcome({ outcome, onUndo }) {
  const { icon, title, message } = describeOutcome(outcome);
  return (
    <>
      <Sheet texture="laid">
        <InlineMessage
          icon={icon}
          tint="mint"
          title={title}
          message={message || null}
          action={{ label: "Open my diary", onPress: () => router.dismissTo("/") }}
          className="py-7"
        />
      </Sheet>
      <OmissionSection title="What couldn't come" omissions={outcome.omissions} />
      <UndoSection onUndo={onUndo} />
    </>
  );
}
