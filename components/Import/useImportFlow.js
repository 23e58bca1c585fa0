import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { useRuntime } from "../../contexts/RuntimeContext";
import { useDiaryFilePicker } from "../../contexts/useDiaryFilePicker";
import { commitImport } from "../../features/import/commitImport";
import { discardPickedFile } from "../../features/import/pickedFile";
import { planImport } from "../../features/import/planImport";
import { readDiary } from "../../features/import/readDiary";
import { undoLastImport } from "../../features/import/undoImport";
import { formatCount } from "../../utils/text";
import { showToast } from "../common/toast";
import { useProgressTask } from "../common/useProgressTask";
import { useWriteErrorHandler } from "../common/useWriteErrorHandler";
import { describeImportError } from "./importMessages";

const READING_TITLE = "Reading your diary…";
const FIRST_STEP = { name: "choice" };

/** `step.name` goes from "choice" through "dateOrder", when needed, and "preview" to "outcome". */
export function useImportFlow() {
  const { store, files, clock, crypto, imageProcessor, photoStorage, photoCleaner, errorReporter } =
    useRuntime();
  const { runTask, dialog } = useProgressTask();
  const handleUndoError = useWriteErrorHandler("undoImport");
  const [step, setStep] = useState(FIRST_STEP);
  const pickDiaryFile = useDiaryFilePicker("import", () => chooseFile());

  const needsPickedFile = step.name === "dateOrder" || step.name === "preview";
  useEffect(() => {
    if (!needsPickedFile) return undefined;
    return () => {
      discardPickedFile({ files, errorReporter });
    };
  }, [needsPickedFile, files, errorReporter]);

  function handleError(error) {
    if (!error.reason) errorReporter.reportError("importDiary", error);
    const failure = error.reason === "cancelled" ? null : describeImportError(error);
    if (failure) AccessibilityInfo.announceForAccessibility(`${failure.title}. ${failure.message}`);
    setStep({ ...FIRST_STEP, failure });
    discardPickedFile({ files, errorReporter });
  }

  async function showPlan(diary, options) {
    const plan = await planImport({ store, crypto, clock }, diary, options);
    if (plan.pages.length > 0) return setStep({ name: "preview", plan });
    await discardPickedFile({ files, errorReporter });
    return setStep({ name: "outcome", outcome: { ...plan, pageCount: 0 } });
  }

  async function pickAndRead(options) {
    const file = await pickDiaryFile();
    if (!file) return;
    const diary = await readDiary({ files, clock }, file.name, options);
    if (diary.ambiguousDate) setStep({ name: "dateOrder", diary });
    else await showPlan(diary, options);
  }

  async function commitPlan(options) {
    const { plan } = step;
    const outcome = await commitImport(
      { store, files, crypto, imageProcessor, photoStorage, photoCleaner },
      plan,
      options
    );
    setStep({ name: "outcome", outcome: { ...outcome, counts: plan.counts } });
  }

  function chooseFile() {
    runTask(READING_TITLE, pickAndRead).catch(handleError);
  }

  function chooseDateOrder(dateOrder) {
    runTask(READING_TITLE, (options) => showPlan({ ...step.diary, dateOrder }, options)).catch(
      handleError
    );
  }

  async function undoImport() {
    const { erasedCount, trashedCount } = await undoLastImport({ store, files });
    setStep(FIRST_STEP);
    showToast({
      title: `${formatCount(erasedCount + trashedCount, "page")} removed`,
      message:
        trashedCount > 0
          ? `${formatCount(trashedCount, "page that you changed is", "pages that you changed are")} in Recently deleted.`
          : undefined
    });
  }

  return {
    step,
    dialog,
    chooseFile,
    chooseDateOrder,
    startImport: () => runTask("Bringing your pages in…", commitPlan).catch(handleError),
    cancelImport: () => setStep(FIRST_STEP),
    undoImport: () => undoImport().catch(handleUndoError)
  };
}
