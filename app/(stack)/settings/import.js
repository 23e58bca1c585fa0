import ScrollScreen from "../../../components/common/ScrollScreen";
import DateOrderQuestion from "../../../components/Import/DateOrderQuestion";
import FileChoice from "../../../components/Import/FileChoice";
import ImportOutcome from "../../../components/Import/ImportOutcome";
import ImportPreview from "../../../components/Import/ImportPreview";
import { useImportFlow } from "../../../components/Import/useImportFlow";

export default function ImportScreen() {
  const { step, dialog, ...flow } = useImportFlow();
  return (
    <>
      {/* The key starts each step at the top of the screen. */}
      <ScrollScreen key={step.name} title="Bring a diary">
        {step.name === "choice" && (
          <FileChoice failure={step.failure} onChoose={flow.chooseFile} onUndo={flow.undoImport} />
        )}
        {step.name === "dateOrder" && (
          <DateOrderQuestion
            date={step.diary.ambiguousDate}
            onAnswer={flow.chooseDateOrder}
            onCancel={flow.cancelImport}
          />
        )}
        {step.name === "preview" && (
          <ImportPreview
            plan={step.plan}
            onImport={flow.startImport}
            onCancel={flow.cancelImport}
          />
        )}
        {step.name === "outcome" && (
          <ImportOutcome outcome={step.outcome} onUndo={flow.undoImport} />
        )}
      </ScrollScreen>
      {dialog}
    </>
  );
}
