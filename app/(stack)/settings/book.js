import BookForm from "../../../components/Book/BookForm";
import InlineMessage from "../../../components/common/InlineMessage";
import LoadingIndicator from "../../../components/common/LoadingIndicator";
import { openEditor } from "../../../components/common/navigation";
import ScrollScreen from "../../../components/common/ScrollScreen";
import Sheet from "../../../components/Paper/Sheet";
import TextExportSection from "../../../components/TextExport/TextExportSection";
import { useIsStoreComplete, useTimeline } from "../../../contexts/RuntimeContext";

export default function BookScreen() {
  const isComplete = useIsStoreComplete();
  const timeline = useTimeline();

  function renderContent() {
    if (!isComplete) return <LoadingIndicator />;
    if (timeline.length === 0) {
      return (
        <Sheet texture="laid">
          <InlineMessage
            icon="book-open-page-variant"
            tint="mint"
            title="A book begins with one page."
            message="Once you have written some, you can print a month or a year of them here."
            action={{ label: "Write a page", onPress: () => openEditor() }}
            className="py-10"
          />
        </Sheet>
      );
    }
    return (
      <>
        <BookForm timeline={timeline} />
        <TextExportSection />
      </>
    );
  }

  return <ScrollScreen title="Make a book">{renderContent()}</ScrollScreen>;
}
