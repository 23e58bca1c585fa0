import { useTypeface } from "../../contexts/AppearanceContext";
import { useDates } from "../../contexts/DateContext";
import { useRuntime } from "../../contexts/RuntimeContext";
import { getRecoveryAdvice } from "../../features/errors/failures";
import { formatCount } from "../../utils/text";
import { showErrorToast } from "../common/toast";
import { useFileSharing } from "../common/useFileSharing";
import { useProgressTask } from "../common/useProgressTask";
import { useOwnerConfirmation } from "../Lock/useOwnerConfirmation";

/** Prints a volume or one entry and opens the share sheet. `dialog` shows the progress. */
export function usePdfSharing() {
  const { bookPrinter, errorReporter, photoCleaner } = useRuntime();
  const shareFile = useFileSharing();
  const confirmOwner = useOwnerConfirmation();
  const { runTask, dialog } = useProgressTask();
  const typeface = useTypeface({ isDiaryText: true });
  const dateFormatter = useDates();

  async function printAndShare(progressTitle, printPdf) {
    const pdf = await runTask(progressTitle, (task) =>
      printPdf({ ...task, typeface, dateFormatter })
    );
    if (!pdf) return;
    const { uri, fileName, missingPhotoCount } = pdf;
    await shareFile({ uri, fileName });
    if (missingPhotoCount > 0) {
      showErrorToast(
        `${formatCount(missingPhotoCount, "photo was", "photos were")} left out`,
        "A photo can't be printed if it is damaged or hasn't reached this device yet."
      );
    }
  }

  async function sharePdf({ actionTitle, progressTitle }, printPdf) {
    if (!(await confirmOwner(actionTitle))) return;
    await photoCleaner.runWithoutCleanup(() => printAndShare(progressTitle, printPdf));
  }

  function createErrorHandler(title) {
    return (error) => {
      errorReporter.reportError("sharePdf", error);
      showErrorToast(title, getRecoveryAdvice(error));
    };
  }

  function shareVolume(volume) {
    const titles = { actionTitle: "Make a book", progressTitle: "Binding your book…" };
    return sharePdf(titles, (options) => bookPrinter.printVolume(volume, options)).catch(
      createErrorHandler("The book couldn't be made")
    );
  }

  function shareEntry(bookEntry) {
    const titles = { actionTitle: "Share this page", progressTitle: "Preparing your page…" };
    return sharePdf(titles, (options) => bookPrinter.printEntry(bookEntry, options)).catch(
      createErrorHandler("This page couldn't be shared")
    );
  }

  return { shareVolume, shareEntry, dialog };
}
